import { toRadians } from '../../core/geo';
import { worldKmAt, type WorldPoint } from '../../core/mercator';
import { clamp } from '../../core/numbers';
import type { Camera, Size } from './camera';

/** In the scene: kilometres east and north of the camera's target, and above sea level. */
export type Vector = [east: number, north: number, up: number];

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Viewport extends Size {
  /** How far down the screen the camera's target appears: midway between the bars. */
  targetY: number;
}

/** All that turns the world into screen points. Plain numbers, so that worklets can hold it. */
export interface MapView extends Viewport {
  camera: Camera;
  kmPerWorld: number;
  spanKm: number;
  distanceKm: number;
  /** From the target to where haze hides the ground. */
  hazeKm: number;
  /** The focal length, in points. */
  focal: number;
  groundKm: number;
  eye: Vector;
  right: Vector;
  up: Vector;
  forward: Vector;
}

export function viewOf(camera: Camera, viewport: Viewport, groundKm = 0): MapView {
  const { width, height, targetY } = viewport;
  const kmPerWorld = worldKmAt(camera.y);
  const spanKm = camera.span * kmPerWorld;
  const focal = Math.max(width, height);
  const distanceKm = (spanKm * focal) / Math.min(width, height);
  const bearing = toRadians(camera.bearingDeg);
  const pitch = toRadians(camera.pitchDeg);
  const [east, north] = [Math.sin(bearing), Math.cos(bearing)];
  const [ahead, down] = [Math.sin(pitch), Math.cos(pitch)];
  return {
    width,
    height,
    targetY,
    camera,
    kmPerWorld,
    spanKm,
    distanceKm,
    hazeKm: 1.5 * distanceKm + 110,
    focal,
    groundKm,
    eye: [-east * ahead * distanceKm, -north * ahead * distanceKm, groundKm + down * distanceKm],
    right: [north, -east, 0],
    up: [east * down, north * down, ahead],
    forward: [east * ahead, north * ahead, -down],
  };
}

/** 1 from straight above, where weather is drawn as a flat map, and 0 once the view is tilted. */
export const flatnessOf = ({ camera }: MapView): number => clamp((16 - camera.pitchDeg) / 10, 0, 1);

/** Where a point shows, or null when it is behind the camera or lost in the haze. */
export function project(view: MapView, point: WorldPoint, heightKm: number): ScreenPoint | null {
  'worklet';
  const { camera, kmPerWorld, eye, right, up, forward } = view;
  const dx = point.x - camera.x;
  const east = (dx - Math.round(dx)) * kmPerWorld;
  const north = (camera.y - point.y) * kmPerWorld;
  const x = east - eye[0];
  const y = north - eye[1];
  const z = heightKm - eye[2];
  const depth = x * forward[0] + y * forward[1] + z * forward[2];
  if (depth <= 0 || Math.hypot(east, north) > 0.8 * view.hazeKm) return null;
  return {
    x: view.width / 2 + (view.focal * (x * right[0] + y * right[1])) / depth,
    y: view.targetY - (view.focal * (x * up[0] + y * up[1] + z * up[2])) / depth,
  };
}

/** The unit direction in which the camera sees a screen point. */
export function rayThrough(view: MapView, { x, y }: ScreenPoint): Vector {
  const across = (x - view.width / 2) / view.focal;
  const upward = (view.targetY - y) / view.focal;
  const length = Math.hypot(1, across, upward);
  const part = (i: 0 | 1 | 2) =>
    (view.forward[i] + across * view.right[i] + upward * view.up[i]) / length;
  return [part(0), part(1), part(2)];
}

export const sceneToWorld = (view: MapView, east: number, north: number): WorldPoint => ({
  x: view.camera.x + east / view.kmPerWorld,
  y: view.camera.y - north / view.kmPerWorld,
});

/**
 * What a screen point shows of a level surface, the target's ground by default. The sky gives
 * the edge of the haze. `x` is not wrapped, so it may lie outside 0 to 1.
 */
export function unproject(view: MapView, point: ScreenPoint, heightKm = view.groundKm): WorldPoint {
  const ray = rayThrough(view, point);
  const reach = Math.max(0, view.eye[2] - heightKm) / Math.max(-ray[2], 1e-3);
  const east = view.eye[0] + ray[0] * reach;
  const north = view.eye[1] + ray[1] * reach;
  const share = Math.min(1, view.hazeKm / Math.hypot(east, north));
  return sceneToWorld(view, east * share, north * share);
}
