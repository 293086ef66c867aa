import { afterAll, beforeAll, expect, test } from 'vitest';
import { confidenceSchema, forecastSchema } from '../../core/api/forecast';
import { DAY, floorTo, HOUR, MINUTE } from '../../core/clock';
import { outlookAt } from '../../core/forecast/outlook';
import { shownSum } from '../../core/forecast/shownSum';
import { sum } from '../../core/numbers';
import { unitsFor } from '../../core/units';
import { FIELD_FACTS, FIELD_QUANTITIES, FIELDS } from '../../core/weather';
import { issueJob, retentionJob, tuneJob, tuneStationJob } from '../../server/forecast/jobs';
import { membersOf } from '../../server/forecast/members';
import { readIssues, readTunings, saveTunings } from '../../server/forecast/store';
import { readModelSeries } from '../../server/models/read';
import { backfillJob, observeJob } from '../../server/stations/jobs';
import { saveObservations } from '../../server/stations/observations';
import { followStations, saveStations } from '../../server/stations/store';
import { startBackend } from '../support/backend';

let backend, user, atSea, beforeModels;
const forecastOf = async (place) => (await user.get(`/places/${place.id}/forecast`)).body;
const confidenceOf = async (place, query: string) =>
  confidenceSchema.parse((await user.get(`/places/${place.id}/confidence?${query}`)).body);

beforeAll(async () => {
  backend = await startBackend({
    settings: { MODELS: 'GFS,HRRR,ICON', MODEL_AREA: '25,-105,45,-35' },
  });
  user = await backend.signUp();
  beforeModels = await forecastOf(user.place);
  await backend.seed('models', 'forecast');
  atSea = (await user.post('/places', { lat: 35, lon: -45 })).body;
});
afterAll(() => backend.close());

test('before any model has arrived, and outside the kept area, the reply says so', async () => {
  expect(beforeModels).toMatchObject({ status: 503, code: 'no-model-data' });
  const { body: outside } = await user.post('/places', { lat: -30, lon: 80 });
  expect(await forecastOf(outside)).toMatchObject({ status: 404, code: 'not-covered' });
});

test('a forecast has 48 hours and 10 days, and every value lies in its band', async () => {
  const forecast = forecastSchema.parse(await forecastOf(user.place));
  expect(forecast).toMatchObject({
    station: { name: 'Norman Airfield', days: 14 },
    missingModels: [],
  });
  expect(forecast.models.map(({ old }) => old)).toEqual([false, false, false]);
  const { hours, days } = outlookAt(forecast, backend.clock.now());
  const bands = [
    ...hours.flatMap((hour) => FIELDS.map((field) => hour[field])),
    ...days.flatMap((day) => [
      day.high,
      day.low,
      day.precip,
      day.wind,
      day.gust,
      day.cloud,
      day.humidity,
    ]),
  ];
  expect(bands.filter(({ p10, value, p90 }) => p10 <= value && value <= p90)).toHaveLength(
    48 * 6 + 10 * 7,
  );
  expect(hours.some(({ precip }) => precip.value > 0)).toBe(true);
});

test('it is under 10 KB, asks no provider, and is 304 when unchanged', async () => {
  const path = `/places/${user.place.id}/forecast`;
  const requestsBefore = backend.providerRequests.length;
  const { headers } = await user.get(path);
  expect(Number(headers.get('content-length'))).toSatisfy((size) => size > 0 && size < 10_000);
  backend.clock.advance(5 * MINUTE);
  expect((await user.get(path, { 'If-None-Match': headers.get('etag') })).status).toBe(304);
  expect(backend.providerRequests).toHaveLength(requestsBefore);
});

