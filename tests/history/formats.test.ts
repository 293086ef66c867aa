import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateOfDay } from '../../core/query/days';
import { daysFile } from '../../server/history/files';
import { chooseDailyStations } from '../../server/history/stationChoice';
import { readDaily } from '../../server/providers/ghcn/daily';
import { readHourly } from '../../server/providers/ghcn/hourly';

const daily = (...lines: string[]) =>
  readDaily(
    Buffer.from(
      [
        'ID,DATE,ELEMENT,DATA_VALUE,M_FLAG,Q_FLAG',
        ...lines.map((line) => `USW00000001,${line}`),
      ].join('\r\n'),
    ),
  );

test('failed, missing and impossible daily values are dropped, and a trace is zero', () => {
  const { first, columns } = daily(
    '20240103,TMAX,-35,,,W,',
    '20240101,TMAX,100,,,W,2400',
    '20240102,TMAX,-89,,I,0,',
    '20240101,TMIN,-5,H,,S,',
    '20240103,TMIN,-9999,,,W,',
    '20240230,TMIN,10,,,W,',
    '20240101,PRCP,0,T,,W,',
    '20240102,PRCP,-32768,,,W,',
    '20240103,PRCP,25,T,X,W,',
    '20240103,SNOW,9',
  );
  expect(dateOfDay(first)).toBe('2024-01-01');
  expect([...columns['temp.max']]).toEqual([10, NaN, -3.5]);
  expect([...columns['temp.mean']]).toEqual([4.75, NaN, NaN]);
  expect([...columns['precip.sum']]).toEqual([0, NaN, NaN]);
  expect([...columns['snow.sum']]).toEqual([NaN, NaN, NaN]);
});

test('a file with no values is an error', () => {
  expect(() =>
    readDaily(Buffer.from('Service temporarily unavailable, please retry later')),
  ).toThrow('no GHCN-Daily values');
  expect(() => readHourly('Service unavailable')).toThrow('header');
});

test('storing a record changes no value', () => {
  const reading = fc.tuple(
    fc.integer({ min: -200, max: 200 }),
    fc.constantFrom('TMAX', 'TMIN', 'PRCP', 'SNOW'),
    fc.oneof(fc.integer({ min: -900, max: 570 }), fc.nat(19_000)),
  );
  const { pack, unpack } = daysFile('any');
  fc.assert(
    fc.property(fc.array(reading), (readings) => {
      const lines = readings.map(
        ([day, element, value]) =>
          `${dateOfDay(day % 9).replaceAll('-', '')},${element},${value},,,W,`,
      );
      const series = daily('19700101,AWND,31,,,W,', ...lines);
      expect(JSON.stringify(unpack(pack(series)))).toBe(JSON.stringify(series));
    }),
  );
});

test('an hour takes its closing report, and quality codes are read by their source', () => {
  const flags = (name) => `${name}|${name}_Quality_Code|${name}_Report_Type|${name}_Source_Code`;
  const { columns } = readHourly(
    [
      `Year|Month|Day|Hour|Minute|${flags('precipitation')}|${flags('temperature')}|sky_cover_1|sky_cover_2`,
      '2024|6|1|0|40|1|5|FM16-SPECI|343|21|5|FM16-SPECI|343||',
      '2024|6|1|0|49|2|5|FM16-SPECI|343|21|5|FM16-SPECI|343||',
      '2024|6|1|0|53|3|5|FM15-METAR|343|20|5|FM15-METAR|343|FEW:02|BKN:07',
      '2024|6|1|2|0|||||45|5|FM12|223||',
      '2024|6|1|2|53|||||45|7|FM15|343||',
      '2024|6|1|3|53|0|5|FM15|343|45|o|FM15|343|CLR:00|',
    ].join('\n'),
  )!;
  expect([...columns.precip]).toEqual([3, NaN, NaN, 0]);
  expect([...columns.temp]).toEqual([20, NaN, NaN, NaN]);
  expect([...columns.cloud]).toEqual([87.5, NaN, NaN, 0]);
});

test('a station is chosen by distance, height and length of record', () => {
  const site = { lat: 40, lon: -100, elevationM: 500 };
  const station = (name, km, more = {}) => ({
    id: 'USW00000001',
    name,
    lat: 40 + km / 111.2,
    lon: -100,
    elevationM: 500,
    firstYear: 1930,
    lastYear: 2026,
    hasPrecip: true,
    ...more,
  });
  const ranked = chooseDailyStations(
    [
      station('closed', 1, { lastYear: 1990 }),
      station('new', 2, { firstYear: 2021 }),
      station('summit', 3, { elevationM: 1500 }),
      station('long', 12),
      station('farther', 30),
      station('out of reach', 101),
    ],
    site,
  );
  expect(ranked.map(({ name }) => name)).toEqual(['long', 'farther', 'new', 'closed']);
});
