import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toggleLayer } from '../../ui/map/layers';
import { viewOf } from '../../ui/map/view';
import { PARTICLES, streamlinesIn } from '../../ui/maps/streamlines';
import { particlePaths } from '../../ui/maps/windPaths';

it.each([
  [['radar', 'wind'], 'clouds', ['wind', 'clouds']],
  [['radar'], 'gfs', ['gfs', 'temperature']],
  [['radar', 'wind'], 'gfs', ['radar', 'wind', 'gfs']],
  [['clouds', 'gfs'], 'reflectivity', ['reflectivity', 'hrrr']],
  [['reflectivity'], 'gfs', ['gfs', 'precipitation']],
])('from %j, choosing %s gives %j', (before, id, after) =>
  expect(toggleLayer(before, id)).toEqual(after),
);

const viewFor = (camera) =>
  viewOf(
    { x: 0.23, y: 0.4, span: 0.005, bearingDeg: 0, pitchDeg: 0, ...camera },
    { width: 390, height: 844, targetY: 400 },
  );
const linesIn = (view, wind) =>
  streamlinesIn(view, { windAt: () => wind, heightKmAt: () => 0 }, PARTICLES);

it.each([
  [0, 0, -1],
  [90, -1, 0],
  [180, 0, 1],
])(
  'with the camera facing %i°, a south wind moves by (%i, %i) on screen',
  (bearingDeg, right, down) => {
    const lines = linesIn(viewFor({}), { u: 0, v: 8 });
    const path = particlePaths(viewFor({ bearingDeg }), lines, 0.3).join('');
    const [tailX, tailY, headX, headY] = path.match(/-?[\d.]+/g).map(Number);
    expect([Math.sign(headX - tailX), Math.sign(headY - tailY)]).toEqual([right, down]);
  },
);

it('keeps a phone’s worth of particles at any angle, on the same ground after a small pan', () =>
  fc.assert(
    fc.property(fc.nat(359), fc.nat(80), (bearingDeg, pitchDeg) => {
      const seeds = (x) =>
        linesIn(viewFor({ bearingDeg, pitchDeg, x }), { u: 3, v: 4 }).map(
          ({ nodes }) => `${nodes[0]} ${nodes[1]}`,
        );
      const [before, after] = [new Set(seeds(0.23)), seeds(0.2301)];
      expect(before.size).toBeGreaterThan(150);
      expect(before.size).toBeLessThan(800);
      expect(after.filter((seed) => before.has(seed)).length).toBeGreaterThan(0.6 * before.size);
    }),
    { numRuns: 15 },
  ));
