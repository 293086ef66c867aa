import { HOUR } from '../../../core/clock';
import { clamp, lerp, sum } from '../../../core/numbers';
import { FIELD_FACTS } from '../../../core/weather';
import { DAY_AMOUNT, DAY_BAND } from './constants';
import { valueAt } from './maths';
import { isWet, rainQuantile } from './rain';
import type { Blend, DayBand, DayStatistic, Hourly } from './types';

const STATISTICS: Record<DayStatistic, (values: number[]) => number> = {
  max: (values) => Math.max(...values),
  min: (values) => Math.min(...values),
  mean: (values) => sum(values) / values.length,
  total: sum,
};

function rainTotal(blended: Blend, chances: Float64Array, rows: number[], fallen: number): DayBand {
  const ahead = sum(rows.map((row) => blended.value[row]!));
  const modelMm = ahead - sum(rows.map((row) => blended.adjustments.dry[row]!));
  // Wet hours come in spells: the likeliest counts in full, and each other hour in part.
  const likeliest = Math.max(0, ...rows.map((row) => chances[row]!));
  const allDry = rows.reduce((product, row) => product * (1 - chances[row]!), 1);
  const { independence } = DAY_BAND;
  const chance = 1 - (1 - likeliest) ** (1 - independence) * allDry ** independence;
  return {
    value: fallen + ahead,
    p10: fallen + Math.min(ahead, rainQuantile(0.1, chance, modelMm, DAY_AMOUNT)),
    p90: fallen + Math.max(ahead, rainQuantile(0.9, chance, modelMm, DAY_AMOUNT)),
    chance: isWet(fallen) ? 1 : chance,
  };
}

/** The hours from `from` up to but not including `to`. Hours in `known` are taken as certain. */
export function dayBand(
  blended: Blend,
  statistic: DayStatistic,
  from: number,
  to: number,
  known?: Hourly,
): DayBand | null {
  const past: number[] = [];
  const rows: number[] = [];
  for (let time = Math.ceil(from / HOUR) * HOUR; time < to; time += HOUR) {
    const seen = known ? valueAt(known.start, known.values, time) : NaN;
    const row = ((time - blended.start) / HOUR) | 0;
    if (!Number.isNaN(seen)) past.push(seen);
    else if (!Number.isNaN(blended.value[row] ?? NaN)) rows.push(row);
  }
  if (!past.length && !rows.length) return null;
  if (blended.chance && statistic === 'total')
    return rainTotal(blended, blended.chance, rows, sum(past));

  // Hourly errors partly cancel in a mean, and a real day's extreme tends to pass a smooth line's.
  const { outward, inward, mean } = DAY_BAND;
  const down = { max: inward, min: outward, mean, total: mean }[statistic];
  const up = { max: outward, min: inward, mean, total: mean }[statistic];
  const { min, max } = FIELD_FACTS[blended.field];
  function towards(edge: Float64Array, share: number): number {
    const values = [...past];
    for (const row of rows)
      values.push(clamp(lerp(blended.value[row]!, edge[row]!, share), min, max));
    return STATISTICS[statistic](values);
  }
  return {
    value: towards(blended.value, 0),
    p10: towards(blended.p10, down),
    p90: towards(blended.p90, up),
    chance: null,
  };
}
