import { LRUCache } from 'lru-cache';
import { getTerrainPack, getTerrainTile, type TerrainPack } from '../../core/api/terrain';
import { floorTo, MINUTE } from '../../core/clock';
import { perContext } from '../platform/context';
import { gzip, GzippedReply } from '../platform/gzippedReply';
import { route } from '../platform/route';
import { describePack, readTile } from './store';

const packByMinute = perContext(
  ({ db }) => new LRUCache<number, TerrainPack>({ max: 2, fetchMethod: () => describePack(db) }),
);

export const terrainRoutes = [
  route(getTerrainPack, (ctx) => packByMinute(ctx).forceFetch(floorTo(ctx.clock.now(), MINUTE))),

  route(getTerrainTile, async ({ db }, { params }) =>
    GzippedReply.immutable((await readTile(db, params)) ?? (await gzip(''))),
  ),
];
