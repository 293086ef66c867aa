import { HOUR } from '../../../core/clock';
import { FIELD_FACTS } from '../../../core/weather';
import { HISTORY_DAYS, TYPICAL_ERROR } from './constants';
import { Bins, floats } from './maths';
import type { BlendMember, Field, FrozenIssue, Issue, Values } from './types';

/** Forecast hours as columns: of one issue when blending, of many in a row when tuning. */
export interface Rows {
  field: Field;
  count: number;
  /** Hours since 1970. */
  hour: number[];
  /** Hours since the issue. */
  lead: number[];
  members: BlendMember[];
  value: Float64Array;
  spread: Float64Array;
}

/** Rows with what came true. */
export interface Cases extends Rows {
  /** The last whole hour before the tuning. */
  nowHour: number;
  /** The rows that lay ahead when issued and have a sound observation. */
  verified: number[];
  observed: Float64Array;
}

export const LEAD_BUCKETS = 6;
export const leadBucket = (lead: number): number =>
  lead <= 24 ? 0 : lead <= 48 ? 1 : lead <= 96 ? 2 : lead <= 168 ? 3 : lead <= 240 ? 4 : 5;

/** Long-range errors are mostly noise, so they count for less. */
export const leadWeight = (lead: number, halfAt: number): number =>
  1 / (1 + (lead * lead) / (halfAt * halfAt));

/** What an hour counts for, by its age in hours. */
export const recencyTable = (memoryDays: number): Float64Array =>
  Float64Array.from({ length: HISTORY_DAYS * 24 }, (_, age) => Math.exp(-age / (24 * memoryDays)));

/** As a small integer, whose remainder by 24 costs a tenth of a float's. */
const wholeHour = (time: number) => Math.round(time / HOUR) | 0;

const emptyMember = (model: string, count: number): BlendMember => ({
  model,
  raw: floats(count, NaN),
  bias: floats(count),
  weight: floats(count),
});

/** A value just out of range (101% humidity) is clipped; one far out is missing. */
function toRows(field: Field, hour: number[], lead: number[], members: BlendMember[]): Rows {
  const { min, max } = FIELD_FACTS[field];
  const slack = 2 * TYPICAL_ERROR[field];
  const count = hour.length;
  for (const { raw } of members) {
    for (let row = 0; row < count; row++) {
      const value = raw[row]!;
      if (value < min) raw[row] = value < min - slack ? NaN : min;
      else if (value > max) raw[row] = value > max + slack ? NaN : max;
    }
  }
  return { field, count, hour, lead, members, value: floats(count), spread: floats(count) };
}

function longest(series: Values[]): number {
  return series.reduce((length, values) => Math.max(length, values.length), 0);
}

/** A row for every hour of the issue. */
export function issueRows(field: Field, { issuedAt, start, members }: Issue): Rows {
  const count = longest(Object.values(members));
  const startHour = wholeHour(start);
  const firstLead = (start - issuedAt) / HOUR;
  const hour = [];
  const lead = [];
  for (let row = 0; row < count; row++) {
    hour.push(startHour + row);
    lead.push(firstLead + row);
  }
  const columns = Object.keys(members).map((model) => {
    const member = emptyMember(model, count);
    member.raw.set(members[model]!);
    return member;
  });
  return toRows(field, hour, lead, columns);
}

/** Days ahead, neighbouring hours err alike. Only the chance of rain needs them all. */
const THINNED = { afterLead: 108, step: 5 };

/** Rows for the blended hours from `firstHour` to `lastHour`, with the blend as issued. */
export function historyRows(
  field: Field,
  issues: readonly FrozenIssue[],
  firstHour: number,
  lastHour: number,
) {
  const hour: number[] = [];
  const lead: number[] = [];
  const issued = { value: [] as number[], p10: [] as number[], p90: [] as number[] };
  const spans = issues.map((issue) => {
    const startHour = wholeHour(issue.start);
    const firstLead = (issue.start - issue.issuedAt) / HOUR;
    const from = hour.length;
    const end = Math.min(issue.value.length, lastHour - startHour + 1);
    for (let i = Math.max(0, firstHour - startHour); i < end; i++) {
      if (Number.isNaN(issue.value[i])) continue;
      hour.push((startHour + i) | 0);
      lead.push(firstLead + i);
      issued.value.push(issue.value[i]!);
      issued.p10.push(issue.p10[i]!);
      issued.p90.push(issue.p90[i]!);
      if (field !== 'precip' && firstLead + i > THINNED.afterLead) i += THINNED.step - 1;
    }
    return { members: issue.members, startHour, from, to: hour.length };
  });

  const columns = new Map<string, BlendMember>();
  for (const { members, startHour, from, to } of spans) {
    if (from === to) continue;
    for (const model in members) {
      if (!columns.has(model)) columns.set(model, emptyMember(model, hour.length));
      const { raw } = columns.get(model)!;
      const values = members[model]!;
      for (let row = from; row < to && hour[row]! - startHour < values.length; row++) {
        raw[row] = values[hour[row]! - startHour]!;
      }
    }
  }
  return { rows: toRows(field, hour, lead, [...columns.values()]), issued };
}

/** Each row's mean with the hours within `reach` of it in the same issue. */
export function meanAround({ count, hour, lead }: Rows, values: Float64Array, reach: number) {
  const means = floats(count);
  const near = (a: number, b: number) =>
    hour[b]! - hour[a]! <= reach && Math.abs(hour[b]! - hour[a]! - lead[b]! + lead[a]!) < 1e-6;
  let total = 0;
  let present = 0;
  for (let row = 0, from = 0, to = 0; row < count; row++) {
    for (; to < count && near(row, to); to++) {
      if (Number.isNaN(values[to])) continue;
      total += values[to]!;
      present++;
    }
    for (; !near(from, row); from++) {
      if (Number.isNaN(values[from])) continue;
      total -= values[from]!;
      present--;
    }
    means[row] = total / present;
  }
  return means;
}

/** How many days, and how many different hours, have a verified row. */
export function coverage({ verified, hour, nowHour }: Cases, withinDays: number) {
  const seenHours = floats(withinDays * 24);
  const seenDays = floats(withinDays);
  let hours = 0;
  let days = 0;
  for (const row of verified) {
    const age = nowHour - hour[row]!;
    if (age >= withinDays * 24) continue;
    if (!seenHours[age]!++) hours++;
    if (!seenDays[Math.floor(age / 24)]!++) days++;
  }
  return { days, hours };
}

/** Errors of one day go together: a whole day of hours is worth only `perDay` independent cases. */
export function independentCases({ days, hours }: { days: number; hours: number }, perDay: number) {
  return days + ((perDay - 1) * (hours - days)) / 23;
}

/** For each hour from `firstHour` on, what the freshest issues said. */
export function freshest(rows: Rows, values: Values, firstHour: number, length: number): number[] {
  const bins = new Bins(length);
  for (let row = 0; row < rows.count; row++) {
    const bin = rows.hour[row]! - firstHour;
    if (bin < 0 || bin >= length || Number.isNaN(values[row])) continue;
    bins.add(bin, values[row]!, leadWeight(rows.lead[row]!, 12));
  }
  return bins.means();
}
