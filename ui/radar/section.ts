import { bearingDeg, destination, distanceKm, toRadians, type LatLon } from '../../core/geo';

/** The line of a vertical cross-section. */
export interface Section {
  from: LatLon;
  to: LatLon;
}

export function measure({ from, to }: Section) {
  const [lengthKm, headingDeg] = [distanceKm(from, to), bearingDeg(from, to)];
  return { lengthKm, headingDeg, middle: destination(from, headingDeg, lengthKm / 2) };
}

const kmRightOf = ({ from, to }: Section, point: LatLon) =>
  distanceKm(from, point) * Math.sin(toRadians(bearingDeg(from, point) - bearingDeg(from, to)));

/** How far a point lies beyond the line as seen from `eye`. It is negative on the near side. */
export const kmBehind = (section: Section, eye: LatLon, point: LatLon): number =>
  -Math.sign(kmRightOf(section, eye)) * kmRightOf(section, point);
