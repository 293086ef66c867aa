/** Unseen air over the ground is worth a mark once it is this deep. */
export const HATCHED_FROM_KM = 1.5;

/**
 * Marks the air of a volume that no beam reached. Filled with fog it would hide the storms, so only
 * its two borders are hatched: the ground below it, and the funnel over the radar. Needs PLAN.
 */
export const UNSEEN_AIR = /* glsl */ `
const float FUNNEL_KM = 17.0, FUNNEL_RING_KM = 4.0;

// Deepens as the lowest free beam climbs away from the ground, and is full where a scan has a hole.
vec4 unseenOver(vec3 ground) {
  float share = length(ground.xy) > RANGE_KM ? 1.0 : max(
    0.8 * smoothstep(float(${HATCHED_FROM_KM}), 4.0, floorKm(ground.xy) + blockedKm(ground.xy) - ground.z),
    smoothstep(0.3, 0.7, missedShare(ground.xy)));
  return unseenAt(gl_FragCoord.xy / pixelsPerPoint) * share;
}

// How far along a ray it leaves the cone of silence, or a negative number.
float coneExitKm(vec3 from, vec3 way) {
  vec3 start = vec3(from.xy * ceiling.y, from.z - ceiling.x), along = vec3(way.xy * ceiling.y, way.z);
  const vec3 cone = vec3(1.0, 1.0, -1.0);
  float a = dot(along * cone, along), b = dot(start * cone, along), c = dot(start * cone, start);
  float square = b * b - a * c;
  if (square <= 0.0) return -1.0;
  float km = b > 0.0 ? -c / (b + sqrt(square)) : (sqrt(square) - b) / a;
  return start.z + along.z * km > 0.0 ? km : -1.0;
}

// The cone shows near its tip, and wherever it cuts the top off a storm.
vec4 funnelAt(vec3 spot, float kmPerPixel) {
  float km = length(spot.xy);
  float tip = 1.0 - smoothstep(0.45 * FUNNEL_KM, FUNNEL_KM, km);
  float cut = smoothstep(codeOfDbz(16.0), codeOfDbz(34.0), storedCodeAt(underCeiling(spot).xyz));
  float pixelsOff = abs(km - FUNNEL_RING_KM * round(km / FUNNEL_RING_KM)) / kmPerPixel;
  float ring = 1.0 - smoothstep(0.0, max(1.0, pixelsPerPoint), pixelsOff);
  return unseenAt(gl_FragCoord.xy / pixelsPerPoint) * max(tip, 1.3 * cut)
    + vec4(unseenColor.rgb, 1.0) * 0.3 * ring * tip;
}
`;
