import { MONTH_NAMES } from '../localTime';
import { modulo } from '../numbers';
import { dateOfDay, dayAt, padded, partsOfDay, weekdayOf } from '../query/days';
import { parseQuery } from '../query/parse';
import { daysOf, on, type Moment, type Period } from './period';
import { Declined } from './question';
import { phrase, type Rule } from './words';

/** A date this near is taken to lie ahead, unless the question is about the past. */
const NEAR_DAYS = 15;

const MONTHS = MONTH_NAMES.map((name) => name.toLowerCase());
const MONTH = `(${MONTHS.join('|')}|sept|${MONTHS.map((name) => name.slice(0, 3)).join('|')})`;
const DATE = '(?:the )?(\\d\\d?|first)(?:st|nd|rd|th)?';
const YEAR = '(?:1[789]|20)\\d\\d';
const WEEKDAY_BEFORE = '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day )?';
export const UNTIL = '(?:up to|up until|to|through|thru|until|till|til|-)';

const monthIn = (year: number, name = '') =>
  `${year}-${padded(MONTHS.findIndex((month) => month.startsWith(name)) + 1)}`;
const dateIn = (year: number, month?: string, date?: string) =>
  `${monthIn(year, month)}-${padded(date === 'first' ? 1 : Number(date))}`;

/** The first such weekday (Monday is 0) on or after a date. */
function weekdayFrom(year: number, month: number, date: number, weekday?: number): string {
  const day = dayAt(year, month, date);
  return dateOfDay(weekday === undefined ? day : day + modulo(weekday - weekdayOf(day), 7));
}

const HOLIDAYS: Record<string, [month: number, date: number, weekday?: number]> = {
  'new years? eve': [12, 31],
  'new years?(?: day)?': [1, 1],
  'valentines?(?: day)?': [2, 14],
  'st patricks? day': [3, 17],
  'mothers? day': [5, 8, 6],
  'fathers? day': [6, 15, 6],
  'memorial day': [5, 25, 0],
  'independence day': [7, 4],
  'labor day': [9, 1, 0],
  halloween: [10, 31],
  'thanksgiving(?: day)?': [11, 22, 3],
  '(?:christmas|xmas) eve': [12, 24],
  '(?:christmas|xmas)(?: day)?': [12, 25],
  'boxing day': [12, 26],
};

/** Each season's first month. The winter of a year is the one that holds its January. */
const SEASONS = {
  winter: 0,
  spring: 3,
  summer: 6,
  // "Fall" alone is what rain does.
  'autumn|(?<=(?:the|this|last|past|next) )fall|fall(?= (?:of )?\\d{4})': 9,
};

function threeMonths(year: number, first: number): Period {
  const month = (number: number) => dateOfDay(dayAt(year, number)).slice(0, 7);
  return { from: month(first), to: month(first + 2) };
}

const season = (year: number, first: number): Period => ({
  ...threeMonths(year, first),
  note: `The season is read as ${MONTH_NAMES.at(first - 1)} to ${MONTH_NAMES[first + 1]}, as north of the equator.`,
});

function likeliest(inYear: (year: number) => Period, which: string, { today, tense }: Moment) {
  const { year } = partsOfDay(today);
  const latestFirst = [1, 0, -1, -2].map((offset) => {
    const period = inYear(year + offset);
    return { period, ...daysOf(period, today) };
  });
  const latest = (test: (days: { first: number; last: number }) => boolean) =>
    latestFirst.find(test)?.period ?? inYear(year);

  if (/last|past/.test(which)) return latest(({ last }) => last < today);
  if (/next|coming/.test(which)) return latest(({ first }) => first <= today + 365);
  if (tense === 'future') return latest(({ last }) => last < today + 365);
  if (tense === 'past') return latest(({ first }) => first <= today);
  return latest(({ first }) => first <= today + (which ? 182 : NEAR_DAYS));
}

/** A rule for a date that comes round each year, with or without words that say which year. */
function yearly(
  source: string,
  periodIn: (year: number, groups: (string | undefined)[]) => Period,
): Rule<Period, Moment> {
  return [
    phrase(`(?:(last|this past|the past|this coming|this|next) )?(?:the )?(?:${source})
      (?: (?:of |in )?(${YEAR}|last year|this year))?`),
    ([which = '', ...groups], moment) => {
      const inYear = (year: number) => periodIn(year, groups);
      const year = groups.at(-1);
      if (!year) return { ...likeliest(inYear, which, moment), ...(!which && { inYear }) };
      return inYear(Number(year) || partsOfDay(moment.today).year - Number(year === 'last year'));
    },
  ];
}

/** The query language reads dates in digits, and says what is wrong with one. */
function inDigits(text = ''): Period {
  const { query, problem } = parseQuery(`get temp on ${text}`);
  if (problem) throw new Declined(problem.message);
  return { from: query.from, to: query.to };
}

export const CALENDAR_DATES: Rule<Period, Moment>[] = [
  [phrase(`(?:(?:the )?(?:calendar )?year (?:of )?)?(${YEAR})`), ([year = '']) => on(year)],
  [
    phrase(`(\\d{4}[-/.]\\d\\d?(?:[-/.]\\d\\d?)?|\\d\\d?[-/.]\\d\\d?[-/.]\\d{2,4})`),
    ([text]) => inDigits(text),
  ],
  [
    phrase('(?:the )?(18|19|20)(\\d)0s|the ([5-9])0s(?! degrees)'),
    ([century = '19', decade, short], { tense }) =>
      // "In the 70s" is a temperature, unless the question is about the past.
      short && tense !== 'past'
        ? undefined
        : { from: `${century}${decade ?? short}0`, to: `${century}${decade ?? short}9` },
  ],
  yearly(`(?:month of )?${MONTH}`, (year, [month]) => on(monthIn(year, month))),
  yearly(`${WEEKDAY_BEFORE}${MONTH} ${DATE}`, (year, [month, date]) =>
    on(dateIn(year, month, date)),
  ),
  yearly(`${WEEKDAY_BEFORE}${DATE} (?:of )?${MONTH}`, (year, [date, month]) =>
    on(dateIn(year, month, date)),
  ),
  yearly(
    `${MONTH} ${DATE} (?:${UNTIL}|and) ${DATE}(?! ${MONTH})`,
    (year, [month, first, last]) => ({
      from: dateIn(year, month, first),
      to: dateIn(year, month, last),
    }),
  ),
  yearly(`${DATE} (?:${UNTIL}|and) ${DATE} (?:of )?${MONTH}`, (year, [first, last, month]) => ({
    from: dateIn(year, month, first),
    to: dateIn(year, month, last),
  })),
  yearly('q([1-4])|(first|[1-4])(?:st|nd|rd|th)? quarter', (year, [short, long]) =>
    threeMonths(year, 3 * (Number(short ?? long) || 1) - 2),
  ),
  ...Object.entries(HOLIDAYS).map(([name, date]) =>
    yearly(name, (year) => on(weekdayFrom(year, ...date))),
  ),
  yearly('(?:in|during) fall', (year) => season(year, 9)),
  ...Object.entries(SEASONS).map(([name, first]) => yearly(name, (year) => season(year, first))),
  [
    phrase(`(?:the )?winter (?:of )?(${YEAR})(?:[-/]| - )(?:\\d\\d)?(\\d\\d)`),
    ([first, second]) =>
      (Number(first) + 1) % 100 === Number(second) ? season(Number(first) + 1, 0) : undefined,
  ],
];
