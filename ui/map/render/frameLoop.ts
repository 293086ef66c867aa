import { MOTION } from '../../../theme/metrics';
import type { Size } from '../camera';
import { Pace } from './pace';
import type { Renderer } from './renderer';

/** What changed. `frame` is a step of a timelapse; `camera` is everything. */
export type Change = 'camera' | 'ground' | 'weather' | 'frame' | 'overlay';

/** A run of frames, which is over once none has come for a while. */
class Motion {
  private readonly pace;
  private endsAt = -Infinity;
  private drawnAt: number | null = null;

  constructor(
    lateMs: number,
    private readonly restMs: number,
  ) {
    this.pace = new Pace(lateMs);
  }

  /** The resolution to draw at, or null at rest. */
  tick(time: number, hasMoved: boolean): number | null {
    if (this.drawnAt !== null) this.pace.record(time - this.drawnAt);
    if (hasMoved || this.drawnAt !== null) this.endsAt = time + this.restMs;
    this.drawnAt = hasMoved ? time : null;
    return time < this.endsAt ? this.pace.resolution : null;
  }
}

/** Draws only when something changed and the map is on screen. */
export class FrameLoop {
  private renderer: Pick<Renderer, 'draw' | 'holdWeather' | 'noteDrawTime'> | null = null;
  private readonly changes = new Set<Change>();
  private readonly camera = new Motion(36, 180);
  private readonly timelapse = new Motion(MOTION.radarFrameMs / 2, 4 * MOTION.radarFrameMs);
  private request: number | null = null;
  private drawn = { ground: 1, weather: 1 };
  private fadeEndsAt = 0;
  private fullyDrawnAt: number | null = null;

  /** `prepare` runs before each frame, may report more changes, and gives the map's size. */
  constructor(
    private readonly prepare: (time: number) => Size,
    private readonly fadeMs: number,
  ) {}

  /** Null stops all drawing. */
  drawWith(renderer: FrameLoop['renderer']): void {
    if (this.request !== null) cancelAnimationFrame(this.request);
    this.request = this.fullyDrawnAt = null;
    this.renderer = renderer;
    this.report('ground');
  }

  report(change: Change): void {
    this.changes.add(change);
    this.wake();
  }

  private wake() {
    if (this.renderer) this.request ??= requestAnimationFrame((time) => this.tick(time));
  }

  private tick(time: number) {
    const { changes, renderer, drawn } = this;
    const size = this.prepare(time);
    this.request = null;

    if (this.fullyDrawnAt !== null) renderer?.noteDrawTime(time - this.fullyDrawnAt);
    const moving = this.camera.tick(time, changes.has('camera'));
    const playing = this.timelapse.tick(time, changes.has('frame'));
    const wanted = { ground: moving ?? 1, weather: Math.min(moving ?? 1, playing ?? 1) };
    const ground = changes.has('camera') || changes.has('ground') || wanted.ground > drawn.ground;
    const weather =
      ground || changes.has('weather') || changes.has('frame') || wanted.weather > drawn.weather;

    if (ground) {
      drawn.ground = wanted.ground;
      this.fadeEndsAt = 0;
    } else if (changes.has('frame')) {
      renderer?.holdWeather();
      this.fadeEndsAt = time + this.fadeMs;
    }
    if (weather) drawn.weather = wanted.weather;
    this.fullyDrawnAt = weather && wanted.weather === 1 ? time : null;
    const fade = time < this.fadeEndsAt ? (this.fadeEndsAt - time) / this.fadeMs : 0;
    if (weather || changes.size) {
      renderer?.draw(size, {
        ground: ground ? drawn.ground : null,
        weather: weather ? drawn.weather : null,
        fade,
      });
    }

    changes.clear();
    if (fade) changes.add('overlay');
    if (fade || weather || moving || playing) this.wake();
  }
}
