import { PNG } from 'pngjs';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { MINUTE } from '../../core/clock';
import { tileAt, tileKey } from '../../core/mercator';
import { fineTileOf } from '../../server/terrain/terrarium';
import { fineRangeFor } from '../../ui/map/ground/fineRange';
import { tilesOf } from '../../ui/map/tileRange';
import { NORMAN, viewAt } from '../map/views';
import { startBackend } from '../support/backend';

function levelTile(metres, size = 256) {
  const png = new PNG({ width: size, height: size });
  png.data.fill(Buffer.of((metres + 32768) >> 8, (metres + 32768) & 255, 0, 255));
  return PNG.sync.write(png, { filterType: 0 });
}

const AROUND_NORMAN = ['terrain', 'download', '--area', '35.21,-97.45,35.23,-97.43'];

let backend, user, replies;
beforeAll(async () => {
  const good = levelTile(350);
  backend = await startBackend({
    answer({ url }) {
      const zoom = /terrarium\/(\d+)/.exec(url.pathname)?.[1];
      return zoom && (replies[zoom]?.() ?? new Response(good));
    },
  });
  user = await backend.signUp([]);
});
beforeEach(async () => {
  replies = {};
  await backend.ops('terrain', 'remove');
  backend.clock.advance(MINUTE);
});
afterAll(() => backend.close());

it('downloads a pack and serves the tiles that the view picks', async () => {
  expect((await user.get('/terrain')).body.zooms).toEqual([]);
  expect(await backend.ops(...AROUND_NORMAN)).toMatchObject({ added: 3, skipped: [] });
  backend.clock.advance(MINUTE);
  const pack = (await user.get('/terrain')).body;

  const rangeAt = (center, spanKm) => fineRangeFor(viewAt({ center, spanKm }).camera, pack);
  expect(tilesOf(rangeAt(NORMAN, 60))).toEqual([tileAt(NORMAN, 9)]);
  expect(rangeAt(NORMAN, 500).z).toBe(7);
  expect(rangeAt(NORMAN, 3000)).toBeNull();
  expect(rangeAt({ lat: 48, lon: 16 }, 60)).toBeNull();

  const { body, headers } = await user.get(
    `/terrain/${pack.version}/${tileKey(tileAt(NORMAN, 9))}`,
  );
  expect([body.length, body.readInt16LE(0), body.at(-1)]).toEqual([256 * 256 * 3, 350, 128]);
  expect(headers.get('cache-control')).toContain('immutable');
  expect((await user.get(`/terrain/${pack.version}/9/0/0`)).body).toHaveLength(0);
  expect((await user.get(`/terrain/${pack.version}/9/512/0`)).status).toBe(400);
});

it('skips bad tiles by name, and fetches only those on the next run', async () => {
  replies = { 7: () => new Response(levelTile(0, 512)), 8: () => new Response(levelTile(-32000)) };
  expect(await backend.ops(...AROUND_NORMAN)).toMatchObject({
    added: 1,
    skipped: expect.arrayContaining([
      expect.stringMatching(/^7\/29\/50: .*256 × 256/),
      expect.stringMatching(/^8\/.*Terrarium/),
    ]),
  });
  replies = {};
  expect((await backend.ops(...AROUND_NORMAN)).added).toBe(2);
});

it('stops when the source fails, and keeps what it has', async () => {
  replies = { 9: () => new Response('', { status: 503 }) };
  await expect(backend.ops(...AROUND_NORMAN)).rejects.toThrow('HTTP 503');
  replies = {};
  expect((await backend.ops(...AROUND_NORMAN)).added).toBe(1);
});

it.each([
  [['download', '--area', '50,-125,24,-66'], 'south,west,north,east'],
  [['download', '--max-zoom', '12'], 'Lower the zoom or the area'],
  [['import', 'nowhere'], 'nowhere is not a folder'],
  [['import', 'theme'], 'holds no {z}/{x}/{y}.png'],
])('refuses %j', (args, message) =>
  expect(backend.ops('terrain', ...args)).rejects.toThrow(message),
);

it.each([
  ['raises the sea floor to the surface', { lat: 28, lon: -90 }, 0],
  ['leaves Death Valley below the sea', { lat: 36.25, lon: -116.82 }, -80],
])('%s', (_name, point, metres) => {
  expect(fineTileOf(levelTile(-80), tileAt(point, 12)).readInt16LE(0)).toBe(metres);
});
