import { FIELDS } from '../../../core/weather';
import type { Blend } from '../engine';
import type { ArchiveSeries } from './archive';
import { replayBlends } from './replay';
import type { FieldScores } from './report';
import { newScores, scoreSeries } from './scorecard';

interface Options {
  /** Earlier issues are learned from, but not scored. */
  from?: number;
  onBlend?(series: ArchiveSeries, blended: Blend): void;
}

/** Replays an archive, and scores each field over all its stations. */
export function backtest(
  archive: readonly ArchiveSeries[],
  { from, onBlend }: Options = {},
): FieldScores[] {
  function* blendsOf(series: ArchiveSeries) {
    for (const blended of replayBlends(series)) {
      onBlend?.(series, blended);
      yield blended;
    }
  }

  const byName = new Map<string, FieldScores>();
  for (const series of archive) {
    const { name, field } = series;
    const scores = byName.get(name) ?? { name, field, ...newScores() };
    byName.set(name, scores);
    scoreSeries(scores, series, blendsOf(series), from);
  }
  return [...byName.values()].sort(
    (a, b) => FIELDS.indexOf(a.field) - FIELDS.indexOf(b.field) || a.name.localeCompare(b.name),
  );
}
