import { constrained, type Camera } from './camera';
import { unproject, viewOf, type MapView, type ScreenPoint } from './view';

const DEGREES_PER_POINT = 0.3;

/** Near the horizon a point of the screen is many kilometres, so a finger holds nearer ground. */
const holdable = (view: MapView, { x, y }: ScreenPoint): ScreenPoint => {
  const horizonY = view.targetY + (view.focal * view.forward[2]) / Math.max(view.up[2], 1e-6);
  return { x, y: Math.max(y, (horizonY + view.targetY) / 2) };
};

/** Moves the ground that is under `at` by a number of points. */
export function dragged(view: MapView, at: ScreenPoint, dx: number, dy: number): Camera {
  const held = holdable(view, at);
  // Measured over one point and scaled up, so that a long fling stays a straight line.
  const length = Math.hypot(dx, dy) || 1;
  const from = unproject(view, held);
  const to = unproject(view, { x: held.x + dx / length, y: held.y + dy / length });
  const { camera } = view;
  return {
    ...camera,
    x: camera.x + (from.x - to.x) * length,
    y: camera.y + (from.y - to.y) * length,
  };
}

/** Zooms and turns about a screen point, whose ground stays where it is. */
export function pivoted(view: MapView, at: ScreenPoint, scale: number, turnDeg = 0): Camera {
  const { span, bearingDeg } = view.camera;
  const camera = constrained(
    { ...view.camera, span: span / scale, bearingDeg: bearingDeg - turnDeg },
    view,
  );
  const held = holdable(view, at);
  const before = unproject(view, held);
  const after = unproject(viewOf(camera, view, view.groundKm), held);
  return { ...camera, x: camera.x + before.x - after.x, y: camera.y + before.y - after.y };
}

/** Circles the target: sideways turns, upward tilts toward the horizon. */
export const orbited = ({ camera }: MapView, dx: number, dy: number): Camera => ({
  ...camera,
  bearingDeg: camera.bearingDeg + dx * DEGREES_PER_POINT,
  pitchDeg: camera.pitchDeg - dy * DEGREES_PER_POINT,
});
