import { CAMERA, GROUND_DEPTH } from '../../map/shaders/camera';
import { SAMPLING } from '../../map/shaders/sampling';
import { RADAR_PLANE } from './radarPlane';
import { VOLUME_FIELD } from './volumeField';

export const SECTION_RULE_KM = 5;

/** The upright face of a cross-section. */
export const CURTAIN_VERTEX = /* glsl */ `
${CAMERA}
${RADAR_PLANE}
uniform vec4 section;
varying vec2 onFace;
varying vec4 seen;

void main() {
  onFace = uv;
  seen = toClip(toScene(vec3(mix(section.xy, section.zw, uv.x), uv.y * TOP_KM)));
  gl_Position = vec4(seen.xy, 0.0, seen.w);
}
`;

export const CURTAIN_FRAGMENT = /* glsl */ `
${CAMERA}
${GROUND_DEPTH}
${SAMPLING}
${RADAR_PLANE}
${VOLUME_FIELD}
uniform sampler2D palette;
uniform vec4 section, haloColor, labelColor;
varying vec2 onFace;
varying vec4 seen;

vec4 over(vec4 top, vec4 under) {
  return top + (1.0 - top.a) * under;
}

void main() {
  vec2 ruled = onFace * vec2(1.0, TOP_KM / float(${SECTION_RULE_KM}));
  vec2 pixelsOff = abs(ruled - round(ruled)) / fwidth(ruled);
  float rule = 1.0 - smoothstep(0.0, max(1.0, pixelsPerPoint), min(pixelsOff.x, pixelsOff.y));
  if (seen.w > groundDepthAt(seen.xy / seen.w)) discard;

  vec3 spot = vec3(mix(section.xy, section.zw, onFace.x), onFace.y * TOP_KM);
  bool isSeen = length(spot.xy) < RANGE_KM && spot.z < ceilingKm(spot.xy);
  float code = isSeen ? storedCodeAt(underCeiling(spot).xyz) : 0.0;
  vec4 air = code < 0.5
    ? unseenAt(gl_FragCoord.xy / pixelsPerPoint)
    : premultiplied(paletteColor(palette, code)) * smoothstep(codeOfDbz(-22.0), codeOfDbz(-4.0), code);
  gl_FragColor = over(labelColor * 0.3 * rule, over(air, haloColor * 0.9));
}
`;
