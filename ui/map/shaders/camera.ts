/** The scene is in km: east and north of the camera's target, and above sea level. */
export const CAMERA = /* glsl */ `
uniform vec3 eye;
uniform mat3 axes; // right, up, forward
uniform vec3 lens; // focal length over half the width and half the height; the target's clip y
uniform vec2 depthRange;
uniform vec2 screenPoints;
uniform float pixelsPerPoint;
uniform float hazeKm;

vec4 toClip(vec3 point) {
  vec3 seen = (point - eye) * axes;
  float near = depthRange.x, far = depthRange.y;
  float depth = ((far + near) * seen.z - 2.0 * far * near) / (far - near);
  return vec4(seen.x * lens.x, seen.y * lens.y + seen.z * lens.z, depth, seen.z);
}

// Advances one kilometre along the camera's axis, so it is longer than a unit off centre.
vec3 rayThrough(vec2 clip) {
  return axes * vec3(clip.x / lens.x, (clip.y - lens.z) / lens.y, 1.0);
}

float clearness(vec2 point) {
  return 1.0 - smoothstep(0.5, 1.0, length(point) / hazeKm);
}
`;

/** For what stands in the air. */
export const GROUND_DEPTH = /* glsl */ `
uniform sampler2D groundDepth;

// How far along the camera's axis the terrain is.
float groundDepthAt(vec2 clip) {
  float depth = textureLod(groundDepth, clip * 0.5 + 0.5, 0.0).r;
  float near = depthRange.x, far = depthRange.y;
  return near * far / (far - depth * (far - near));
}
`;
