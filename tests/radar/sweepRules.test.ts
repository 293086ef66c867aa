import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toRadians } from '../../core/geo';
import { beamHeightKm, gateGroundKm, gateHeightKm, slantOverKm } from '../../core/radar/beam';
import { codeOfValue, NO_ECHO, UNSEEN, valueOfCode } from '../../core/radar/codes';
import { cellIndexAt, tileBytes, WHOLE_RANGE, windowFor } from '../../core/radar/tileWindow';
import { unfoldVelocity } from '../../server/radar/dealias';
import { findWeather } from '../../server/radar/filter';
import { footprintOf } from '../../server/radar/footprint';
import { stackTilts } from '../../server/radar/stack';

const GRID = { rays: 360, gates: 200, tiltDeg: 0.5 };
const at = (ray: number, gate: number) => ray * GRID.gates + gate;
const planeOf = (code: (ray: number, gate: number) => number) =>
  new Uint8Array(at(360, 0)).map((_, index) =>
    code(Math.floor(index / GRID.gates), index % GRID.gates),
  );

describe('the beam', () => {
  test('at 0.5° is 1.46 km up at 100 km, and 5.12 km at 230 km', () => {
    expect(gateHeightKm(100, 0.5)).toBeCloseTo(1.46, 2);
    expect(gateHeightKm(230, 0.5)).toBeCloseTo(5.12, 2);
  });

  test('is found again from the ground beneath it', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 460 }),
        fc.integer({ min: -1, max: 20 }),
        (km, tilt) => {
          expect(slantOverKm(gateGroundKm(km, tilt), tilt)).toBeCloseTo(km, 6);
          expect(beamHeightKm(gateGroundKm(km, tilt), tilt)).toBeCloseTo(gateHeightKm(km, tilt), 6);
        },
      ),
    );
  });
});

describe('unfolding', () => {
  type Field = (ray: number, gate: number) => number | null;

  function worstError(truth: Field, nyquistAt: (ray: number) => number): number {
    const velocity = planeOf((ray, gate) => {
      const [ms, fold] = [truth(ray, gate), 2 * nyquistAt(ray)];
      return ms === null ? NO_ECHO : codeOfValue('velocity', ms - fold * Math.round(ms / fold));
    });
    const nyquistMs = new Float32Array(360).map((_, ray) => nyquistAt(ray));
    unfoldVelocity({ ...GRID, velocity, weather: velocity.map(() => 1), nyquistMs });
    const errors = planeOf((ray, gate) =>
      Math.abs((valueOfCode('velocity', velocity[at(ray, gate)]!) ?? 0) - (truth(ray, gate) ?? 0)),
    );
    return errors.reduce((worst, error) => Math.max(worst, error));
  }
  const wind = (ms: number, towardDeg: number) => (ray: number) =>
    ms * Math.cos(toRadians(ray - towardDeg));

  test('restores +30 m/s folded at 25', () => {
    expect(worstError(wind(30, 40), () => 25)).toBeLessThanOrEqual(1);
  });

  test('restores any steady wind, however often it folds', () => {
    const nyquist = fc.integer({ min: 11, max: 33 });
    fc.assert(
      fc.property(fc.nat(70), fc.nat(359), nyquist, (ms, towardDeg, nyquistMs) => {
        expect(worstError(wind(ms, towardDeg), () => nyquistMs + 0.35)).toBeLessThanOrEqual(1);
      }),
      { numRuns: 12 },
    );
  });

  test('follows a Nyquist velocity that changes by sector', () => {
    expect(worstError(wind(34, 100), (ray) => (ray < 120 ? 22 : 28))).toBeLessThanOrEqual(1);
  });

  test('gives a lone, wholly folded shower the wind that the others show', () => {
    const showers: Field = (ray) => (ray < 12 || (ray > 60 && ray < 300) ? wind(32, 5)(ray) : null);
    expect(worstError(showers, () => 25)).toBeLessThanOrEqual(1);
  });

  test('keeps a mesocyclone whose two sides both fold', () => {
    const vortex: Field = (ray, gate) =>
      (38 * 4 * (ray - 180)) / Math.max(16, (ray - 180) ** 2 + (gate - 120) ** 2 / 4);
    expect(worstError(vortex, () => 25)).toBeLessThanOrEqual(1);
  });

  test('does not let a few noisy gates shift a whole storm', () => {
    const noise = [-2, 14, 30];
    const velocity = planeOf((ray, gate) => {
      const isStorm = (ray < 90 && gate < 40) || (ray > 88 && ray < 120 && gate > 110);
      const stray = ray === 89 ? noise[gate - 108] : undefined;
      return isStorm
        ? 129 - 18
        : stray === undefined
          ? NO_ECHO
          : 129 + stray - (stray > 25 ? 50 : 0);
    });
    unfoldVelocity({
      ...GRID,
      velocity,
      weather: velocity.map(() => 1),
      nyquistMs: new Float32Array(360).fill(25),
    });
    expect(velocity[at(100, 150)]).toBe(129 - 18);
  });
});

