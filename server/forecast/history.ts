import { HOUR } from '../../core/clock';
import { byField, type Field } from '../../core/weather';
import type { Queryable } from '../platform/database';
import { readObservations, type Observed } from '../stations/observations';
import { screenObserved, type History } from './engine';
import { readIssues } from './store';

/** The usual ratio of the peak to the mean wind over the few minutes that a report covers. */
const GUST_FACTOR = 1.3;

/**
 * What the models are held against. Airports report a gust only when it is strong, and learning
 * from those hours alone would raise every gust, so the other hours get an estimate from the wind.
 */
export async function readTruth(db: Queryable, stationId: string, from: number, to: number) {
  const observed = await readObservations(db, stationId, from, to);
  const { wind, gust } = observed;
  gust.values = gust.values.map((peak, i) =>
    Number.isNaN(peak) ? wind.values[i]! * GUST_FACTOR : peak,
  );
  return observed;
}

/** Without stuck and absurd values. The engine does this itself for what it is handed. */
export const believable = (observed: Observed) =>
  byField((field) => screenObserved(field, observed[field]));

/** One field's issues from `since` on, with the observations of the hours that they reach. */
export async function loadHistory(
  db: Queryable,
  stationId: string,
  field: Field,
  since: number,
): Promise<History> {
  const issues = await readIssues(db, stationId, field, since);
  const end = Math.max(since, ...issues.map(({ start, value }) => start + value.length * HOUR));
  return { field, issues, observed: (await readTruth(db, stationId, since, end))[field] };
}
