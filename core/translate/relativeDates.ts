import { dateOfDay, dayAt, partsOfDay, weekdayOf } from '../query/days';
import { WEEKDAYS } from '../query/language';
import { daysAway, NEXT_48_HOURS, on, type Moment, type Period } from './period';
import { phrase, type Rule } from './words';

const COUNT = '(\\d{1,4}|an?|(?:a )?couple(?: of)?|(?:a )?few|several)';
const UNIT = '(day|night|week|fortnight|month|year|decade)s?';
const WEEKDAY = `(${WEEKDAYS.join('|')}|mon|tues?|weds?|thu|thurs?|fri|sat)`;
const PAST = '(?:last|past|previous|prior|preceding)';
const COMING = '(?:next|coming|upcoming|following)';

const VAGUE_COUNTS = Object.entries({ couple: 2, few: 3, several: 5 });
const UNIT_SIZES: Record<string, [size: number, unit: string]> = {
  week: [7, 'd'],
  fortnight: [14, 'd'],
  month: [1, 'mo'],
  year: [1, 'y'],
  decade: [10, 'y'],
};

const countOf = (text = 'a') =>
  /\d/.test(text) ? Number(text) : (VAGUE_COUNTS.find(([word]) => text.includes(word))?.[1] ?? 1);

function offset(sign: '+' | '-', count?: string, name = 'day'): string {
  const [size, unit] = UNIT_SIZES[name] ?? [1, 'd'];
  return `${sign}${countOf(count) * size}${unit}`;
}

const behind = (count?: string, unit?: string): Period => ({
  from: offset('-', count, unit),
  to: 'yesterday',
});

/** Today is the first of "the next 5 days". */
function ahead(count?: string, unit?: string): Period {
  const end = offset('+', count, unit);
  return { from: 'today', to: end.endsWith('d') ? daysAway(parseInt(end) - 1) : end };
}

export const hoursOf = (period: Period): Period => ({
  ...period,
  isHours: true,
  note: 'A query covers whole days, so the summary includes hours that you didn’t ask about.',
});

const LAST_WEEKEND = { from: 'last-saturday', to: 'last-sunday' };
const weekdayNumber = (name = '') => WEEKDAYS.findIndex((day) => day.startsWith(name.slice(0, 3)));

function weekday(which = '', name: string | undefined, { today, tense }: Moment): Period {
  const number = weekdayNumber(name);
  const isToday = number === weekdayOf(today);
  if (/last|past/.test(which) || tense === 'past') return on(`last-${WEEKDAYS[number]}`);
  const isInDoubt = which === 'next' && number > weekdayOf(today);
  return {
    ...on(which === 'next' && isToday ? '+7d' : `${WEEKDAYS[number]}`),
    note: isInDoubt ? 'Read as the one in this week.' : undefined,
  };
}

function current(unit = '', { tense }: Moment): Period {
  const hasEnded = tense === 'past' || (unit === 'year' && tense !== 'future');
  return { from: `this-${unit}`, to: hasEnded ? 'today' : `this-${unit}` };
}

