import { createHash, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { DAY } from '../../core/clock';
import { entitlementAt } from '../../core/entitlement';
import type { FindCaller } from '../platform/api';
import { perContext } from '../platform/context';
import { prepared, type Queryable } from '../platform/database';

const IDLE_LIMIT = 180 * DAY;
const RENEW_AFTER = 7 * DAY;

const hashToken = (token: string) => createHash('sha256').update(token).digest();

export async function openSession(db: Queryable, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.run(
    'insert into sessions (token_hash, user_id, created_at, expires_at) values ($1, $2, $3, $4)',
    [hashToken(token), userId, new Date(now), new Date(now + IDLE_LIMIT)],
  );
  return token;
}

interface SessionRow {
  /** Among the hashes that were asked for, from 1. */
  position: number;
  id: string;
  trialEndsAt: number;
  paidUntil: number | null;
  placesRevision: number;
  expiresAt: number;
}

// The subquery hides the array's length, or PostgreSQL would plan the statement anew for each.
const FIND_SESSIONS = prepared(`
  select position, u.id, u.trial_ends_at as "trialEndsAt", u.paid_until as "paidUntil",
    u.places_revision as "placesRevision", s.expires_at as "expiresAt"
  from unnest((select $1::bytea[])) with ordinality as asked (token_hash, position)
  join sessions s using (token_hash) join users u on u.id = s.user_id`);

/** Requests that arrive together share a query. Nothing is kept, so a sign-out holds at once. */
const sessionLoader = perContext(
  ({ db }) =>
    new DataLoader(
      async (hashes: readonly Buffer[]) => {
        const rows = await db.rows<SessionRow>(FIND_SESSIONS, [hashes]);
        return hashes.map((_, i) => rows.find(({ position }) => position === i + 1));
      },
      { cache: false, maxBatchSize: 100, batchScheduleFn: (send) => setImmediate(send) },
    ),
);

export const findCaller: FindCaller = async (ctx, token) => {
  const now = ctx.clock.now();
  const tokenHash = hashToken(token);
  const row = await sessionLoader(ctx).load(tokenHash);
  if (!row || row.expiresAt <= now) return undefined;

  if (row.expiresAt < now + IDLE_LIMIT - RENEW_AFTER) {
    await ctx.db.run('update sessions set expires_at = $2 where token_hash = $1', [
      tokenHash,
      new Date(now + IDLE_LIMIT),
    ]);
  }
  const { id, placesRevision } = row;
  return { id, placesRevision, tokenHash, entitlement: entitlementAt(now, row) };
};

export async function closeSession(db: Queryable, tokenHash: Buffer): Promise<void> {
  await db.run('delete from sessions where token_hash = $1', [tokenHash]);
}

export async function closeSessionsOf(db: Queryable, userId: string, keep?: Buffer): Promise<void> {
  await db.run('delete from sessions where user_id = $1 and token_hash is distinct from $2', [
    userId,
    keep,
  ]);
}

export const listSessions = (db: Queryable, userId: string) =>
  db.rows<{ createdAt: number }>(
    'select created_at as "createdAt" from sessions where user_id = $1 order by 1',
    [userId],
  );
