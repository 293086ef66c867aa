import type { RadarSite } from '../../core/api/radar';
import { HOUR } from '../../core/clock';
import type { Moment, Product } from '../../core/radar/codes';
import type { Context } from '../platform/context';
import { prepared, type Queryable } from '../platform/database';
import type { PackedTilt } from './cutTile';
import { noteNewSweeps } from './feeds';
import type { PackedSweep } from './packedSweep';
import { ensurePartition } from './partitions';
import type { SweepFacts } from './sweep';

export type SweepName = Pick<SweepFacts, 'volumeStart' | 'cut'>;

const FACTS = `volume_start as "volumeStart", cut, time, tilt_deg as "tiltDeg", rays, gates,
  nyquist_ms as "nyquistMs", is_second_turn as "isSecondTurn", missing_rays as "missingRays",
  ends_volume as "endsVolume", correlation is not null as "hasCorrelation"`;

// A sweep is replaced only by one with more rays, as when the archive mends a lost chunk.
const UPSERT = prepared(`
  insert into radar_sweeps as held (site_id, volume_start, cut, time, tilt_deg, rays, gates,
    nyquist_ms, is_second_turn, missing_rays, ends_volume, reflectivity, weather, velocity, correlation)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
  on conflict (site_id, volume_start, cut) do update set
    (time, tilt_deg, rays, gates, nyquist_ms, is_second_turn, missing_rays, ends_volume,
      reflectivity, weather, velocity, correlation)
    = ($4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
  where held.missing_rays > $10`);

/** `recordProgress` and each feature's hook share the transaction, so no sweep is missed or told twice. */
export async function storeSweeps(
  ctx: Context,
  site: RadarSite,
  sweeps: readonly PackedSweep[],
  recordProgress?: (tx: Queryable) => Promise<unknown>,
): Promise<void> {
  for (const start of new Set(sweeps.map(({ volumeStart }) => volumeStart))) {
    await ensurePartition(ctx.db, start);
  }
  await ctx.db.transaction(async (tx) => {
    let time = -Infinity;
    for (const sweep of sweeps) {
      const isNew = await tx.run(UPSERT, [
        ...[site.id, new Date(sweep.volumeStart), sweep.cut, new Date(sweep.time), sweep.tiltDeg],
        ...[sweep.rays, sweep.gates, sweep.nyquistMs, sweep.isSecondTurn, sweep.missingRays],
        ...[sweep.endsVolume, sweep.reflectivity, sweep.weather, sweep.velocity, sweep.correlation],
      ]);
      if (isNew) time = Math.max(time, sweep.time);
    }
    await recordProgress?.(tx);
    if (time === -Infinity) return;
    await noteNewSweeps(tx, site, time);
    for (const feature of ctx.features) {
      await feature.onSweepsStored?.(ctx, { siteId: site.id, time }, tx);
    }
  });
}

const FACTS_BETWEEN = prepared(`select ${FACTS} from radar_sweeps
  where site_id = $1 and volume_start > $2 and time > $3 and time <= $4 order by time, cut`);

export const readSweepFacts = (db: Queryable, siteId: string, after: number, until: number) =>
  db.rows<SweepFacts>(FACTS_BETWEEN, [
    siteId,
    ...[after - HOUR, after, until].map((time) => new Date(time)),
  ]);

/** Without its correlation, which is large and only drawn. */
export const readSweep = (db: Queryable, siteId: string, { volumeStart, cut }: SweepName) =>
  db.one<PackedSweep>(
    `select ${FACTS}, reflectivity, weather, velocity, null as correlation from radar_sweeps
     where site_id = $1 and volume_start = $2 and cut = $3`,
    [siteId, new Date(volumeStart), cut],
  );

/** One moment of these sweeps, lowest first. */
export const readTilts = (
  db: Queryable,
  { siteId, product, moment }: { siteId: string; product: Product; moment: Moment },
  names: readonly SweepName[],
) =>
  db.rows<PackedTilt & { missingRays: number }>(
    `select tilt_deg as "tiltDeg", rays, gates, missing_rays as "missingRays", ${moment} as packed,
       case when $2 then weather end as weather
     from radar_sweeps
     where site_id = $1 and volume_start = any($3) and ${moment} is not null
       and (volume_start, cut) in (select * from unnest($3::timestamptz[], $4::smallint[]))
     order by tilt_deg`,
    [
      siteId,
      product === 'filtered',
      names.map(({ volumeStart }) => new Date(volumeStart)),
      names.map(({ cut }) => cut),
    ],
  );
