import type { Queryable } from '../platform/database';
import { readObservations } from '../stations/observations';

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
