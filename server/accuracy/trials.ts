import { HOURS_NEEDED } from '../../core/api/accuracy';
import { DAY, HOUR } from '../../core/clock';
import { valueAt } from '../forecast/engine';
import type { FrozenIssue, History, Hourly, Values } from '../forecast/engine';
import type { OfficialForecast, RainBlock } from '../providers/nws/grid';

export interface ScoredDay {
  date: string;
  from: number;
  to: number;
}

/** One frozen forecast held against what happened: an hour's temperature, or a day's rain. */
export interface Trial {
  issue: FrozenIssue;
  /** The issue's hours that it adds up. */
  rows: number[];
  leadDay: number;
  observed: number;
  ours: number;
  /** NaN when ours is scored alone. */
  official: number;
  hoursInBand: number;
}

/** By issue time; null to score ours alone. */
export type Rival = ReadonlyMap<number, OfficialForecast> | null;

const LONGEST_LEAD = 10 * DAY;

/** NaN if any of the hours is missing. */
export function totalAt(values: Values, rows: readonly number[]): number {
  let total = 0;
  for (const row of rows) total += row < values.length ? values[row]! : NaN;
  return total;
}

function hoursFrom(from: number, to: number): number[] {
  const times = [];
  for (let time = from; time < to; time += HOUR) times.push(time);
  return times;
}

const isVerified = (issue: FrozenIssue, observed: Hourly, time: number) =>
  time > issue.issuedAt &&
  time <= issue.issuedAt + LONGEST_LEAD &&
  !Number.isNaN(
    valueAt(issue.start, issue.value, time) + valueAt(observed.start, observed.values, time),
  );

function trial(issue: FrozenIssue, reports: Hourly, times: number[], official: number): Trial {
  const rows = times.map((time) => Math.round((time - issue.start) / HOUR));
  let observed = 0;
  let hoursInBand = 0;
  for (let i = 0; i < rows.length; i++) {
    const seen = valueAt(reports.start, reports.values, times[i]!);
    observed += seen;
    if (seen >= issue.p10[rows[i]!]! && seen <= issue.p90[rows[i]!]!) hoursInBand++;
  }
  const leadDay = Math.ceil((times[times.length - 1]! - issue.issuedAt) / DAY);
  return {
    issue,
    rows,
    leadDay,
    observed,
    ours: totalAt(issue.value, rows),
    official,
    hoursInBand,
  };
}

function hourlyTrials(
  issue: FrozenIssue,
  observed: Hourly,
  day: ScoredDay,
  official?: OfficialForecast,
) {
  const trials = [];
  for (const time of hoursFrom(day.from, day.to)) {
    const theirs = official ? valueAt(official.temp.start, official.temp.values, time) : NaN;
    if (!isVerified(issue, observed, time) || (official && Number.isNaN(theirs))) continue;
    trials.push(trial(issue, observed, [time], theirs));
  }
  return trials;
}

/**
 * The NWS gives totals of six hours, which cannot be cut. So a day is the blocks whose middle
 * falls in it, and a block with an unobserved hour is left out for both sides.
 */
function totalTrials(
  issue: FrozenIssue,
  observed: Hourly,
  day: ScoredDay,
  official?: OfficialForecast,
) {
  const hoursOf = ({ from, to }: RainBlock) => hoursFrom(from + HOUR, to + HOUR);
  const offered =
    official?.precip ??
    hoursFrom(day.from, day.to).map((from) => ({ from, to: from + HOUR, mm: NaN }));
  const blocks = offered.filter((block) => {
    const middle = (block.from + block.to) / 2;
    if (block.from < issue.issuedAt || middle < day.from || middle >= day.to) return false;
    return hoursOf(block).every((time) => isVerified(issue, observed, time));
  });
  const times = blocks.flatMap(hoursOf);
  const theirs = blocks.reduce((total, { mm }) => total + mm, 0);
  return times.length < HOURS_NEEDED ? [] : [trial(issue, observed, times, theirs)];
}

/** None when the day has too few hours that were both forecast and observed. */
export function trialsOfDay(
  { field, issues, observed }: History,
  day: ScoredDay,
  rival: Rival,
): Trial[] {
  const trialsOf = field === 'precip' ? totalTrials : hourlyTrials;
  const trials = [];
  for (const issue of issues) {
    const official = rival?.get(issue.issuedAt);
    const reaches = issue.issuedAt < day.to && issue.issuedAt + LONGEST_LEAD >= day.from;
    if (reaches && (official || !rival)) trials.push(...trialsOf(issue, observed, day, official));
  }
  const hours = new Set<number>();
  for (const { issue, rows } of trials) {
    for (const row of rows) hours.add(issue.start / HOUR + row);
    if (hours.size >= HOURS_NEEDED) return trials;
  }
  return [];
}
