import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY } from '../../core/clock';
import { fetchTides } from '../../server/providers/outdoors/coops';
import { fetchLatestReports } from '../../server/providers/outdoors/ndbc';
import { fetchPoolSeries } from '../../server/providers/outdoors/usace';
import { MANHATTAN } from '../history/recordedArchive';
import { answerRecordedAgencies } from '../outdoors/recordedAgencies';
import { BOSTON, DENVER, settledTab } from '../outdoors/tabs';
import { startBackend, type TestBackend } from '../support/backend';
import { runOps } from '../support/ops';
import { readSample, readSampleJson, samplePath } from '../support/samples';

const expected = readSampleJson('more-data/expected.json');
const BY_QUERY = {
  CETT1: 'usace/reporting-timeseries-CETT1-flow.json',
  8665530: 'coops/predictions-hourly-8665530.json',
};
let backend: TestBackend;

beforeAll(async () => {
  backend = await startBackend({
    answer(request) {
      const file = Object.entries(BY_QUERY).find(([id]) => request.url.search.includes(id))?.[1];
      return file ? new Response(readSample('more-data', file)) : answerRecordedAgencies(request);
    },
  });
});
afterAll(() => backend.close());

function signUpAt(time: string, place = BOSTON) {
  backend.clock.set(Date.parse(time));
  return backend.signUp([place]);
}
const tabAt = async (time: string, name, place?) =>
  settledTab(backend, await signUpAt(time, place), name);
const inspect = (kind: string, file: string) =>
  runOps(['inspect', kind, samplePath('more-data', file)]);

test('buoy 44013 gives each field’s newest value, beside the region’s normals', async () => {
  const user = await signUpAt('2022-06-05T13:30Z');
  await settledTab(backend, user, 'ocean');
  await user.put(`/places/${user.place.id}/stations/buoy`, { stationId: '44013' });
  const { buoys, waves, water, waterNormalsC } = await settledTab(backend, user, 'ocean');
  const { WVHT, DPD, WTMP } = expected['ndbc/44013.txt'].newest;
  const plain = ({ time, value }) => [Date.parse(time), value];
  expect(buoys.data.shown).toMatchObject({
    name: 'Boston 16 NM East of Boston, MA',
    distanceKm: expect.closeTo(33.6, 0),
  });
  expect([plain(waves.data.heightM), waves.data.periodS, plain(water.data.tempC)]).toEqual([
    plain(WVHT),
    DPD.value,
    plain(WTMP),
  ]);
  expect(waves.data.heightsM.values.filter(Boolean).length).toBeGreaterThan(66);
  expect(waterNormalsC.data).toEqual(expected['sst/sst.mon.ltm.1991-2020.nc'].monthlyC);
});

test('Boston’s highs and lows fall on the right local days', async () => {
  const { tideStations, tides } = await tabAt('2024-12-01T17:00Z', 'ocean');
  expect(tideStations.data.shown).toMatchObject({ id: '8443970', name: 'Boston, MA' });
  expect(tides.data.days[0].turns).toEqual([
    { time: '2024-12-01T04:44:00-05:00', heightM: 0.412, type: 'low' },
    { time: '2024-12-01T10:54:00-05:00', heightM: 3.073, type: 'high' },
    { time: '2024-12-01T17:21:00-05:00', heightM: 0.069, type: 'low' },
    { time: '2024-12-01T23:33:00-05:00', heightM: 2.644, type: 'high' },
  ]);
});

test.for([
  [DENVER, [false, false, false]],
  [{ name: 'Lisbon', lat: 38.72, lon: -9.14 }, [false, false, true]],
  [{ name: 'San Francisco', lat: 37.77, lon: -122.42 }, [true, true, true]],
] as const)('the real lists give %o tides, a buoy and sea normals: %o', async ([place, has]) => {
  const { tideStations, buoys, waterNormalsC } = await tabAt('2022-12-30T02:00Z', 'ocean', place);
  expect([tideStations, buoys, waterNormalsC].map(({ data }) => data !== null)).toEqual(has);
});

test('of a month of messages, only the G2 watch and the S1 warning are in force', async () => {
  const { kp, bulletins, scales } = await tabAt('2026-08-01T07:00Z', 'astronomy');
  expect(bulletins.data).toMatchObject([
    { kind: 'warning', scale: 'S1', until: '2026-08-01T08:00:00-04:00' },
    {
      kind: 'watch',
      scale: 'G2',
      days: [{ level: 0 }, { level: 0 }, { date: '2026-08-02', level: 2 }],
    },
  ]);
  expect(kp.data).toContainEqual({
    time: '2026-08-02T02:00:00-04:00',
    kp: 5.67,
    kind: 'predicted',
  });
  expect(scales.data).toMatchObject({ now: { G: 0 }, pastDay: { G: 4 } });
});

