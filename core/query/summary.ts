import type { Fact, QueryResult } from '../api/query';
import { formatNumber, type UnitOptions } from '../units';
import { isAmount, statOf, STEPS, type Measure, type Step } from './language';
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

/** In "the highest temperature", `.max` goes without saying. */
const RANKS = {
  top: { adjective: 'highest ', implied: 'max' },
  bottom: { adjective: 'lowest ', implied: 'min' },
};

const lowerFirst = (text: string) => text.charAt(0).toLowerCase() + text.slice(1);

/** The name of one value: "high", "gust", "mean temperature". */
function nounOf(measure: Measure, every: Step): string {
  const label = lowerFirst(measureLabel(measure)).replace('gusts', 'gust');
  return every !== '1h' && statOf(measure) === 'mean' && !label.startsWith('mean')
    ? `mean ${label}`
    : label;
}

function rankedNoun(measure: Measure, every: Step, rank: keyof typeof RANKS): string {
  const { adjective, implied } = RANKS[rank];
  if (measure.stat !== implied) return adjective + nounOf(measure, every);
  const period = !isAmount(measure.field) ? '' : every === '1d' ? 'hourly ' : 'daily ';
  return adjective + period + nounOf({ ...measure, stat: null }, '1h');
}

function phrasesFor({ every, forecastFrom, rows }: Summarised, { units, times }: Formats) {
  const year = rows[0]?.[0].slice(0, 4) ?? '';
  const isOneYear = every !== '1y' && rows.every(([time]) => time.startsWith(year));
  const when = (time: string) => `${time.length < 10 ? 'in' : 'on'} ${periodLabel(time, times)}`;
  return {
    every,
    forecastFrom,
    when,
    briefly: (time: string) => (isOneYear ? when(time).replace(/,? \d{4}/, '') : when(time)),
    amount: (measure: Measure, value: number, options?: UnitOptions) =>
      units.text(quantityOf(measure), value, { decimals: decimalsOf(measure, units), ...options }),
    tense(past: string, both: string, ahead: string) {
      if (!forecastFrom) return past;
      return isForecastRow(rows[0]?.[0] ?? '', forecastFrom) ? ahead : both;
    },
  };
}

type Facts = { [F in Fact as F['kind']]: F };
type Phrases = ReturnType<typeof phrasesFor>;

const SENTENCES: { [Kind in keyof Facts]: (fact: Facts[Kind], phrases: Phrases) => string } = {
  matches({ count, of }, { every }) {
    const all = `${formatNumber(of)} ${STEPS[every].noun}${of === 1 ? '' : 's'}`;
    return `${count ? formatNumber(count) : 'None'} of ${all} ${count === 1 ? 'matches' : 'match'}.`;
  },

  row({ measure, rank, value, time }, { every, forecastFrom, amount, when }) {
    const isAhead = isForecastRow(time, forecastFrom);
    if (rank === 'first' || rank === 'last') {
      return `The ${rank} ${isAhead ? 'is forecast' : 'was'} ${when(time)}: ${nounOf(measure, every)} ${amount(measure, value)}.`;
    }
    const noun = rank === 'only' ? nounOf(measure, every) : rankedNoun(measure, every, rank);
    return `The ${noun} ${isAhead ? 'is forecast at' : 'was'} ${amount(measure, value)} ${when(time)}.`;
  },

  extremes({ measure, lowest, highest, mean }, { amount, briefly, tense }) {
    const subject = measureLabel(measure).replace(/^(High|Low)\b/, '$1s');
    const [low, high] = [amount(measure, lowest.value), amount(measure, highest.value)];
    if (low === high) return `${subject} ${tense('stayed', 'will stay', 'should stay')} at ${low}.`;
    return `${subject} ${tense('ranged', subject.endsWith('s') ? 'range' : 'ranges', 'should range')} from ${low} ${briefly(lowest.time)} to ${high} ${briefly(highest.time)}, averaging ${amount(measure, mean)}.`;
  },

  total({ measure, value, highest, hasGaps }, { amount, briefly, tense }) {
    const label = measureLabel(measure);
    if (value === 0)
      return `No ${lowerFirst(label)} ${tense('was recorded', 'has fallen or is expected', 'is expected')}${hasGaps ? ', though the data has gaps' : ''}.`;
    const total = `${hasGaps ? 'at least ' : ''}${amount(measure, value)}`;
    const most = highest.value >= value ? 'all' : amount(measure, highest.value);
    return `${label} ${tense('came', 'comes', 'should come')} to ${total}, with ${most} of it ${briefly(highest.time)}.`;
  },

  departure({ measure, difference }, { amount }) {
    const size = amount(measure, Math.abs(difference), { difference: true });
    const side = parseFloat(size) === 0 ? 'about' : `${size} ${difference > 0 ? 'above' : 'below'}`;
    return `That is ${side} normal.`;
  },

  trend: ({ measure, perDecade }, { amount }) =>
    `The trend is ${amount(measure, perDecade, { decimals: 2, difference: true, signed: true })} a decade.`,

  agreement({ measure, models, spread, level }, { amount }) {
    const subject = isAmount(measure.field) ? 'their totals are' : 'they are typically';
    return `The ${models} models ${AGREEMENT[level]} on ${lowerFirst(measureLabel(measure))}: ${subject} ${amount(measure, spread, { difference: true })} apart.`;
  },
};

const sentenceOf = <Kind extends keyof Facts>(kind: Kind, fact: Facts[Kind], phrases: Phrases) =>
  SENTENCES[kind](fact, phrases);

/** One plain sentence for each fact, in the user's units. */
export function factSentences(result: Summarised, formats: Formats): string[] {
  const phrases = phrasesFor(result, formats);
  return result.facts.map((fact) => sentenceOf(fact.kind, fact, phrases));
}

/** The same sentences, with those that go on about one field kept together. */
export function summaryParagraphs(result: Summarised, formats: Formats): string[] {
  const paragraphs: string[] = [];
  factSentences(result, formats).forEach((sentence, i) => {
    const goesOn = i > 0 && ['departure', 'trend', 'matches'].includes(result.facts[i]?.kind ?? '');
    paragraphs.push(goesOn ? `${paragraphs.pop()} ${sentence}` : sentence);
  });
  return paragraphs;
}

export const summarize = (result: Summarised, formats: Formats): string | null =>
  factSentences(result, formats).join(' ') || null;
