import { DAY } from '../clock';
import { toRadians, type LatLon } from '../geo';

const J2000 = Date.UTC(2000, 0, 1, 12);
/** Refraction and the sun's radius keep it in view until its centre is this far down. */
const HORIZON = Math.sin(toRadians(-0.833));

/** The Astronomical Almanac's low-precision sun: good to a minute, and light enough for the phone. */
export function isSunUp(instant: number, { lat, lon }: LatLon): boolean {
  const days = (instant - J2000) / DAY;
  const anomaly = toRadians(357.528 + 0.9856003 * days);
  const longitude = toRadians(280.46 + 0.9856474 * days + 1.915 * Math.sin(anomaly));
  const tilt = toRadians(23.436);
  const sidereal = toRadians(280.46 + 360.9856474 * days + lon);
  const towardsMeridian =
    Math.cos(longitude) * Math.cos(sidereal) +
    Math.cos(tilt) * Math.sin(longitude) * Math.sin(sidereal);
  const towardsPole = Math.sin(tilt) * Math.sin(longitude);
  return (
    towardsMeridian * Math.cos(toRadians(lat)) + towardsPole * Math.sin(toRadians(lat)) > HORIZON
  );
}
