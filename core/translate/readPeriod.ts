import { dateOfDay, partsOfDay } from '../query/days';
import { CALENDAR_DATES, UNTIL } from './calendarDates';
import { daysOf, on, type Moment, type Period } from './period';
import { hoursOf, RELATIVE_DATES } from './relativeDates';
import { longestMatch, phrase, type Found } from './words';

const DATES = [...RELATIVE_DATES, ...CALENDAR_DATES];

const OPENING =
  phrase(`(?:ever )?since|starting(?: from| in| on)?|between|from|before|prior to|after|
  up to|(?:up )?until|till|through|thru|by`);
const PART = phrase('(?:the )?(?:(first|last|final) (?:(\\d\\d?) )?(day|week)s? of|(week) of)');
const THIRD = phrase(`((?:at|around) the (?:start|beginning) of|(?:the )?early)|
  (?:the )?(mid|middle of)|(?:the )?late|(?:at|around) the end of`);
const NEIGHBOUR = phrase('(?:the|a|(\\d\\d?)) (?:day|night)s? (before|after)');
const START = phrase('(?:the )?(?:start|beginning) of(?: the (week|month|year))?');
const JOINER = phrase(`${UNTIL}(?: the end of)?|and|or|&`);
const NOW = phrase('now|date|(?:the )?present(?: day)?');
const PART_OF_DAY = phrase('morning|afternoon|evening|night');

const between = (first: number, last: number): Period => ({
  from: dateOfDay(first),
  to: dateOfDay(last),
});

/** Reads dates from the start of a text, and moves past what it understood. */
class PeriodReader {
  position = 0;

  constructor(
    private readonly text: string,
    private readonly moment: Moment,
  ) {}

  private days = (period: Period) => daysOf(period, this.moment.today);

  private take(pattern: RegExp) {
    const match = pattern.exec(this.text.slice(this.position));
    if (match) this.position += match[0].length + 1;
    return match;
  }

  private date(): Period | undefined {
    const found = longestMatch(DATES, this.text.slice(this.position), this.moment);
    if (found) this.position += found.length + 1;
    return found?.value;
  }

  /** Some days of a date, which stays a date of any year if it was one. */
  private within(whole: Period, cut: (days: ReturnType<typeof daysOf>) => Period): Period {
    const { note, inYear } = whole;
    return {
      ...cut(this.days(whole)),
      note,
      inYear: inYear && ((year) => cut(this.days(inYear(year)))),
    };
  }

  /** "Early March" is its first third. */
  private thirdOfDate(): Period | undefined {
    const start = this.position;
    const [isThird, early, middle] = this.take(THIRD) ?? [];
    const whole = isThird ? this.date() : undefined;
    if (!whole || this.days(whole).count < 7) {
      this.position = start;
      return undefined;
    }
    const third = early ? 0 : middle ? 1 : 2;
    return this.within(whole, ({ first, count }) => {
      const edge = (thirds: number) => first + Math.floor((thirds * count) / 3);
      return between(edge(third), edge(third + 1) - 1);
    });
  }

  /** "The day before Christmas". */
  private nearDate(): Period | undefined {
    const start = this.position;
    const [isNear, count = '1', side] = this.take(NEIGHBOUR) ?? [];
    const date = isNear ? this.date() : undefined;
    if (!date || this.days(date).count > 1) {
      this.position = start;
      return undefined;
    }
    const shift = Number(count) * (side === 'before' ? -1 : 1);
    return this.within(date, ({ first }) => on(dateOfDay(first + shift)));
  }

  /** "The first week of March", "Friday night", or a plain date. */
  private partOfDate(): Period | undefined {
    const start = this.position;
    const [isPart, end, count = '1', unit = 'week'] = this.take(PART) ?? [];
    const whole = isPart ? this.date() : undefined;
    if (whole) {
      const more = Number(count) * (unit === 'week' ? 7 : 1) - 1;
      return this.within(whole, ({ first, last }) =>
        end && end !== 'first' ? between(last - more, last) : between(first, first + more),
      );
    }
    this.position = start;
    const date = this.date() ?? this.thirdOfDate() ?? this.nearDate();
    const part = date && this.days(date).count === 1 && this.take(PART_OF_DAY);
    if (!date || !part) return date;
    return hoursOf(
      part[0] === 'night' ? { ...date, to: dateOfDay(this.days(date).last + 1) } : date,
    );
  }

  /** An end that has no year takes it from the other end. */
  private joined(start: Period, end: Period): Period {
    const isReversed = (a: Period, b: Period) => this.days(a).first > this.days(b).last;
    if (start.inYear) {
      const { year } = partsOfDay(this.days(end).last);
      return {
        from: start.inYear(year - Number(isReversed(start.inYear(year), end))).from,
        to: end.to,
      };
    }
    if (!end.inYear) return { from: start.from, to: end.to };
    const { year } = partsOfDay(this.days(start).first);
    return {
      from: start.from,
      to: end.inYear(year + Number(isReversed(start, end.inYear(year)))).to,
    };
  }

  private range(start: Period, opening: string): Period | undefined {
    const before = this.position;
    const joiner = this.take(JOINER)?.[0];
    const end = joiner && (this.take(NOW) ? on('today') : this.partOfDate());
    if (end && start.from && end.to) {
      const whole = {
        ...this.joined(start, end),
        note: start.note ?? end.note,
        isHours: start.isHours ?? end.isHours,
      };
      const isList = /^(and|or|&)$/.test(joiner) && opening !== 'between';
      const { count } = this.days(whole);
      // "Today and tomorrow" is one stretch; "2010 and 2020" is not.
      if (!isList) return whole;
      if (count > 1 && count <= this.days(start).count + this.days(end).count + Number(count > 28))
        return { ...whole, listed: [start, end] };
    }
    this.position = before;
    return undefined;
  }

  private startOfPeriod(opening: string): Period | undefined {
    const unit = opening && this.take(START)?.[1];
    if (unit) return on(`this-${unit}`);
    return opening && this.take(NOW) ? on('today') : this.partOfDate();
  }

  read(): Period | undefined {
    const opening = this.take(OPENING)?.[0] ?? '';
    const date = this.startOfPeriod(opening);
    if (!date) return undefined;
    const range = this.range(date, opening);
    if (range || opening === 'between') return range;
    if (!opening || opening === 'from' || !date.from) return date;

    const { first, last } = this.days(date);
    const isPast = last < this.moment.today;
    const { note } = date;
    if (/since|starting/.test(opening))
      return {
        from: date.from,
        to: first < this.moment.today || /since/.test(opening) ? 'today' : '+9d',
        note,
      };
    if (opening === 'after')
      return { from: dateOfDay(last + 1), to: isPast ? 'today' : '+9d', note };
    const to = /before|prior/.test(opening) ? dateOfDay(first - 1) : date.to;
    return { from: isPast || this.moment.tense === 'past' ? 'start' : 'today', to, note };
  }
}

/** The stretch of days that a text begins with, if it does. */
export function readPeriod(text: string, moment: Moment): Found<Period> | undefined {
  const looksAhead = /^(by|until|till|through|thru) /.test(text) ? 'future' : null;
  const tense = /^(ever )?since /.test(text) ? 'past' : (moment.tense ?? looksAhead);
  const reader = new PeriodReader(text, { ...moment, tense });
  const value = reader.read();
  return value && { value, length: reader.position - 1 };
}
