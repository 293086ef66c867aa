import { EARTH_RADIUS_KM } from '../../../core/geo';
import { RADAR_RANGE_KM } from '../../../core/radar/beam';
import { FIRST_VALUE, SCALES } from '../../../core/radar/codes';
import { VOLUME_TOP_KM } from '../../../core/radar/tileWindow';

const { codesPerUnit, zeroCode } = SCALES.reflectivity;

/** A "spot" is in km east and north of the radar, and above sea level. */
export const RADAR_PLANE = /* glsl */ `
const float RANGE_KM = float(${RADAR_RANGE_KM}), TOP_KM = float(${VOLUME_TOP_KM});
const float EARTH_KM = float(${EARTH_RADIUS_KM}), FIRST_VALUE = float(${FIRST_VALUE});
uniform vec4 site; // its place in the scene, its km per scene km, the tangent of its latitude
uniform vec3 wideWindow, nearWindow; // south-west corner and side
uniform vec4 unseenColor;

float codeOfDbz(float dbz) {
  return dbz * float(${codesPerUnit}) + float(${zeroCode});
}

// How the radar's plane departs from Mercator's, to second order.
vec2 bend(vec2 p) {
  return vec2(-p.x * p.y, 0.5 * (p.x * p.x - p.y * p.y)) * site.w / EARTH_KM;
}

vec3 toSpot(vec3 point) {
  vec2 offset = (point.xy - site.xy) * site.z;
  return vec3(offset + bend(offset), point.z);
}

vec3 toScene(vec3 spot) {
  vec2 offset = spot.xy - bend(spot.xy - bend(spot.xy));
  return vec3(offset / site.z + site.xy, spot.z);
}

vec2 inWindow(vec3 window, vec2 spot) {
  return (spot - window.xy) / window.z;
}

bool isNear(vec2 spot) {
  vec2 fromCentre = abs(inWindow(nearWindow, spot) - 0.5);
  return max(fromCentre.x, fromCentre.y) < 0.49;
}

vec4 premultiplied(vec4 color) {
  return vec4(color.rgb, 1.0) * color.a;
}

// The hatching of air that no beam reached.
vec4 unseenAt(vec2 screenPoint) {
  float stripe = abs(fract((screenPoint.x - screenPoint.y) / 9.0) - 0.5);
  return vec4(unseenColor.rgb, 1.0) * mix(0.2, 0.08, smoothstep(0.03, 0.17, stripe));
}
`;
