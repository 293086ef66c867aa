import {
  Matrix3,
  Scene,
  Vector2,
  Vector3,
  Vector4,
  type IUniform,
  type WebGLRenderer,
} from 'three';
import { shorterWay } from '../../../core/mercator';
import type { Scheme } from '../../../theme/colors';
import { MAP_COLORS, type MapColor } from '../../../theme/mapColors';
import { rgbaOf } from '../ramp';
import type { WorldBounds } from '../tileRange';
import { flatnessOf, type MapView } from '../view';
import { textureSlot } from './textures';

const COLOR_NAMES = Object.keys(MAP_COLORS.light) as MapColor[];

/** What is drawn, apart from any GL context: a phone may take that away and give a new one. */
export class Stage {
  /** Terrain and what lies on it. */
  readonly ground = new Scene();
  /** What stands in the air. It hides behind terrain by reading `groundDepth`. */
  readonly weather = new Scene();
  /** Drawn last, at the screen's own resolution. */
  readonly overlay = new Scene();
  /** Passes into textures of their own, run before the weather is drawn. */
  readonly preparations = new Set<(renderer: WebGLRenderer) => void>();

  private readonly colors = Object.fromEntries(
    COLOR_NAMES.map((name) => [`${name}Color`, { value: new Vector4() }]),
  ) as Record<`${MapColor}Color`, IUniform<Vector4>>;

  /** Shared by every shader; shaders/camera.ts says what they hold. */
  readonly uniforms = {
    ...this.colors,
    eye: { value: new Vector3() },
    axes: { value: new Matrix3() },
    lens: { value: new Vector3() },
    depthRange: { value: new Vector2() },
    screenPoints: { value: new Vector2() },
    pixelsPerPoint: { value: 1 },
    hazeKm: { value: 1 },
    flatness: { value: 0 },
    groundDepth: textureSlot(),
  };

  paint(scheme: Scheme): void {
    for (const name of COLOR_NAMES) {
      this.colors[`${name}Color`].value.fromArray(rgbaOf(MAP_COLORS[scheme][name]));
    }
  }

  look(view: MapView): void {
    const { width, height, focal, distanceKm, hazeKm } = view;
    const { uniforms } = this;
    uniforms.eye.value.fromArray(view.eye);
    uniforms.axes.value.fromArray([...view.right, ...view.up, ...view.forward]);
    uniforms.lens.value.set(
      (2 * focal) / width,
      (2 * focal) / height,
      1 - (2 * view.targetY) / height,
    );
    uniforms.depthRange.value.set(distanceKm / 20, distanceKm + 2 * hazeKm);
    uniforms.screenPoints.value.set(width, height);
    uniforms.hazeKm.value = hazeKm;
    uniforms.flatness.value = flatnessOf(view);
  }
}

/** A rectangle of the world as shaders take it: its north-west corner in the scene, and its size. */
export function sceneRect(view: MapView, { west, north, east, south }: WorldBounds): Vector4 {
  const width = east - west;
  const left = shorterWay(west + width / 2 - view.camera.x) - width / 2;
  return new Vector4(left, view.camera.y - north, width, north - south).multiplyScalar(
    view.kmPerWorld,
  );
}
