/** Needs SAMPLING. */
export const HEIGHTS = /* glsl */ `
uniform sampler2D heights, fineHeights, fineShade;
uniform vec4 groundRect, fineRect;

float metresAt(sampler2D grid, ivec2 cell) {
  vec2 bytes = round(texelFetch(grid, clamp(cell, ivec2(0), textureSize(grid, 0) - 1), 0).rg * 255.0);
  return bytes.x + 256.0 * (bytes.y > 127.0 ? bytes.y - 256.0 : bytes.y);
}

// Filtered by hand, as a GPU would blend the two bytes of a height separately and coarsely.
float kmAt(sampler2D grid, vec2 at) {
  vec2 spot = at * vec2(textureSize(grid, 0)) - 0.5, t = fract(spot);
  ivec2 cell = ivec2(floor(spot));
  return 0.001 * mix(
    mix(metresAt(grid, cell), metresAt(grid, cell + ivec2(1, 0)), t.x),
    mix(metresAt(grid, cell + ivec2(0, 1)), metresAt(grid, cell + ivec2(1, 1)), t.x),
    t.y);
}

// How far the finer pack replaces the bundled heights. A tile that it lacks has no shade.
float fineShare(vec2 at) {
  if (!isInside(at)) return 0.0;
  vec2 edge = min(at, 1.0 - at);
  float shade = texelFetch(fineShade, ivec2(at * 0.99999 * vec2(textureSize(fineShade, 0))), 0).r;
  return shade > 0.0 ? smoothstep(0.0, 0.06, min(edge.x, edge.y)) : 0.0;
}

float groundKmAt(vec2 point) {
  float km = kmAt(heights, within(groundRect, point));
  vec2 at = within(fineRect, point);
  float share = fineShare(at);
  return share > 0.0 ? mix(km, kmAt(fineHeights, at), share) : km;
}
`;
