import fc from 'fast-check';
import { expect, it } from 'vitest';
import { destination } from '../../core/geo';
import { fromWorld, tileAt, toWorld } from '../../core/mercator';
import { aimed, between, constrained } from '../../ui/map/camera';
import { dragged, pivoted } from '../../ui/map/cameraMoves';
import { boundsOf, coverView, tilesOf } from '../../ui/map/tileRange';
import { project, unproject, viewOf } from '../../ui/map/view';
import { NORMAN, PHONE, viewAt } from './views';

const number = (min, max) => fc.double({ min, max, noNaN: true });
const views = fc
  .record({
    center: fc.record({ lat: number(-70, 70), lon: number(-180, 180) }),
    spanKm: number(10, 9000),
    bearingDeg: number(0, 360),
    pitchDeg: number(0, 80),
  })
  .map(viewAt);

it('puts the Grand Canyon in tile 12/759/1608, and comes back to the same point', () => {
  const point = { lat: 35.99, lon: -113.25 };
  expect(tileAt(point, 12)).toEqual({ z: 12, x: 759, y: 1608 });
  expect(fromWorld(toWorld(point)).lat).toBeCloseTo(point.lat, 9);
});

it('draws height at the same scale as distance', () => {
  const view = viewAt({ center: NORMAN, spanKm: 390, pitchDeg: 80 });
  const east = project(view, toWorld(destination(NORMAN, 90, 10)), 0);
  const above = project(view, toWorld(NORMAN), 10);
  expect(east.x - 195).toBeCloseTo(10, 1);
  expect(400 - above.y).toBeCloseTo(10 * Math.sin((80 * Math.PI) / 180), 1);
});

it('finds again the screen point that a piece of ground was read from', () => {
  fc.assert(
    fc.property(views, number(0, 390), number(400, 844), (view, x, y) => {
      const back = project(view, unproject(view, { x, y }), 0);
      // Only a view of half the world shows one place twice.
      fc.pre(view.camera.span < 0.3);
      expect(Math.hypot(back.x - x, back.y - y)).toBeLessThan(0.01);
    }),
  );
});

it('covers all visible ground with tiles that exist', () => {
  fc.assert(
    fc.property(views, number(0, 390), number(0, 844), (view, x, y) => {
      const range = coverView(view, { minZoom: 2, maxZoom: 7, maxTiles: 30 });
      const { west, east } = boundsOf(range);
      const ground = unproject(view, { x, y });
      expect(ground.x).toBeGreaterThanOrEqual(west - 1e-4);
      expect(ground.x).toBeLessThanOrEqual(east + 1e-4);
      for (const tile of tilesOf(range)) {
        expect(Math.min(tile.x, tile.y)).toBeGreaterThanOrEqual(0);
        expect(Math.max(tile.x, tile.y)).toBeLessThan(2 ** tile.z);
      }
    }),
  );
});

it('keeps the ground under the fingers through a pinch, a turn and a drag', () => {
  const view = viewAt({ center: NORMAN, spanKm: 100, pitchDeg: 50, bearingDeg: 30 });
  const at = { x: 80, y: 600 };
  const shownBy = (camera) => project(viewOf(camera, PHONE), unproject(view, at), 0);
  expect(shownBy(pivoted(view, at, 2, 40))).toEqual({
    x: expect.closeTo(80),
    y: expect.closeTo(600),
  });
  expect(shownBy(dragged(view, at, 8, -6))).toEqual({
    x: expect.closeTo(88, 0),
    y: expect.closeTo(594, 0),
  });
});

it('flies the short way over the 180th meridian and past north', () => {
  const from = viewAt({ center: { lat: 0, lon: 179 }, spanKm: 500, bearingDeg: 350 }).camera;
  const to = aimed(from, { center: { lat: 0, lon: -177 }, bearingDeg: 20 });
  const midway = constrained(between(from, to, 0.5), PHONE);
  expect(fromWorld(midway).lon).toBeCloseTo(-179);
  expect(midway.bearingDeg).toBeCloseTo(5);
});
