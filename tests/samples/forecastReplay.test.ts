import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { forecastSchema } from '../../core/api/forecast';
import { HOUR } from '../../core/clock';
import { outlookAt } from '../../core/forecast/outlook';
import { openForecastArchive } from '../../dev/replay/forecastArchive';
import { readIssues } from '../../server/forecast/store';
import { startBackend } from '../support/backend';
import { readSample, samplePath } from '../support/samples';

test('the georgia archive replays into its real blend and learned weights', async () => {
  const { endsAt, places, load } = openForecastArchive(samplePath('blend', 'georgia.csv.gz'));
  expect(endsAt).toBe(Date.parse('2026-08-08T10:56Z'));
  const backend = await startBackend({ now: endsAt });
  onTestFinished(() => backend.close());
  const user = await backend.signUp(places);
  await load(backend.ctx, user.places);

  const forecast = forecastSchema.parse((await user.get(`/places/${user.place.id}/forecast`)).body);
  expect(forecast).toMatchObject({ station: { id: 'KWDR', days: 12 }, missingModels: [] });
  const { hours, days } = outlookAt(forecast, endsAt);
  expect(hours.filter(({ temp, precip, wind }) => temp && precip && !wind)).toHaveLength(48);
  expect(days.length).toBeGreaterThanOrEqual(6);

  const { body: confidence } = await user.get(`/places/${user.place.id}/confidence?field=temp`);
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
