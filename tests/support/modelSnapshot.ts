import { createHash, randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { floorTo, HOUR } from '../../core/clock';
import { ingestModels } from '../../server/models/ingest';
import { ensureShelves, listBlocks } from '../../server/models/store';
import type { Context } from '../../server/platform/context';

const ROOT = resolve(__dirname, '../..');
const FOLDER = join(ROOT, '.cache/sample-models');
const SOURCES = [
  'server/formats/grib2',
  'server/providers/models',
  'server/models',
  'dev/sample/models',
];

function snapshotPath({ clock, settings }: Context) {
  const { MODELS, MODEL_AREA, MODEL_RUN_HOURS } = settings;
  const hash = createHash('sha1');
  hash.update(JSON.stringify([floorTo(clock.now(), HOUR), MODELS, MODEL_AREA, MODEL_RUN_HOURS]));
  const files = SOURCES.flatMap((folder) =>
    readdirSync(join(ROOT, folder)).map((name) => join(folder, name)),
  );
  for (const file of [...files, 'dev/sample/atmosphere.ts'])
    hash.update(readFileSync(join(ROOT, file)));
  return join(FOLDER, hash.digest('hex'));
}

/**
 * Fills an empty database with the sample models. The first test to ask for an hour runs the real
 * ingest, and the others copy its rows until the code that made them changes.
 */
export async function copySampleModels(ctx: Context) {
  const { db } = ctx;
  if ((await listBlocks(db)).length) return;
  const path = snapshotPath(ctx);
  if (!existsSync(path)) {
    await ingestModels(ctx);
    const { blocks } = await db.one<any>(
      `select coalesce(json_agg(b), '[]')::text as blocks from model_blocks b`,
    );
    const draft = `${path}.${randomUUID()}`;
    mkdirSync(FOLDER, { recursive: true });
    writeFileSync(draft, serialize({ blocks, tiles: await db.rows('select * from model_tiles') }));
    renameSync(draft, path);
    return;
  }
  const { blocks, tiles } = deserialize(readFileSync(path));
  const column = (name: string) => tiles.map((tile: any) => tile[name]);
  await db.transaction(async (tx) => {
    await ensureShelves(tx, column('shelf'));
    await tx.run(
      `insert into model_blocks overriding system value
       select * from json_populate_recordset(null::model_blocks, $1)`,
      [blocks],
    );
    await tx.run(`select setval('model_blocks_id_seq', max(id)) from model_blocks`);
    await tx.run(
      'insert into model_tiles select * from unnest($1::text[], $2::int[], $3::int[], $4::int[], $5::bytea[])',
      ['shelf', 'block', 'sheet', 'tile', 'data'].map(column),
    );
  });
}
