import { isAmount, LIMITS, type Step } from '../query/language';
import { amountsIn } from './conditions';
import { hasCue, ofKind, type Token } from './meaning';
import { refuseMisleadingDates } from './misleadingDates';
import {
  daysOf,
  NEXT_48_HOURS,
  on,
  WHOLE_FORECAST,
  WHOLE_RECORD,
  WHOLE_YEARS,
  type Moment,
  type Period,
} from './period';
import { Declined } from './question';
import { hoursOf } from './relativeDates';
import type { Selection } from './selection';

const HOURLY_BY_DEFAULT_DAYS = 3;
const RECENT_DAYS = 60;

const ONE_STRETCH = 'A query covers one unbroken stretch of dates. Ask about each in turn.';
const ACROSS_YEARS =
  'A query can’t follow one date or month across the years. Name a year, or see History in the More tab.';
const WHICH_DATES = 'Say which dates you mean, such as yesterday, last month or 2024.';

const stepOfLength = (days: number): Step | undefined =>
  days === 1
    ? '1d'
    : days >= 28 && days <= 31
      ? '1mo'
      : days === 365 || days === 366
        ? '1y'
        : undefined;

/** "Is today colder than yesterday": two neighbours, side by side as two rows. */
function sideBySide(periods: Period[], today: number): { period: Period; every: Step } {
  const [early, late, third] = periods
    .map((period) => ({ ...period, ...daysOf(period, today) }))
    .sort((a, b) => a.first - b.first);
  const every = early && stepOfLength(early.count);
  if (
    !every ||
    !late ||
    third ||
    late.first !== early.last + 1 ||
    stepOfLength(late.count) !== every
  )
    throw new Declined(ONE_STRETCH);
  return { period: { from: early.from, to: late.to }, every };
}

function unstatedPeriod(
  tokens: Token[],
  { where, pick, every }: Selection,
  { tense }: Moment,
): Period {
  if (hasCue(tokens, 'timeOfDay') && tense !== 'past') return on('today');
  if (hasCue(tokens, 'now')) {
    if (hasCue(tokens, 'ever')) throw new Declined(ONE_STRETCH);
    return hasCue(tokens, 'normal') ? on('today') : NEXT_48_HOURS;
  }
  const isEver = hasCue(tokens, 'ever');
  if (isEver && tokens.some(({ text }) => text === 'latest')) throw new Declined(ACROSS_YEARS);
  const isLong = every === '1mo' || every === '1y';
  if (tense === 'future' && !isEver && !isLong)
    return pick || every === '1d' || hasCue(tokens, 'count') ? WHOLE_FORECAST : NEXT_48_HOURS;
  if (pick?.kind === 'first' && !isEver && !tokens.some(({ text }) => text === 'first time'))
    throw new Declined(WHICH_DATES);
  if (pick?.by && every === '1mo' && !isEver)
    return {
      ...WHOLE_RECORD,
      note: 'This ranks single months on record, not the months of a usual year.',
    };
  if (pick || (where.length && (isEver || every || tense || hasCue(tokens, 'count', 'when'))))
    return WHOLE_RECORD;
  if (hasCue(tokens, 'trend') || every === '1y') return WHOLE_YEARS;
  if (isEver || ofKind(tokens, 'superlative').length) return WHOLE_RECORD;
  if (
    tense === 'past' ||
    isLong ||
    ofKind(tokens, 'stat').some(({ stat }) => stat === 'mean') ||
    tokens.some(({ text }) => text.startsWith('histor')) ||
    // "How much rain does Seattle get" is not about the next 48 hours.
    /\bdoes here (get|receive|see|have)\b/.test(tokens.map(({ text }) => text).join(' '))
  )
    throw new Declined(WHICH_DATES);
  if (every === '1d') return WHOLE_FORECAST;
  return hasCue(tokens, 'normal') || ofKind(tokens, 'topic').some(({ stat }) => stat)
    ? on('today')
    : NEXT_48_HOURS;
}

function statedPeriod(
  period: Period,
  tokens: Token[],
  { pick, every }: Selection,
  { today, tense }: Moment,
): Period {
  const { first, last, count } = daysOf(period, today);
  const asksAverage = tense === null && ofKind(tokens, 'stat').some(({ stat }) => stat === 'mean');
  const asksRecord = hasCue(tokens, 'ever') && (pick !== null || period.inYear !== undefined);
  const asksLatest = pick?.kind === 'last' && (count === 1 || period.inYear !== undefined);
  const spansYears = asksAverage || every === '1y' || hasCue(tokens, 'trend');
  if ((asksRecord && count < 365) || asksLatest || (period.inYear && spansYears))
    throw new Declined(ACROSS_YEARS);
  if (period.inYear && last < today - RECENT_DAYS)
    return {
      ...period,
      note: period.note ?? `No year was given, so this is for ${period.to?.slice(0, 4)}.`,
    };
  const isUnderway = first <= today && last > today;
  if (
    isUnderway &&
    ofKind(tokens, 'order').some(({ order }) => order === 'next') &&
    tense !== 'past'
  )
    return { ...period, from: 'today' };
  return isUnderway && tense === 'past' ? { ...period, to: 'today' } : period;
}

