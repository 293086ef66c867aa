import { z } from 'zod';
import { MINUTE } from '../../clock';
import { placeDaySchema } from '../../outdoors/placeDay';
import { isoTime } from '../fields';
import { measured, nearbyStation, part, reading, stationChoice, tabEndpoint, trend } from './tab';

export const TIDE_STEP = 15 * MINUTE;

const tideTurn = z.object({ time: isoTime, heightM: z.number(), type: z.enum(['high', 'low']) });

const tideDay = placeDaySchema.extend({ turns: z.array(tideTurn), heightsM: z.array(measured) });
export type TideDay = z.infer<typeof tideDay>;

export const getOcean = tabEndpoint('ocean', {
  tideStations: part(stationChoice(nearbyStation.extend({ isSubordinate: z.boolean() }))),
  tides: part(
    z.object({
      datum: z.string(),
      /** The curve was drawn from the highs and lows alone. */
      isApproximate: z.boolean(),
      days: z.array(tideDay),
    }),
  ),
  buoys: part(
    stationChoice(nearbyStation.extend({ hasWaves: z.boolean(), hasWaterTemp: z.boolean() })),
  ),
  waves: part(
    z.object({
      heightM: reading.nullable(),
      periodS: measured,
      fromDeg: measured,
      windMs: reading.nullable(),
      gustMs: measured,
      windFromDeg: measured,
      heightsM: trend,
    }),
  ),
  /** From the buoy shown, or the nearest thermometer if it has none. */
  water: part(z.object({ station: nearbyStation, tempC: reading })),
  /** The region's 1991–2020 means, January first. */
  waterNormalsC: part(z.array(z.number())),
});
export type Ocean = z.infer<typeof getOcean.reply>;
