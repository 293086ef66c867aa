import type { LatLon } from '../../core/geo';
import { shorterWay, toWorld, worldKmAt, type WorldPoint } from '../../core/mercator';
import { clamp, lerp, modulo } from '../../core/numbers';

/** Looks at a point of the ground. */
export interface Camera extends WorldPoint {
  /** World units across the shorter side of the screen, at that point. */
  span: number;
  /** The compass direction that is up on the screen. */
  bearingDeg: number;
  /** 0 looks straight down. */
  pitchDeg: number;
}

/** A change of camera. What is left out stays. */
export interface Aim {
  center?: LatLon;
  spanKm?: number;
  bearingDeg?: number;
  pitchDeg?: number;
}

export interface Size {
  width: number;
  height: number;
}

const MIN_SPAN_KM = 8;
const MAX_PITCH_DEG = 80;
/** The map is flat, so it lies down as the view grows from the first span to the second. */
const LEVELLING_SPANS = [0.02, 0.12] as const;

export function aimed(camera: Camera, aim: Aim): Camera {
  const { x, y } = aim.center ? toWorld(aim.center) : camera;
  return {
    x,
    y,
    span: aim.spanKm ? aim.spanKm / worldKmAt(y) : camera.span,
    bearingDeg: aim.bearingDeg ?? camera.bearingDeg,
    pitchDeg: aim.pitchDeg ?? camera.pitchDeg,
  };
}

export function constrained(camera: Camera, { width, height }: Size): Camera {
  const aspect = Math.max(width, height) / Math.min(width, height);
  const span = clamp(camera.span, MIN_SPAN_KM / worldKmAt(clamp(camera.y, 0, 1)), 0.9 / aspect);
  const margin = (span * aspect) / 2;
  const [from, to] = LEVELLING_SPANS;
  const levelling = clamp(Math.log(span / from) / Math.log(to / from), 0, 1);
  return {
    x: modulo(camera.x, 1),
    y: clamp(camera.y, margin, 1 - margin),
    span,
    bearingDeg: modulo(camera.bearingDeg, 360),
    pitchDeg: clamp(camera.pitchDeg, 0, MAX_PITCH_DEG * (1 - levelling)),
  };
}

export const between = (from: Camera, to: Camera, share: number): Camera => ({
  x: from.x + shorterWay(to.x - from.x) * share,
  y: lerp(from.y, to.y, share),
  span: from.span * (to.span / from.span) ** share,
  bearingDeg: from.bearingDeg + 360 * shorterWay((to.bearingDeg - from.bearingDeg) / 360) * share,
  pitchDeg: lerp(from.pitchDeg, to.pitchDeg, share),
});