test.each(FIELDS)('the rows of the sum add up to the %s that is shown', async (field) => {
  const { hourly, daily } = await forecastOf(user.place);
  const soon = await confidenceOf(user.place, `field=${field}`);
  const later = await confidenceOf(user.place, `field=${field}&date=${daily[7].date}`);
  expect([soon.hours.length, later.hours.length]).toEqual([48, 24]);

  for (const hour of [...soon.hours, ...later.hours]) {
    const { value, terms, adjustments, validTime } = hour;
    expect(value).toBe(hourly[field].value[hourly.validTime.indexOf(validTime)]);
    expect(sum(terms.map(({ weight }) => weight))).toBeCloseTo(1, 6);
    for (const term of terms)
      expect(term.contribution).toBeCloseTo((term.raw - term.bias) * term.weight, 1);
    const total = sum([
      ...terms.map((term) => term.contribution),
      ...adjustments.map((row) => row.amount),
    ]);
    expect(Math.abs(total - value)).toBeLessThan(0.501 / 10 ** FIELD_FACTS[field].decimals + 0.001);

    for (const units of [unitsFor({ units: 'metric' }), unitsFor({ units: 'imperial' })]) {
      const shown = shownSum(hour, field, units);
      const rows = [
        ...shown.terms.map((term) => term.contribution),
        ...shown.adjustments.map((row) => row.amount),
      ];
      const error = Math.abs(sum(rows) - units.convert(FIELD_QUANTITIES[field], value));
      expect(error).toBeLessThan(0.501 / 10 ** shown.decimals);
      expect(sum(shown.terms.map(({ percent }) => percent))).toBe(100);
    }
  }
});

test('the tuning finds that the sample GFS runs warm and ICON cold', async () => {
  const { hours } = await confidenceOf(user.place, 'field=temp');
  const biasOf = (name: string) =>
    sum(hours.map(({ terms }) => terms.find(({ model }) => model === name).bias)) / hours.length;
  expect(biasOf('GFS')).toBeGreaterThan(0.5);
  expect(biasOf('ICON')).toBeLessThan(-0.4);
});

test('with no station the weights are equal, and the reply says that there is none', async () => {
  const { station, hours } = await confidenceOf(atSea, 'field=temp');
  expect(station).toBeNull();
  expect(hours[0].terms).toMatchObject([
    { weight: 0.5, bias: 0 },
    { weight: 0.5, bias: 0 },
  ]);
});

test('a bad request, or another user’s place, is refused', async () => {
  const statusOf = async (client, rest: string) =>
    (await client.get(`/places/${user.place.id}/${rest}`)).status;
  expect(await statusOf(user, 'confidence?field=tmep')).toBe(400);
  expect(await statusOf(user, 'confidence?field=temp&date=2026-02-30')).toBe(400);
  expect(await statusOf(await backend.signUp(), 'forecast')).toBe(404);
  expect(await statusOf(backend, 'forecast')).toBe(401);
});

test('the device’s place gets the forecast of where it has moved to', async () => {
  const moveTo = async (lat, lon) =>
    (await user.post('/places', { lat, lon, isCurrent: true })).body;
  expect((await forecastOf(await moveTo(35.25, -97.4))).station.days).toBe(14);
  expect(await forecastOf(await moveTo(35, -45))).toMatchObject({ lat: 35, station: null });
});

test('today’s low and total include what was observed, but not an absurd report', async () => {
  const before = await forecastOf(user.place);
  const { low, high, precip } = before.daily[0];
  const at = (hoursAgo: number, field, value) => ({
    stationId: before.station.id,
    time: floorTo(backend.clock.now(), HOUR) - hoursAgo * HOUR,
    field,
    value,
  });
  await saveObservations(backend.ctx.db, [
    at(6, 'temp', low.value - 3),
    at(4, 'precip', 12),
    at(8, 'temp', 55),
  ]);
  backend.clock.advance(MINUTE);
  const [today] = (await forecastOf(user.place)).daily;
  expect(today.low.value).toBeCloseTo(low.value - 3);
  expect(today.high.value).toBeCloseTo(high.value, 0);
  expect(today.precip.value).toBeCloseTo(precip.value + 12);
  expect(today.precip.p10).toBeGreaterThanOrEqual(12);
});

test('two users of one town get the same forecast, each under their own place’s id', async () => {
  const neighbour = await backend.signUp();
  const own = await forecastOf(user.place);
  const { body } = await neighbour.get(`/places/${neighbour.place.id}/forecast`);
  expect(own.placeId).toBe(user.place.id);
  expect(body).toEqual({ ...own, placeId: neighbour.place.id });
});

test('a tuning that replaces a remembered one is read at once', async () => {
  const { db } = backend.ctx;
  const now = backend.clock.now();
  const { station } = await forecastOf(user.place);
  const { fields, tunedAt } = await readTunings(db, station.id, now);
  for (const saved of [{ temp: fields.temp }, fields]) {
    await saveTunings(db, station.id, saved, tunedAt);
    expect((await readTunings(db, station.id, now)).fields).toEqual(saved);
  }
  expect(await readTunings(db, station.id, now + 15 * DAY)).toBeUndefined();
});

