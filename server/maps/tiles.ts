import { LRUCache } from 'lru-cache';
import type { RequestOf } from '../../core/api/endpoint';
import type { getValueTile } from '../../core/api/maps';
import { runShelf } from '../models/blocks';
import { readCatalogue } from '../models/catalogue';
import { readTiles } from '../models/store';
import { mapSheet } from '../models/tiling';
import { perContext, type Context } from '../platform/context';
import { HttpProblem } from '../platform/errors';
import { GzippedReply } from '../platform/gzippedReply';
import { drawTileTask, findPatchesTask } from './drawTile';
import { mappedSteps, runName } from './runs';

type TileRequest = RequestOf<typeof getValueTile>['params'];

const CACHE_BYTES = 64_000_000;
const ENTRY_OVERHEAD_BYTES = 500;

async function makeTile({ db, threads }: Context, request: TileRequest): Promise<GzippedReply> {
  const { model, run, hour, field, ...tile } = request;
  const notStored = () =>
    new HttpProblem(404, `${model} run ${run} has no ${field} at hour ${hour}.`);
  const block = (await readCatalogue(db)).blocks.find(
    (each) =>
      each.model === model &&
      mappedSteps(each).some(({ step, fields }) => step === hour && fields.includes(field)) &&
      runName(each) === run,
  );
  if (!block) throw notStored();

  const { grid } = block;
  const { level, numbers } = await threads.run(findPatchesTask, { grid, tile });
  const sheet = {
    shelf: runShelf(model, block.runTime),
    block: block.id,
    sheet: mapSheet(hour, field, level),
  };
  const patches = await readTiles(
    db,
    numbers.map((number) => ({ ...sheet, tile: number })),
  );
  const stored = new Map<number, Uint8Array>();
  for (const [i, number] of numbers.entries()) {
    if (!patches[i]) throw notStored();
    stored.set(number, patches[i]);
  }
  return GzippedReply.immutable(await threads.run(drawTileTask, { grid, tile, stored }));
}

const drawn = perContext(
  (ctx) =>
    new LRUCache<string, GzippedReply, TileRequest>({
      maxSize: CACHE_BYTES,
      sizeCalculation: ({ bytes }) => bytes.length + ENTRY_OVERHEAD_BYTES,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context }) => makeTile(ctx, context),
    }),
);

export const valueTile = (ctx: Context, request: TileRequest): Promise<GzippedReply> =>
  drawn(ctx).forceFetch(Object.values(request).join('/'), { context: request });
