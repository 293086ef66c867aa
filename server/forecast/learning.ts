import { DAY, floorTo, HOUR } from '../../core/clock';
import { FIELDS } from '../../core/weather';
import type { ModelSeries } from '../models/series';
import type { Queryable } from '../platform/database';
import type { Station } from '../stations/store';
import { blendFields } from './blendFields';
import { freeze, tune } from './engine';
import { readTruth } from './truth';
import { membersOf } from './members';
import { FUTURE_HOURS } from './siteForecast';
import { ISSUE_RETENTION, readIssues, readTunings, saveIssues, saveTunings } from './store';
import type { Tunings } from './store';

/** The hours before an issue in which the latest observation may lie. */
const PAST_HOURS = 6;

/** Blends the models at a station and stores both, to be checked once the hours have passed. */
export async function issueAtStation(
  db: Queryable,
  station: Station,
  models: readonly ModelSeries[],
  issuedAt: number,
): Promise<void> {
  const start = floorTo(issuedAt, HOUR) - PAST_HOURS * HOUR;
  const [observed, tuned] = await Promise.all([
    readTruth(db, station.id, issuedAt - 2 * DAY, issuedAt),
    readTunings(db, station.id, issuedAt),
  ]);
  const blends = blendFields({
    issuedAt,
    start,
    members: membersOf(models, station.elevationM, { start, hours: PAST_HOURS + FUTURE_HOURS }),
    tunings: tuned?.fields ?? {},
    station: { trust: 1, observed, members: null },
  });
  const reaching = FIELDS.filter((field) => blends[field].value.length > PAST_HOURS + 1);
  await saveIssues(
    db,
    station.id,
    reaching.map((field) => [field, freeze(blends[field])]),
  );
}

/** Learns a station's biases, weights and bands from its stored issues and observations. */
export async function tuneStation(db: Queryable, stationId: string, now: number): Promise<void> {
  const since = now - ISSUE_RETENTION;
  const observed = await readTruth(db, stationId, since, now);
  const tunings: Tunings = {};
  for (const field of FIELDS) {
    const issues = await readIssues(db, stationId, field, since);
    tunings[field] = tune({ field, issues, observed: observed[field] }, now);
  }
  await saveTunings(db, stationId, tunings, now);
}
