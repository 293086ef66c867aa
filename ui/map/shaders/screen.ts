export const SCREEN_VERTEX = /* glsl */ `
varying vec2 clip;

void main() {
  clip = position.xy;
  gl_Position = vec4(clip, 1.0, 1.0);
}
`;

export const COMPOSITE_FRAGMENT = /* glsl */ `
uniform sampler2D ground, weather, earlierWeather;
uniform float fade, flatness;
varying vec2 clip;

void main() {
  vec2 at = clip * 0.5 + 0.5;
  vec4 air = textureLod(weather, at, 0.0);
  if (fade > 0.0) air = mix(air, textureLod(earlierWeather, at, 0.0), fade);
  vec4 land = textureLod(ground, at, 0.0);
  // Roads and borders cut the ground's alpha, and so show through weather that lies flat.
  air *= mix(1.0, land.a, 0.7 * flatness);
  gl_FragColor = vec4(air.rgb + land.rgb * (1.0 - air.a), 1.0);
}
`;
