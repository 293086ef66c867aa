import { CAMERA, GROUND_DEPTH } from '../../map/shaders/camera';
import { SAMPLING } from '../../map/shaders/sampling';
import { RADAR_PLANE } from './radarPlane';

/** A disc around the radar: level for a height slice, the beam's own cone for a tilt. */
export const SHEET_VERTEX = /* glsl */ `
${CAMERA}
${RADAR_PLANE}
uniform float flatness, targetKm;
varying vec3 spot;
varying vec4 seen;

void main() {
  spot = position;
  // From straight above the sheet lies down, or perspective would shift echoes off their towns.
  seen = toClip(toScene(vec3(spot.xy, mix(spot.z, targetKm, flatness))));
  gl_Position = vec4(seen.xy, 0.0, seen.w);
}
`;

export const SHEET_FRAGMENT = /* glsl */ `
${CAMERA}
${GROUND_DEPTH}
${SAMPLING}
${RADAR_PLANE}
uniform sampler2D wideSheet, nearSheet, palette;
uniform float flatness, blending;
varying vec3 spot;
varying vec4 seen;

vec4 colorIn(sampler2D sheet, vec2 at) {
  ivec2 size = textureSize(sheet, 0);
  vec2 cell = at * vec2(size) - 0.5, t = fract(cell);
  ivec2 low = max(ivec2(floor(cell)), 0), high = min(ivec2(floor(cell)) + 1, size - 1);
  vec4 codes = 255.0 * vec4(
    texelFetch(sheet, low, 0).r,
    texelFetch(sheet, ivec2(high.x, low.y), 0).r,
    texelFetch(sheet, ivec2(low.x, high.y), 0).r,
    texelFetch(sheet, high, 0).r);
  // Blending opposite winds would paint calm into the middle of a tornado.
  t = mix(step(0.5, t), t, blending);
  vec4 weights = vec4(1.0 - t.x, t.x, 1.0 - t.x, t.x) * vec4(1.0 - t.yy, t.yy);
  vec4 echoes = weights * step(FIRST_VALUE - 0.5, codes);
  float echo = dot(echoes, vec4(1.0)), unseen = dot(weights, step(codes, vec4(0.5)));
  vec4 color = premultiplied(paletteColor(palette, dot(codes, echoes) / max(echo, 1e-4)));
  return 0.86 * color * smoothstep(0.3, 0.6, echo)
    + unseenAt(gl_FragCoord.xy / pixelsPerPoint) * smoothstep(0.4, 0.7, unseen);
}

void main() {
  vec2 clip = seen.xy / seen.w;
  float depth = groundDepthAt(clip);
  bool isHidden = flatness > 0.0 ? (eye + rayThrough(clip) * depth).z > spot.z : seen.w > depth;
  if (isHidden) discard;
  vec4 color;
  if (isNear(spot.xy)) color = colorIn(nearSheet, inWindow(nearWindow, spot.xy));
  else color = colorIn(wideSheet, inWindow(wideWindow, spot.xy));
  gl_FragColor = color * clearness(toScene(spot).xy);
}
`;
