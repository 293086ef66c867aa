import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { HOUR } from '../../core/clock';
import { dailyRecordAt } from '../../server/history/dailyRecord';
import { normalsOf } from '../../server/history/normals';
import { chooseDailyStations } from '../../server/history/stationChoice';
import { readDailyStations, readInventory } from '../../server/providers/ghcn/stationLists';
import { answerRecordedArchive, BOSTON, JFK, MANHATTAN } from '../history/recordedArchive';
import { askUntilAnswered } from '../query/ask';
import { startBackend, type TestBackend, type TestUser } from '../support/backend';
import { runOps } from '../support/ops';
import { readSample, readSampleJson, samplePath } from '../support/samples';

const expected = readSampleJson('history/expected.json');
let backend: TestBackend;
let user: TestUser;
const ask = (text: string) => askUntilAnswered(backend, user, text);

beforeAll(async () => {
  backend = await startBackend({ answer: answerRecordedArchive });
  user = await backend.signUp([BOSTON, MANHATTAN, JFK]);
});
afterAll(() => backend.close());

const RECORDS = [
  ['highestTmaxC', 'temp.max', 'top', 1],
  ['lowestTminC', 'temp.min', 'bottom', 1],
  ['wettestDayMm', 'precip', 'top', 1],
  ['snowiestDayMm', 'snow', 'top', 10],
] as const;

describe.each([
  ['Boston', 'ghcnd/USW00014739.csv.gz'],
  ['Manhattan', 'ghcnd/USW00094728.dly'],
])('%s', (place, file) => {
  const { days, records, monthlyRecords, coverage, monthlyMeans1991to2020: means } = expected[file];

  test('days have the recorded values, without those that failed a check', async () => {
    for (const [date, day] of Object.entries<any>(days)) {
      const { rows, stations } = await ask(
        `get temp.max,temp.min,precip,snow,wind at ${place} on ${date} every 1d`,
      );
      expect(rows).toEqual([[date, day.tmaxC, day.tminC, day.prcpMm, day.snowMm / 10, day.awndMs]]);
      expect(file).toContain(stations[0].id);
    }
  });

  test('every value that passed is there, from the start of its record', async () => {
    for (const [element, field] of Object.entries({
      TMAX: 'temp.max',
      TMIN: 'temp.min',
      PRCP: 'precip',
      SNOW: 'snow',
      AWND: 'wind',
    })) {
      const { first, values, qualityFlagged } = coverage[element];
      const { rows, facts } = await ask(
        `get ${field} at ${place} from start where ${field} > -99 first 1`,
      );
      expect(rows[0][0]).toBe(first);
      expect(facts.find(({ kind }) => kind === 'matches').count).toBe(values - qualityFlagged);
    }
  });

  test.each(RECORDS)('%s, of all time and of each month', async (name, field, end, divisor) => {
    const { value, dates } = records[name];
    const { rows } = await ask(
      `get ${field} at ${place} from start ${end} ${dates.length} by ${field}`,
    );
    expect(rows).toEqual(dates.map((date) => [date, value / divisor]));

    const byMonth = await ask(
      `get ${field.includes('.') ? field : `${field}.max`} at ${place} from start every 1mo ${end} 10000`,
    );
    for (const { month, [name]: record } of monthlyRecords) {
      expect(byMonth.rows.find(([time]) => Number(time.slice(5)) === month)[1]).toBe(
        (record?.value ?? 0) / divisor,
      );
    }
  });

  test('the 1991–2020 averages match', async () => {
    const record: any = await dailyRecordAt(
      backend.ctx,
      user.places.find(({ name }) => name === place)!,
    );
    means.forEach(({ tmaxC, tminC, prcpMm, snowMm }, month) => {
      const wanted = {
        'temp.max': tmaxC,
        'temp.min': tminC,
        'precip.sum': prcpMm,
        'snow.sum': snowMm / 10,
      };
      for (const [column, value] of Object.entries(wanted)) {
        expect(Math.abs(normalsOf(record.days, column as any).monthly[month] - value)).toBeLessThan(
          0.0051,
        );
      }
    });
  });
});

test('JFK’s hours are its routine reports, and rain is counted once', async () => {
  const { routine, routinePrecipMm } =
    expected['ghcnh/GHCNh_USW00094789_2025.head.psv']['utcDay2025-01-01'];
  const { rows } = await ask(
    'get temp,wind,gust,humidity,precip at JFK from 2024-12-31 to 2025-01-01',
  );
  const rowAt = (hour: number) => rows.find(([time]) => Date.parse(time) === hour * HOUR);
  for (const { time, tempC, windMs, gustMs, rhPct, precipMm } of routine) {
    const hour = Date.parse(time) / HOUR;
    expect(rowAt(Math.round(hour)).slice(1, 5)).toEqual([tempC, windMs, gustMs, rhPct]);
    expect(rowAt(Math.floor(hour))[5]).toBe(precipMm);
  }
  expect(rows.reduce((total, row) => total + row[5], 0)).toBeCloseTo(routinePrecipMm);
});

test('German cities get a long, running record close by', () => {
  const all = readDailyStations(gunzipSync(readSample('history/ghcnd/ghcnd-stations.txt.gz')));
  expect(all).toHaveLength(132_501);
  const inventory = readInventory(readSample('history/ghcnd/ghcnd-inventory.excerpt-germany.txt'));
  const stations = all.flatMap((station) =>
    inventory.has(station.id) ? { ...station, ...inventory.get(station.id)! } : [],
  );
  const cities = [
    [52.52, 13.4, 40],
    [53.55, 10, 10],
    [48.14, 11.58, 520],
    [47.49, 11.1, 710],
  ];
  for (const [lat, lon, elevationM] of cities) {
    const [chosen] = chooseDailyStations(stations, { lat, lon, elevationM });
    expect(chosen.lastYear).toBeGreaterThanOrEqual(2023);
    expect(chosen.firstYear).toBeLessThan(1965);
    expect(chosen.distanceKm).toBeLessThan(20);
    expect(Math.abs(chosen.heightDifferenceM)).toBeLessThan(100);
  }
});

test('ops inspect reads the files, and names the fault of a wrong one', async () => {
  const days = await runOps(['inspect', 'ghcnd', samplePath('history/ghcnd/USW00014739.csv.gz')]);
  expect(days[0]).toMatchObject({ date: '1936-01-01', 'temp.max': 1.7, 'wind.mean': null });
  await expect(
    runOps(['inspect', 'ghcnh', samplePath('history/ghcnd/readme.txt')]),
  ).rejects.toThrow('not that of a GHCNh file');
});
