import type { Queryable } from '../platform/database';
import { keepAreasOf } from './areas';
import { blocksInUse, withoutOutdated, type Block, type ModelBlocks } from './blocks';
import { listBlocks, modelsStamp } from './store';

/** What is stored. The same object is returned until that changes, so it can key a cache. */
export interface Catalogue {
  blocks: Block[];
  inUse(from: number): ModelBlocks[];
}

const known = new WeakMap<Queryable, { stamp: string; catalogue: Catalogue }>();

export async function readCatalogue(db: Queryable): Promise<Catalogue> {
  const stamp = await modelsStamp(db);
  const cached = known.get(db);
  if (cached?.stamp === stamp) return cached.catalogue;

  const blocks = await listBlocks(db);
  keepAreasOf(db, new Set(blocks.map(({ id }) => id)));
  let last: { from: number; models: ModelBlocks[] } | undefined;
  const catalogue = {
    blocks,
    inUse(from: number) {
      if (last?.from !== from) last = { from, models: withoutOutdated(blocksInUse(blocks, from)) };
      return last.models;
    },
  };
  known.set(db, { stamp, catalogue });
  return catalogue;
}
