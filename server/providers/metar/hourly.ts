import { HOUR, MINUTE, SECOND } from '../../../core/clock';
import { roundTo } from '../../../core/numbers';
import { UNITS } from '../../../core/units';
import { FIELDS, isPossible, type Field } from '../../../core/weather';
import { relativeHumidity } from '../../../core/weatherFormulas';
import type { Report } from './reports';

export interface Observation {
  stationId: string;
  /** On the hour. Precipitation is the total of the hour that ends then. */
  time: number;
  field: Field;
  value: number;
}

/** An hour's values come from reports at most this far from it. */
export const REPORT_REACH = HOUR / 2;

const TRACE_INCHES = 0.005;
const US_STATION = /^(K|P[AFGHOP]|T[IJ])/;
const HAS_GAUGE = /\bA[O0]2A?\b/;
const GAUGE_BROKEN = /\bPNO\b/;
const FALLING = /DZ|RA|SN|SG|PL|GR|GS|UP/;
const BEGAN_OR_ENDED = /(DZ|RA|SN|SG|PL|GR|GS|UP)[BE]\d\d/;

// The middle of each class's eighths. CAVOK and NSC say nothing of high cloud, so they are unknown.
const CLOUD_PERCENT = new Map(
  Object.entries({ CLR: 0, SKC: 0, NCD: 0, FEW: 19, SCT: 44, BKN: 75, OVC: 100, OVX: 100 }),
);

const hourOf = (report: Report) => Math.round((report.obsTime * SECOND) / HOUR) * HOUR;
const sinceHour = (report: Report) => report.obsTime * SECOND - hourOf(report);

/** The gauge's total restarts after this report. Those between carry only a part of the hour. */
const closesHour = (report: Report) =>
  report.metarType !== 'SPECI' &&
  sinceHour(report) >= -15 * MINUTE &&
  sinceHour(report) <= 5 * MINUTE;

const checked = (field: Field, value: number) => (isPossible(field, value) ? value : NaN);

/** A dry hour and a missing gauge both send no amount, so zero needs evidence. */
function precipitationMm({ precip, rawOb, icaoId, wxString }: Report): number {
  const text = rawOb ?? '';
  if (GAUGE_BROKEN.test(text)) return NaN;
  if (precip != null) return precip === TRACE_INCHES ? 0 : precip / UNITS.rain.in.scale;
  const fell = FALLING.test(wxString ?? '') || BEGAN_OR_ENDED.test(text);
  return US_STATION.test(icaoId) && HAS_GAUGE.test(text) && !fell ? 0 : NaN;
}

function largest(values: number[]): number {
  const known = values.filter(Number.isFinite);
  return known.length ? Math.max(...known) : NaN;
}

function valuesOfHour(reports: Report[]): Record<Field, number> {
  const remoteness = (report: Report) =>
    Math.abs(sinceHour(report)) + (closesHour(report) ? 0 : HOUR);
  const best = reports.reduce((a, b) => (remoteness(b) < remoteness(a) ? b : a));
  const temp = checked('temp', best.temp ?? NaN);
  const dewPoint = checked('temp', best.dewp ?? NaN);
  const wind = checked('wind', (best.wspd ?? NaN) / UNITS.wind.knots.scale);
  const gust = checked('gust', (best.wgst ?? NaN) / UNITS.wind.knots.scale);
  const layers = [best, ...(best.clouds ?? [])];
  return {
    temp,
    // Whole degrees can put the dew point one above the temperature. More is a broken sensor.
    humidity: dewPoint <= temp + 1 ? relativeHumidity(temp, dewPoint) : NaN,
    wind,
    gust: gust < wind ? wind : gust,
    cloud: largest(layers.map(({ cover }) => CLOUD_PERCENT.get(cover ?? '') ?? NaN)),
    precip: checked('precip', largest(reports.filter(closesHour).map(precipitationMm))),
  };
}

/** One value for each station, hour and field that the reports establish, oldest first. */
export function hourlyObservations(reports: readonly Report[]): Observation[] {
  const hours = new Map<string, { stationId: string; time: number; byTime: Map<number, Report> }>();
  for (const report of reports) {
    const [stationId, time] = [report.icaoId, hourOf(report)];
    const key = `${stationId} ${time}`;
    const hour = hours.get(key) ?? { stationId, time, byTime: new Map<number, Report>() };
    hours.set(key, hour);
    // A correction repeats the time of the report that it replaces.
    const receivedBefore = hour.byTime.get(report.obsTime)?.receiptTime ?? '';
    if ((report.receiptTime ?? '') >= receivedBefore) hour.byTime.set(report.obsTime, report);
  }
  return [...hours.values()]
    .sort((a, b) => a.time - b.time || (a.stationId < b.stationId ? -1 : 1))
    .flatMap(({ stationId, time, byTime }) => {
      const values = valuesOfHour([...byTime.values()]);
      const known = FIELDS.filter((field) => !Number.isNaN(values[field]));
      return known.map((field) => ({ stationId, time, field, value: roundTo(values[field], 3) }));
    });
}
