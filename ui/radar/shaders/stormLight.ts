/** How a storm is lit. Needs VOLUME_FIELD. */
export const STORM_LIGHT = /* glsl */ `
uniform vec3 sun;
const vec3 SUNLIGHT = vec3(1.0, 0.95, 0.86), SKYLIGHT = vec3(0.78, 0.84, 1.0);

// Out of the echo. The reads lie wider apart than a cell, which smooths the surface.
vec3 normalAt(vec3 spot) {
  vec3 reach = vec3(max(0.9 * cellAt(spot.xy).x, 0.7), 0.0, 0.9);
  vec3 rise = vec3(
    codeAt(spot + reach.xyy) - codeAt(spot - reach.xyy),
    codeAt(spot + reach.yxy) - codeAt(spot - reach.yxy),
    codeAt(spot + reach.yyz) - codeAt(spot - reach.yyz)) / reach.xxz;
  return -normalize(rise - vec3(0.0, 0.0, 1e-3));
}

float thicknessAt(vec3 spot, float code) {
  return smoothstep(code - 14.0, code + 6.0, codeAt(spot));
}

// Lights the surface of the echo that reaches \`code\`, which shades its own hollows and lee.
vec3 shaded(vec3 color, vec3 spot, vec3 normal, vec3 ray, float code) {
  vec3 off = spot + 0.6 * normal;
  float blocked = thicknessAt(off + 1.5 * sun, code) + thicknessAt(off + 3.5 * sun, code)
    + thicknessAt(off + 6.5 * sun, code);
  float enclosed = thicknessAt(spot + 1.6 * normal, code) + thicknessAt(spot + 3.6 * normal, code);
  float sunlit = exp(-0.8 * blocked);
  float direct = smoothstep(-0.3, 1.0, dot(normal, sun)) * sunlit;
  float ambient = (0.6 + 0.13 * normal.z) * (1.0 - 0.2 * enclosed);
  float gloss = pow(max(dot(normal, normalize(sun - ray)), 0.0), 26.0) * sunlit;
  return color * (ambient * SKYLIGHT + 0.56 * direct * SUNLIGHT) + 0.13 * gloss;
}

// How much sunlight storms keep from a spot on the ground.
float shadowOn(vec3 spot) {
  float depth = 0.0;
  for (float rise = 0.6; rise < 14.0; rise += 1.1) {
    depth += smoothstep(codeOfDbz(8.0), codeOfDbz(55.0), codeAt(spot + sun * rise / sun.z));
  }
  return 1.0 - exp(-0.42 * depth);
}
`;
