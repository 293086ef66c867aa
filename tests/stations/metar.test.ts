import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isPossible } from '../../core/weather';
import { hourlyObservations } from '../../server/providers/metar/hourly';
import { parseReports } from '../../server/providers/metar/reports';

const report = (clock: string, values = {}) => ({
  icaoId: 'KOUN',
  obsTime: Date.parse(`2026-05-20T${clock}Z`) / 1000,
  metarType: 'METAR',
  rawOb: 'METAR KOUN RMK AO2',
  ...values,
});

/** The values of the hour at 15:00. */
const valuesOf = (...reports: object[]) =>
  Object.fromEntries(
    hourlyObservations(parseReports(JSON.stringify(reports)))
      .filter(({ time }) => time === Date.parse('2026-05-20T15:00Z'))
      .map(({ field, value }) => [field, value]),
  );

describe('precipitation', () => {
  test.each(['METAR', 'SPECI'])('running totals of 1, 2 and 3 mm are 3 mm (%s)', (metarType) => {
    const values = valuesOf(
      report('14:15', { precip: 1 / 25.4, metarType }),
      report('14:35', { precip: 2 / 25.4, metarType }),
      report('14:55', { precip: 3 / 25.4 }),
    );
    expect(values.precip).toBe(3);
  });

  test('a special report after the routine one belongs to the next total', () => {
    const late = report('14:58', { precip: 0.5, metarType: 'SPECI' });
    expect(valuesOf(report('14:53', { precip: 0.1 }), late).precip).toBe(2.54);
  });

  test.each([
    ['a dry hour at a station with a gauge', {}, 0],
    ['a trace', { precip: 0.005 }, 0],
    ['a broken gauge', { rawOb: 'RMK AO2 PNO' }, undefined],
    ['a station with no gauge', { rawOb: 'RMK AO1' }, undefined],
    ['rain with no amount', { wxString: '-RA BR' }, undefined],
    ['rain that ended, with no amount', { rawOb: 'RMK AO2 RAB05E30' }, undefined],
    ['a station abroad', { icaoId: 'LOWW' }, undefined],
    ['an impossible amount', { precip: -3276.8 }, undefined],
  ])('%s', (_, values, expected) => {
    expect(valuesOf(report('14:53', values)).precip).toBe(expected);
  });

  test('an hour without its routine report has no total', () => {
    expect(valuesOf(report('14:35', { precip: 0.1, temp: 20 }))).toEqual({ temp: 20 });
  });
});

test('22.85 °C with a dew point of 9.98 °C is 44% humidity', () => {
  expect(valuesOf(report('14:53', { temp: 22.85, dewp: 9.98 })).humidity).toBeCloseTo(44, 0);
});

test('knots become m/s, a gust is never below the wind, and no gust is not a calm', () => {
  expect(valuesOf(report('14:53', { wspd: 12, wgst: 9 }))).toMatchObject({
    wind: 6.173,
    gust: 6.173,
  });
  expect(valuesOf(report('14:53', { wspd: 0, wdir: 'VRB' }))).toEqual({ wind: 0, precip: 0 });
});

test('a bad value costs only itself', () => {
  const values = valuesOf(report('14:53', { temp: 60, dewp: 10, wspd: 'calm', cover: 'OVC' }));
  expect(values).toEqual({ cloud: 100, precip: 0 });
  expect(valuesOf(report('14:53', { temp: 0, dewp: 9 }))).toEqual({ temp: 0, precip: 0 });
});

test('the sky is as covered as its fullest layer', () => {
  expect(valuesOf(report('14:53', { clouds: [{ cover: 'BKN' }, { cover: 'FEW' }] })).cloud).toBe(
    75,
  );
});

test('a correction replaces its report, in whichever order they come', () => {
  const first = report('14:53', { temp: 31, receiptTime: '2026-05-20T14:56:00Z' });
  const corrected = report('14:53', { temp: 13, receiptTime: '2026-05-20T15:04:00Z' });
  expect([valuesOf(first, corrected).temp, valuesOf(corrected, first).temp]).toEqual([13, 13]);
});

test.each([
  ['', /empty/],
  ['<html>Bad gateway</html>', /not JSON/],
  ['[{"icaoId":"KOUN","obsT', /cut short/],
  ['{"error":"no"}', /not a JSON list/],
  ['[{"name":"x"}]', /icaoId/],
])('%j is refused with its cause', (text, cause) => {
  expect(() => parseReports(text)).toThrow(cause);
});

test('any reports give possible values, each station, hour and field once', () => {
  const reading = fc.oneof(fc.double(), fc.integer({ min: -50, max: 50 }), fc.string());
  const anyReport = fc.record({
    icaoId: fc.constantFrom('KOUN', 'LOWW'),
    obsTime: fc.integer({ min: 0, max: 20_000 }),
    metarType: fc.constantFrom('METAR', 'SPECI'),
    ...Object.fromEntries(
      ['temp', 'dewp', 'wspd', 'wgst', 'precip', 'cover'].map((key) => [key, reading]),
    ),
  });
  fc.assert(
    fc.property(fc.array(anyReport), (reports) => {
      const hours = hourlyObservations(parseReports(JSON.stringify(reports)));
      expect(hours.filter(({ field, value }) => !isPossible(field, value))).toEqual([]);
      expect(new Set(hours.map((o) => `${o.stationId} ${o.time} ${o.field}`)).size).toBe(
        hours.length,
      );
    }),
  );
});
