/** A field of 16-bit numbers coloured on the ground, where the lowest is no data. Needs SAMPLING. */
export const DRAPE = /* glsl */ `
uniform sampler2D drapeCodes, drapePalette;
uniform vec4 drapeRect;
// The numbers at the palette's two ends, and the power of the scale between them.
uniform vec3 drapeScale;
uniform float drapeOpacity;

float drapeNumber(int x, int y) {
  vec2 bytes = floor(255.0 * texelFetch(drapeCodes, ivec2(x, y), 0).rg + 0.5);
  return bytes.x + 256.0 * bytes.y - 65536.0 * step(127.5, bytes.y);
}

vec4 drapeAt(vec2 point) {
  vec2 at = within(drapeRect, point);
  if (drapeOpacity == 0.0 || !isInside(at)) return vec4(0.0);
  ivec2 size = textureSize(drapeCodes, 0);
  vec2 spot = at * vec2(size) - 0.5, t = fract(spot);
  ivec2 low = max(ivec2(floor(spot)), 0), high = min(ivec2(floor(spot)) + 1, size - 1);
  vec4 numbers = vec4(
    drapeNumber(low.x, low.y), drapeNumber(high.x, low.y),
    drapeNumber(low.x, high.y), drapeNumber(high.x, high.y));
  // Cells without data take no part, or a model's edge would run through the whole ramp.
  vec4 weights = vec4(1.0 - t.x, t.x, 1.0 - t.x, t.x) * vec4(1.0 - t.yy, t.yy) * step(-32767.5, numbers);
  float known = dot(weights, vec4(1.0));
  if (known < 0.5) return vec4(0.0);
  float share = (dot(numbers, weights) / known - drapeScale.x) / (drapeScale.y - drapeScale.x);
  vec4 color = paletteColor(drapePalette, 255.0 * pow(clamp(share, 1e-6, 1.0), drapeScale.z));
  return vec4(color.rgb, color.a * drapeOpacity);
}
`;
