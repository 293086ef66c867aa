import { z } from 'zod';
import { placeDaySchema } from '../../outdoors/placeDay';
import { endpoint } from '../endpoint';
import { idParams, isoTime, typedText } from '../fields';

export const measured = z.number().nullable();

export const reading = z.object({ value: z.number(), time: isoTime });
export type Reading = z.infer<typeof reading>;

/** Evenly spaced values, the first at `from`. The last step is cut short at `to`. */
export const trend = placeDaySchema
  .omit({ date: true })
  .extend({ stepMs: z.number(), values: z.array(measured) });
export type Trend = z.infer<typeof trend>;

const sourceState = z.object({
  fetchedAt: isoTime.nullable(),
  /** While `fetching` or `failed`, `data` is the last good copy, if there is one. */
  state: z.enum(['current', 'fetching', 'failed']),
});

/** The share of a tab that one source supplies. Current and without data, it has nothing for the place. */
export const part = <Data extends z.ZodType>(data: Data) =>
  sourceState.extend({ data: data.nullable() });
export type Part<Data = unknown> = z.infer<typeof sourceState> & { data: Data | null };

export const nearbyStation = z.object({
  id: z.string(),
  name: z.string(),
  distanceKm: z.number(),
  bearingDeg: z.number(),
});
export type NearbyStation = z.infer<typeof nearbyStation>;

/** The stations on offer, nearest first, and the one that is shown. */
export const stationChoice = <Station extends z.ZodType>(station: Station) =>
  z.object({ options: z.array(station), shown: station, isChosen: z.boolean() });
export interface StationChoice<Station = NearbyStation> {
  options: Station[];
  shown: Station;
  isChosen: boolean;
}

const tabHead = z.object({ lat: z.number(), lon: z.number(), madeAt: isoTime });
export type TabHead = z.infer<typeof tabHead>;

export const DATE_RANGE = { first: '1901-01-01', last: '2099-12-31' } as const;

const dateQuery = z.object({
  date: z.iso
    .date('Give a date as YYYY-MM-DD.')
    .refine(
      (date) => date >= DATE_RANGE.first && date <= DATE_RANGE.last,
      'Give a date from 1901 to 2099.',
    )
    .optional(),
});

/** Times carry the place's offset. `date` is the first day of sun, moon and tides; today by default. */
export const tabEndpoint = <Shape extends z.ZodRawShape>(name: string, parts: Shape) =>
  endpoint({
    method: 'GET',
    path: `/places/:id/${name}`,
    access: 'weather',
    params: idParams,
    query: dateQuery,
    reply: tabHead.extend(parts),
  });

export const STATION_KINDS = ['tide', 'buoy', 'reservoir'] as const;
export type StationKind = (typeof STATION_KINDS)[number];

/** Null goes back to the nearest. */
export const chooseStation = endpoint({
  method: 'PUT',
  path: '/places/:id/stations/:kind',
  access: 'weather',
  params: idParams.extend({ kind: z.enum(STATION_KINDS) }),
  body: z.object({ stationId: typedText(200).nullable() }),
});
