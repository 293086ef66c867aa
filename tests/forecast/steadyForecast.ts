import { floorTo, HOUR } from '../../core/clock';
import { blendFields, blendWindDirection } from '../../server/forecast/blendFields';
import { membersOf } from '../../server/forecast/members';
import { forecastReply } from '../../server/forecast/replies';

const MILD = { temp: 15, dewPoint: 5, windU: 3, windV: 0, gust: 5, cloud: 0, precip: 0 };

/** An hourly model whose fields are constants, or functions of the time. */
export function steadyModel(model: string, fields = {}, start = 0, hours = 300) {
  const times = Array.from({ length: hours }, (_, i) => start + i * HOUR);
  const columns = Object.entries({ ...MILD, ...fields }).map(([name, value]) => [
    name,
    times.map((time) => (typeof value === 'function' ? value(time) : value)),
  ]);
  return { model, runTime: start, groundM: 0, times, ...Object.fromEntries(columns) };
}

/** The API's reply for one such model, with no station. */
export function steadyForecast(now: string, timeZone: string, fields = {}, hours = 300) {
  const issuedAt = floorTo(Date.parse(now), HOUR);
  const start = issuedAt - 25 * HOUR;
  const models = [steadyModel('GFS', fields, start, hours)];
  const members = membersOf(models, 0, { start, hours });
  const blends = blendFields({ issuedAt, start, members, tunings: {}, station: null });
  return forecastReply({
    issuedAt,
    start,
    blends,
    windDirection: blendWindDirection(blends.wind, models),
    passed: null,
    learnedAt: null,
    runs: [{ model: 'GFS', runTime: issuedAt - 6 * HOUR }],
    expected: [],
    place: { id: crypto.randomUUID(), lat: 51.5, lon: 0, elevationM: 0, timeZone },
  });
}