test('the clients read the latest reports, hourly tides and a dam’s release', async () => {
  const access = { ...backend.ctx, now: backend.clock.now() };
  const reports = await fetchLatestReports(access);
  expect({
    rows: reports.length,
    withWaveHeight: reports.filter(({ waveHeightM }) => waveHeightM !== null).length,
    withWaterTemp: reports.filter(({ waterTempC }) => waterTempC !== null).length,
  }).toEqual(expected['ndbc/latest_obs.txt']);

  const newYear = Date.parse('2021-01-01');
  const hours = await fetchTides(access, '8665530', 'h', newYear / DAY, newYear / DAY);
  expect([hours.length, hours[0]]).toEqual([24, { time: newYear, value: 1.993 }]);
  const [release] = await fetchPoolSeries(
    access,
    'lrn',
    'CETT1-CENTER_HILL.Flow.Ave.1Hour.1Hour.man-rev',
    'release',
    0,
  );
  expect(release).toEqual({ time: Date.parse('2026-09-05'), value: expect.closeTo(228.74) });
});

test.for([
  [BOSTON, 'ghcnd/USW00014739.csv.gz'],
  [MANHATTAN, 'ghcnd/USW00094728.dly'],
] as const)('History gives the normals and records of %o', async ([place, file]) => {
  const {
    records,
    monthlyRecords,
    monthlyMeans1991to2020: means,
    coverage,
  } = readSampleJson('history/expected.json')[file];
  const climate = (await tabAt('2026-08-01T16:00Z', 'history', place)).climate.data;
  const asOurs = ({
    highestTmaxC: high,
    lowestTminC: low,
    wettestDayMm: precip,
    snowiestDayMm: snow,
  }) => ({
    high,
    low,
    precip,
    snow: snow && { ...snow, value: snow.value / 10 },
  });
  const near = (value: number) => expect.closeTo(value, 1.5);
  expect(climate).toMatchObject({
    from: coverage.TMAX.first,
    to: coverage.TMAX.last,
    records: asOurs(records),
  });
  expect(climate.months).toEqual(
    means.map(({ tmaxC, tminC, prcpMm, snowMm }, i) => ({
      normals: {
        high: near(tmaxC),
        low: near(tminC),
        precip: near(prcpMm),
        snow: near(snowMm / 10),
      },
      records: asOurs(monthlyRecords[i]),
    })),
  );
  expect(climate.trend.perDecade).toBeGreaterThan(climate.trend.margin);
  expect(climate.frost.season.first.usual).toMatch(/-11-/);
});

describe('ops inspect', () => {
  test.for([
    [
      'ndbc',
      'ndbc/44013.txt',
      expected['ndbc/44013.txt'].rows,
      { time: '2022-06-05T13:00:00.000Z', waveHeightM: null },
    ],
    ['ndbc-stations', 'ndbc/activestations.xml', 1348, { name: expect.any(String) }],
    [
      'swpc-kp',
      'swpc/noaa-planetary-k-index.2026_08_01.json',
      58,
      { time: '2026-07-25T00:00:00.000Z', kp: 1 },
    ],
    [
      'swpc-kp',
      'swpc/noaa-planetary-k-index-forecast.2025_04_17.json',
      81,
      { time: '2025-04-10T00:00:00.000Z', kp: 4 },
    ],
    [
      'coops-stations',
      'coops/tidepredstations.json',
      3321,
      { name: 'Shell Point, FL', isSubordinate: true },
    ],
  ])('%s reads %s', async ([kind, file, count, first]) => {
    const rows = await inspect(kind, file);
    expect(rows.length).toBe(count);
    expect(rows[0]).toMatchObject(first);
  });

  test('a past year’s 99.00 is no wave, and a blank temperature is not 0', async () => {
    const rows = await inspect('ndbc', 'ndbc/tplm2h2020.txt');
    expect(new Set(rows.map(({ waveHeightM }) => waveHeightM))).toEqual(new Set([null]));
    const temps = await inspect('coops', 'coops/water-temperature-8723970.json');
    expect(Math.min(...temps.map(({ value }) => value))).toBeGreaterThan(25);
  });

  test('the older layout of alerts gives its G3 watch', async () => {
    const bulletins = await inspect('swpc-alerts', 'swpc/alerts.2025_04_17.json');
    expect(bulletins.filter(({ kind }) => kind === 'watch')).toMatchObject([
      { scale: 'G3', until: '2025-04-18T00:00:00.000Z' },
    ]);
  });

  test('an error inside a reply is named', async () => {
    await expect(inspect('coops', 'coops/error-no-data-9999531.json')).rejects.toThrow(
      'No data was found',
    );
  });
});
