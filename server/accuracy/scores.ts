import { DAYS_NEEDED, WINDOW_DAYS, WINDOWS, type AccuracyStat } from '../../core/api/accuracy';
import { roundTo } from '../../core/numbers';
import type { History } from '../forecast/engine';
import { totalAt, trialsOfDay, type Rival, type ScoredDay, type Trial } from './trials';
import { verdictOf, type DayErrors } from './verdict';

export type Score = Omit<AccuracyStat, 'placeId'>;

interface TriedDay {
  date: string;
  trials: Trial[];
}

const ourError = ({ ours, observed }: Trial) => Math.abs(ours - observed);

const rounded = (value: number) => (Number.isNaN(value) ? null : roundTo(value, 3));

const counting = (days: TriedDay[]) => days.filter(({ trials }) => trials.length);

function errorsOf(trials: readonly Trial[]): DayErrors {
  const errors = { count: trials.length, app: 0, official: 0 };
  for (const trial of trials) {
    errors.app += ourError(trial);
    errors.official += Math.abs(trial.official - trial.observed);
  }
  return errors;
}

function maesOf(trials: readonly Trial[]) {
  const { count, app, official } = errorsOf(trials);
  return { appMae: rounded(app / count), officialMae: rounded(official / count) };
}

/** The model nearest to us comes first. */
function modelScores(trials: readonly Trial[]): Score['models'] {
  const tallies = new Map<
    string,
    { count: number; theirs: number; ours: number; leadDays: number }
  >();
  for (const trial of trials) {
    const { members } = trial.issue;
    const ours = ourError(trial);
    for (const model in members) {
      const error = Math.abs(totalAt(members[model]!, trial.rows) - trial.observed);
      if (Number.isNaN(error)) continue;
      let tally = tallies.get(model);
      if (!tally) tallies.set(model, (tally = { count: 0, theirs: 0, ours: 0, leadDays: 0 }));
      tally.count++;
      tally.theirs += error;
      tally.ours += ours;
      tally.leadDays = Math.max(tally.leadDays, trial.leadDay);
    }
  }
  return Array.from(tallies, ([model, { count, theirs, ours, leadDays }]) => ({
    model,
    mae: roundTo(theirs / count, 3),
    appMae: roundTo(ours / count, 3),
    leadDays,
  })).sort((a, b) => a.mae - a.appMae - (b.mae - b.appMae));
}

function summarise(window: TriedDay[]): Omit<Score, 'field' | 'window'> {
  const days = counting(window).length;
  const counts = window.map(({ trials }) => days >= DAYS_NEEDED && trials.length > 0);
  const shown = window.slice(counts.indexOf(true), counts.lastIndexOf(true) + 1);
  const trials = new Array<Trial>().concat(...shown.map((day) => day.trials));
  const leadDays = [...new Set(trials.map(({ leadDay }) => leadDay))].sort((a, b) => a - b);
  const total = (of: (trial: Trial) => number) => trials.reduce((all, trial) => all + of(trial), 0);
  const maes = maesOf(trials);
  return {
    days,
    ...maes,
    verdict:
      maes.officialMae === null
        ? null
        : verdictOf(counting(shown).map((day) => errorsOf(day.trials))),
    leadDays: leadDays.at(-1) ?? 0,
    bandCover: rounded(total(({ hoursInBand }) => hoursInBand) / total(({ rows }) => rows.length)),
    byLead: leadDays.map((leadDay) => ({
      leadDay,
      ...maesOf(trials.filter((trial) => trial.leadDay === leadDay)),
    })),
    byDay: shown.map((day) => ({ date: day.date, ...maesOf(day.trials) })),
    models: modelScores(trials),
  };
}

/**
 * A field's score in each window, from `days` that end with yesterday. Where the official forecast
 * has too few days, ours is scored alone.
 */
export function scoreField(
  history: History & { field: Score['field'] },
  official: Rival,
  days: readonly ScoredDay[],
): Score[] {
  const tryDays = (rival: Rival) =>
    days.map((day) => ({ date: day.date, trials: trialsOfDay(history, day, rival) }));
  const paired = tryDays(official);
  let alone: TriedDay[] | undefined;
  return WINDOWS.map((window) => {
    const recent = (tried: TriedDay[]) => tried.slice(-WINDOW_DAYS[window]);
    const isComparable = counting(recent(paired)).length >= DAYS_NEEDED;
    const tried = isComparable ? paired : (alone ??= tryDays(null));
    return { field: history.field, window, ...summarise(recent(tried)) };
  });
}
