import { z } from 'zod';
import { MINUTE } from '../clock';
import { MAP_FIELDS } from '../models/fields';
import { bytesReply, endpoint } from './endpoint';
import { fromText, idParams, isoTime, latitude, longitude } from './fields';

export const MAP_MODELS = ['HRRR', 'GFS'] as const;
export type MapModel = (typeof MAP_MODELS)[number];

/** At these zooms a model's cell is several tile cells wide. */
export const MAX_MAP_ZOOM: Record<MapModel, number> = { HRRR: 9, GFS: 6 };

const whole = (max: number) => fromText(z.int().min(0).max(max));

const gridSchema = z.object({
  columns: z.int(),
  rows: z.int(),
  x0: z.number(),
  y0: z.number(),
  dx: z.number(),
  dy: z.number(),
  lambert: z.object({ cone: z.number(), equatorM: z.number(), centralLon: z.number() }).optional(),
});

const mapHourSchema = z.object({
  /** After the run's start. */
  hour: z.int(),
  validTime: isoTime,
  /** The length of the precipitation total that ends at this hour. */
  precipHours: z.int(),
  fields: z.array(z.string()),
});
export type MapHour = z.infer<typeof mapHourSchema>;

const mapRunSchema = z.object({
  model: z.enum(MAP_MODELS),
  /** Names the run in a tile's path. */
  run: z.string(),
  runTime: isoTime,
  isLate: z.boolean(),
  /** False while the run's later hours are still coming in. */
  isWhole: z.boolean(),
  grid: gridSchema,
  hours: z.array(mapHourSchema),
});
export type MapRun = z.infer<typeof mapRunSchema>;

/** The one run that the map shows of each model, with times in the place's zone. */
export const listMapRuns = endpoint({
  method: 'GET',
  path: '/places/:id/map-runs',
  access: 'weather',
  params: idParams,
  reply: z.array(mapRunSchema),
});

export const getValueTile = endpoint({
  method: 'GET',
  path: '/maps/:model/:run/:hour/:field/:z/:x/:y',
  access: 'weather',
  params: z
    .object({
      model: z.enum(MAP_MODELS),
      run: z.string().max(40),
      hour: whole(384),
      field: z.enum(MAP_FIELDS),
      z: whole(MAX_MAP_ZOOM.HRRR),
      x: whole(2 ** MAX_MAP_ZOOM.HRRR),
      y: whole(2 ** MAX_MAP_ZOOM.HRRR),
    })
    .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'This zoom has no such tile.'),
  reply: bytesReply,
});

export const LIGHTNING_WINDOW = 30 * MINUTE;
export const NEAREST_FLASH_KM = 300;

const lightningSchema = z.object({
  /** `unavailable` means that no satellite's recent files could be had. */
  state: z.enum(['current', 'loading', 'unavailable']),
  /** The end of the newest file. Ages count back from it. */
  observedUntil: isoTime.nullable(),
  /** The longitudes over which a satellite is reporting now. */
  satelliteLons: z.array(longitude),
  /** Latitude, longitude and age in seconds, newest first; where they crowd, only the newest. */
  flashes: z.array(z.tuple([latitude, longitude, z.number()])),
  /** To the place. */
  nearest: z.object({ distanceKm: z.number(), bearingDeg: z.number(), time: isoTime }).nullable(),
});
export type Lightning = z.infer<typeof lightningSchema>;

export const getLightning = endpoint({
  method: 'GET',
  path: '/places/:id/lightning',
  access: 'weather',
  params: idParams,
  /** A block of Web Mercator tiles, from its north-western one. It may cross the date line. */
  query: z.object({
    z: whole(12),
    x: fromText(z.int().min(-4096).max(8192)),
    y: whole(4095),
    columns: fromText(z.int().min(1).max(64)),
    rows: fromText(z.int().min(1).max(64)),
  }),
  reply: lightningSchema,
});
