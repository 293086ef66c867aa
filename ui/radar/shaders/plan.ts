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

// How much of the air between the lowest and highest beams the scan lacks.
float missedShare(vec2 spot) {
  return textureLod(plan, 0.5 + 0.5 * spot / RANGE_KM, 0.0).g;
}

// How far the unseen air reaches above the lowest beam's underside, as it does behind mountains.
float blockedKm(vec2 spot) {
  return TOP_KM * textureLod(plan, 0.5 + 0.5 * spot / RANGE_KM, 0.0).b;
}
`;

/** A coarse map, drawn once for each frame, of echo tops (rays skip the air above) and unseen air. */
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
  float low = floorKm(spot.xy), high = min(ceilingKm(spot.xy), 0.5 * TOP_KM), missed = 0.0;
  for (float share = 0.125; share < 1.0; share += 0.25) {
    missed += 0.25 * step(storedCodeAt(vec3(spot.xy, mix(low, high, share))), 0.25);
  }
  float seen = max(low, 0.0);
  while (seen < high && storedCodeAt(vec3(spot.xy, seen)) < 0.25) seen += 0.25;
  gl_FragColor = vec4(spot.z > 0.0 ? (spot.z + 1.0) / TOP_KM : 0.0, missed, (seen - low) / TOP_KM, 1.0);
}
`;