const RULES: Record<string, Rule<Period, Moment>[1]> = {
  'todays?|(?:the )?rest of (?:the day|today)|(?:later|earlier) today|for the day': () =>
    on('today'),
  'tomorrows?|tmrw?|tmw': () => on('tomorrow'),
  'yesterdays?': () => on('yesterday'),
  '(?:the )?day after tomorrow': () => on('+2d'),
  '(?:the )?day before yesterday': () => on('-2d'),
  'this (?:morning|afternoon|evening)': () => hoursOf(on('today')),
  'last night': () => hoursOf({ from: 'yesterday', to: 'today' }),
  'tonights?|tonite|overnight': (_, { tense }) =>
    hoursOf(
      tense === 'past' ? { from: 'yesterday', to: 'today' } : { from: 'today', to: 'tomorrow' },
    ),
  'lately|recently|recent days': () => ({ ...behind('14'), note: 'Read as the last 14 days.' }),

  [`(?:(this past|this coming|last|past|this|next|coming) )?${WEEKDAY}`]: ([which, name], moment) =>
    weekday(which, name, moment),
  [`${WEEKDAY} (?:of )?(last|this|next) week`]: ([name, which = ''], { today }) =>
    on(daysAway(weekdayNumber(name) - weekdayOf(today) + 7 * ['this', 'next'].indexOf(which))),
  '(?:(this|the) )?(?:coming |upcoming )?weekend': ([which], { today, tense }) =>
    tense === 'past' && (which !== 'this' || weekdayOf(today) < 5) ? LAST_WEEKEND : on('weekend'),
  [`(?:this |the )?${PAST} weekend`]: () => LAST_WEEKEND,
  'next weekend': (_, { today }) => ({
    from: daysAway(12 - weekdayOf(today)),
    to: daysAway(13 - weekdayOf(today)),
    note: 'Read as the weekend of next week.',
  }),

  '(?:this|(?:the )?current) (week|month|year)s?': ([unit], moment) => current(unit, moment),
  '(?:of|for) the (month|year)(?! (?:of|with|\\d))': ([unit], moment) => current(unit, moment),
  '(?:of|for|during) the week(?! (?:of|ahead))': (_, moment) =>
    moment.tense === 'past' ? current('week', moment) : ahead('7'),
  '(?:this |the )?(week|month|year) (?:to date|so far)|ytd': ([unit = 'year']) => ({
    from: `this-${unit}`,
    to: 'today',
  }),
  '(?:(?:the )?(?:rest|remainder) of (?:the|this)|later this) (week|month)': ([unit]) => ({
    from: 'today',
    to: `this-${unit}`,
  }),
  '(?:last|(?:the )?previous) (week|month|year)s?': ([unit]) => on(`last-${unit}`),
  'next weeks?': () => on('next-week'),
  'next (month|year)': ([unit], { today }) => {
    const { year, month } = partsOfDay(today);
    return on(unit === 'year' ? `${year + 1}` : dateOfDay(dayAt(year, month + 1)).slice(0, 7));
  },
  'this century': () => ({ from: '2000', to: 'today' }),

  [`(?:the |this )?${PAST} ${COUNT} ${UNIT}`]: ([count, unit]) => behind(count, unit),
  '(?:(?:the |this )?past|the last) (week|fortnight|month|year|decade)|last (decade|fortnight)': ([
    unit,
    other,
  ]) => behind('1', unit ?? other),
  [`(?:the |this )?${COMING} ${COUNT} ${UNIT}`]: ([count, unit]) => ahead(count, unit),
  [`(?:(?:the|this) ${COMING}|coming|upcoming) (week|fortnight)|(?:the )?week ahead`]: ([
    unit = 'week',
  ]) => ahead('1', unit),
  [`(?:the )?(?:${COMING} days|days ahead)|(?:weekly|week)(?= forecast| weather| outlook)`]: () =>
    ahead('7'),
  '(\\d\\d?) (day|week)(?=(?: \\w+)? (?:forecast|outlook))': ([count, unit]) => ahead(count, unit),
  [`(?:this day |today |exactly )?${COUNT} ${UNIT} (?:ago|back)(?: today)?`]: ([count, unit]) => ({
    ...on(offset('-', count, unit)),
    note: unit === 'day' ? undefined : 'Read as that one day.',
  }),
  'the (\\d\\d?)(?:st|nd|rd|th)(?= in | at |$)': ([wanted = ''], { today, tense }) => {
    const { year, month, date } = partsOfDay(today);
    const side = Math.sign(Number(wanted) - date);
    const shift = tense === (side > 0 ? 'past' : 'future') ? -side : 0;
    return on(dateOfDay(dayAt(year, month + shift)).slice(0, 8) + wanted.padStart(2, '0'));
  },
  '(?:this|the same) (?:day|date|time) last (week|month|year)': ([unit]) =>
    on(offset('-', '1', unit)),
  [`in ${COUNT} (day|week)s?(?: time)?`]: ([count, unit], { tense }) =>
    // "The most rain in one day" names no date.
    tense === 'past' || (countOf(count) === 1 && unit === 'day')
      ? undefined
      : on(offset('+', count, unit)),
  [`${COUNT} ${UNIT} from (?:now|today)`]: ([count, unit]) => on(offset('+', count, unit)),

  [`(?:the )?${COMING} (?:${COUNT} ?)?(?:hours?|hrs?|h)|(\\d\\d) hour(?= forecast)`]: ([
    count,
    other,
  ]) => {
    const hours = countOf(count ?? other);
    if (hours > 48) return hoursOf(ahead(`${Math.ceil(hours / 24)}`));
    const note = hours < 48 ? 'This covers the next 48 hours.' : undefined;
    return { ...NEXT_48_HOURS, isHours: hours < 48, note };
  },
  [`(?:the )?${PAST} (?:${COUNT} ?)?(?:hours?|hrs?|h)`]: ([count]) =>
    hoursOf({ from: daysAway(-Math.ceil(countOf(count) / 24)), to: 'today' }),
};

export const RELATIVE_DATES = Object.entries(RULES).map(([source, read]): Rule<Period, Moment> => [
  phrase(source),
  read,
]);
