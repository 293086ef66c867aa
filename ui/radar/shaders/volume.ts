import { CAMERA, GROUND_DEPTH } from '../../map/shaders/camera';
import { SAMPLING } from '../../map/shaders/sampling';
import { PLAN } from './plan';
import { RADAR_PLANE } from './radarPlane';
import { STORM_LIGHT } from './stormLight';
import { UNSEEN_AIR } from './unseen';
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
${RADAR_PLANE}
${VOLUME_FIELD}
${PLAN}
${STORM_LIGHT}
${UNSEEN_AIR}
uniform sampler2D palette;
uniform float flatness, storminess;
uniform vec4 section; // a cross-section's ends: all on the camera's side of it is cut away
varying vec2 clip;

const int SKINS = 4;
const vec4 SKIN_DBZ = vec4(18.0, 30.0, 40.0, float(${CORE_DBZ}));
const vec4 SKIN_FACING = vec4(0.32, 0.5, 0.64, 1.0), SKIN_EDGE_ON = vec4(0.62, 0.8, 0.95, 1.0);
const vec4 SKIN_SOFTNESS = vec4(11.0, 8.0, 5.0, 0.8), SKIN_THINNING = vec4(0.55, 0.68, 0.72, 0.0);
const float STRIDE_KM = 0.45, PLAN_STRIDE_KM = 9.0 * STRIDE_KM;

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

// The light on a skin, and how opaque it is from this side.
vec4 skinAt(int skin, vec3 spot, vec3 way) {
  vec3 normal = normalAt(spot);
  float edgeOn = pow(1.0 - min(1.0, abs(dot(normal, way))), 2.0);
  vec3 light = lightOn(spot, normal, way, codeOfDbz(SKIN_DBZ[skin]));
  return vec4(light, mix(SKIN_FACING[skin], SKIN_EDGE_ON[skin], edgeOn));
}

// \`front\` becomes the spot where the ray first meets rain that hides what is behind it.
vec4 march(vec3 from, vec3 to, inout vec3 front) {
  float total = distance(from, to);
  vec3 way = (to - from) / max(total, 1e-6);
  float travelled = 0.0, peak = 0.0;
  vec4 here = vec4(from, 0.0), before = here; // a spot and its code
  vec3 surface = from;
  mat4 skins = mat4(0.0);

  // Searching and shading are separate loops, so that rays do not wait on each other's shading.
  for (int skin = 0; skin < SKINS && total > 0.0; skin++) {
    float wanted = codeOfDbz(SKIN_DBZ[skin]);
    while (here.w < wanted && travelled < total) {
      before = here;
      // Whole strides keep neighbouring rays in step, which keeps edges clean.
      float strides = clamp(ceil((wanted - here.w) / 14.0), 1.0, here.z < 1.6 ? 1.0 : 3.0);
      travelled = min(total, travelled + STRIDE_KM * strides);
      here.xyz = from + way * travelled;
      here.w = roundedCodeAt(here.xyz, skin < 2 ? 255.0 : wanted - 7.0);
      peak = max(peak, here.w);
    }
    if (here.w < wanted) break;
    surface = mix(before.xyz, here.xyz, (wanted - before.w) / (here.w - before.w));
    skins[skin] = skinAt(skin, surface, way);
    if (skin == 1) front = surface;
  }
  // A core takes the colour of what lies just inside, so that hail shows on its face.
  if (skins[SKINS - 1].a > 0.0) peak = codeOfDbz(SKIN_DBZ[SKINS - 1]) + SKIN_SOFTNESS[SKINS - 1];
  for (float on = 0.25; on < 3.0 * skins[SKINS - 1].a; on *= 2.0) {
    peak = max(peak, roundedCodeAt(surface + way * on, 0.0));
  }

  // A skin fades in as the ray's strongest echo passes it, which gives it a soft edge, and thins
  // in front of the skins inside it, which keeps their colours true to the legend.
  vec4 sum = vec4(0.0);
  float inner = 0.0, clear = 1.0;
  for (int skin = SKINS - 1; skin >= 0; skin--) {
    float code = codeOfDbz(SKIN_DBZ[skin]);
    clear *= 1.0 - SKIN_THINNING[skin] * inner;
    inner = smoothstep(code, code + SKIN_SOFTNESS[skin], peak);
    vec3 tint = paletteColor(palette, skin < SKINS - 1 ? mix(code, min(peak, code + 24.0), 0.42) : peak).rgb;
    if (skin == 0) tint = mix(paletteColor(palette, code).rgb, vec3(1.0), 0.6 * storminess);
    else if (skin < SKINS - 1) tint *= 1.16; // thin rain glows, as light passes through it
    vec4 color = vec4(litColor(tint, skins[skin].rgb), 1.0) * skins[skin].a * inner * clear;
    sum = color + (1.0 - color.a) * sum;
  }
  float mist = mix(0.38, 0.05, storminess) * smoothstep(codeOfDbz(-14.0), codeOfDbz(12.0), peak)
    + 0.19 * smoothstep(codeOfDbz(9.0), codeOfDbz(22.0), peak);
  return sum + (1.0 - sum.a) * vec4(paletteColor(palette, peak).rgb, 1.0) * mist;
}

// The part of a ray that passes under echo tops, as shares of its length.
vec2 stormySpan(vec3 from, vec3 to) {
  vec2 span = vec2(1.0, 0.0);
  float stride = PLAN_STRIDE_KM / max(distance(from, to), 1e-3);
  for (float share = 0.0; share < 1.0 && from != to; share += stride) {
    vec3 spot = mix(from, to, share);
    float lowest = min(spot.z, spot.z + (to.z - from.z) * stride);
    if (max(lowest, 0.0) < echoTopKm(spot.xy)) span = vec2(min(span.x, share - stride), share + stride);
  }
  return span.y > span.x ? clamp(span, 0.0, 1.0) : vec2(0.0);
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
  vec3 way = (to - from) / max(distance(from, to), 1e-6);
  float exitKm = coneExitKm(from, way);
  vec3 onCone = from + way * exitKm;
  float kmPerPixel = clamp(fwidth(length(onCone.xy)), 1e-4, 0.5);

  vec2 stormy = stormySpan(from, isOpen ? to : from);
  vec3 front = to;
  vec4 sum = march(mix(from, to, stormy.x), mix(from, to, stormy.y), front);

  if (isOpen && exitKm > 0.0 && exitKm < distance(from, to)) {
    vec4 funnel = funnelAt(onCone, kmPerPixel) * clearness(toScene(onCone).xy);
    funnel *= 1.0 - sum.a * smoothstep(2.0, 6.0, exitKm - distance(from, front));
    sum = funnel + (1.0 - funnel.a) * sum;
  }

  vec3 ground = eye + ray * depth, spot = toSpot(ground);
  float clear = clearness(ground.xy);
  if (sum.a < 0.985 && clear > 0.0) {
    vec4 shade = unseenOver(spot);
    if (length(spot.xy) < RANGE_KM) shade += vec4(0.02, 0.05, 0.13, 1.0) * 0.44 * shadowOn(spot);
    sum += (1.0 - sum.a) * shade * clear;
  }
  gl_FragColor = sum * (1.0 - flatness);
}
`;
