import { DAY, floorTo, HOUR } from '../../core/clock';
import { readModelSeriesAt } from '../models/read';
import { defineJob } from '../platform/job';
import { issueAtStation, tuneStation } from './learning';
import { deleteOldWork, stationsToIssue, stationsToTune } from './store';

// NWS offices renew their forecasts by about 4 am and 4 pm. An earlier issue would be scored
// against official forecasts that were made from older runs than ours.
const ISSUES = { every: 12 * HOUR, offset: 11 * HOUR };
/** Each issue draws a request to the NWS, which must be answered within minutes. */
const ISSUES_PER_RUN = 250;
const TUNINGS = { every: DAY, offset: 8 * HOUR };

const lastDue = ({ every, offset }: typeof ISSUES, now: number) =>
  floorTo(now - offset, every) + offset;

/** Each station is marked as it is done, so a job that is stopped loses nothing. */
export const issueJob = defineJob({
  name: 'forecast.issue',
  everySeconds: 300,
  timeLimitSeconds: 900,
  async run({ db, clock }, _, signal) {
    const now = clock.now();
    const due = await stationsToIssue(db, now, lastDue(ISSUES, now));
    if (!due.length) return;
    let issued = 0;
    for await (const [station, models] of readModelSeriesAt(db, due, now)) {
      if (signal.aborted || issued === ISSUES_PER_RUN) return;
      if (!models.length) continue;
      await issueAtStation(db, station, models, clock.now());
      issued++;
    }
  },
});

export const tuneStationJob = defineJob<{ stationId: string }>({
  name: 'forecast.tune-station',
  timeLimitSeconds: 120,
  // One station's rows are read while another's are computed.
  concurrency: 2,
  run: ({ db, clock }, { stationId }) => tuneStation(db, stationId, clock.now()),
});

/** Shares the day's tuning among the workers, a job for each station. */
export const tuneJob = defineJob({
  name: 'forecast.tune',
  everySeconds: 900,
  timeLimitSeconds: 300,
  async run({ db, clock, queue }) {
    const now = clock.now();
    for (const stationId of await stationsToTune(db, now, lastDue(TUNINGS, now))) {
      await queue.send(tuneStationJob, { stationId });
    }
  },
});

export const retentionJob = defineJob({
  name: 'forecast.retention',
  everySeconds: 3600,
  timeLimitSeconds: 900,
  run: ({ db, clock }) => deleteOldWork(db, clock.now()),
});
