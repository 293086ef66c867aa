import type { LanguageModel } from '../../core/api/translate';
import type { Queryable } from '../platform/database';

export const readModel = async (db: Queryable): Promise<LanguageModel | null> =>
  (await db.one<LanguageModel>(`
    select name, licence, model.sha256, part_bytes as "partBytes",
      sum(octet_length(bytes)) as bytes, array_agg(parts.sha256 order by part) as parts
    from language_models model join language_model_parts parts on model_id = model.id
    group by model.id`)) ?? null;

export async function readPart(
  db: Queryable,
  sha256: string,
  part: number,
): Promise<Buffer | undefined> {
  const row = await db.one<{ bytes: Buffer }>(
    `select bytes from language_models model join language_model_parts on model_id = model.id
     where model.sha256 = $1 and part = $2`,
    [sha256, part],
  );
  return row?.bytes;
}

/** Says whether there was one. */
export const deleteModel = async (db: Queryable): Promise<boolean> =>
  (await db.run('delete from language_models')) > 0;

/** Replaces the model, for a transaction that then adds the parts. Readers keep the old one till it ends. */
export async function beginModel(
  tx: Queryable,
  { name, licence, partBytes }: Pick<LanguageModel, 'name' | 'licence' | 'partBytes'>,
) {
  await tx.run('lock table language_models in exclusive mode');
  await deleteModel(tx);
  await tx.run('insert into language_models (name, licence, part_bytes) values ($1, $2, $3)', [
    name,
    licence,
    partBytes,
  ]);
}

export const insertPart = (tx: Queryable, part: number, sha256: string, bytes: Buffer) =>
  tx.run('insert into language_model_parts select id, $1, $2, $3 from language_models', [
    part,
    sha256,
    bytes,
  ]);

export const finishModel = (tx: Queryable, sha256: string) =>
  tx.run('update language_models set sha256 = $1', [sha256]);
