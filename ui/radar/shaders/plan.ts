import { RADAR_PLANE } from './radarPlane';
import { VOLUME_FIELD } from './volumeField';

export const PLAN_CELLS = 192;

/** Reads the plan. Needs RADAR_PLANE. */
export const PLAN = /* glsl */ `
uniform sampler2D plan;

// Nothing shows above this height, here or within a few km.
float echoTopKm(vec2 spot) {
  return TOP_KM * textureLod(plan, 0.5 + 0.5 * spot / RANGE_KM, 0.0).r;
}
`;

/** A coarse map of echo tops, drawn once for each frame, that lets rays skip empty air. */
export const PLAN_FRAGMENT = /* glsl */ `
${RADAR_PLANE}
${VOLUME_FIELD}
varying vec2 clip;

void main() {
  const vec3 aside = vec3(1.5, -1.5, 0.0);
  vec3 spot = vec3(clip * RANGE_KM, TOP_KM - 0.5);
  for (; spot.z > 0.0; spot.z -= 1.0) {
    float most = max(
      max(storedCodeAt(spot + aside.xxz), storedCodeAt(spot + aside.xyz)),
      max(storedCodeAt(spot + aside.yxz), storedCodeAt(spot + aside.yyz)));
    // Low, as a lone cell is diluted by its empty neighbours.
    if (most > 8.0) break;
  }
  gl_FragColor = vec4(spot.z > 0.0 ? (spot.z + 1.0) / TOP_KM : 0.0, 0.0, 0.0, 1.0);
}
`;
