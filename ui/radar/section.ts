import { bearingDeg, destination, distanceKm, type LatLon } from '../../core/geo';

/** The line of a vertical cross-section. */
export interface Section {
  from: LatLon;
  to: LatLon;
}

export function measure({ from, to }: Section) {
  const [lengthKm, headingDeg] = [distanceKm(from, to), bearingDeg(from, to)];
  return { lengthKm, headingDeg, middle: destination(from, headingDeg, lengthKm / 2) };
}
