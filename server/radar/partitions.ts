import { floorTo, HOUR, toIso } from '../../core/clock';
import type { Database, Queryable } from '../platform/database';

const PREFIX = 'radar_sweeps_';

const takeTurn = (tx: Queryable) =>
  tx.run(`select pg_advisory_xact_lock(hashtextextended('radar partitions', 0))`);

const exists = async (db: Queryable, name: string) =>
  (await db.run('select from pg_class where relname = $1', [name])) > 0;

export async function ensurePartition(db: Database, volumeStart: number): Promise<void> {
  const from = floorTo(volumeStart, HOUR);
  const name = PREFIX + from / HOUR;
  if (await exists(db, name)) return;
  await db.transaction(async (tx) => {
    await takeTurn(tx);
    if (await exists(tx, name)) return;
    // Attaching, unlike "partition of", does not block those who are reading sweeps.
    await tx.run(`create table "${name}" (like radar_sweeps including all)`);
    await tx.run(`alter table radar_sweeps attach partition "${name}"
      for values from ('${toIso(from)}') to ('${toIso(from + HOUR)}')`);
  });
}

export const dropPartitionsBefore = (db: Database, time: number): Promise<void> =>
  db.transaction(async (tx) => {
    await takeTurn(tx);
    // A drop that waits, as behind a backup, would hold up every sweep. The next run tries again.
    await tx.run(`set local lock_timeout = '2s'`);
    const partitions = await tx.rows<{ name: string }>(
      `select relname as name from pg_inherits join pg_class on oid = inhrelid
       where inhparent = 'radar_sweeps'::regclass`,
    );
    for (const { name } of partitions) {
      const endsAt = (Number(name.slice(PREFIX.length)) + 1) * HOUR;
      if (endsAt <= time) await tx.run(`drop table "${name}"`);
    }
  });
