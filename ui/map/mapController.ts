import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand';
import type { LatLon } from '../../core/geo';
import type { FineTile } from '../../core/map/fineTile';
import type { GroundTile } from '../../core/map/groundTile';
import { fromWorld, toWorld } from '../../core/mercator';
import { MOTION } from '../../theme/metrics';
import { aimed, between, constrained, type Aim, type Camera, type Size } from './camera';
import type { Loaded } from './ground/heightField';
import { Terrain } from './ground/terrain';
import { FrameLoop, type Change } from './render/frameLoop';
import { Stage } from './render/stage';
import { unproject, viewOf, type MapView, type ScreenPoint, type Viewport } from './view';

const FLIGHT_MS = 700;
const WHOLE_WORLD: Camera = { x: 0.5, y: 0.5, span: 1, bearingDeg: 0, pitchDeg: 0 };

/** A tapped point. It has a height when the tap met something in the air. */
export interface MapPoint extends LatLon {
  heightKm?: number;
}

export interface MapState {
  view: MapView;
  base: Loaded<GroundTile> | null;
  fine: Loaded<FineTile | null> | null;
  tapped: MapPoint | null;
  /** Markers that no town's name may run under. */
  pins: readonly (LatLon & Size)[];
  /** The parts of the screen that bars and controls cover. */
  controls: readonly Record<'left' | 'right' | 'top' | 'bottom', number>[];
  /** Finds what a layer shows in the air under a screen point. */
  pickInAir: ((point: ScreenPoint) => MapPoint | null) | null;
  /** Says which ground stands behind something opaque, so that its towns go unnamed. */
  isCovered: ((point: LatLon, view: MapView) => boolean) | null;
  /** Says which ground lies far behind a cross-section, where a badge would seem to be on it. */
  isWalledOff: ((point: LatLon) => boolean) | null;
  /** While set, a drag draws a line and leaves the camera alone. */
  onDraw: ((from: LatLon, to: LatLon, isDone: boolean) => void) | null;
}

/** One map's camera and contents. Layers reach it through `useMap`. */
export class MapController {
  readonly stage = new Stage();
  readonly terrain = new Terrain(this.stage);
  readonly frames;
  readonly store;
  /** The view last drawn, for worklets. */
  readonly sharedView: SharedValue<MapView>;
  private flight: { from: Camera; to: Camera; startedAt?: number } | null = null;

  constructor(
    aim: Aim,
    viewport: Viewport,
    readonly isMotionReduced: boolean,
  ) {
    const view = viewOf(constrained(aimed(WHOLE_WORLD, aim), viewport), viewport);
    this.frames = new FrameLoop(
      (time) => this.prepareFrame(time),
      isMotionReduced ? 0 : MOTION.panelMs,
    );
    this.sharedView = makeMutable(view);
    this.store = createStore<MapState>(() => ({
      view,
      base: null,
      fine: null,
      tapped: null,
      pins: [],
      controls: [],
      pickInAir: null,
      isCovered: null,
      isWalledOff: null,
      onDraw: null,
    }));
  }

  get view(): MapView {
    return this.store.getState().view;
  }

  /** Where the camera is, or will be when its flight ends. */
  get destination(): Camera {
    return this.flight?.to ?? this.view.camera;
  }

  moveTo(camera: Camera): void {
    this.flight = null;
    this.setView(camera, 'camera');
  }

  glideTo(camera: Camera): void {
    if (this.isMotionReduced) return this.moveTo(camera);
    this.flight = { from: this.view.camera, to: constrained(camera, this.view) };
    this.frames.report('camera');
  }

  flyTo(aim: Aim): void {
    const [from, to] = [this.view.camera, aimed(this.destination, aim)];
    // A long flight would load every tile on its way.
    const isFar = Math.hypot(to.x - from.x, to.y - from.y) > 4 * Math.max(from.span, to.span);
    if (isFar || !this.store.getState().base) this.moveTo(to);
    else this.glideTo(to);
  }

  resize(viewport: Viewport): void {
    this.setView(this.view.camera, 'ground', viewport);
  }

  showBase(base: Loaded<GroundTile>): void {
    this.terrain.showBase(base);
    this.store.setState({ base });
    this.setView(this.view.camera, 'ground');
  }

  showFine(fine: Loaded<FineTile | null> | null): void {
    if (fine === this.store.getState().fine) return;
    this.terrain.showFine(fine);
    this.store.setState({ fine });
    this.setView(this.view.camera, 'ground');
  }

  /** Metres above sea level, or null for a point out of view. */
  groundHeightM(point: LatLon): number | null {
    return this.terrain.heightM(toWorld(point));
  }

  groundUnder(point: ScreenPoint): LatLon {
    // Lowers a level surface until the terrain rises through it, so the nearest slope is found.
    for (let km = 9; km > -0.5; km -= 0.02) {
      const world = unproject(this.view, point, km);
      if ((this.terrain.heightM(world) ?? 0) >= km * 1000) return fromWorld(world);
    }
    return fromWorld(unproject(this.view, point));
  }

  tap(point: ScreenPoint): void {
    const { pickInAir } = this.store.getState();
    this.store.setState({ tapped: pickInAir?.(point) ?? this.groundUnder(point) });
  }

  private setView(wanted: Camera, change: Change, viewport: Viewport = this.view) {
    const camera = constrained(wanted, viewport);
    this.store.setState({
      view: viewOf(camera, viewport, this.terrain.broadHeightM(camera) / 1000),
    });
    this.frames.report(change);
  }

  private prepareFrame(time: number): MapView {
    const { flight } = this;
    if (flight) {
      const share = Math.min(1, (time - (flight.startedAt ??= time)) / FLIGHT_MS);
      if (share === 1) this.moveTo(flight.to);
      else this.setView(between(flight.from, flight.to, 1 - (1 - share) ** 3), 'camera');
    }
    const { view } = this;
    this.stage.look(view);
    this.terrain.look(view);
    this.sharedView.set(view);
    return view;
  }
}
