import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database';
import { enforceLimit, forgetLimit } from '../platform/rateLimit';
import { WRONG_PASSWORDS } from './limits';
import { withdrawCode } from './mailCodes';
import { passwordMatches } from './passwords';
import { closeSessionsOf } from './sessions';
import { setPasswordHash, type UserRow } from './users';

/** Counts the try before checking it, so that guesses sent together cannot pass the limit. */
export async function tryPassword(
  ctx: Context,
  { email, passwordHash }: { email: string; passwordHash?: string },
  password: string,
): Promise<boolean> {
  await enforceLimit(ctx, WRONG_PASSWORDS, email);
  const matches = await passwordMatches(password, passwordHash);
  if (matches) await forgetLimit(ctx.db, WRONG_PASSWORDS, email);
  return matches;
}

/** Also ends what the old password gave: other sessions, a pending reset and a lock-out. */
export async function replacePassword(
  tx: Queryable,
  user: Pick<UserRow, 'id' | 'email'>,
  passwordHash: string,
  keepSession?: Buffer,
): Promise<void> {
  await setPasswordHash(tx, user.id, passwordHash);
  await closeSessionsOf(tx, user.id, keepSession);
  await withdrawCode(tx, user.id, 'reset');
  await forgetLimit(tx, WRONG_PASSWORDS, user.email);
}
