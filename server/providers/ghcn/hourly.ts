import { extent, group, sort } from 'd3-array';
import { HOUR, MINUTE } from '../../../core/clock';
import { isPossible, type Field } from '../../../core/weather';
import { emptySeries, type Series } from './series';

const VARIABLES = {
  temp: 'temperature',
  dewpoint: 'dew_point_temperature',
  precip: 'precipitation',
  wind: 'wind_speed',
  gust: 'wind_gust',
  humidity: 'relative_humidity',
} as const;

export type HourlyColumn = Field | 'dewpoint';
export const HOURLY_COLUMNS = [...Object.keys(VARIABLES), 'cloud'] as HourlyColumn[];
/** Precipitation is the total of the hour that ends at its index. */
export type HourlySeries = Series<HourlyColumn>;

/** These sources give the quality digits other meanings: for them 5 is "removed", not "passed". */
const SYNOPTIC_SOURCE = /^(22[0-3]|34[78])$/;
const failedCheck = (quality = '', source = '') =>
  /^[a-z]/.test(quality) || (SYNOPTIC_SOURCE.test(source) ? /^[235]/ : /^[2367]/).test(quality);

const ROUTINE = /^(FM-?15|SAO(?!SP)|SY-?(MT|SA))/;
const SPECIAL = /^(FM-?16|SAOSP)/;
const SUMMARY = /^SO[DM]/;

interface Report {
  time: number;
  type: string;
  values: Record<HourlyColumn, number>;
}

function reportReader(header: string[]) {
  const positions = new Map(header.map((name, i) => [name, i]));
  const at = (name: string) => positions.get(name) ?? -1;
  const timeAt = ['Year', 'Month', 'Day', 'Hour', 'Minute'].map(at);
  if (at('temperature') < 0 || (at('DATE') < 0 && timeAt.includes(-1))) {
    throw new Error('the header is not that of a GHCNh file');
  }
  const variableAt = (name: string) => ({
    value: at(name),
    quality: at(`${name}_Quality_Code`),
    source: at(`${name}_Source_Code`),
    type: at(`${name}_Report_Type`),
  });
  const variables = Object.entries(VARIABLES).map(([column, name]) => ({
    column: column as HourlyColumn,
    ...variableAt(name),
  }));
  const layers = header
    .filter((name) => /^sky_cover_(summation_|layer_)?\d$/.test(name))
    .map(variableAt);

  return (cells: string[]): Report => {
    const passed = ({ value, quality, source }: ReturnType<typeof variableAt>) =>
      cells[value] && !failedCheck(cells[quality], cells[source]) ? cells[value] : '';
    // "BKN:07" is seven eighths; 09 is a sky hidden by fog or snow.
    const eighths = layers.flatMap((layer) => /:0(\d)/.exec(passed(layer))?.[1] ?? []).map(Number);
    const values = {
      cloud: eighths.length ? Math.min(8, Math.max(...eighths)) * 12.5 : NaN,
    } as Report['values'];
    for (const variable of variables) {
      const { column } = variable;
      const value = parseFloat(passed(variable));
      values[column] = isPossible(column === 'dewpoint' ? 'temp' : column, value) ? value : NaN;
    }
    const [year = NaN, month = NaN, date, hour, minute] = timeAt.map((i) =>
      parseInt(cells[i] ?? '', 10),
    );
    return {
      time: year
        ? Date.UTC(year, month - 1, date, hour, minute)
        : Date.parse(`${cells[at('DATE')]}Z`),
      type: variables.map(({ type }) => cells[type]).find(Boolean) ?? '',
      values,
    };
  };
}

const hourOf = ({ time }: Report) => Math.round(time / HOUR);
const sinceHour = (report: Report) => report.time - hourOf(report) * HOUR;

/** Any other report carries a running total of part of the hour. */
const closesHour = (report: Report) =>
  !SPECIAL.test(report.type) &&
  sinceHour(report) >= -15 * MINUTE &&
  sinceHour(report) <= 5 * MINUTE;

const remoteness = (report: Report) =>
  Math.abs(sinceHour(report)) +
  (closesHour(report) ? 0 : 2 * HOUR) +
  (ROUTINE.test(report.type) ? 0 : HOUR);

/** A station's reports as one value an hour: that of the routine report nearest to the hour. */
export function readHourly(text: string, year?: number): HourlySeries | null {
  const [headerLine = '', ...lines] = text.split(/\r?\n/);
  const header = headerLine.split('|');
  const readReport = reportReader(header);
  const [from, to] = [Date.UTC(year ?? 1700, 0), Date.UTC((year ?? 2200) + 1, 0)];
  const reports = lines.flatMap((line) => {
    const cells = line.split('|');
    if (cells.length < header.length) return [];
    const report = readReport(cells);
    const isUseful =
      !SUMMARY.test(report.type) && Object.values(report.values).some(Number.isFinite);
    return isUseful && report.time >= from && report.time < to ? report : [];
  });

  const [first, last] = extent(reports, hourOf);
  if (first === undefined) return null;
  const series = emptySeries(HOURLY_COLUMNS, first, last - first + 1);
  for (const [hour, near] of group(reports, hourOf)) {
    const ranked = sort(near, remoteness);
    const givers = {
      precip: ranked.filter(closesHour),
      gust: ranked.filter(({ values }) => values.wind >= 0).slice(0, 1),
    };
    for (const column of HOURLY_COLUMNS) {
      const candidates = column === 'precip' || column === 'gust' ? givers[column] : ranked;
      series.columns[column][hour - first] =
        candidates.map(({ values }) => values[column]).find(Number.isFinite) ?? NaN;
    }
  }
  return series;
}
