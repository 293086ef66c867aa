import { toDegrees } from './geo';
import { clamp, modulo } from './numbers';

// Magnus's formula over water, with the constants of Bolton (1980).
const MAGNUS_SLOPE = 17.67;
const MAGNUS_OFFSET_C = 243.5;
const magnus = (tempC: number) => (MAGNUS_SLOPE * tempC) / (tempC + MAGNUS_OFFSET_C);

/** Percent, at most 100. */
export const relativeHumidity = (tempC: number, dewPointC: number): number =>
  Math.min(100, 100 * Math.exp(magnus(dewPointC) - magnus(tempC)));

export function dewPoint(tempC: number, humidityPercent: number): number {
  const exponent = Math.log(clamp(humidityPercent, 1, 100) / 100) + magnus(tempC);
  return (MAGNUS_OFFSET_C * exponent) / (MAGNUS_SLOPE - exponent);
}

/** Where the wind comes from, in degrees clockwise from north, given where it blows to. */
export const windDirection = (eastward: number, northward: number): number =>
  modulo(toDegrees(Math.atan2(-eastward, -northward)), 360);

/** Osczevski and Bluestein (2005). */
function windChill(tempC: number, windKmh: number): number {
  const wind = windKmh ** 0.16;
  return 13.12 + 0.6215 * tempC - 11.37 * wind + 0.3965 * tempC * wind;
}

/** Rothfusz (1990), with the NWS's adjustments for very dry and very humid air. Fitted in °F. */
function heatIndex(tempC: number, rh: number): number {
  const f = tempC * 1.8 + 32;
  let index =
    -42.379 +
    2.04901523 * f +
    10.14333127 * rh -
    0.22475541 * f * rh -
    6.83783e-3 * f * f -
    5.481717e-2 * rh * rh +
    1.22874e-3 * f * f * rh +
    8.5282e-4 * f * rh * rh -
    1.99e-6 * f * f * rh * rh;
  if (rh < 13 && f <= 112) index -= ((13 - rh) / 4) * Math.sqrt((17 - Math.abs(f - 95)) / 17);
  if (rh > 85 && f <= 87) index += ((rh - 85) / 10) * ((87 - f) / 5);
  return (index - 32) / 1.8;
}

/** Wind chill in the cold, the heat index in the heat, and the temperature itself between. */
export function feelsLike(tempC: number, humidityPercent: number, windMs: number): number {
  const windKmh = windMs * 3.6;
  if (tempC <= 10 && windKmh > 4.8) return windChill(tempC, windKmh);
  return tempC >= 26.7 ? heatIndex(tempC, humidityPercent) : tempC;
}

/** Stull (2011), at sea-level pressure. */
export const wetBulb = (tempC: number, rh: number): number =>
  tempC * Math.atan(0.151977 * Math.sqrt(rh + 8.313659)) +
  Math.atan(tempC + rh) -
  Math.atan(rh - 1.676331) +
  0.00391838 * rh ** 1.5 * Math.atan(0.023101 * rh) -
  4.686035;

/**
 * The share of precipitation that falls as snow, from 0 to 1. Over land, half is snow at a wet-bulb
 * temperature of about 1 °C (Sims and Liu 2015).
 */
export const snowShare = (tempC: number, humidityPercent: number): number =>
  clamp((2 - wetBulb(tempC, humidityPercent)) / 2, 0, 1);
