import { dayAt, partsOfDay } from '../query/days';
import type { RowPick } from '../query/language';
import { amountsIn } from './conditions';
import { beside, ofKind, type Token } from './meaning';
import { daysOf, type Period } from './period';
import { Declined } from './question';

/** Dates that a query could take at their word, but would then answer another question. */
export function refuseMisleadingDates(
  period: Period,
  tokens: Token[],
  pick: RowPick | null,
  today: number,
): void {
  const [dates] = ofKind(tokens, 'period');
  // "The year after 2010" is not every year since.
  if (/\bthe (month|year) (before|after) /.test(tokens.map(({ text }) => text).join(' ')))
    throw new Declined('Name that month or year itself.');
  if (!pick || !dates) return;
  const { first, count } = daysOf(period, today);

  // "The most rain in a week" does not mean seven days from now.
  const ranksLongerRows =
    dates.text.startsWith('in ') || ofKind(tokens, 'step').some(({ step }) => step !== '1h');
  // "The next dry weekend" need not be this one.
  const seeksSuchDays =
    /^(weekend|(?!to|yester)\w+day)$/.test(dates.text) &&
    beside(tokens, dates, -1)?.index === dates.index - 1;
  if (pick.by ? count === 1 && ranksLongerRows : seeksSuchDays) {
    throw new Declined(
      'A query finds single hours, days, months or years. Name the dates to search.',
    );
  }

  // In "was 2023 the hottest year", 2023 would have no rival.
  const isOneRow = ofKind(tokens, 'step').some(
    ({ step }) => (step === '1y' && count <= 366) || (step === '1mo' && count <= 31),
  );
  if (pick.by && isOneRow)
    throw new Declined('Ask for the ranking itself, as in “the 10 hottest years”.');

  // Taken at its word, a year's first frost is on 1 January.
  const isCalendarYear =
    period.from === 'this-year'
      ? pick.kind === 'first'
      : first === dayAt(partsOfDay(first).year) && (count === 365 || count === 366);
  const asksEdgeOfWinter =
    ofKind(tokens, 'topic').some(({ field, event }) => event && field !== 'precip') &&
    ofKind(tokens, 'order').some(({ text }) => /^(first|last|latest)$/.test(text)) &&
    !amountsIn(tokens).length;
  if (isCalendarYear && asksEdgeOfWinter) {
    throw new Declined(
      'A year can hold parts of two winters. Name the season, as in “fall 2024” or “last spring”.',
    );
  }
}
