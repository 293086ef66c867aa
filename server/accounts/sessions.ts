import { createHash, randomBytes } from 'node:crypto';
import { DAY } from '../../core/clock';
import { entitlementAt } from '../../core/entitlement';
import type { FindCaller } from '../platform/api';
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
  id: string;
  trialEndsAt: number;
  paidUntil: number | null;
  placesRevision: number;
  expiresAt: number;
}

const FIND_SESSION = prepared(`
  select u.id, u.trial_ends_at as "trialEndsAt", u.paid_until as "paidUntil",
    u.places_revision as "placesRevision", s.expires_at as "expiresAt"
  from sessions s join users u on u.id = s.user_id where s.token_hash = $1`);

export const findCaller: FindCaller = async ({ db, clock }, token) => {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const row = await db.one<SessionRow>(FIND_SESSION, [tokenHash]);
  if (!row || row.expiresAt <= now) return undefined;

  if (row.expiresAt < now + IDLE_LIMIT - RENEW_AFTER) {
    await db.run('update sessions set expires_at = $2 where token_hash = $1', [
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
