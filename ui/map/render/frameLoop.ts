import { MOTION } from '../../../theme/metrics';
import type { Size } from '../camera';
import { Pace } from './pace';
import type { Renderer } from './renderer';

/** What changed. `frame` is weather that fades in over the last; `camera` is everything. */
export type Change = 'camera' | 'ground' | 'weather' | 'frame' | 'overlay';

const SETTLE_MS = 180;

/** Draws only when something changed and the map is on screen. */
export class FrameLoop {
  private renderer: Pick<Renderer, 'draw' | 'holdWeather'> | null = null;
  private readonly changes = new Set<Change>();
  private readonly pace = new Pace();
  private request: number | null = null;
  private movedAt = -Infinity;
  private wasMoving = false;
  private isCoarse = false;
  private fadeEndsAt = 0;

  /** `prepare` runs before each frame, may report more changes, and gives the map's size. */
  constructor(private readonly prepare: (time: number) => Size) {}

  /** Null stops all drawing. */
  drawWith(renderer: FrameLoop['renderer']): void {
    if (this.request !== null) cancelAnimationFrame(this.request);
    this.request = null;
    this.wasMoving = false;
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
    const { changes, renderer, pace } = this;
    const size = this.prepare(time);
    this.request = null;

    if (this.wasMoving) pace.record(time - this.movedAt);
    this.wasMoving = changes.has('camera');
    if (this.wasMoving) this.movedAt = time;
    const isSettled = time - this.movedAt > SETTLE_MS;
    const resolution = isSettled ? 1 : pace.resolution;

    const ground = this.wasMoving || changes.has('ground') || (isSettled && this.isCoarse);
    if (ground) {
      this.isCoarse = resolution < 1;
      this.fadeEndsAt = 0;
    } else if (changes.has('frame')) {
      renderer?.holdWeather();
      // A fade still running means that frames come faster than they can fade.
      this.fadeEndsAt = changes.has('overlay') ? 0 : time + MOTION.panelMs;
    }
    const weather = ground || changes.has('weather') || changes.has('frame');
    const fade = Math.max(0, (this.fadeEndsAt - time) / MOTION.panelMs);
    if (ground || changes.size) renderer?.draw(size, { ground, weather, resolution, fade });

    changes.clear();
    if (fade) changes.add('overlay');
    if (fade || !isSettled) this.wake();
  }
}
