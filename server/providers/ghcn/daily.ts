import { dayAt } from '../../../core/query/days';
import { FIELD_FACTS } from '../../../core/weather';
import { emptySeries, type Series } from './series';

/** Just past the world records for one day, in mm and cm. */
const RAIN = { min: 0, max: 1900 };
const SNOW = { min: 0, max: 260 };
const { temp, wind, gust, cloud, humidity } = FIELD_FACTS;

/** Each column is named as a query would name it. Of two elements for one column, the later wins. */
const ELEMENTS = [
  { code: 'TMAX', column: 'temp.max', divisor: 10, range: temp },
  { code: 'TMIN', column: 'temp.min', divisor: 10, range: temp },
  { code: 'PRCP', column: 'precip.sum', divisor: 10, range: RAIN },
  { code: 'SNOW', column: 'snow.sum', divisor: 10, range: SNOW },
  { code: 'AWND', column: 'wind.mean', divisor: 10, range: wind },
  { code: 'WSF2', column: 'wind.max', divisor: 10, range: wind },
  { code: 'WSFG', column: 'gust.max', divisor: 10, range: gust },
  { code: 'WSF5', column: 'gust.max', divisor: 10, range: gust },
  { code: 'ACMC', column: 'cloud.mean', divisor: 1, range: cloud },
  { code: 'ACMH', column: 'cloud.mean', divisor: 1, range: cloud },
  { code: 'RHAV', column: 'humidity.mean', divisor: 1, range: humidity },
  { code: 'RHMN', column: 'humidity.min', divisor: 1, range: humidity },
  { code: 'RHMX', column: 'humidity.max', divisor: 1, range: humidity },
  { code: 'ADPT', column: 'dewpoint.mean', divisor: 10, range: temp },
] as const;

export const DAILY_COLUMNS = [
  ...new Set(ELEMENTS.map(({ column }) => column)),
  'temp.mean' as const,
];
export type DailyColumn = (typeof DAILY_COLUMNS)[number];
export type DailySeries = Series<DailyColumn>;

const ELEMENT_BY_BYTES = new Map(
  ELEMENTS.map(({ code }, i) => [Buffer.from(code).readInt32BE(), i]),
);
const [NEWLINE, COMMA, SPACE, MINUS, ZERO] = [10, 44, 32, 45, 48];
const YEARS = { first: 1700, last: 2200 };

/** NaN unless the bytes are a whole number, perhaps after blanks. */
function integerAt(bytes: Buffer, start: number, end: number): number {
  while (bytes[start] === SPACE) start++;
  const sign = bytes[start] === MINUS ? -1 : 1;
  if (sign < 0) start++;
  let value = start < end ? 0 : NaN;
  for (let i = start; i < end; i++) {
    const digit = bytes[i]! - ZERO;
    if (!(digit >= 0 && digit <= 9)) return NaN;
    value = value * 10 + digit;
  }
  return sign * value;
}

/** Gathers readings, which the files give in no date order. */
class Readings {
  /** For each element, pairs of day and raw value. */
  private readonly pairs = ELEMENTS.map((): number[] => []);
  private month = { yearMonth: NaN, start: NaN, length: 0 };
  private first = Infinity;
  private last = -Infinity;

  add(element: number, yearMonth: number, date: number, raw: number): void {
    if (yearMonth !== this.month.yearMonth) {
      const [year, month] = [Math.floor(yearMonth / 100), yearMonth % 100];
      if (!(year >= YEARS.first && year <= YEARS.last && month >= 1 && month <= 12)) return;
      const start = dayAt(year, month);
      this.month = { yearMonth, start, length: dayAt(year, month + 1) - start };
    }
    const { divisor, range } = ELEMENTS[element]!;
    const isPossible = raw >= range.min * divisor && raw <= range.max * divisor;
    if (!isPossible || !(date >= 1 && date <= this.month.length)) return;
    const day = this.month.start + date - 1;
    this.pairs[element]!.push(day, raw);
    this.first = Math.min(this.first, day);
    this.last = Math.max(this.last, day);
  }

  toSeries(): DailySeries {
    if (this.first > this.last) throw new Error('no GHCN-Daily values were found');
    const series = emptySeries(DAILY_COLUMNS, this.first, this.last - this.first + 1);
    const { columns } = series;
    ELEMENTS.forEach(({ column, divisor }, element) => {
      const [pairs, values] = [this.pairs[element]!, columns[column]];
      for (let i = 0; i < pairs.length; i += 2)
        values[pairs[i]! - this.first] = pairs[i + 1]! / divisor;
    });
    // The file's own mean covers few years, and often a UTC day.
    const lows = columns['temp.min'];
    columns['temp.mean'] = columns['temp.max'].map(
      (high, i) => Math.round((high + lows[i]!) * 10) / 20,
    );
    return series;
  }
}

/** `USW00014739,19360104,PRCP,0,T,,0,2400`: the sixth field is the quality flag. */
function readCsvLine(bytes: Buffer, start: number, end: number, readings: Readings): void {
  const element = ELEMENT_BY_BYTES.get(bytes.readInt32BE(start + 21));
  if (element === undefined) return;
  let valueEnd = start + 26;
  while (valueEnd < end && bytes[valueEnd] !== COMMA) valueEnd++;
  const qualityAt = valueEnd + (bytes[valueEnd + 1] === COMMA ? 2 : 3);
  if (qualityAt >= end || (bytes[qualityAt] !== COMMA && bytes[qualityAt] !== SPACE)) return;
  const [yearMonth, date] = [
    integerAt(bytes, start + 12, start + 18),
    integerAt(bytes, start + 18, start + 20),
  ];
  readings.add(element, yearMonth, date, integerAt(bytes, start + 26, valueEnd));
}

/** One month of one element: 31 groups of a five-wide value and three flags. */
function readFixedLine(bytes: Buffer, start: number, end: number, readings: Readings): void {
  const element = ELEMENT_BY_BYTES.get(bytes.readInt32BE(start + 17));
  if (element === undefined) return;
  const yearMonth = integerAt(bytes, start + 11, start + 17);
  for (let date = 1, at = start + 21; at + 6 < end; date++, at += 8) {
    if (bytes[at + 6] === SPACE)
      readings.add(element, yearMonth, date, integerAt(bytes, at, at + 5));
  }
}

/** Reads either layout of a station's file, without the values that failed a quality check. */
export function readDaily(bytes: Buffer): DailySeries {
  const readings = new Readings();
  for (let start = 0, end = 0; start < bytes.length; start = ++end) {
    const isCsv = bytes[start + 11] === COMMA && bytes[start + 25] === COMMA;
    if (isCsv) end += 26;
    while (end < bytes.length && bytes[end] !== NEWLINE) end++;
    if (end - start < 28) continue;
    if (isCsv) readCsvLine(bytes, start, end, readings);
    else readFixedLine(bytes, start, end, readings);
  }
  return readings.toSeries();
}
