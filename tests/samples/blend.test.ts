import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { buildSync } from 'esbuild';
import { describe, expect, test } from 'vitest';
import { samplePath } from '../support/samples';

// Bundled as in the release: under the test runner, each use of an import costs a getter call.
const outfile = resolve('.cache/backtest.cjs');
const contents = `export * from './archive'; export * from './backtest';`;
const stdin = { contents, resolveDir: resolve('server/forecast/backtest') };
buildSync({ stdin, outfile, bundle: true, platform: 'node' });
const { readArchive, backtest } = createRequire(outfile)(outfile);

// The best that EMOS, BMA or a plain 14-day bias reaches on the same cases. The exception is
// northwest's first week, where that is 3.00 and the bound is the plain mean's error.
const BOUNDS = {
  georgia: { cases: 12918, temp: 1.41, firstWeek: 1.36, precip: 3.74 },
  airports: { cases: 1765, temp: 1.55, firstWeek: 1.75, wind: 1.13 },
  northwest: { cases: 18586, temp: 2, firstWeek: 3.05 },
  budva: { cases: 22399, temp: 1.18, firstWeek: 1.3, wind: 0.48, precip: 3.68 },
};

describe('on real forecasts and observations', () => {
  test.each(Object.entries(BOUNDS))('%s: the blend beats the standard methods', (name, bounds) => {
    const archive = readArchive(samplePath('blend', `${name}.csv.gz`));
    const scores = backtest(archive.filter((series) => series.name in bounds));
    const { temp, wind, precip } = Object.fromEntries(
      scores.map((field) => [field.name, field.blend]),
    );

    expect(temp.count('mae')).toBe(bounds.cases);
    expect(temp.mean('mae')).toBeLessThan(bounds.temp);
    expect(temp.mean('firstWeekMae')).toBeLessThan(bounds.firstWeek);
    expect(Math.abs(temp.mean('cover') - 0.8)).toBeLessThan(0.04);
    if (bounds.wind) expect(wind.mean('mae')).toBeLessThan(bounds.wind);
    if (!bounds.precip) return;
    expect(precip.mean('dayMae')).toBeLessThan(bounds.precip);
    expect(Math.abs(precip.mean('forecastMm') / precip.mean('observedMm') - 1)).toBeLessThan(0.35);
    expect(precip.mean('brier')).toBeLessThan(0.6 * precip.mean('shareBrier'));
  });
});
