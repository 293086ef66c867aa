import { CAMERA } from './camera';
import { DRAPE } from './drape';
import { HEIGHTS } from './heights';
import { SAMPLING } from './sampling';
import { SKY } from './sky';

export const TERRAIN_VERTEX = /* glsl */ `
${CAMERA}
${SAMPLING}
${HEIGHTS}
varying vec3 point;

void main() {
  // The grid is densest at the camera's target.
  vec2 spread = position.xy * (0.14 + 0.86 * position.xy * position.xy) * hazeKm;
  point = vec3(spread, groundKmAt(spread));
  gl_Position = toClip(point);
}
`;

export const TERRAIN_FRAGMENT = /* glsl */ `
${CAMERA}
${SAMPLING}
${HEIGHTS}
${SKY}
${DRAPE}
uniform sampler2D colour, shade, cover, grain;
uniform vec4 grainRect;
uniform vec4 landColor, litColor, shadedColor, waterColor, shoreColor, townColor, countryColor;
varying vec3 point;

const vec3 USUAL_LAND = vec3(0.46, 0.46, 0.28), LAND_CONTRAST = vec3(1.15, 0.85, 0.95);

// From -1, facing away from the light, to 1.
float reliefAt(vec2 at) {
  float level = smoothly(shade, at).r;
  vec2 fine = within(fineRect, point.xy);
  float share = fineShare(fine);
  if (share > 0.0) level = mix(level, textureLod(fineShade, fine, 0.0).r, share);
  return (level * 255.0 - 128.0) / 112.0;
}

vec3 lit(vec3 color, float relief) {
  return relief > 0.0
    ? mix(color, litColor.rgb, 0.5 * relief)
    : mix(color, shadedColor.rgb, -0.72 * relief);
}

void main() {
  vec2 at = within(groundRect, point.xy);
  vec2 inside = smoothly(cover, at).rg - 128.0 / 255.0;
  float pixelsFromShore = inside.r / max(fwidth(inside.r), 1e-4);
  float water = smoothstep(-0.7, 0.7, pixelsFromShore);
  float shore = 1.0 - smoothstep(0.0, 1.2 * max(pixelsPerPoint, 1.0), abs(pixelsFromShore));
  float relief = reliefAt(at) * (1.0 - water);

  vec3 departure = (textureLod(colour, at, 0.0).rgb - USUAL_LAND) * LAND_CONTRAST;
  // Eased toward the bright end, so that deserts keep room for sunlit slopes.
  vec3 color = landColor.rgb + landColor.a * departure / (1.0 + 2.2 * max(departure, 0.0));
  vec2 grainAt = within(grainRect, point.xy);
  float mottle = texture(grain, grainAt, -1.0).r + texture(grain, mat2(3, 2, -2, 3) * grainAt, -1.0).r - 1.0;
  color *= 1.0 + mottle * vec3(0.065, 0.04, 0.055);
  color = mix(color, townColor.rgb, townColor.a * smoothstep(-0.1, 0.1, inside.g + 0.12 * mottle));
  vec3 sea = mix(shoreColor.rgb, waterColor.rgb, 0.6 + 0.4 * smoothstep(0.0, 0.45, inside.r));
  color = mix(mix(lit(color, relief), sea, water), shoreColor.rgb, 0.7 * shore);

  vec4 drape = drapeAt(point.xy);
  color = mix(color, mix(lit(drape.rgb, 0.35 * relief), countryColor.rgb, 0.8 * shore), drape.a);
  gl_FragColor = vec4(mix(skyAlong(point - eye), color, clearness(point.xy)), 1.0);
}
`;