describe('the filter', () => {
  const noise = (ray: number, gate: number) =>
    Math.abs(Math.sin(at(ray, gate) * 12.9898) * 43758.5) % 1;
  const TARGETS = {
    rain: { dbz: 38, roughness: 3, correlation: 0.99, zdr: 1, phaseNoise: 4 },
    snow: { dbz: 12, roughness: 3, correlation: 0.99, zdr: 0.2, phaseNoise: 4 },
    hail: { dbz: 62, roughness: 5, correlation: 0.85, zdr: 0, phaseNoise: 15 },
    debris: { dbz: 48, roughness: 8, correlation: 0.5, zdr: 0, phaseNoise: 120 },
    birds: { dbz: 22, roughness: 6, correlation: 0.6, zdr: 3, phaseNoise: 60 },
    ground: { dbz: 40, roughness: 40, correlation: 0.75, zdr: -1, phaseNoise: 255 },
    eddies: { dbz: -12, roughness: 3, correlation: 0.99, zdr: 0, phaseNoise: 4 },
  };
  type Target = keyof typeof TARGETS;

  function keptShare(name: Target, scene: (ray: number, gate: number) => Target | false): number {
    const plane = (code: (target: typeof TARGETS.rain, random: number) => number) =>
      planeOf((ray, gate) => {
        const found = scene(ray, gate);
        return found ? code(TARGETS[found], noise(ray, gate)) : NO_ECHO;
      });
    const weather = findWeather({
      ...GRID,
      gateStep: 1,
      reflectivity: plane(({ dbz, roughness }, random) =>
        codeOfValue('reflectivity', dbz + roughness * (random - 0.5)),
      ),
      polarimetry: {
        correlation: plane(({ correlation }) => codeOfValue('correlation', correlation)),
        zdr: plane(({ zdr }) => 128 + 16 * zdr),
        phase: plane(({ phaseNoise }, random) => 254 + phaseNoise * random),
      },
    });
    const isOwn = planeOf((ray, gate) => +(scene(ray, gate) === name));
    const own = weather.filter((_, index) => isOwn[index]);
    return own.filter(Boolean).length / own.length;
  }
  // It lies across north.
  const patch = (ray: number, gate: number) => (ray > 340 || ray < 20) && gate > 80 && gate < 180;

  test.each(['rain', 'snow', 'hail'] as const)('keeps %s', (name) => {
    expect(keptShare(name, (ray, gate) => patch(ray, gate) && name)).toBe(1);
  });

  test.each(['birds', 'ground', 'eddies'] as const)('removes %s', (name) => {
    expect(keptShare(name, (ray, gate) => patch(ray, gate) && name)).toBe(0);
  });

  test('keeps a debris ball that hangs on a storm, and removes a spike of interference', () => {
    const isBall = (ray: number, gate: number) => ray >= 20 && ray < 28 && gate > 120 && gate < 136;
    expect(
      keptShare('debris', (ray, gate) =>
        patch(ray, gate) ? 'rain' : isBall(ray, gate) && 'debris',
      ),
    ).toBe(1);
    expect(keptShare('snow', (ray) => ray === 77 && 'snow')).toBe(0);
  });
});

describe('the volume', () => {
  const window = { eastKm: 0, northKm: 0, cellKm: 1, cells: 128 };
  const cell = cellIndexAt(window, { eastKm: 40.5, northKm: 0.5 })!;
  function codeAt(heightKm: number, dbzByTilt: [number, number][]) {
    const tilts = dbzByTilt.map(([tiltDeg, dbz]) => ({
      ...GRID,
      tiltDeg,
      codes: new Uint8Array(at(360, 0)).fill(codeOfValue('reflectivity', dbz)),
    }));
    return stackTilts(tilts, footprintOf(window), { heightsKm: [heightKm], thicknessKm: 0.5 })[
      cell
    ]!;
  }

  test('blends neighbouring tilts by height', () => {
    expect(
      valueOfCode(
        'reflectivity',
        codeAt(beamHeightKm(40.5, 9), [
          [8, 50],
          [10, 30],
        ]),
      ),
    ).toBe(40);
  });

  test('leaves the air of a lost tilt, and that above the highest, unseen', () => {
    expect(
      codeAt(beamHeightKm(40.5, 5), [
        [0.5, 50],
        [10, 30],
      ]),
    ).toBe(UNSEEN);
    expect(
      codeAt(beamHeightKm(40.5, 12), [
        [8, 50],
        [10, 30],
      ]),
    ).toBe(UNSEEN);
  });

  test('of any view plays within 150 MB, and has 1 km cells or finer when paused', () => {
    const km = fc.integer({ min: -250, max: 250 });
    fc.assert(
      fc.property(km, km, fc.integer({ min: 1, max: 3000 }), (eastKm, northKm, spanKm) => {
        const view = { eastKm, northKm, spanKm, isVolume: true };
        const playing = windowFor({ ...view, isPlaying: true });
        expect(24 * tileBytes(playing, true)).toBeLessThan(150e6 - tileBytes(WHOLE_RANGE, true));
        expect(cellIndexAt(playing, view)).not.toBeNull();
        expect(windowFor({ ...view, isPlaying: false }).cellKm).toBeLessThanOrEqual(1);
      }),
    );
  });
});
