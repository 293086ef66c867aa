/** Reads reflectivity codes from a volume's tiles. Needs SAMPLING and RADAR_PLANE. */
export const VOLUME_FIELD = /* glsl */ `
uniform sampler3D wideVolume, nearVolume;

float codeAt(vec3 spot) {
  float z = spot.z / TOP_KM;
  if (isNear(spot.xy)) return 255.0 * textureLod(nearVolume, vec3(inWindow(nearWindow, spot.xy), z), 0.0).r;
  return 255.0 * textureLod(wideVolume, vec3(inWindow(wideWindow, spot.xy), z), 0.0).r;
}

// A cell's width and height in km.
vec2 cellAt(vec2 spot) {
  return isNear(spot)
    ? vec2(nearWindow.z, TOP_KM) / vec2(textureSize(nearVolume, 0).xz)
    : vec2(wideWindow.z, TOP_KM) / vec2(textureSize(wideVolume, 0).xz);
}
`;
