import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { beamHeightKm, offsetFrom } from '../../core/radar/beam';
import { codeOfValue, NO_ECHO } from '../../core/radar/codes';
import { unfoldVelocity } from '../../server/radar/dealias';
import { findWeather } from '../../server/radar/filter';
import { findJammedGates } from '../../server/radar/interference';
import { siteById } from '../../server/radar/sites';
import { KINDS } from '../../server/radar/sweep';
import { findHail } from '../../server/storms/hail';
import { kmBetween, offsetAlong } from '../../server/storms/offsets';
import { PointSet } from '../../server/storms/pointSet';

const GRID = { rays: 360, gates: 800 };
const at = (ray: number, km: number) => ray * GRID.gates + 4 * km;
const noise = (seed: number) => Math.abs(Math.sin(seed) * 1e4) % 1;
const echoOf = (dbzAt: (ray: number, km: number) => number | null) =>
  new Uint8Array(at(360, 0)).map((_, index) => {
    const dbz = dbzAt(Math.floor(index / GRID.gates), ((index % GRID.gates) + 0.5) / 4);
    return dbz === null ? NO_ECHO : codeOfValue('reflectivity', dbz + 3 * noise(index));
  });

describe('interference', () => {
  test('is unseen air, though smooth and strong, and a storm shows through it', () => {
    const reflectivity = echoOf((ray, km) => {
      if (Math.abs(ray - 90) < 10 && Math.abs(km - 50) < 8) return 55;
      return Math.abs(ray - 90) < 3 ? 45 + 20 * Math.log10(km / 100) + km / 80 : null;
    });
    const planes = { ...GRID, tiltDeg: 0.5, gateStep: 1, reflectivity, polarimetry: null };
    const kinds = findWeather(planes);
    expect([at(90, 190), at(90, 50), at(120, 190)].map((gate) => kinds[gate])).toEqual([
      KINDS.BLOCKED,
      KINDS.WEATHER,
      KINDS.CLEAR,
    ]);
    expect(reflectivity[at(90, 190)]).toBeGreaterThan(codeOfValue('reflectivity', 50));
  });

  test('is never found in rain that fills a ray evenly or fades along it', () => {
    const lengths = fc.integer({ min: 1, max: 1024 });
    fc.assert(
      fc.property(lengths, fc.nat(60), fc.nat(40), (gates, dbz, fallDb) => {
        const ray = new Uint8Array(gates).map((_, gate) =>
          codeOfValue('reflectivity', dbz - (fallDb * gate) / gates),
        );
        expect(findJammedGates(ray, { rays: 1, gates })).toEqual([]);
      }),
    );
  });
});

test('echo that stands no higher than Mount Rainier is hail only away from the mountain', () => {
  const site = siteById('KATX')!;
  const summit = offsetFrom(site, { lat: 46.853, lon: -121.76 });
  const hailAround = (centre: typeof summit) => {
    const reflectivity = echoOf((ray, km) =>
      kmBetween(offsetAlong(ray, 360, km), centre) < 3 ? 58 : null,
    );
    const sweeps = [0.5, 0.9].map((tiltDeg) => ({ ...GRID, tiltDeg, reflectivity }));
    return findHail(sweeps, site, { freezingKm: 1.5, minus20Km: 4.4 });
  };
  expect(beamHeightKm(Math.hypot(summit.eastKm, summit.northKm), 0.9)).toBeLessThan(4.2);
  expect(hailAround(summit)).toEqual([]);
  expect(hailAround({ ...summit, eastKm: -summit.eastKm })).toHaveLength(1);
});

test('a sweep whose velocity is all noise is left as measured', () => {
  const measured = new Uint8Array(720 * 800).map((_, index) => 104 + 50 * noise(index));
  const velocity = measured.slice();
  const weather = measured.map(() => 1);
  const nyquistMs = new Float32Array(720).fill(25);
  unfoldVelocity({ rays: 720, gates: 800, tiltDeg: 0.5, velocity, weather, nyquistMs });
  expect(Buffer.compare(velocity, measured)).toBe(0);
});

test('a set of points finds a neighbour exactly when a plain search does', () => {
  const km = fc.double({ min: -30, max: 30, noNaN: true });
  const point = fc.record({ eastKm: km, northKm: km });
  fc.assert(
    fc.property(fc.array(point), point, fc.nat(20), (points, centre, withinKm) => {
      const set = new PointSet();
      points.forEach((one) => set.add(one));
      expect(set.hasWithin(withinKm, centre)).toBe(
        points.some((one) => kmBetween(one, centre) < withinKm),
      );
    }),
  );
});
