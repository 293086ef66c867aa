import { z } from 'zod';
import { MINUTE } from '../clock';
import { RADAR_RANGE_KM } from '../radar/beam';
import { MOMENTS, PRODUCTS } from '../radar/codes';
import {
  CELL_COUNTS,
  CELL_SIZES_KM,
  SNAP_CELLS,
  VOLUME_TOP_KM,
  WHOLE_RANGE,
} from '../radar/tileWindow';
import { bytesReply, endpoint } from './endpoint';
import { fromText, positionQuery } from './fields';

export const LOOP_SLOTS = 24;
export const SLOT_MS = 5 * MINUTE;
/** A radar with nothing newer than this counts as silent. */
export const SILENT_AFTER_MS = 15 * MINUTE;

const siteId = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9]{4}$/, 'A radar is named by four letters, such as KTLX.');

const radarSiteSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** Of the antenna, above sea level. */
  altitudeM: z.number(),
});
export type RadarSite = z.infer<typeof radarSiteSchema>;

const radarFrameSchema = z.object({
  siteId: z.string(),
  /** When the tilt shown, or a volume's lowest tilt, was scanned. */
  scanTime: z.iso.datetime(),
  product: z.enum(PRODUCTS),
  /** The tilt shown; for a volume or a height slice, the lowest. */
  tiltDeg: z.number(),
  /** The highest tilt used: above its beam the air is unseen. */
  topTiltDeg: z.number(),
  /** Never changes its content. `tileUrlFor` gives a closer look. */
  tileUrl: z.string(),
  /** A sentence for the user when part of this scan never arrived. */
  missing: z.string().nullable(),
});
export type RadarFrame = z.infer<typeof radarFrameSchema>;

const radarLoopSchema = z.object({
  /**
   * `loading`: the radar's first scan is on its way. `stale`: every radar in range is silent, and
   * any frames are old. `uncovered`: no radar is in range.
   */
  state: z.enum(['live', 'loading', 'stale', 'uncovered']),
  site: radarSiteSchema.nullable(),
  /** The nearer radar that `site` stands in for. */
  silentSite: radarSiteSchema.nullable(),
  newestScanTime: z.iso.datetime().nullable(),
  /** Earlier scans are still being fetched, so ask again in a few seconds. */
  isFilling: z.boolean(),
  /** The tilts on offer for the moment asked, lowest first. */
  tiltsDeg: z.array(z.number()),
  /** Oldest first, and the last is now. A slot with no frame is an outage. */
  slots: z.array(z.object({ time: z.iso.datetime(), frame: radarFrameSchema.nullable() })),
});
export type RadarLoop = z.infer<typeof radarLoopSchema>;

/** Frames of the whole volume, of a height above sea level, or of the tilt nearest `tiltDeg`. */
export const getRadarLoop = endpoint({
  method: 'GET',
  path: '/radar/frames',
  access: 'weather',
  query: positionQuery
    .extend({
      /** Preferred to the nearest radar while it is in range. */
      siteId: siteId.optional(),
      product: z.enum(PRODUCTS).default('filtered'),
      heightKm: fromText(z.number().min(0.5).max(VOLUME_TOP_KM)).optional(),
      tiltDeg: fromText(z.number().min(-1).max(90)).optional(),
      moment: z.enum(MOMENTS).optional(),
    })
    .refine(
      ({ heightKm, tiltDeg }) => heightKm === undefined || tiltDeg === undefined,
      'Ask for a height or a tilt, not both.',
    )
    .refine(
      ({ moment = 'reflectivity', tiltDeg }) => moment === 'reflectivity' || tiltDeg !== undefined,
      'Velocity and correlation come by tilt: give tiltDeg.',
    ),
  reply: radarLoopSchema,
});

const oneOf = (allowed: readonly number[]) =>
  fromText(
    z.number().refine((value) => allowed.includes(value), `Give one of ${allowed.join(', ')}.`),
  );
const centreKm = fromText(z.number().min(-RADAR_RANGE_KM).max(RADAR_RANGE_KM)).default(0);

/** Reached through a frame's `tileUrl`. */
export const getRadarTile = endpoint({
  method: 'GET',
  path: '/radar/tiles/:siteId/:scan/:product/:moment/:slice',
  access: 'weather',
  params: z.object({
    siteId,
    scan: z.string().max(100),
    product: z.enum(PRODUCTS),
    moment: z.enum(MOMENTS),
    slice: z.string().regex(/^(volume|tilt|\d\d?(\.\d\d?)?km)$/),
  }),
  query: z
    .object({
      cellKm: oneOf(CELL_SIZES_KM).default(WHOLE_RANGE.cellKm),
      cells: oneOf(CELL_COUNTS).default(WHOLE_RANGE.cells),
      eastKm: centreKm,
      northKm: centreKm,
    })
    .refine(
      ({ eastKm, northKm, cellKm }) =>
        [eastKm, northKm].every((km) => km % (SNAP_CELLS * cellKm) === 0),
      `A tile's centre is a multiple of ${SNAP_CELLS} cells.`,
    ),
  reply: bytesReply,
});
