import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { beamHeightKm, offsetFrom, tiltTowardDeg } from '../../core/radar/beam';
import { codeOfValue, NO_ECHO, UNSEEN } from '../../core/radar/codes';
import { cellIndexAt } from '../../core/radar/tileWindow';
import { shadowOf, surveySkyline } from '../../server/radar/blockage';
import { buildSweep } from '../../server/radar/buildSweep';
import { tileCodes, type Slice } from '../../server/radar/cutTile';
import { unpackPlane } from '../../server/radar/packedSweep';
import { siteById } from '../../server/radar/sites';

const ANTENNA = { lat: 40, lon: -105, altitudeM: 1020 };
// A ridge 30 km east that rises 1.2° over the horizon, and a knoll too near to be trusted.
const skyline = surveySkyline(ANTENNA, (point) => {
  const { eastKm, northKm } = offsetFrom(ANTENNA, point);
  const isRidge = eastKm > 29 && eastKm < 35 && Math.abs(northKm) < 10;
  return isRidge || Math.hypot(eastKm + 3, northKm) < 2 ? 1720 : 1000;
});
const blockedDegrees = (shadow: Float32Array) =>
  [...shadow.keys()].filter((degree) => shadow[degree]! < Infinity);

test('the tilt toward a beam’s own height is that beam’s', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 256 }), fc.integer({ min: -2, max: 20 }), (km, tilt) => {
      expect(tiltTowardDeg(km, beamHeightKm(km, tilt))).toBeCloseTo(tilt, 6);
    }),
  );
});

test('a ridge shades the tilts below its crest, from the ridge outward', () => {
  const shadow = shadowOf(skyline, 0.5);
  expect(shadow[90]).toBe(120);
  expect([blockedDegrees(shadow)[0], blockedDegrees(shadow).at(-1)]).toEqual([72, 107]);
  expect(shadowOf(skyline, 1.2)[90]).toBe(120);
  expect(blockedDegrees(shadowOf(skyline, 1.3))).toEqual([]);
});

test('on the bundled ground the Rockies shade Denver’s radar, and nothing Oklahoma City’s', () => {
  const blockedAt = (id: string) => blockedDegrees(shadowOf(surveySkyline(siteById(id)!), 0.5));
  const denver = blockedAt('KFTG');
  expect(denver).toContain(270);
  expect(denver.filter((degree) => degree < 180 || degree > 340)).toEqual([]);
  expect(blockedAt('KTLX')).toEqual([]);
});

describe('behind the ridge', () => {
  const GATES = 400;
  const RAIN = codeOfValue('reflectivity', 36);
  function sweepAt(tiltDeg: number, shadow?: Float32Array) {
    const codes = new Uint8Array(360 * GATES).map((_, at) => {
      const [ray, gate] = [Math.floor(at / GATES), at % GATES];
      if (ray > 76 && ray < 86 && gate > 240 && gate < 280) return RAIN;
      const isClutter = ray > 95 && ray < 105 && gate > 140 && gate < 180;
      return isClutter ? 70 + 50 * (gate % 2) : 0;
    });
    const layout = { gates: GATES, firstGateM: 125, gateM: 250, bits: 8, scale: 2, offset: 66 };
    const rays = Array.from({ length: 360 }, (_, ray) => ({ azimuthDeg: ray + 0.5, status: 1 }));
    const runs = [{ rays, spacingDeg: 1, moments: { REF: { ...layout, codes } } }];
    return buildSweep({ volumeStart: 0, cut: { tiltDeg, runs }, shadow });
  }
  const sweeps = [0.5, 1.5].map((tiltDeg) => sweepAt(tiltDeg, shadowOf(skyline, tiltDeg)));

  function codeAt(product: string, slice: Slice, eastKm: number, northKm: number) {
    const window = { eastKm: 0, northKm: 0, cellKm: 1, cells: 256 };
    const tilts = sweeps.map((sweep) => ({
      ...sweep,
      packed: sweep.reflectivity,
      weather: product === 'filtered' ? sweep.weather : null,
    }));
    const tile = tileCodes({ ...ANTENNA, tilts, slice, window, moment: 'reflectivity' });
    return tile[cellIndexAt(window, { eastKm, northKm })!];
  }

  test.each(['raw', 'filtered'])('%s air is unseen up to the beam that clears it', (product) => {
    expect(codeAt(product, 'tilt', 80, 0)).toBe(UNSEEN);
    expect(codeAt(product, 2, 80, 0)).toBe(UNSEEN);
    expect(codeAt(product, 3.5, 80, 0)).toBe(NO_ECHO);
    expect(codeAt(product, 'tilt', 20, 0)).toBe(NO_ECHO);
    expect(codeAt(product, 2, -80, 0)).toBe(NO_ECHO);
    expect(codeAt(product, 'tilt', 64, 9)).toBe(RAIN);
  });

  test('clutter that the filter removes leaves no clear patch', () => {
    expect(codeAt('raw', 'tilt', 39, -7)).toBeGreaterThan(NO_ECHO);
    expect(codeAt('filtered', 'tilt', 39, -7)).toBe(UNSEEN);
  });

  test.each([false, true])('no gate of echo changes (filtered: %s)', (isFiltered) => {
    const [shaded, open] = [sweeps[0]!, sweepAt(0.5)].map((sweep) =>
      unpackPlane(sweep, sweep.reflectivity, isFiltered ? sweep.weather : null),
    );
    expect(open!.every((code, at) => code === (shaded![at] || NO_ECHO))).toBe(true);
  });
});
