import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE, SECOND } from '../../core/clock';
import { distanceKm } from '../../core/geo';
import { gateGroundKm, gateHeightKm, pointAt } from '../../core/radar/beam';
import { codeOfValue, NO_ECHO } from '../../core/radar/codes';
import { GATE_KM, type Sweep } from '../../server/radar/sweep';
import { detectStorms } from '../../server/storms/detect';
import { seasonalIsotherms } from '../../server/storms/isotherms';
import { hailEnergy, layerWeight, meshMm } from '../../server/storms/mesh';
import { offsetAlong } from '../../server/storms/offsets';

// Drawn storms pin down each rule. Skill is judged on recordings, in tests/samples.

const site = { id: 'TEST', name: 'Test', lat: 35, lon: -97, altitudeM: 0 };
const isotherms = { freezingKm: 4, minus20Km: 7 };
const TILTS = [0.5, 1.5, 2.4, 3.4, 4.3, 6, 7.5, 9.9];
const WEST = { eastKm: -50, northKm: 0 };

/** Takes km clockwise from the storm's centre, km outward from it, and height. */
type Field = (across: number, along: number, up: number) => number;

const column =
  (peakDbz: number, topKm = 12): Field =>
  (x, y, up) =>
    up > topKm ? 0 : peakDbz - 0.4 * (x * x + y * y);
const vortex =
  (ms: number, baseKm = 0, topKm = 8): Field =>
  (x, y, up) =>
    up < baseKm || up > topKm ? 0 : (ms * 1.5 * x) / Math.max(1.5 ** 2, x * x + y * y);

function scan(dbz: Field, wind: Field = () => 0, at = WEST, volumeStart = 0): Sweep[] {
  const [rays, gates] = [360, 280];
  const range = Math.hypot(at.eastKm, at.northKm);
  return TILTS.map((tiltDeg, index) => {
    const reflectivity = new Uint8Array(rays * gates).fill(NO_ECHO);
    const velocity = reflectivity.slice();
    for (let ray = 0; ray < rays; ray++) {
      const turn = ((ray + 0.5) * Math.PI) / 180 - Math.atan2(at.eastKm, at.northKm);
      for (let gate = 140; gate < gates && Math.cos(turn) > 0.96; gate++) {
        const km = gateGroundKm((gate + 0.5) * GATE_KM, tiltDeg);
        const point = [
          km * Math.sin(turn),
          km * Math.cos(turn) - range,
          gateHeightKm(km, tiltDeg),
        ] as const;
        if (dbz(...point) < 10) continue;
        reflectivity[ray * gates + gate] = codeOfValue('reflectivity', dbz(...point));
        velocity[ray * gates + gate] = codeOfValue('velocity', wind(...point));
      }
    }
    return {
      ...{ rays, gates, tiltDeg, reflectivity, velocity, volumeStart, cut: index + 1 },
      ...{ nyquistMs: 25, isSecondTurn: false, hasCorrelation: false, missingRays: 0 },
      time: volumeStart + index * 20 * SECOND,
      endsVolume: index === TILTS.length - 1,
    };
  });
}

const detect = (sweeps: Sweep[], heights = isotherms) =>
  detectStorms({ volume: { site, sweeps }, isotherms: heights });

describe('hail', () => {
  it('is 32.6 mm under 3 km of 60 dBZ above the -20 °C level', () => {
    // 5e-6 × 10^5.04 = 0.548; 0.1 × 0.548 × 3000 = 164.5; 2.54 × √164.5 = 32.6
    expect(meshMm(hailEnergy(60) * layerWeight(8.5, 3, isotherms))).toBeCloseTo(32.6, 1);
    expect([hailEnergy(40), layerWeight(4, 1, isotherms), layerWeight(5.5, 1, isotherms)]).toEqual([
      0, 0, 50,
    ]);
  });

  it('is not found in warm rain, or in clutter on a freezing day', () => {
    expect(detect(scan(column(65, 4)))).toEqual([]);
    expect(detect(scan(column(80, 1.8)), { freezingKm: 0, minus20Km: 2 })).toEqual([]);
  });

  it('is found before the volume ends, and keeps its size while the next one climbs', () => {
    const [partial] = detect(scan(column(64)).slice(0, 6));
    const [whole] = detect(scan(column(64)));
    expect(partial.maxHailMm).toBeLessThan(whole.maxHailMm!);
    const next = scan(column(64), undefined, WEST, 5 * MINUTE).slice(0, 6);
    expect(detect([...scan(column(64)), ...next])).toMatchObject([
      { maxHailMm: whole.maxHailMm, seenAt: next[5].time },
    ]);
  });

  it('falls back on seasonal heights', () => {
    expect(seasonalIsotherms(45, Date.parse('2026-07-28'))).toEqual({
      freezingKm: 4.2,
      minus20Km: 7.1,
    });
    expect(seasonalIsotherms(45, Date.parse('2026-01-27')).freezingKm).toBe(1.9);
    expect(seasonalIsotherms(13, Date.parse('2026-01-27')).freezingKm).toBe(4.8);
  });
});

describe('rotation', () => {
  const storm = column(46);
  const noise: Field = (x, y, up) => 25 * Math.sin(1e4 * (x + 3.3 * y * y + up));

  it.each<[string, Field, Field, string[]]>([
    ['strong from the ground up', storm, vortex(30), ['high']],
    ['a mesocyclone with a low base', storm, vortex(21), ['moderate']],
    ['a mesocyclone aloft', storm, vortex(21, 2.8), ['low']],
    ['weak', storm, vortex(12), []],
    ['on two tilts only', storm, vortex(30, 0, 1.8), []],
    ['in light rain', column(33), vortex(30), []],
    ['clockwise', storm, vortex(-30), []],
    ['a front along the beam', storm, (x) => 18 * Math.tanh(x), []],
    ['a patch that was unfolded wrongly', storm, (x, y) => (x > 0 && Math.abs(y) < 2 ? 50 : 0), []],
    ['noise', storm, noise, []],
  ])('that is %s', (_, dbz, wind, severities) => {
    expect(detect(scan(dbz, wind)).map(({ severity }) => severity)).toEqual(severities);
  });

  it('is found by the third sweep', () => {
    expect(detect(scan(storm, vortex(30)).slice(0, 3))).toMatchObject([{ severity: 'high' }]);
  });
});

it('places and tracks a supercell at any bearing and heading, across north too', () => {
  fc.assert(
    fc.property(fc.nat(359), fc.nat(359), (bearing, heading) => {
      const at = offsetAlong(bearing, 360, 50);
      const step = offsetAlong(heading - 0.5, 360, 4.5);
      const before = { eastKm: at.eastKm - step.eastKm, northKm: at.northKm - step.northKm };
      const found = detect([
        ...scan(column(62), vortex(30), before),
        ...scan(column(62), vortex(30), at, 5 * MINUTE),
      ]);
      expect(found.map(({ type }) => type)).toEqual(['rotation', 'hail']);
      for (const { motion, ...position } of found) {
        expect(distanceKm(position, pointAt(site, at))).toBeLessThan(1.5);
        expect(Math.abs(motion!.speedMs - 15)).toBeLessThan(1.5);
        expect(Math.cos(((motion!.headingDeg - heading) * Math.PI) / 180)).toBeGreaterThan(0.99);
      }
    }),
    { numRuns: 5, examples: [[0, 90]] },
  );
});