test('series that are cut short after now give the same past hours', async () => {
  const now = backend.clock.now();
  const span = { start: floorTo(now, HOUR) - 5 * HOUR, hours: 6 };
  const whole = await readModelSeries(backend.ctx.db, user.place, now);
  const short = await readModelSeries(backend.ctx.db, { ...user.place, neededUntil: now }, now);
  const hoursOf = (series) =>
    Object.values(membersOf(series, 0, span))
      .flatMap(Object.values)
      .flatMap((hours) => [...hours]);
  expect(short[0].times.length).toBeLessThan(whole[0].times.length / 2);
  expect(hoursOf(short)).toEqual(
    hoursOf(whole).map((value) => (Number.isNaN(value) ? NaN : expect.closeTo(value, 5))),
  );
});

test('a stuck thermometer does not become today’s past', async () => {
  const { station, issuedAt } = await forecastOf(user.place);
  const stuck = Array.from({ length: 20 }, (_, hoursAgo) => ({
    stationId: station.id,
    time: Date.parse(issuedAt) - hoursAgo * HOUR,
    field: 'temp',
    value: 3,
  }));
  await saveObservations(backend.ctx.db, stuck);
  backend.clock.advance(MINUTE);
  expect((await forecastOf(user.place)).daily[0].low.value).toBeGreaterThan(5);
});

test('a station’s forecast is frozen twice a day, however often the job runs', async () => {
  const { station } = await forecastOf(user.place);
  await backend.runJob(issueJob);
  const since = backend.clock.now() + MINUTE;
  for (const time of ['22:57', '23:02', '23:07']) {
    backend.clock.set(Date.parse(`2026-05-20T${time}Z`));
    await backend.runJob(issueJob);
  }
  const issues = await readIssues(backend.ctx.db, station.id, 'temp', since);
  expect(issues.map(({ issuedAt }) => issuedAt)).toEqual([Date.parse('2026-05-20T23:02Z')]);
  expect(Object.keys(issues[0].members)).toEqual(['GFS', 'HRRR', 'ICON']);
  expect(issues[0].value.filter(Number.isFinite).length).toBeGreaterThan(240);
});

test('the daily tuning waits for the day’s observations', async () => {
  backend.clock.set(Date.parse('2026-05-21T08:20Z'));
  const tunedAt = async () => {
    backend.clock.advance(MINUTE);
    await backend.runJob(tuneJob);
    await backend.drain(tuneStationJob);
    return (await forecastOf(user.place)).station.updatedAt;
  };
  expect(await tunedAt()).toBe('2026-05-20T10:10:00-05:00');
  await backend.runJob(observeJob);
  await backend.drain(backfillJob);
  expect(await tunedAt()).toBe('2026-05-21T03:22:00-05:00');
  expect(await tunedAt()).toBe('2026-05-21T03:22:00-05:00');
});

test('runs a day old are still shown, and marked as old', async () => {
  backend.clock.set(Date.parse('2026-05-21T13:10Z'));
  const { models, daily } = await forecastOf(user.place);
  expect(models.map(({ old }) => old)).toEqual([true, true, true]);
  expect(daily).toHaveLength(10);
});

test('many stations are frozen in turns, and those that no model reaches take none', async () => {
  const { db } = backend.ctx;
  const stations = Array.from({ length: 260 }, (_, i) => ({
    ...{ id: `S${i}`, name: 'Airfield', elevationM: 0, country: null },
    ...(i < 5 ? { lat: -30, lon: 80 } : { lat: 35, lon: -45 }),
  }));
  await saveStations(db, stations);
  await followStations(
    db,
    stations.map(({ id }) => id),
    backend.clock.now(),
  );
  await backend.runJob(issueJob);
  const now = new Date(backend.clock.now());
  expect(await db.rows('select from stations where issued_at = $1', [now])).toHaveLength(250);
});

test('old issues and tunings are deleted', async () => {
  const count = async (table: string) =>
    (await backend.ctx.db.rows(`select 1 from ${table}`)).length;
  await backend.runJob(retentionJob);
  expect(await count('station_tunings')).toBe(1);
  backend.clock.advance(41 * DAY);
  await backend.runJob(retentionJob);
  expect([await count('station_issues'), await count('station_tunings')]).toEqual([0, 0]);
});
