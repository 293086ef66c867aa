import type { Fact, QueryResult } from '../api/query';
import { formatNumber } from '../units';
import { isAmount, STEPS, type Measure, type Step } from './language';
import {
  decimalsOf,
  isForecastRow,
  measureLabel,
  periodLabel,
  quantityOf,
  type Formats,
} from './wording';

/** The years that "normal" is the average of. */
export const NORMAL_YEARS = { first: 1991, last: 2020 } as const;

type Summarised = Pick<QueryResult, 'facts' | 'every' | 'forecastFrom' | 'rows'>;

const AGREEMENT = { close: 'agree closely', fair: 'mostly agree', poor: 'disagree' };

const nounOf = (measure: Measure) =>
  measureLabel(measure).replace(/^./, (first) => first.toLowerCase());

/** In "the highest temperature", the suffix goes without saying. */
const rankedNoun = (measure: Measure, implied: 'max' | 'min', every: Step) =>
  every === '1h' || measure.stat === implied || measure.field === 'gust' || isAmount(measure.field)
    ? nounOf({ ...measure, stat: measure.stat === implied ? null : measure.stat })
    : `${measure.stat && measure.stat !== 'mean' ? '' : 'mean '}${nounOf(measure)}`;

/** One plain sentence for each fact, in the user's units. */
export function factSentences(
  { facts, every, forecastFrom, rows }: Summarised,
  { units, times }: Formats,
): string[] {
  const year = rows[0]?.[0].slice(0, 4) ?? '';
  const isOneYear = rows.every(([time]) => time.startsWith(year));
  const when = (time: string) => `${time.length < 10 ? 'in' : 'on'} ${periodLabel(time, times)}`;
  const briefly = (time: string) =>
    isOneYear && time.length > 4 ? when(time).replace(/,? \d{4}/, '') : when(time);
  const amount = (measure: Measure, value: number, difference = false) =>
    units.text(quantityOf(measure), value, { decimals: decimalsOf(measure, units), difference });
  const tense = (past: string, present: string) => (forecastFrom ? present : past);

  function sentenceOf(fact: Fact): string {
    if (fact.kind === 'matches') {
      const all = `${formatNumber(fact.of)} ${STEPS[every].noun}${fact.of === 1 ? '' : 's'}`;
      return `${fact.count ? formatNumber(fact.count) : 'None'} of ${all} ${fact.count === 1 ? 'matches' : 'match'}.`;
    }
    const measure = every === '1h' ? { ...fact.measure, stat: null } : fact.measure;
    const label = measureLabel(measure);
    switch (fact.kind) {
      case 'row': {
        const value = amount(measure, fact.value);
        const isAhead = isForecastRow(fact.time, forecastFrom);
        const verb = isAhead ? 'is forecast at' : 'was';
        if (fact.rank === 'only')
          return `${label.replace('Gusts', 'The top gust').replace(/^(High|Low)\b/, (word) => `The ${word.toLowerCase()}`)} ${verb} ${value} ${when(fact.time)}.`;
        if (fact.rank === 'first' || fact.rank === 'last') {
          return `The ${fact.rank} ${isAhead ? 'is forecast' : 'was'} ${when(fact.time)}: ${nounOf(measure)} ${value}.`;
        }
        const subject =
          fact.rank === 'top'
            ? `highest ${rankedNoun(measure, 'max', every)}`
            : `lowest ${rankedNoun(measure, 'min', every)}`;
        return `The ${subject.replace('gusts', 'gust')} ${verb} ${value}, ${when(fact.time)}.`;
      }
      case 'extremes': {
        const subject = label.replace(/^(High|Low)\b/, '$1s');
        const [low, high] = [
          amount(measure, fact.lowest.value),
          amount(measure, fact.highest.value),
        ];
        if (low === high) return `${subject}: ${low} throughout.`;
        return `${subject} ${tense('ranged', 'should range')} from ${low} ${briefly(fact.lowest.time)} to ${high} ${briefly(fact.highest.time)}, averaging ${amount(measure, fact.mean)}.`;
      }
      case 'total': {
        if (fact.value === 0)
          return `No ${nounOf(measure)} ${tense('was recorded', 'is expected')}${fact.hasGaps ? ', though the data has gaps' : ''}.`;
        const total = `${fact.hasGaps ? 'at least ' : ''}${amount(measure, fact.value)}`;
        const most = fact.highest.value >= fact.value ? 'all' : amount(measure, fact.highest.value);
        return `${label} ${tense('came', 'should come')} to ${total}, ${most} of it ${briefly(fact.highest.time)}.`;
      }
      case 'departure': {
        const size = amount(measure, Math.abs(fact.difference), true);
        const side =
          parseFloat(size) === 0
            ? 'level with'
            : `${size} ${fact.difference > 0 ? 'above' : 'below'}`;
        return `That is ${side} the ${NORMAL_YEARS.first}–${NORMAL_YEARS.last} average.`;
      }
      case 'trend': {
        const size = units.text(quantityOf(measure), fact.perDecade, {
          decimals: 2,
          difference: true,
          signed: true,
        });
        return `The trend is ${size} a decade.`;
      }
      case 'agreement':
        return `The ${fact.models} models ${AGREEMENT[fact.level]}: ${isAmount(measure.field) ? 'their totals are' : 'they are typically'} ${amount(measure, fact.spread, true)} apart.`;
    }
  }
  return facts.map(sentenceOf);
}

export const summarize = (result: Summarised, formats: Formats): string | null =>
  factSentences(result, formats).join(' ') || null;
