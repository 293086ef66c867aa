import { LINE_KINDS } from '../../../core/map/groundTile';
import { CAMERA } from './camera';
import { HEIGHTS } from './heights';
import { SAMPLING } from './sampling';

/** Lines lie on the terrain and keep their width on screen. */
export const LINE_VERTEX = /* glsl */ `
${CAMERA}
${SAMPLING}
${HEIGHTS}
uniform vec4 lineColors[${LINE_KINDS.length}];
uniform float lineWidths[${LINE_KINDS.length}];
// position is x, y and the style; course is the direction, the side and the length so far.
attribute vec4 course;
varying vec4 ink;
varying vec3 stroke; // pixels from the middle, half the width in pixels, points along

void main() {
  vec2 spot = (modelMatrix * vec4(position.xy, 0.0, 1.0)).xy;
  vec3 point = vec3(spot, groundKmAt(spot));
  // Nearer along the line of sight, so that the ground under a line does not cover it.
  vec4 here = toClip(mix(point, eye, 0.04));
  vec3 onward = vec3(normalize(mat2(modelMatrix) * course.xy), 0.0) * here.w * 0.01;
  vec4 ahead = toClip(point + onward);
  vec2 heading = normalize((ahead.xy / ahead.w - here.xy / here.w) * screenPoints);

  int style = int(position.z + 0.5);
  float nearness = clamp(length(eye) / here.w, 0.3, 1.25);
  float width = lineWidths[style] * pixelsPerPoint * nearness;
  float reach = 0.5 * max(width, 1.0) + 0.5;
  ink = lineColors[style];
  ink.a *= min(width, 1.0) * clearness(spot * 1.15);
  float pointsPerKm = 0.5 * lens.x * screenPoints.x / length(eye);
  stroke = vec3(course.z * reach, reach, course.w * modelMatrix[0].x * pointsPerKm);

  vec2 shift = vec2(-heading.y, heading.x) * course.z * reach / pixelsPerPoint;
  gl_Position = here + vec4(2.0 * shift / screenPoints * here.w, 0.0, 0.0);
}
`;

export const LINE_FRAGMENT = /* glsl */ `
uniform float dashPoints;
varying vec4 ink;
varying vec3 stroke;

void main() {
  float alpha = ink.a * clamp(stroke.y - abs(stroke.x), 0.0, 1.0);
  if (dashPoints > 0.0) alpha *= step(fract(stroke.z / dashPoints), 0.6);
  gl_FragColor = vec4(ink.rgb, 1.0) * alpha;
}
`;
