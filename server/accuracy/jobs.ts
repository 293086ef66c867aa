import PQueue from 'p-queue';
import { MINUTE } from '../../core/clock';
import { messageOf } from '../platform/errors';
import { ProviderError } from '../platform/httpClient';
import { defineJob } from '../platform/job';
import { freezeOfficial } from './official';
import { scoreStation } from './scoreStation';
import { deleteOldAccuracy, stationsAwaitingOfficial, stationsToScore } from './store';
import type { StationPoint } from './store';

/** Fetched any later, the official forecast would not be of the same moment as ours. */
const FREEZE_WITHIN = 30 * MINUTE;

/** Pressing on past a refusal could get us blocked, and storm warnings come from the same host. */
const isRefusal = (error: unknown) =>
  error instanceof ProviderError && (error.status === 403 || error.status === 429);

/** A station that fails is tried again on each run, until it is too late. */
export const freezeJob = defineJob({
  name: 'accuracy.freeze-official',
  everySeconds: 120,
  timeLimitSeconds: 900,
  async run(ctx, _, signal) {
    const oldest = () => ctx.clock.now() - FREEZE_WITHIN;
    const stations = await stationsAwaitingOfficial(ctx.db, oldest());
    const failures: string[] = [];
    let isRefused = false;
    // Few at once, so that storm warnings from the same host never wait behind them.
    await new PQueue({ concurrency: 4 }).addAll(
      stations.map((station) => async () => {
        if (signal.aborted || isRefused || station.issuedAt <= oldest()) return;
        await freezeOfficial(ctx, station, signal).catch((error: unknown) => {
          failures.push(`${station.id}: ${messageOf(error)}`);
          isRefused ||= isRefusal(error);
        });
      }),
    );
    if (!failures.length) return;
    ctx.log.warn({ stations: failures.length, first: failures[0] }, 'No official forecast');
  },
});

export const scoreStationJob = defineJob<StationPoint>({
  name: 'accuracy.score-station',
  timeLimitSeconds: 120,
  concurrency: 2,
  run: ({ db, clock }, station) => scoreStation(db, station, clock.now()),
});

export const scoreJob = defineJob({
  name: 'accuracy.score',
  everySeconds: 900,
  timeLimitSeconds: 300,
  async run({ db, clock, queue }) {
    for (const station of await stationsToScore(db, clock.now())) {
      await queue.send(scoreStationJob, station, { key: station.id });
    }
  },
});

export const retentionJob = defineJob({
  name: 'accuracy.retention',
  everySeconds: 3600,
  timeLimitSeconds: 300,
  run: ({ db, clock }) => deleteOldAccuracy(db, clock.now()),
});
