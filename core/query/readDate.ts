import { MONTH_NAMES } from '../localTime';
import { daysInMonth, padded } from './days';
import { DATE_WORDS, namesOf, OFFSET_UNITS, RECORD_START, WEEKDAYS } from './language';
import { likelyMeant, QueryError, type Span } from './problem';
import type { Reader } from './reader';
import { isKeyword } from './readMeasure';

export const NAMED_DATES = [
  ...namesOf(DATE_WORDS),
  ...WEEKDAYS,
  ...WEEKDAYS.map((day) => `last-${day}`),
];

const MONTH = `(${MONTH_NAMES.flatMap((name) => [name, name.slice(0, 3)]).join('|')}|sept)\\.?`;
const DATE = '(\\d{1,2})(?:st|nd|rd|th|\\.)?';
const whole = (source: string) => new RegExp(`^(?:${source})(?=[ ,]|$)`, 'i');

/** Each spelling, with the groups that hold its year, month and date. */
const CALENDAR_SPELLINGS: [RegExp, number, number, number][] = [
  [whole('(\\d{4})(?:[-/.](\\d{1,2})(?:[-/.](\\d{1,2}))?)?'), 1, 2, 3],
  [whole('(\\d{4})(\\d\\d)(\\d\\d)'), 1, 2, 3],
  [whole(`${DATE}[ -]*(?:of +)?${MONTH}[ ,-]+(\\d{4})`), 3, 2, 1],
  [whole(`${MONTH}[ ,-]+(?:${DATE}[ ,-]+)?(\\d{4})`), 3, 1, 2],
];
const YEAR_LAST = whole('(\\d{1,2})[-/.](\\d{1,2})[-/.](\\d{4})');
const WITHOUT_YEAR = whole(
  `\\d{1,2}[-/.]\\d{1,2}(?:[-/.]\\d\\d)?|${DATE} +${MONTH}|${MONTH}(?: +${DATE})?`,
);
const OFFSET = whole(`([-+]?)(\\d{1,5})(${namesOf(OFFSET_UNITS).join('|')})`);
const NAMED = whole(NAMED_DATES.join('|').replace(/-/g, '[ _-]+'));

const monthNumber = (text: string) =>
  /^\d/.test(text)
    ? Number(text)
    : MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(text.toLowerCase())) + 1;

function calendarDate(span: Span, year: string, month?: number, date?: number): string {
  if (month === undefined) return year;
  const monthName = MONTH_NAMES[month - 1];
  if (!monthName) {
    const swapped = date && date <= 12 && month > 12 ? [`${year}-${padded(date)}-${month}`] : [];
    throw new QueryError(
      'bad-date',
      `There is no month ${month}. Dates are year-month-day.`,
      span,
      swapped,
    );
  }
  const yearMonth = `${year}-${padded(month)}`;
  if (date === undefined) return yearMonth;
  const length = daysInMonth(Number(year), month);
  if (date >= 1 && date <= length) return `${yearMonth}-${padded(date)}`;
  const message = `There is no ${date} ${monthName} ${year}: that month has ${length} days.`;
  throw new QueryError('bad-date', message, span, [`${yearMonth}-${date ? length : '01'}`]);
}

function eitherOrder(reader: Reader, span: Span, year: string, a: number, b: number): string {
  if (a > 12) return calendarDate(span, year, b, a);
  if (b > 12 || a === b) return calendarDate(span, year, a, b);
  const readings = [calendarDate(span, year, a, b), calendarDate(span, year, b, a)];
  const message = `${reader.quote(span)} is ambiguous: it could be ${MONTH_NAMES[a - 1]} ${b} or ${MONTH_NAMES[b - 1]} ${a}.`;
  throw new QueryError('ambiguous-date', message, span, readings);
}

/** Gives the date in its one printed spelling. */
export function readDate(reader: Reader, allowsStart = false): string {
  reader.expect({ kind: 'date', allowsStart });
  const token = reader.peek();
  const span = () => reader.spanFrom(token);

  const named = reader.match(NAMED);
  if (named) return named[0].toLowerCase().replace(/[ _-]+/, '-');
  if (reader.atEnd || isKeyword(token.word)) throw reader.missing('a date', ['today', 'yesterday']);

  for (const [pattern, ...groups] of CALENDAR_SPELLINGS) {
    const match = reader.match(pattern);
    if (!match) continue;
    const [year = '', month, date] = groups.map((group) => match[group]);
    return calendarDate(
      span(),
      year,
      month ? monthNumber(month) : undefined,
      date ? Number(date) : undefined,
    );
  }
  const [, a, b, year] = reader.match(YEAR_LAST) ?? [];
  if (year) return eitherOrder(reader, span(), year, Number(a), Number(b));
  if (reader.match(WITHOUT_YEAR)) {
    const message = `${reader.quote(span())} is ambiguous without a four-digit year, as in 2024-01-07.`;
    throw new QueryError('ambiguous-date', message, span());
  }

  const [, sign, count, unit] = reader.match(OFFSET) ?? [];
  if (unit) {
    const size = `${Number(count)}${unit.toLowerCase()}`;
    if (sign) return sign + size;
    const message = `Say which way: -${size} is in the past, +${size} ahead.`;
    throw new QueryError('ambiguous-date', message, token, [`-${size}`, `+${size}`]);
  }

  const { word } = reader.take();
  const weekday = word.length >= 3 && WEEKDAYS.find((name) => name.startsWith(word));
  if (weekday) return weekday;
  if (word === 'now') return 'today';
  if (word === RECORD_START) {
    if (allowsStart) return word;
    throw new QueryError('bad-date', `“${word}” can only follow “from”.`, token, ['today']);
  }
  const meant =
    /\d{4}-\d\d-\d\d(?!\d)/.exec(word)?.[0] ??
    likelyMeant(word, allowsStart ? [...NAMED_DATES, RECORD_START] : NAMED_DATES);
  const advice = meant
    ? `Did you mean “${meant}”?`
    : 'Write one such as 2024-01-07, yesterday or -7d.';
  throw new QueryError('bad-date', `${reader.quote(token)} is not a date. ${advice}`, token, [
    meant ?? 'today',
  ]);
}

/** Whether a word can be nothing but a date, or the first word of one. */
export const isSurelyDate = (word: string): boolean =>
  NAMED_DATES.includes(word) || /^([-+]\d|\d+[-/]\d)/.test(word);

const MONTH_ALONE = whole(MONTH);

export const mayBeDate = (word: string): boolean =>
  /^[-+]?\d|^(this|last|next|now|start)$/.test(word) ||
  MONTH_ALONE.test(word) ||
  WEEKDAYS.some((name) => word.length >= 3 && name.startsWith(word)) ||
  likelyMeant(word, NAMED_DATES) !== undefined;
