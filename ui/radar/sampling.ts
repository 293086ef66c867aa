import type { LatLon } from '../../core/geo';
import { fromWorld } from '../../core/mercator';
import { lerp } from '../../core/numbers';
import { beamHeightKm, offsetFrom, RADAR_RANGE_KM, type Offset } from '../../core/radar/beam';
import { codeOfValue, FIRST_VALUE, UNSEEN } from '../../core/radar/codes';
import { cellIndexAt, layerKmOf, VOLUME_TOP_KM } from '../../core/radar/tileWindow';
import type { RadarPicture } from '../../state/radar/picture';
import type { MapPoint } from '../map/mapController';
import { rayThrough, sceneToWorld, type MapView, type ScreenPoint } from '../map/view';
import type { Section } from './section';
import { CORE_DBZ } from './shaders/volume';

const STEP_KM = 0.25;
const STORMY_SHARE = 0.02;

/** The code at a spot. A slice or a tilt has one layer, so it takes no height. */
export function codeAt({ wide, near }: RadarPicture, offset: Offset, heightKm = 0): number {
  if (Math.hypot(offset.eastKm, offset.northKm) > RADAR_RANGE_KM) return UNSEEN;
  for (const { window, codes } of near ? [near, wide] : [wide]) {
    const cell = cellIndexAt(window, offset);
    const layer = Math.floor(heightKm / layerKmOf(window));
    if (cell !== null) return codes[layer * window.cells ** 2 + cell] ?? UNSEEN;
  }
  return UNSEEN;
}

/** The codes of a volume over a point, from sea level up. */
export const columnAt = (picture: RadarPicture, offset: Offset) =>
  Array.from({ length: VOLUME_TOP_KM / STEP_KM }, (_, i) => ({
    topKm: (i + 1) * STEP_KM,
    code: codeAt(picture, offset, i * STEP_KM),
  }));

/**
 * From 0, in snow or drizzle, to 1 among storms. Faint echo must stay out of a storm's way, yet
 * show plainly when it is all the weather there is.
 */
export function storminessOf({ wide: { codes } }: RadarPicture): number {
  const [faint, strong] = [codeOfValue('reflectivity', 0), codeOfValue('reflectivity', 30)];
  let [echoes, strongEchoes] = [1, 0];
  for (let i = 0; i < codes.length; i += 23) {
    if (codes[i]! >= faint) echoes++;
    if (codes[i]! >= strong) strongEchoes++;
  }
  return Math.min(1, strongEchoes / echoes / STORMY_SHARE);
}

/** Above sea level, for a slice or a tilt at a distance from the radar. */
export const sheetHeightKm = ({ slice, site, frame }: RadarPicture, groundKm: number): number =>
  slice.kind === 'height'
    ? slice.heightKm
    : site.altitudeM / 1000 + beamHeightKm(groundKm, frame.tiltDeg);

export const underEye = (view: MapView): LatLon =>
  fromWorld(sceneToWorld(view, view.eye[0], view.eye[1]));

const OPAQUE = codeOfValue('reflectivity', 42);
const RAINING = codeOfValue('reflectivity', 30);

/**
 * Whether a storm stands between the camera and a point of the ground. Named on the storm's face,
 * such a town would seem to be in it. One that is in it keeps its name.
 */
export function isBehindStorm(picture: RadarPicture, view: MapView, at: LatLon, groundKm: number) {
  if (picture.slice.kind !== 'volume') return false;
  const from = offsetFrom(picture.site, at);
  const eye = offsetFrom(picture.site, underEye(view));
  const riseKm = view.eye[2] - groundKm;
  const lengthKm = Math.hypot(eye.eastKm - from.eastKm, eye.northKm - from.northKm, riseKm);
  for (let share = 0; share < Math.min(1, VOLUME_TOP_KM / riseKm); share += 1 / lengthKm) {
    const eastKm = lerp(from.eastKm, eye.eastKm, share);
    const northKm = lerp(from.northKm, eye.northKm, share);
    if (codeAt(picture, { eastKm, northKm }, groundKm + share * riseKm) >= OPAQUE) {
      return columnAt(picture, from).every(({ code }) => code < RAINING);
    }
  }
  return false;
}

/** The spots under a screen point, from the top of the volume down to the terrain. */
function spotsUnder(
  picture: RadarPicture,
  view: MapView,
  point: ScreenPoint,
  groundM: (at: LatLon) => number | null,
) {
  const [east, north, up] = rayThrough(view, point);
  const { eye } = view;
  const spots = [];
  const first = up < 0 ? Math.max(0, (VOLUME_TOP_KM - eye[2]) / up) : 0;
  for (let km = first; km < first + 2 * RADAR_RANGE_KM; km += STEP_KM) {
    const at = fromWorld(sceneToWorld(view, eye[0] + east * km, eye[1] + north * km));
    const heightKm = eye[2] + up * km;
    if (heightKm * 1000 < (groundM(at) ?? 0)) break;
    if (heightKm < VOLUME_TOP_KM) spots.push({ ...at, heightKm, ...offsetFrom(picture.site, at) });
  }
  return spots;
}

/** What a tap on a tilted map meets: the section's face, a sheet, or the heart of a storm. */
export function pickInAir(
  picture: RadarPicture,
  section: Section | null,
  ...ray: [view: MapView, point: ScreenPoint, groundM: (at: LatLon) => number | null]
): MapPoint | null {
  const spots = spotsUnder(picture, ...ray);
  const whereSignTurns = (measure: (spot: (typeof spots)[number]) => number) =>
    spots.find((spot, i) => i > 0 && measure(spot) * measure(spots[i - 1]!) <= 0) ?? null;

  if (picture.slice.kind !== 'volume') {
    const sheetKm = (spot: Offset) => sheetHeightKm(picture, Math.hypot(spot.eastKm, spot.northKm));
    return whereSignTurns((spot) => spot.heightKm - sheetKm(spot));
  }
  if (section) {
    const [from, to] = [
      offsetFrom(picture.site, section.from),
      offsetFrom(picture.site, section.to),
    ];
    const [east, north] = [to.eastKm - from.eastKm, to.northKm - from.northKm];
    const hit = whereSignTurns(
      (spot) => (spot.eastKm - from.eastKm) * north - (spot.northKm - from.northKm) * east,
    );
    const along = hit && (hit.eastKm - from.eastKm) * east + (hit.northKm - from.northKm) * north;
    return along !== null && along >= 0 && along <= east ** 2 + north ** 2 ? hit : null;
  }

  let strongest = { code: FIRST_VALUE - 1, spot: null as MapPoint | null };
  const solid = codeOfValue('reflectivity', CORE_DBZ);
  for (const spot of spots) {
    const code = codeAt(picture, spot, spot.heightKm);
    // A core hides whatever stands behind it.
    if (strongest.code >= solid && code < solid) break;
    if (code > strongest.code) strongest = { code, spot };
  }
  return strongest.spot;
}
