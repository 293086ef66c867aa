import { DAY, HOUR } from '../../../core/clock';
import { clamp, sum } from '../../../core/numbers';
import type {
  Blend,
  BlendInput,
  DayBand,
  DayStatistic,
  Field,
  FrozenIssue,
  History,
  HourSum,
  Hourly,
  Tuning,
} from './types';
import { ADJUSTMENTS } from './types';

export * from './types';

/** `tune` uses the hours verified in this many days, so it wants issues 10 days older still. */
export const HISTORY_DAYS = 30;

const RANGE: Record<Field, [number, number]> = {
  temp: [-90, 60],
  precip: [0, 500],
  wind: [0, 115],
  gust: [0, 115],
  cloud: [0, 100],
  humidity: [0, 100],
};
const LEAST: Record<Field, number> = {
  temp: 1.5,
  precip: 0,
  wind: 1,
  gust: 1.5,
  cloud: 15,
  humidity: 8,
};

/** How much of what a station taught holds at a place: 1 beside it, fading to 0. */
export const stationTrust = (distanceKm: number, heightDifferenceM: number): number =>
  Math.exp(-((distanceKm / 50) ** 2) - (heightDifferenceM / 400) ** 2);

export function tune({ issues, observed }: History, now: number): Tuning {
  const errors: Record<string, number[]> = {};
  const days = new Set<number>();
  for (const issue of issues)
    for (const [model, values] of Object.entries(issue.members))
      for (let i = 0; i < values.length; i++) {
        const time = issue.start + i * HOUR;
        const error = values[i]! - (observed.values[(time - observed.start) / HOUR] ?? NaN);
        if (time <= issue.issuedAt || time > now || time <= now - 14 * DAY || Number.isNaN(error))
          continue;
        (errors[model] ??= []).push(error);
        days.add(Math.floor((now - time) / DAY));
      }
  const models = Object.entries(errors).map(([model, list]) => {
    const bias = sum(list) / list.length;
    const mae = sum(list.map((error) => Math.abs(error - bias))) / list.length;
    return [model, { bias: Array(24).fill(bias), mae: [mae] }];
  });
  return { version: 1, days: days.size, models: Object.fromEntries(models), bands: [] };
}

export function blend({
  field,
  issuedAt,
  start,
  tuning,
  station,
  members: given,
}: BlendInput): Blend {
  const hours = Math.max(0, ...Object.values(given).map((values) => values.length));
  const array = (fill = 0) => new Float64Array(hours).fill(fill);
  const members = Object.entries(given).map(([model, values]) => {
    const raw = array(NaN);
    raw.set(values);
    return { model, raw, bias: array(), weight: array() };
  });
  const result: Blend = {
    field,
    issuedAt,
    start,
    tuning,
    members,
    value: array(NaN),
    spread: array(NaN),
    p10: array(NaN),
    p90: array(NaN),
    chance: field === 'precip' ? array(NaN) : null,
    adjustments: { calibration: array(), observation: array(), dry: array(), limit: array() },
  };
  for (let i = 0; i < hours; i++) {
    const present = members.filter(({ raw }) => !Number.isNaN(raw[i]));
    if (!present.length) continue;
    const skill = present.map(
      ({ model }) => Math.max(tuning?.models[model]?.mae[0] ?? 1, 0.3) ** -2,
    );
    present.forEach((member, m) => {
      member.weight[i] = skill[m]! / sum(skill);
      if (field !== 'precip')
        member.bias[i] = (tuning?.models[member.model]?.bias[0] ?? 0) * (station?.trust ?? 0);
    });
    const mean = sum(present.map((m) => m.weight[i]! * (m.raw[i]! - m.bias[i]!)));
    const spread = Math.sqrt(
      sum(present.map((m) => m.weight[i]! * (m.raw[i]! - m.bias[i]! - mean) ** 2)),
    );
    const value = clamp(mean, ...RANGE[field]);
    result.value[i] = value;
    result.spread[i] = spread;
    result.adjustments.limit[i] = value - mean;
    result.p10[i] = clamp(value - spread - LEAST[field], ...RANGE[field]);
    result.p90[i] = clamp(value + spread + LEAST[field], ...RANGE[field]);
    if (result.chance)
      result.chance[i] = Math.min(
        1,
        sum(present.map((m) => (m.raw[i]! >= 0.1 ? m.weight[i]! : 0))),
      );
  }
  return result;
}

/** What to store of a blend made at a station. */
export const freeze = ({
  issuedAt,
  start,
  members,
  value,
  spread,
  p10,
  p90,
}: Blend): FrozenIssue => ({
  issuedAt,
  start,
  value,
  spread,
  p10,
  p90,
  members: Object.fromEntries(members.map(({ model, raw }) => [model, raw])),
});

export function explainHour(blended: Blend, index: number): HourSum {
  return {
    value: blended.value[index] ?? NaN,
    terms: blended.members
      .filter(({ weight }) => weight[index])
      .map(({ model, raw, bias, weight }) => ({
        model,
        raw: raw[index]!,
        bias: bias[index]!,
        weight: weight[index]!,
        contribution: weight[index]! * (raw[index]! - bias[index]!),
      })),
    adjustments: ADJUSTMENTS.map((kind) => ({
      kind,
      amount: blended.adjustments[kind][index] ?? 0,
    })).filter(({ amount }) => amount),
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
  const of = (series: Float64Array) => {
    const values: number[] = [];
    for (let time = Math.ceil(from / HOUR) * HOUR; time < to; time += HOUR) {
      const past = known?.values[(time - known.start) / HOUR] ?? NaN;
      const value = Number.isNaN(past) ? (series[(time - blended.start) / HOUR] ?? NaN) : past;
      if (!Number.isNaN(value)) values.push(value);
    }
    if (!values.length) return NaN;
    if (statistic === 'max' || statistic === 'min') return Math[statistic](...values);
    return sum(values) / (statistic === 'mean' ? values.length : 1);
  };
  const value = of(blended.value);
  if (Number.isNaN(value)) return null;
  return {
    value,
    p10: of(blended.p10),
    p90: of(blended.p90),
    chance: blended.chance && 1 - Math.exp(-value),
  };
}
