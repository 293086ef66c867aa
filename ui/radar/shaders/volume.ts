import { CAMERA, GROUND_DEPTH } from '../../map/shaders/camera';
import { SAMPLING } from '../../map/shaders/sampling';
import { SKY } from '../../map/shaders/sky';
import { PLAN } from './plan';
import { RADAR_PLANE } from './radarPlane';
import { STORM_LIGHT } from './stormLight';
import { VOLUME_FIELD } from './volumeField';

/** An echo this strong is drawn solid. */
export const CORE_DBZ = 50;

/**
 * Marches each ray from the camera to the terrain. Rain is a thin mist; where it passes each of
 * four strengths the ray meets a lit skin, and the last of those is solid.
 */
export const VOLUME_FRAGMENT = /* glsl */ `
${CAMERA}
${GROUND_DEPTH}
${SAMPLING}
${SKY}
${RADAR_PLANE}
${VOLUME_FIELD}
${PLAN}
${STORM_LIGHT}
uniform sampler2D palette;
uniform float flatness;
uniform vec4 section; // a cross-section's ends: all on the camera's side of it is cut away
varying vec2 clip;

const int SKINS = 4, MAX_STEPS = 420;
const vec4 SKIN_DBZ = vec4(18.0, 30.0, 40.0, float(${CORE_DBZ}));
const vec4 SKIN_FACING = vec4(0.1, 0.1, 0.24, 1.0), SKIN_EDGE_ON = vec4(0.5, 0.5, 0.75, 1.0);
const float LONGEST_SKIP_KM = 2.5;

// Where a ray is both in range and under the top, along the camera's axis.
vec2 spanOf(vec3 ray) {
  vec2 from = (eye.xy - site.xy) * site.z, way = ray.xy * site.z;
  float a = max(dot(way, way), 1e-9), b = dot(from, way);
  float root = sqrt(max(0.0, b * b - a * (dot(from, from) - RANGE_KM * RANGE_KM)));
  vec2 span = vec2(max(0.0, (-b - root) / a), (-b + root) / a);
  float top = (TOP_KM - eye.z) / ray.z;
  return ray.z < 0.0 ? vec2(max(span.x, top), span.y) : vec2(span.x, min(span.y, top));
}

float sideOfSection(vec2 spot) {
  vec2 along = section.zw - section.xy;
  return dot(spot - section.xy, vec2(-along.y, along.x));
}

vec4 skinAt(int skin, vec3 spot, vec3 way) {
  float code = codeOfDbz(SKIN_DBZ[skin]);
  vec3 normal = normalAt(spot);
  // A core takes the colour of what lies just inside, so that hail shows on its face.
  float inside = skin < SKINS - 1 ? code
    : max(code, max(codeAt(spot - 0.9 * normal), codeAt(spot - 2.0 * normal)));
  vec3 color = paletteColor(palette, inside).rgb;
  if (skin == 0) color = mix(color, vec3(1.0), 0.62);
  float edgeOn = pow(1.0 - min(1.0, abs(dot(normal, way))), 2.0);
  return vec4(shaded(color, spot, normal, way, code), 1.0) * mix(SKIN_FACING[skin], SKIN_EDGE_ON[skin], edgeOn);
}

// Narrows down where the echo reaches \`code\`, between a spot under it and one over it.
vec3 crossing(vec3 under, vec3 over, float code) {
  for (int i = 0; i < 4; i++) {
    vec3 middle = 0.5 * (under + over);
    if (codeAt(middle) < code) under = middle; else over = middle;
  }
  return 0.5 * (under + over);
}

vec4 march(vec3 from, vec3 to) {
  float total = distance(from, to);
  vec3 way = (to - from) / total;
  float stride = clamp(0.9 * cellAt(to.xy).x, 0.45, 1.1);
  float travelled = 0.0, last = 0.0;
  int depth = 0; // how many skins the ray is inside
  vec4 sum = vec4(0.0);

  for (int i = 0; i < MAX_STEPS && travelled < total && sum.a < 0.985; i++) {
    vec3 spot = from + way * travelled;
    float clearance = spot.z - echoTopKm(spot.xy);
    // A ray that is short of steps takes longer ones, so far storms are never dropped.
    float advance = max(stride, (total - travelled) / float(MAX_STEPS - i) * step(300.0, float(i)));
    if (clearance > 0.0) {
      advance = max(advance, min(clearance / max(-way.z, 0.01), LONGEST_SKIP_KM));
      depth = 0;
    } else {
      float code = codeAt(spot);
      for (; depth < SKINS && code >= codeOfDbz(SKIN_DBZ[depth]); depth++) {
        vec3 surface = crossing(spot - way * last, spot, codeOfDbz(SKIN_DBZ[depth]));
        sum += (1.0 - sum.a) * skinAt(depth, surface, way);
      }
      // Leaving takes a clear fall, or a ragged echo would stack skin on skin.
      while (depth > 0 && code < codeOfDbz(SKIN_DBZ[depth - 1] - 4.0)) depth--;
      float mist = 0.012 * smoothstep(codeOfDbz(-12.0), codeOfDbz(14.0), code) * advance;
      sum += (1.0 - sum.a) * vec4(paletteColor(palette, code).rgb, 1.0) * mist;
    }
    last = advance;
    travelled += advance;
  }
  return sum;
}

void main() {
  vec3 ray = rayThrough(clip);
  float depth = groundDepthAt(clip);
  vec2 span = min(spanOf(ray), depth < 0.99 * depthRange.y ? depth : 1e6);
  vec3 from = toSpot(eye + ray * span.x), to = toSpot(eye + ray * span.y);

  bool isOpen = span.y > span.x + 0.01;
  if (section.xy != section.zw) {
    float camera = sign(sideOfSection(toSpot(eye).xy));
    float before = camera * sideOfSection(from.xy), after = camera * sideOfSection(to.xy);
    if (after >= 0.0) isOpen = false;
    else if (before > 0.0) from = mix(from, to, before / (before - after));
  }
  vec4 sum = isOpen ? march(from, to) : vec4(0.0);

  vec3 ground = eye + ray * depth, spot = toSpot(ground);
  float clear = clearness(ground.xy);
  if (sum.a < 0.985 && clear > 0.0) {
    vec4 shade = length(spot.xy) > RANGE_KM
      ? unseenAt(gl_FragCoord.xy / pixelsPerPoint)
      : vec4(0.02, 0.05, 0.13, 1.0) * 0.42 * shadowOn(spot);
    sum += (1.0 - sum.a) * shade * clear;
  }
  gl_FragColor = sum * (1.0 - flatness);
}
`;
