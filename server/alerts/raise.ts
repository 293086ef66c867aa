import { GROUPING_WINDOW, RADIUS_KM } from '../../core/alerts/rules';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database';
import { defineJob, type Job } from '../platform/job';
import { boundsAround } from '../storms/bounds';
import { cellsWithin, trackDetections } from '../storms/cellStore';
import type { Cell, Detection } from '../storms/detection';
import { deliverAlerts } from './delivery';
import { matchCellsToUsers } from './matching';
import { watchedPlacesOf } from './settingsStore';
import { betweenTurns, inTurn } from './store';

const OUTBREAK_ALERTS = 2000;

async function alertUsers(ctx: Context, tx: Queryable, cells: Cell[], onlyUserId?: string) {
  if (!cells.length) return 0;
  const options = { now: ctx.clock.now(), hasPush: ctx.pushSender !== undefined, onlyUserId };
  const written = await matchCellsToUsers(tx, cells, options);
  if (written) await ctx.queue.send(deliverAlerts, undefined, { tx });
  return written;
}

/**
 * Turns detections into cells, alerts and deliveries, all or nothing. Old ones, such as those found
 * while a timelapse is filled, are dropped. Gives the number of alerts started or continued.
 */
export async function raiseAlerts(ctx: Context, detections: Detection[]): Promise<number> {
  const fresh = detections.filter(({ seenAt }) => ctx.clock.now() - seenAt <= GROUPING_WINDOW);
  if (!fresh.length) return 0;
  const written = await inTurn(ctx.db, async (tx) =>
    alertUsers(ctx, tx, await trackDetections(tx, fresh)),
  );
  // A plan made for the empty table of a calm month would read all of it at every phone's poll.
  if (written >= OUTBREAK_ALERTS) await ctx.db.run('analyze (skip_locked) alerts (user_id)');
  return written;
}

/** Someone who has moved or widened their radius hears of known cells before the next scan. */
export async function raiseAlertsFor(ctx: Context, userId: string): Promise<void> {
  const places = await watchedPlacesOf(ctx.db, userId);
  if (!places[0]) return;
  const nearbyCells = (db: Queryable) =>
    cellsWithin(db, boundsAround(places, RADIUS_KM.max), ctx.clock.now() - GROUPING_WINDOW);
  if (!(await nearbyCells(ctx.db)).length) return;
  const isDone = await betweenTurns(ctx.db, async (tx) =>
    alertUsers(ctx, tx, await nearbyCells(tx), userId),
  );
  // A turn can take seconds. Requests that waited for it would hold all of an API's connections.
  if (!isDone) await ctx.queue.send(alertOnePlace, { placeId: places[0].id }, { delaySeconds: 1 });
}

export const alertOnePlace: Job<{ placeId: string }> = defineJob({
  name: 'alerts.match-place',
  timeLimitSeconds: 30,
  concurrency: 2,
  async run(ctx, { placeId }) {
    const owner = await ctx.db.one<{ id: string }>(
      'select user_id as id from places where id = $1',
      [placeId],
    );
    if (owner) await raiseAlertsFor(ctx, owner.id);
  },
});
