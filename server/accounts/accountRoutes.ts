import * as api from '../../core/api/account';
import { getPreferences, updatePreferences } from '../../core/api/preferences';
import { toIso } from '../../core/clock';
import type { Context } from '../platform/context';
import { fieldProblem } from '../platform/errors';
import { enforceLimit, forgetSubjects } from '../platform/rateLimit';
import { route } from '../platform/route';
import { replacePassword, tryPassword } from './credentials';
import { CODE_MAILS } from './limits';
import { queueCode, redeemCode } from './mailCodes';
import { hashPassword } from './passwords';
import {
  deleteUser,
  describeUser,
  markEmailConfirmed,
  mergePreferences,
  readPreferences,
  requireUser,
} from './users';

export const readAccount = async ({ db, clock }: Context, id: string): Promise<api.User> =>
  describeUser(await requireUser(db, id), clock.now());

async function requirePassword(ctx: Context, id: string, password: string) {
  const user = await requireUser(ctx.db, id);
  // Not 401, which would sign the user out over a typing slip.
  if (await tryPassword(ctx, user, password)) return user;
  throw fieldProblem(403, 'password', 'That password is wrong.');
}

export const accountRoutes = [
  route(api.getAccount, (ctx, { user }) => readAccount(ctx, user.id)),

  route(api.deleteAccount, async (ctx, { user: { id }, body }) => {
    const { email } = await requirePassword(ctx, id, body.password);
    await ctx.db.transaction(async (tx) => {
      await deleteUser(tx, id);
      await forgetSubjects(tx, [id, email]);
    });
  }),

  route(api.changePassword, async (ctx, { user: { id, tokenHash }, body }) => {
    const user = await requirePassword(ctx, id, body.password);
    const passwordHash = await hashPassword(body.newPassword);
    await ctx.db.transaction((tx) => replacePassword(tx, user, passwordHash, tokenHash));
  }),

  route(api.sendConfirmation, async (ctx, { user: { id } }) => {
    if ((await requireUser(ctx.db, id)).emailConfirmed) return;
    for (const limit of CODE_MAILS) await enforceLimit(ctx, limit, id);
    await ctx.db.transaction((tx) => queueCode(ctx, tx, id, 'confirm'));
  }),

  route(api.confirmEmail, async (ctx, { user: { id }, body: { code } }) => {
    const { email } = await requireUser(ctx.db, id);
    await redeemCode(ctx, { email, code, purpose: 'confirm' });
    await markEmailConfirmed(ctx.db, id, ctx.clock.now());
    return readAccount(ctx, id);
  }),

  route(api.exportAccount, async (ctx, { user }) => {
    const parts = await Promise.all(ctx.features.map((part) => part.exportUser?.(ctx, user.id)));
    return Object.assign({ exportedAt: toIso(ctx.clock.now()) }, ...parts);
  }),

  route(getPreferences, (ctx, { user }) => readPreferences(ctx.db, user.id)),

  route(updatePreferences, async (ctx, { user, body }) => {
    await mergePreferences(ctx.db, user.id, body);
    return readPreferences(ctx.db, user.id);
  }),
];
