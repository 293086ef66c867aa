import { DateTime } from 'luxon';
import { DAY, MINUTE } from '../../../core/clock';

const MISSING = /^(|na|n\/a|#n\/a|nan|null|none|-)$/i;
const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[T ]+(\d\d?)(.*))?$/i;
const YEAR_LAST = /^\d\d?[-/.]\d\d?[-/.]\d{2,4}\b/;
const SPREADSHEET_DAY = /^\d{5}([.,]\d+)?$/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

const quoted = (cell: string) => JSON.stringify(cell.slice(0, 60));

/** A station, field or source, without the differences that typing brings. */
export const readName = (cell: string): string =>
  cell
    .normalize('NFKC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/\.$/, '');

/** NaN when the cell says that there is no value. */
export function readNumber(cell: string): number {
  if (NUMBER.test(cell)) return Number(cell);
  const text = cell.normalize('NFKC').trim().replace('−', '-').replace(',', '.');
  if (NUMBER.test(text)) return Number(text);
  if (MISSING.test(text)) return NaN;
  throw new Error(`${quoted(cell)} is not a number.`);
}

/** A time with no offset is UTC. */
export function readTime(cell: string): number {
  const text = cell.normalize('NFKC').trim();
  if (SPREADSHEET_DAY.test(text)) {
    return SPREADSHEET_EPOCH + Math.round((readNumber(text) * DAY) / MINUTE) * MINUTE;
  }
  const [, year, month = '', day = '', hour = '0', rest = ''] = YEAR_FIRST.exec(text) ?? [];
  const [mm, dd, hh] = [month, day, hour].map((part) => part.padStart(2, '0'));
  const iso = `${year}-${mm}-${dd}T${hh}${rest.replace(/ |UTC|GMT/gi, '')}`;
  const time = DateTime.fromISO(iso, { zone: 'utc' });
  if (time.isValid && time.year >= 1950 && time.year < 2100) return time.toMillis();
  const fault = YEAR_LAST.test(text)
    ? 'is ambiguous: day or month may come first'
    : 'is not a time from 1950 to 2099';
  throw new Error(`${quoted(cell)} ${fault}. Write it as 2026-06-04T18:00:00Z.`);
}
