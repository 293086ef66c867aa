import type { User } from '../../core/api/account';
import { DEFAULT_PREFERENCES, type Preferences } from '../../core/api/preferences';
import { DAY, toIso } from '../../core/clock';
import { entitlementAt, TRIAL_DAYS, type Plan } from '../../core/entitlement';
import { prepared, type Queryable } from '../platform/database';
import { HttpProblem } from '../platform/errors';
import type { Promo } from './promos';

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string;
  emailConfirmed: boolean;
  createdAt: number;
  trialEndsAt: number;
  promoCode: string | null;
  plan: Plan | null;
  paidUntil: number | null;
}

const COLUMNS = `id, email, password_hash as "passwordHash",
  email_confirmed_at is not null as "emailConfirmed", created_at as "createdAt",
  trial_ends_at as "trialEndsAt", promo_code as "promoCode", plan, paid_until as "paidUntil"`;

export const describeUser = (row: UserRow, now: number): User => ({
  id: row.id,
  email: row.email,
  emailConfirmed: row.emailConfirmed,
  createdAt: toIso(row.createdAt),
  trialEndsAt: toIso(row.trialEndsAt),
  promoCode: row.promoCode,
  entitlement: entitlementAt(now, row),
  plan: row.plan,
  paidUntil: row.paidUntil === null ? null : toIso(row.paidUntil),
  checkedAt: toIso(now),
});

/** Gives nothing when the address is taken. */
export const insertUser = (
  db: Queryable,
  { email, passwordHash, promo }: { email: string; passwordHash: string; promo?: Promo },
  now: number,
) =>
  db.one<UserRow>(
    `insert into users (email, password_hash, promo_code, created_at, trial_ends_at)
     values ($1, $2, $3, $4, $5) on conflict (email) do nothing returning ${COLUMNS}`,
    [
      email,
      passwordHash,
      promo?.code,
      new Date(now),
      new Date(now + (promo?.days ?? TRIAL_DAYS) * DAY),
    ],
  );

export const findUserByEmail = (db: Queryable, email: string) =>
  db.one<UserRow>(`select ${COLUMNS} from users where email = $1`, [email]);

const FIND_USER = prepared(`select ${COLUMNS} from users where id = $1`);

export async function requireUser(db: Queryable, id: string): Promise<UserRow> {
  const user = await db.one<UserRow>(FIND_USER, [id]);
  if (!user) throw new HttpProblem(401, 'This account was deleted.', { code: 'signed-out' });
  return user;
}

/** Holds the row until the transaction ends. False when the password has changed meanwhile. */
export const holdPassword = async (tx: Queryable, { id, passwordHash }: UserRow) =>
  (await tx.run('select from users where id = $1 and password_hash = $2 for share', [
    id,
    passwordHash,
  ])) > 0;

export const setPasswordHash = (db: Queryable, id: string, passwordHash: string) =>
  db.run('update users set password_hash = $2 where id = $1', [id, passwordHash]);

export const markEmailConfirmed = (db: Queryable, id: string, now: number) =>
  db.run('update users set email_confirmed_at = coalesce(email_confirmed_at, $2) where id = $1', [
    id,
    new Date(now),
  ]);

/** Every other record of the user hangs on this row, and goes with it. */
export const deleteUser = (db: Queryable, id: string) =>
  db.run('delete from users where id = $1', [id]);

const READ_PREFERENCES = prepared('select preferences from users where id = $1');

export async function readPreferences(db: Queryable, id: string): Promise<Preferences> {
  const row = await db.one<{ preferences: Partial<Preferences> }>(READ_PREFERENCES, [id]);
  return { ...DEFAULT_PREFERENCES, ...row?.preferences };
}

export const mergePreferences = (db: Queryable, id: string, change: Partial<Preferences>) =>
  db.run('update users set preferences = preferences || $2::jsonb where id = $1', [id, change]);
