import { index } from 'd3-array';
import { prepared, type Queryable } from '../platform/database';
import { sharedRead } from '../platform/sharedRead';

/** How far a radar's sweeps have been searched for storms. */
export interface ScanProgress {
  siteId: string;
  scannedAt: number;
  /** The newest sweep that held a strong echo. */
  stormyAt: number | null;
}

const SELECT_PROGRESS = `select site_id as "siteId", scanned_at as "scannedAt",
  stormy_at as "stormyAt" from storm_scans`;
const ALL_PROGRESS = prepared(SELECT_PROGRESS);
const READ_PROGRESS = prepared(`${SELECT_PROGRESS} where site_id = $1`);

export const progressBySite = sharedRead(async ({ db }) =>
  index(await db.rows<ScanProgress>(ALL_PROGRESS), ({ siteId }) => siteId),
);

export const readScanProgress = (db: Queryable, siteId: string) =>
  db.one<ScanProgress>(READ_PROGRESS, [siteId]);

export const saveScanProgress = (db: Queryable, { siteId, scannedAt, stormyAt }: ScanProgress) =>
  db.run(
    `insert into storm_scans values ($1, $2, $3)
     on conflict (site_id) do update set scanned_at = $2, stormy_at = $3`,
    [siteId, new Date(scannedAt), stormyAt && new Date(stormyAt)],
  );

export const newestScanAt = async (db: Queryable): Promise<number | null> =>
  (await db.one<{ at: number | null }>('select max(scanned_at) as at from storm_scans'))?.at ??
  null;
