export const SAMPLING = /* glsl */ `
// Where a scene point lies in a rectangle given by its corner and size.
vec2 within(vec4 rect, vec2 point) {
  return (point - rect.xy) / rect.zw;
}

bool isInside(vec2 at) {
  return at == clamp(at, 0.0, 1.0);
}

// A cubic B-spline along each axis as two linear reads (Sigg and Hadwiger, GPU Gems 2).
void splineReads(vec3 at, vec3 size, out vec3 low, out vec3 high, out vec3 share) {
  vec3 cell = at * size - 0.5, t = fract(cell), s = 1.0 - t;
  vec3 w0 = s * s * s / 6.0, w1 = 2.0 / 3.0 - t * t * (1.0 - 0.5 * t), w3 = t * t * t / 6.0;
  share = 1.0 - w0 - w1;
  low = (cell - t - 0.5 + w1 / (w0 + w1)) / size;
  high = (cell - t + 1.5 + w3 / share) / size;
}

vec4 smoothly(sampler2D picture, vec2 at) {
  vec3 low, high, share;
  splineReads(vec3(at, 0.0), vec3(textureSize(picture, 0), 1.0), low, high, share);
  return mix(
    mix(textureLod(picture, low.xy, 0.0), textureLod(picture, vec2(high.x, low.y), 0.0), share.x),
    mix(textureLod(picture, vec2(low.x, high.y), 0.0), textureLod(picture, high.xy, 0.0), share.x),
    share.y);
}

vec4 paletteColor(sampler2D palette, float code) {
  return textureLod(palette, vec2((code + 0.5) / 256.0, 0.5), 0.0);
}
`;
