import { MAX_PRESETS, type Preset, type PresetDraft } from '../../core/api/query';
import { toIso } from '../../core/clock';
import { withUnits } from '../../core/query/amounts';
import { parseQuery } from '../../core/query/parse';
import { printQuery } from '../../core/query/print';
import { unitsFor } from '../../core/units';
import { readPreferences } from '../accounts/users';
import type { Context } from '../platform/context';
import { prepared, type Queryable } from '../platform/database';
import { HttpProblem, notFound } from '../platform/errors';
import { refusal } from './run';

type PresetRow = Omit<Preset, 'createdAt' | 'lastRunAt'> & {
  createdAt: number;
  lastRunAt: number | null;
};

const COLUMNS = `id, user_id as "userId", name, text, mode, pinned, created_at as "createdAt", last_run_at as "lastRunAt"`;

function presetOf(row: PresetRow | undefined): Preset {
  if (!row) throw notFound('preset');
  return {
    ...row,
    createdAt: toIso(row.createdAt),
    lastRunAt: row.lastRunAt === null ? null : toIso(row.lastRunAt),
  };
}

const LIST_PRESETS = prepared(
  `select ${COLUMNS} from presets where user_id = $1 order by position`,
);

export const listPresetsOf = async (db: Queryable, userId: string) =>
  (await db.rows<PresetRow>(LIST_PRESETS, [userId])).map(presetOf);

export const readPreset = async (db: Queryable, userId: string, id: string) =>
  presetOf(
    await db.one<PresetRow>(`select ${COLUMNS} from presets where user_id = $1 and id = $2`, [
      userId,
      id,
    ]),
  );

/** A query must parse, and its bare numbers get their unit. Otherwise it is kept as typed. */
async function textToKeep(
  db: Queryable,
  userId: string,
  { text, mode }: PresetDraft,
): Promise<string> {
  if (mode !== 'dsl') return text;
  const { query, problem } = parseQuery(text);
  if (problem) throw refusal(problem);
  if (query.where.every(({ unit }) => unit)) return text;
  return printQuery(withUnits(query, unitsFor(await readPreferences(db, userId)).choice));
}

/** One user's changes take turns, so that the limit and the single pin hold. */
const inTurn = (
  { db }: Context,
  userId: string,
  pinned: boolean | undefined,
  work: (tx: Queryable) => Promise<PresetRow | undefined>,
) =>
  db.transaction(async (tx) => {
    if (!(await tx.run('select from users where id = $1 for no key update', [userId])))
      throw notFound('account');
    if (pinned)
      await tx.run('update presets set pinned = false where user_id = $1 and pinned', [userId]);
    return presetOf(await work(tx));
  });

export const insertPreset = (ctx: Context, userId: string, draft: PresetDraft) =>
  inTurn(ctx, userId, draft.pinned, async (tx) => {
    if ((await tx.run('select from presets where user_id = $1', [userId])) >= MAX_PRESETS) {
      throw new HttpProblem(409, `You can keep up to ${MAX_PRESETS} presets. Delete one first.`);
    }
    return tx.one<PresetRow>(
      `insert into presets (user_id, name, text, mode, pinned, created_at)
       values ($1, $2, $3, $4, $5, $6) returning ${COLUMNS}`,
      [
        userId,
        draft.name,
        await textToKeep(tx, userId, draft),
        draft.mode,
        draft.pinned,
        new Date(ctx.clock.now()),
      ],
    );
  });

export const updatePreset = (
  ctx: Context,
  userId: string,
  id: string,
  change: Partial<PresetDraft>,
) =>
  inTurn(ctx, userId, change.pinned, async (tx) => {
    const draft = { ...(await readPreset(tx, userId, id)), ...change };
    return tx.one<PresetRow>(
      `update presets set name = $3, text = $4, mode = $5, pinned = $6
       where user_id = $1 and id = $2 returning ${COLUMNS}`,
      [userId, id, draft.name, await textToKeep(tx, userId, draft), draft.mode, draft.pinned],
    );
  });

export async function removePreset(db: Queryable, userId: string, id: string): Promise<void> {
  if (!(await db.run('delete from presets where user_id = $1 and id = $2', [userId, id])))
    throw notFound('preset');
}

export const markPresetRun = ({ db, clock }: Context, userId: string, id: string) =>
  db.run('update presets set last_run_at = $3 where user_id = $1 and id = $2', [
    userId,
    id,
    new Date(clock.now()),
  ]);
