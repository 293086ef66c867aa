/** How a storm is lit. Needs VOLUME_FIELD. */
export const STORM_LIGHT = /* glsl */ `
uniform vec3 sun;
const vec3 SUNLIGHT = vec3(1.0, 0.95, 0.86), SKYLIGHT = vec3(0.96, 0.86, 1.0);

// Out of the echo. Reads spread over a ball smooth the terraces that the radar's tilts leave.
vec3 normalAt(vec3 spot) {
  float radius = max(1.2, 0.9 * cellAt(spot.xy).x);
  vec3 rise = vec3(0.0, 0.0, -1e-3);
  vec3 axis = vec3(0.0, 0.526, 0.851); // the six through an icosahedron's corners
  for (int i = 0; i < 6; i++) {
    rise += axis * (codeAt(spot + radius * axis) - codeAt(spot - radius * axis));
    axis = i == 2 ? vec3(0.0, -0.526, 0.851) : axis.yzx;
  }
  return -normalize(rise);
}

float thicknessAt(vec3 spot, float code) {
  return smoothstep(code - 14.0, code + 6.0, codeAt(spot));
}

// Skylight, sunlight and gloss on the echo that reaches \`code\`, which shades its hollows and lee.
vec3 lightOn(vec3 spot, vec3 normal, vec3 ray, float code) {
  vec3 off = spot + 0.6 * normal;
  float blocked = thicknessAt(off + 1.5 * sun, code) + thicknessAt(off + 3.5 * sun, code)
    + thicknessAt(off + 6.5 * sun, code);
  float enclosed = thicknessAt(spot + 1.6 * normal, code) + thicknessAt(spot + 3.6 * normal, code);
  float sunlit = exp(-0.55 * blocked);
  float direct = max(0.0, 0.18 + 0.82 * dot(normal, sun)) * sunlit;
  float ambient = (0.54 + 0.1 * normal.z - 0.15 * dot(normal, ray)) * (1.0 - 0.2 * enclosed);
  float gloss = pow(max(dot(normal, normalize(sun - ray)), 0.0), 26.0) * sunlit;
  return vec3(ambient, direct, gloss);
}

// Shade deepens a colour. Merely darkened, yellow would turn to mud.
vec3 litColor(vec3 color, vec3 light) {
  vec3 deep = pow(color, vec3(1.0 + 0.4 * (1.0 - light.y)));
  return deep * (light.x * SKYLIGHT + 0.36 * light.y * SUNLIGHT) + vec3(0.06, 0.1, 0.02) * light.y * light.y + 0.16 * light.z;
}

// How much sunlight storms keep from a spot on the ground.
float shadowOn(vec3 spot) {
  float depth = 0.0;
  for (float rise = 0.6; rise < 13.0; rise += 1.4) {
    depth += smoothstep(codeOfDbz(15.0), codeOfDbz(55.0), storedCodeAt(spot + sun * rise / sun.z));
  }
  return 1.0 - exp(-0.6 * depth);
}
`;
