import { constants } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { RequestOf } from '../../core/api/endpoint';
import type { getValueTile } from '../../core/api/maps';
import { packValueTile, type ValueTile } from '../../core/models/valueTile';
import { runShelf } from '../models/blocks';
import { readCatalogue } from '../models/catalogue';
import { readTiles } from '../models/store';
import { mapSheet, readPatch } from '../models/tiling';
import { perContext, type Context } from '../platform/context';
import type { Queryable } from '../platform/database';
import { HttpProblem } from '../platform/errors';
import { gzip, GzippedReply } from '../platform/gzippedReply';
import { footprintOf, patchesUnder, resample } from './resample';
import { mappedSteps, runName } from './runs';

type TileRequest = RequestOf<typeof getValueTile>['params'];

/** Differences hold runs but no phrases, so searching for phrases only costs time. */
const RUNS_ONLY = { strategy: constants.Z_RLE };
const CACHE_BYTES = 64_000_000;
const ENTRY_OVERHEAD_BYTES = 500;

async function drawTile(db: Queryable, request: TileRequest): Promise<ValueTile> {
  const { model, run, hour, field } = request;
  const notStored = () =>
    new HttpProblem(404, `${model} run ${run} has no ${field} at hour ${hour}.`);
  const block = (await readCatalogue(db)).blocks.find(
    (each) =>
      each.model === model &&
      mappedSteps(each).some(({ step, fields }) => step === hour && fields.includes(field)) &&
      runName(each) === run,
  );
  if (!block) throw notStored();

  const footprint = footprintOf(block.grid, request);
  const numbers = patchesUnder(footprint);
  if (!numbers.length) return null;
  const sheet = {
    shelf: runShelf(model, block.runTime),
    block: block.id,
    sheet: mapSheet(hour, field, footprint.level),
  };
  const stored = await readTiles(
    db,
    numbers.map((tile) => ({ ...sheet, tile })),
  );
  const patches: Int16Array[] = [];
  for (const [i, number] of numbers.entries()) {
    const bytes = stored[i];
    if (!bytes) throw notStored();
    patches[number] = readPatch(footprint.grid, number, bytes);
  }
  return resample(footprint, patches);
}

const drawn = perContext(
  () =>
    new LRUCache<string, GzippedReply>({
      maxSize: CACHE_BYTES,
      sizeCalculation: ({ bytes }) => bytes.buffer.byteLength + ENTRY_OVERHEAD_BYTES,
    }),
);

export async function valueTile(ctx: Context, request: TileRequest): Promise<GzippedReply> {
  const key = Object.values(request).join('/');
  const reply =
    drawn(ctx).get(key) ??
    GzippedReply.immutable(await gzip(packValueTile(await drawTile(ctx.db, request)), RUNS_ONLY));
  drawn(ctx).set(key, reply);
  return reply;
}
