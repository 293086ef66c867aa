import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { forecastSchema } from '../../core/api/forecast';
import { HOUR } from '../../core/clock';
import { outlookAt } from '../../core/forecast/outlook';
import { openForecastArchive } from '../../dev/replay/forecastArchive';
import { readIssues } from '../../server/forecast/store';
import { startBackend } from '../support/backend';
import { readSample, samplePath } from '../support/samples';

let backend, user, endsAt;
beforeAll(async () => {
  const recording = openForecastArchive(samplePath('blend', 'georgia.csv.gz'));
  endsAt = recording.endsAt;
  backend = await startBackend({ now: endsAt });
  user = await backend.signUp(recording.places);
  await recording.load(backend.ctx, user.places);
});
afterAll(() => backend.close());

test('the georgia archive replays into its real blend and learned weights', async () => {
  expect(endsAt).toBe(Date.parse('2026-08-08T10:56Z'));
  const forecast = forecastSchema.parse(
    (await user.get(`/places/${user.places[1].id}/forecast`)).body,
  );
  expect(forecast).toMatchObject({ station: { id: 'KWDR', days: 12 }, missingModels: [] });
  const { hours, days } = outlookAt(forecast, endsAt);
  expect(hours.filter(({ temp, precip, wind }) => temp && precip && !wind)).toHaveLength(48);
  expect(days.length).toBeGreaterThanOrEqual(6);

  const { body: confidence } = await user.get(`/places/${user.places[1].id}/confidence?field=temp`);
  const hour = confidence.hours.find(({ validTime }) => validTime === '2026-08-09T14:00:00-04:00');
  const archive = gunzipSync(readSample('blend', 'georgia.csv.gz')).toString();
  const rows = archive.matchAll(
    /^KWDR,.*,temp,2026-08-08T10:56:00Z,2026-08-09T18:00:00Z,(?!official)(\w+),(.*)$/gm,
  );
  expect(hour.terms).toMatchObject(
    [...rows].map(([, model, raw]) => ({ model, raw: Number(raw) })),
  );
  expect(new Set(hour.terms.map(({ weight }) => weight)).size).toBe(3);

  const [backtested] = await readIssues(backend.ctx.db, 'KWDR', 'temp', endsAt);
  const index = (Date.parse(hour.validTime) - backtested.start) / HOUR;
  expect(Math.abs(hour.value - backtested.value[index])).toBeLessThan(0.1);
});

test('and gives real scores against the NWS', async () => {
  const { station, stats } = (await user.get(`/places/${user.places[0].id}/accuracy`)).body;
  expect(station.id).toBe('STATHAM');
  expect(stats[1]).toMatchObject({ field: 'temp', window: '30d', days: 30, leadDays: 7 });
  expect(stats[1].officialMae).toBeCloseTo(1.59, 2);
  expect(stats[1].appMae).toBeLessThan(1.47);
});
