import { CAMERA } from './camera';

/** Needs CAMERA. */
export const SKY = /* glsl */ `
uniform vec4 hazeColor, zenithColor;

// The sky starts where the ground fades out, which is below the true horizon.
vec3 skyAlong(vec3 ray) {
  float edge = -eye.z / (length(eye.xy) + hazeKm);
  float rise = max(0.0, ray.z / max(length(ray.xy), 1e-4) - edge);
  return mix(hazeColor.rgb, zenithColor.rgb, smoothstep(0.0, 1.0, 1.0 - exp(-6.0 * rise)));
}
`;

export const SKY_FRAGMENT = /* glsl */ `
${CAMERA}
${SKY}
varying vec2 clip;

void main() {
  gl_FragColor = vec4(skyAlong(rayThrough(clip)), 1.0);
}
`;