/** A step is written only where the query's own default would answer something else. */
function stepFor(
  period: Period,
  tokens: Token[],
  { every, fields, where, pick }: Selection,
  today: number,
): Step | null {
  const { last, count } = daysOf(period, today);
  const isShort = count <= HOURLY_BY_DEFAULT_DAYS;
  const isOnlyNoun = ofKind(tokens, 'step').every(({ as }) => as === 'noun');
  if (every) return every === '1d' && !isShort && isOnlyNoun ? null : every;
  if (period.isHours) return '1h';
  const isVeryLong = count > LIMITS.rows || (count > 3 * 366 && hasCue(tokens, 'trend'));
  if (isVeryLong && !pick && !where.length) return '1y';
  if (hasCue(tokens, 'when')) return null;
  if (pick) return pick.by && pick.count === 1 && count === 1 ? '1d' : null;
  const asksOfWholeDays =
    hasCue(tokens, 'normal', 'stay') ||
    tokens.some((token) => (token.kind === 'stat' || token.kind === 'topic') && token.stat) ||
    // "How cold was it" asks for the low.
    (last < today &&
      !where.length &&
      ofKind(tokens, 'topic').some(({ field, leans }) => field === 'temp' && leans)) ||
    // Gauges are read by the day, and hourly snowfall is only an estimate.
    (last < today && fields.every(({ field }) => isAmount(field)));
  return isShort && period.from && asksOfWholeDays ? '1d' : null;
}

export function timingOf(
  tokens: Token[],
  selection: Selection,
  moment: Moment,
): { period: Period; every: Step | null } {
  const periods = ofKind(tokens, 'period').map(({ period }) => period);
  const [stated] = periods;
  const hasComparative = ofKind(tokens, 'topic').some(({ compares }) => compares);
  const isSettled = hasCue(tokens, 'normal', 'trend') || amountsIn(tokens).length > 0;
  const saysThan = !isSettled && tokens.some(({ text }) => text === 'than');

  const shapesRows = Boolean(selection.pick || selection.where.length || selection.every);
  const comparesDates =
    ofKind(tokens, 'period').some(({ text }) => hasComparative && text.includes(' or ')) ||
    (hasCue(tokens, 'versus') &&
      selection.fields.length === 1 &&
      !ofKind(tokens, 'variant').length);
  if (stated?.listed && periods.length === 1 && comparesDates && !isSettled && !shapesRows)
    return sideBySide(stated.listed, moment.today);

  if (periods.length > 1 || saysThan) {
    if (shapesRows) throw new Declined(ONE_STRETCH);
    return sideBySide(periods.length > 1 ? periods : [...periods, on('today')], moment.today);
  }
  // "Will it be colder tomorrow" means than today.
  if (
    hasComparative &&
    !isSettled &&
    !shapesRows &&
    stated?.from === 'tomorrow' &&
    stated.to === 'tomorrow' &&
    !stated.isHours
  )
    return sideBySide([on('today'), stated], moment.today);
  if (hasComparative && !isSettled && !stated) {
    if (selection.pick)
      throw new Declined('Give a number to compare with, as in “colder than 10 °F”.');
    return moment.tense === 'future'
      ? { period: WHOLE_FORECAST, every: null }
      : {
          period: { ...WHOLE_YEARS, note: 'Read as a question about the years on record.' },
          every: '1y',
        };
  }

  if (stated) refuseMisleadingDates(stated, tokens, selection.pick, moment.today);
  const days = stated
    ? statedPeriod(stated, tokens, selection, moment)
    : unstatedPeriod(tokens, selection, moment);
  const period = hasCue(tokens, 'timeOfDay') ? hoursOf(days) : days;
  if (
    period.isHours &&
    (selection.pick?.by || hasCue(tokens, 'count') || daysOf(period, moment.today).count > 7)
  )
    throw new Declined(
      'A query covers whole days, so it can’t pick out a time of day. Ask about the whole day.',
    );
  return { period, every: stepFor(period, tokens, selection, moment.today) };
}
