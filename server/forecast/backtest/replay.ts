import { DAY, floorTo, HOUR } from '../../../core/clock';
import type { Field } from '../../../core/weather';
import { blend, freeze, HISTORY_DAYS, tune } from '../engine';
import type { Blend, FrozenIssue, Hourly, Issue, Tuning } from '../engine';

interface Series {
  field: Field;
  /** Oldest first. */
  issues: readonly Issue[];
  observed: Hourly;
}

const RECORD = (HISTORY_DAYS + 10) * DAY;

/**
 * Blends each issue in turn, tuning before the first of each UTC day. The engine is handed no
 * observation later than the issue.
 */
export function* replayBlends({ field, issues, observed }: Series): Generator<Blend> {
  const values = Float64Array.from(observed.values);
  const after = (time: number) => Math.max(0, Math.floor((time - observed.start) / HOUR) + 1);
  const knownAt = (now: number, span: number): Hourly => ({
    start: observed.start + after(now - span) * HOUR,
    values: values.subarray(after(now - span), after(now)),
  });

  let frozen: FrozenIssue[] = [];
  let tuning: Tuning | null = null;
  let tunedDay = NaN;
  for (const { issuedAt: now, start, members } of issues) {
    if (floorTo(now, DAY) !== tunedDay) {
      frozen = frozen.filter(({ issuedAt }) => issuedAt > now - RECORD);
      tuning = tune({ field, issues: frozen, observed: knownAt(now, RECORD) }, now);
      tunedDay = floorTo(now, DAY);
    }
    const station = { trust: 1, observed: knownAt(now, 2 * DAY) };
    const blended = blend({ issuedAt: now, start, members, field, tuning, station });
    frozen.push(freeze(blended));
    yield blended;
  }
}

/** What the server would have stored, had it followed the station all along. */
export const replaySeries = (series: Series): FrozenIssue[] =>
  Array.from(replayBlends(series), freeze);
