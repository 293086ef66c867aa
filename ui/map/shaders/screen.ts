export const SCREEN_VERTEX = /* glsl */ `
varying vec2 clip;

void main() {
  clip = position.xy;
  gl_Position = vec4(clip, 1.0, 1.0);
}
`;

export const COMPOSITE_FRAGMENT = /* glsl */ `
uniform sampler2D ground, weather, earlierWeather;
uniform float fade;
varying vec2 clip;

void main() {
  vec2 at = clip * 0.5 + 0.5;
  vec4 air = textureLod(weather, at, 0.0);
  if (fade > 0.0) air = mix(air, textureLod(earlierWeather, at, 0.0), fade);
  gl_FragColor = vec4(air.rgb + textureLod(ground, at, 0.0).rgb * (1.0 - air.a), 1.0);
}
`;
