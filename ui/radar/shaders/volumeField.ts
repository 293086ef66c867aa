/** Reads reflectivity codes from a volume's tiles. Needs SAMPLING and RADAR_PLANE. */
export const VOLUME_FIELD = /* glsl */ `
uniform sampler3D wideVolume, nearVolume;
uniform vec2 wideCell, nearCell; // width and height in km
uniform vec3 ceiling, beamFloor; // polynomials in the distance from the radar

vec2 cellAt(vec2 spot) {
  return isNear(spot) ? nearCell : wideCell;
}

float storedCodeAt(vec3 spot) {
  float z = spot.z / TOP_KM;
  if (isNear(spot.xy)) {
    return 255.0 * textureLod(nearVolume, vec3(inWindow(nearWindow, spot.xy), z), 0.0).r;
  }
  return 255.0 * textureLod(wideVolume, vec3(inWindow(wideWindow, spot.xy), z), 0.0).r;
}

// The top of the highest beam, where the cone of silence begins.
float ceilingKm(vec2 spot) {
  float km = length(spot);
  return ceiling.x + km * (ceiling.y + km * ceiling.z);
}

// The underside of the lowest beam.
float floorKm(vec2 spot) {
  float km = length(spot);
  return beamFloor.x + km * (beamFloor.y + km * beamFloor.z);
}

// Cells meet the cone in a staircase, so the last stretch is read from below it and cut smoothly.
// Gives the spot to read, and the share of its echo that counts.
vec4 underCeiling(vec3 spot) {
  float top = ceilingKm(spot.xy), layer = cellAt(spot.xy).y;
  float highest = max(top - 1.25 * layer, ceiling.x + 0.5 * layer);
  return vec4(spot.xy, min(spot.z, highest), clamp((top - spot.z) / (2.0 * layer) + 0.8, 0.0, 1.0));
}

float codeAt(vec3 spot) {
  vec4 under = underCeiling(spot);
  return under.w * storedCodeAt(under.xyz);
}

// Over \`least\`, the mean of four reads around a spot, which rounds off the corners of cells.
float roundedCodeAt(vec3 spot, float least) {
  vec4 under = underCeiling(spot);
  float code = under.w * storedCodeAt(under.xyz), total = 0.0;
  vec3 corner = vec3(0.32, 0.32, 0.2);
  for (int reads = code > least ? 4 : 0; reads > 0; reads--) {
    total += storedCodeAt(under.xyz + corner);
    corner = vec3(-corner.y, corner.x, -corner.z);
  }
  return code > least ? 0.25 * under.w * total : code;
}
`;
