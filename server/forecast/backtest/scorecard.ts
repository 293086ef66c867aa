import { DAY, HOUR } from '../../../core/clock';
import { dayBand, isWet, screenObserved, valueAt, type Blend, type Hourly } from '../engine';
import type { ArchiveSeries } from './archive';

const LONGEST_LEAD = 240 * HOUR;
const FIRST_WEEK = 7 * DAY;
/** A total is of one UTC day at one day of lead, scaled to 24 hours from at least this many. */
const HOURS_FOR_A_DAY = 22;

/** Running means by name. A score with no cases is NaN. */
export class Scorecard {
  private readonly tallies = new Map<string, { total: number; count: number }>();

  add(name: string, value: number): void {
    let tally = this.tallies.get(name);
    if (!tally) this.tallies.set(name, (tally = { total: 0, count: 0 }));
    tally.total += value;
    tally.count++;
  }

  count = (name: string): number => this.tallies.get(name)?.count ?? 0;
  mean = (name: string): number => (this.tallies.get(name)?.total ?? NaN) / this.count(name);
  names = (): string[] => [...this.tallies.keys()];
}

/** What is scored of one field, and the MAE of each raw model. */
export const newScores = () => ({ blend: new Scorecard(), models: new Scorecard() });
export type Scores = ReturnType<typeof newScores>;

const at = ({ start, values }: Hourly, time: number) => valueAt(start, values, time);

function firstVerifiedAt({ issues }: ArchiveSeries, observed: Hourly): number {
  let first = Infinity;
  for (const { issuedAt, start, members } of issues) {
    if (issuedAt >= first) break;
    for (const values of Object.values(members)) {
      for (let i = 0, time = start; i < values.length && time < first; i++, time += HOUR) {
        if (time > issuedAt && !Number.isNaN(values[i]! + at(observed, time))) first = time;
      }
    }
  }
  return first;
}

const pinball = (share: number, excess: number) => Math.max(share * excess, (share - 1) * excess);

/** Scores the band of a day's high, low, mean or total, for each UTC day that the issue has whole. */
function scoreDayBands(card: Scorecard, blended: Blend, observed: Hourly): void {
  const { issuedAt, start, value, field } = blended;
  const end = Math.min(start + value.length * HOUR, issuedAt + LONGEST_LEAD);
  for (let from = Math.ceil(issuedAt / DAY) * DAY + HOUR; from + DAY <= end; from += DAY) {
    const seen = [];
    for (
      let time = from;
      time < from + DAY && !Number.isNaN(valueAt(start, value, time));
      time += HOUR
    ) {
      seen.push(at(observed, time));
    }
    const total = seen.reduce((a, b) => a + b, 0);
    if (seen.length < 24 || Number.isNaN(total)) continue;
    const outcomes = { max: Math.max(...seen), min: Math.min(...seen), mean: total / 24, total };
    for (const statistic of field === 'precip'
      ? (['total'] as const)
      : (['max', 'min', 'mean'] as const)) {
      const band = dayBand(blended, statistic, from, from + DAY);
      if (!band) continue;
      card.add(
        `${statistic}Cover`,
        Number(outcomes[statistic] >= band.p10 && outcomes[statistic] <= band.p90),
      );
      if (band.chance !== null) card.add('dayBrier', (band.chance - Number(isWet(total))) ** 2);
    }
  }
}

/** Adds a series' replayed blends to `scores`, leaving out those issued before `from`. */
export function scoreSeries(
  scores: Scores,
  series: ArchiveSeries,
  blends: Iterable<Blend>,
  from = -Infinity,
): void {
  const card = scores.blend;
  const observed = screenObserved(series.field, series.observed);
  const firstVerified = firstVerifiedAt(series, observed);
  const hasSeveral = series.issues.some(({ members }) => Object.keys(members).length > 1);
  const days = new Map<string, { hours: number; observed: number; blend: number; mean: number }>();

  for (const blended of blends) {
    const { issuedAt, start, value, p10, p90, chance } = blended;
    const official = series.official.get(issuedAt);
    if (issuedAt < Math.max(from, firstVerified) || (series.official.size && !official)) continue;
    const isSettled = issuedAt >= firstVerified + FIRST_WEEK;
    if (isSettled) scoreDayBands(card, blended, observed);

    for (let i = 0, time = start; i < value.length; i++, time += HOUR) {
      if (Number.isNaN(value[i]) || time <= issuedAt || time > issuedAt + LONGEST_LEAD) continue;
      const seen = at(observed, time);
      const theirs = official ? at(official, time) : 0;
      const members = blended.members.filter(({ weight }) => weight[i]);
      if (Number.isNaN(seen + theirs) || (hasSeveral && members.length < 2)) continue;

      card.add(isSettled ? 'mae' : 'firstWeekMae', Math.abs(value[i]! - seen));
      if (!isSettled) continue;
      const mean = members.reduce((total, { raw }) => total + raw[i]!, 0) / members.length;
      card.add('plainMae', Math.abs(mean - seen));
      if (official) card.add('officialMae', Math.abs(theirs - seen));
      for (const { model, raw } of members) scores.models.add(model, Math.abs(raw[i]! - seen));
      card.add('cover', Number(seen >= p10[i]! && seen <= p90[i]!));
      card.add('pinball', (pinball(0.1, seen - p10[i]!) + pinball(0.9, seen - p90[i]!)) / 2);
      if (!chance) continue;

      const wetShare = members.filter(({ raw }) => isWet(raw[i]!)).length / members.length;
      card.add('brier', (chance[i]! - Number(isWet(seen))) ** 2);
      card.add('shareBrier', (wetShare - Number(isWet(seen))) ** 2);
      card.add('forecastMm', value[i]!);
      card.add('observedMm', seen);
      if (series.name !== 'precip') continue;
      const key = `${Math.ceil((time - issuedAt) / DAY)} ${Math.ceil(time / DAY)}`;
      const day = days.get(key) ?? { hours: 0, observed: 0, blend: 0, mean: 0 };
      days.set(key, {
        hours: day.hours + 1,
        observed: day.observed + seen,
        blend: day.blend + value[i]!,
        mean: day.mean + mean,
      });
    }
  }

  for (const day of days.values()) {
    if (day.hours < HOURS_FOR_A_DAY) continue;
    const missOf = (total: number) => (Math.abs(total - day.observed) * 24) / day.hours;
    card.add('dayMae', missOf(day.blend));
    card.add('dayPlainMae', missOf(day.mean));
    card.add('dayDryMae', missOf(0));
  }
}
