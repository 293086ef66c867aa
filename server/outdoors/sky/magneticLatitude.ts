import { model } from 'geomagnetism';
import { destination, EARTH_RADIUS_KM, toDegrees, toRadians, type LatLon } from '../../../core/geo';
import { roundTo } from '../../../core/numbers';

/** The middle of the 2025 World Magnetic Model's five years. Latitudes drift about 0.1° a year. */
const FIELD = model(new Date('2027-06-01'));
/** As a share of the distance from the Earth's centre. */
const STEP = 0.04;
/** From this many Earth radii on, the field is as good as a dipole's. */
const DIPOLE_RADIUS = 3;

/**
 * The latitude that the aurora goes by, negative in the south: that of a dipole's field line which
 * reaches as far out as the real one through this point. The Earth's own dipole puts London 6° too high.
 */
export function magneticLatitude(place: LatLon): number {
  const fieldAt = ({ lat, lon }: LatLon, radius: number) =>
    FIELD.point([lat, lon, (radius - 1) * EARTH_RADIUS_KM]);
  let [point, radius] = [place, 1];
  let field = fieldAt(point, radius);
  const hemisphere = Math.sign(field.incl);
  const outwards = ({ incl, decl }: typeof field, step: number): [LatLon, number] => [
    destination(point, decl, -hemisphere * step * Math.cos(toRadians(incl)) * EARTH_RADIUS_KM),
    radius * Math.exp(hemisphere * step * Math.sin(toRadians(incl))),
  ];
  while (radius < DIPOLE_RADIUS && hemisphere * field.incl > 1) {
    [point, radius] = outwards(fieldAt(...outwards(field, STEP / 2)), STEP);
    field = fieldAt(point, radius);
  }
  const apex = radius * (1 + Math.tan(toRadians(field.incl)) ** 2 / 4);
  return roundTo(hemisphere * toDegrees(Math.acos(Math.min(1, apex ** -0.5))), 1);
}
