import { createHash } from 'node:crypto';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { MINUTE, SECOND } from '../../core/clock';
import type { Context } from './context';
import { prepared, type Queryable } from './database';
import { HttpProblem } from './errors';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

// Subjects are addresses and ids; the table holds only their hashes.
const hashOf = (subject: string) => createHash('sha256').update(subject).digest();

const COUNT_ONE = prepared(`
  insert into rate_limits as held (subject_hash, name, count, ends_at) values ($1, $2, 1, $4)
  on conflict (subject_hash, name) do update set
    count = case when held.ends_at <= $3 then 1 else held.count + 1 end,
    ends_at = case when held.ends_at <= $3 then $4 else held.ends_at end
  returning count, ends_at as "endsAt"`);

/** Counts one use by the subject, and refuses with 429 past the limit. */
export async function enforceLimit(ctx: Context, limit: RateLimit, subject: string): Promise<void> {
  const now = ctx.clock.now();
  const used = await ctx.db.one<{ count: number; endsAt: number }>(COUNT_ONE, [
    hashOf(subject),
    limit.name,
    new Date(now),
    new Date(now + limit.windowMs),
  ]);
  if (!used || used.count <= limit.max) return;
  const minutes = Math.ceil((used.endsAt - now) / MINUTE);
  const wait =
    minutes > 90
      ? `${Math.ceil(minutes / 60)} hours`
      : minutes > 1
        ? `${minutes} minutes`
        : 'a minute';
  throw new HttpProblem(429, `Too many tries. Try again in ${wait}.`, {
    code: 'rate-limited',
    retryAfterSeconds: Math.ceil((used.endsAt - now) / SECOND),
  });
}

/** Takes one use back, for limits that count only failures. */
export async function refundUse(db: Queryable, limit: RateLimit, subject: string): Promise<void> {
  await db.run(
    'update rate_limits set count = count - 1 where subject_hash = $1 and name = $2 and count > 0',
    [hashOf(subject), limit.name],
  );
}

export async function forgetSubjects(db: Queryable, subjects: string[]): Promise<void> {
  await db.run('delete from rate_limits where subject_hash = any($1)', [subjects.map(hashOf)]);
}

export async function deleteEndedLimits(db: Queryable, now: number): Promise<void> {
  await db.run('delete from rate_limits where ends_at <= $1', [new Date(now)]);
}

export async function forgetLimit(db: Queryable, limit: RateLimit, subject: string): Promise<void> {
  await db.run('delete from rate_limits where subject_hash = $1 and name = $2', [
    hashOf(subject),
    limit.name,
  ]);
}

/** The caller's address; for IPv6 its /64, since one subscriber holds at least that many. */
export function networkOf(req: Request): string {
  if (!req.ip || !ipaddr.isValid(req.ip)) return 'unknown';
  return ipaddr.process(req.ip).toByteArray().slice(0, 8).join('.');
}
