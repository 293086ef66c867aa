import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sum } from '../../core/numbers';
import { hourlyObservationsNear } from '../../server/forecast/hourly';
import { parseLatestReports, parseStationList } from '../../server/providers/metar/stationLists';
import { stationOf } from '../../server/stations/choice';
import { backfillJob, rollCallJob } from '../../server/stations/jobs';
import { startBackend } from '../support/backend';
import { runOps } from '../support/ops';
import { readSample, readSampleJson, samplePath } from '../support/samples';

const STATION_LIST = 'awc_stations.cache_2026-02.json.gz';
const LATEST_REPORTS = 'awc_metars.cache_2025-01-27.csv.gz';
const file = (name: string) => readSample('observations', name);
const inspect = (name: string) => runOps(['inspect', 'metar', samplePath('observations', name)]);
const inches = (hours) =>
  sum(hours.filter(({ field }) => field === 'precip').map(({ value }) => value)) / 25.4;

function answer({ url: { pathname, searchParams } }) {
  if (pathname.includes('stations.cache')) return new Response(file(STATION_LIST));
  if (pathname.includes('metars.cache')) return new Response(file(LATEST_REPORTS));
  const end = Date.parse(searchParams.get('date')) / 1000;
  const reports = readSampleJson(
    'observations',
    `awc_metar_series_${searchParams.get('ids')}.json`,
  );
  return Response.json(
    reports.filter(
      ({ obsTime }) => obsTime <= end && obsTime > end - searchParams.get('hours') * 3600,
    ),
  );
}

let backend, user;
beforeAll(async () => {
  backend = await startBackend({ now: '2026-04-19T04:10Z', answer });
  user = await backend.signUp([{ name: 'Cudahy', lat: 42.96, lon: -87.86 }]);
  await backend.runJob(rollCallJob);
  await backend.drain(backfillJob);
});
afterAll(() => backend.close());

test('Milwaukee’s routine reports list 3.64 in, of which a correction repeats 0.13', async () => {
  const listed = readSampleJson('observations', 'awc_metar_series_KMKE.json').filter(
    ({ metarType, precip }) => metarType === 'METAR' && precip >= 0.01,
  );
  expect(sum(listed.map(({ precip }) => precip))).toBeCloseTo(3.64, 3);
  expect(listed.filter(({ rawOb }) => rawOb.includes('121452Z'))).toMatchObject([
    { precip: 0.13 },
    { precip: 0.13 },
  ]);

  const hours = await inspect('awc_metar_series_KMKE.json');
  expect(inches(hours)).toBeCloseTo(3.51, 3);
  // The station's own three-hour totals. The first holds the corrected hour, counted once.
  expect(inches(hours.filter(({ time }) => /04-12T1[345]/.test(time)))).toBeCloseTo(0.2, 3);
  expect(inches(hours.filter(({ time }) => /04-16T0[123]/.test(time)))).toBeCloseTo(0.73, 3);
});

test('they add up the same through the client, PostgreSQL and the checks', async () => {
  const { station, fields } = await hourlyObservationsNear(
    backend.ctx.db,
    user.place,
    0,
    backend.clock.now(),
  );
  expect(station.id).toBe('KMKE');
  expect(sum([...fields.precip].filter(Number.isFinite)) / 25.4).toBeCloseTo(3.51, 3);
});

test('of Heber’s three reports an hour, the last holds the total', async () => {
  const hours = await inspect('awc_metar_series_KHCR.json');
  expect(inches(hours.filter(({ time }) => time.startsWith('2026-04-13T07')))).toBeCloseTo(0.08, 3);
});

test('every station of a national answer that sent a temperature gets it stored', async () => {
  const name = 'awc_metar_2026-04-13T0004Z.json';
  const sent = readSampleJson('observations', name).filter(({ temp }) => temp != null);
  const stored = (await inspect(name)).filter(({ field }) => field === 'temp');
  expect(new Map(stored.map((o) => [o.stationId, o.value]))).toEqual(
    new Map(sent.map((r) => [r.icaoId, r.temp])),
  );
});

test('the bulk files are read in both layouts', () => {
  expect(parseStationList(gunzipSync(file(STATION_LIST)).toString()).length).toBeGreaterThan(7600);
  expect(parseLatestReports(gunzipSync(file(LATEST_REPORTS)).toString()).size).toBeGreaterThan(
    4700,
  );
  const current = parseLatestReports(file('awc_metars.cache_2026-03-20.excerpt.csv').toString());
  expect(current.get('EVGA')).toBe(Date.parse('2026-03-20T15:20Z'));
  expect(current.has('KJSL'), 'a station with no thermometer').toBe(false);
});

test.each([
  ['Norman', 35.22, -97.44, 357, 'KOUN'],
  ['Manhattan', 40.78, -73.97, 30, 'KNYC'],
  ['Vienna', 48.21, 16.37, 190, 'LOWW'],
  ['the summit of Mount Rainier', 46.85, -121.76, 4392, undefined],
])('the station for %s', async (_, lat, lon, elevationM, id) => {
  expect((await stationOf(backend.ctx.db, { lat, lon, elevationM }))?.station.id).toBe(id);
});
