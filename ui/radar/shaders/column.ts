import { CAMERA, GROUND_DEPTH } from '../../map/shaders/camera';
import { SAMPLING } from '../../map/shaders/sampling';
import { PLAN } from './plan';
import { RADAR_PLANE } from './radarPlane';
import { UNSEEN_AIR } from './unseen';
import { VOLUME_FIELD } from './volumeField';

/** The volume from straight above: the strongest echo over each point of the ground. */
export const COLUMN_FRAGMENT = /* glsl */ `
${CAMERA}
${GROUND_DEPTH}
${SAMPLING}
${RADAR_PLANE}
${VOLUME_FIELD}
${PLAN}
${UNSEEN_AIR}
uniform sampler2D palette;
uniform float flatness;
varying vec2 clip;

void main() {
  vec3 ground = toSpot(eye + rayThrough(clip) * groundDepthAt(clip));
  vec2 cell = cellAt(ground.xy);
  // Four reads around the point round off the corners of the cells.
  vec3 aside = vec3(0.3, -0.3, 0.0) * cell.x;
  float top = length(ground.xy) > RANGE_KM ? 0.0 : echoTopKm(ground.xy), most = 0.0;
  for (vec3 spot = vec3(ground.xy, 0.5 * cell.y); spot.z < top; spot.z += cell.y) {
    if (storedCodeAt(spot) <= max(most - 6.0, FIRST_VALUE)) continue;
    most = max(most, 0.25 * (storedCodeAt(spot + aside.xxz) + storedCodeAt(spot + aside.xyz)
      + storedCodeAt(spot + aside.yxz) + storedCodeAt(spot + aside.yyz)));
  }
  float edge = smoothstep(codeOfDbz(-22.0), codeOfDbz(-4.0), most);
  vec4 echo = premultiplied(paletteColor(palette, most)) * edge * 0.82;
  gl_FragColor = (echo + (1.0 - echo.a) * unseenOver(ground)) * flatness;
}
`;
