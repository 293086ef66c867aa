import { setTimeout as sleep } from 'node:timers/promises';
import * as api from '../../core/api/account';
import { TRIAL_DAYS } from '../../core/entitlement';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database';
import { fieldProblem, HttpProblem } from '../platform/errors';
import { enforceLimit, networkOf, refundUse } from '../platform/rateLimit';
import { route } from '../platform/route';
import { replacePassword, tryPassword } from './credentials';
import { CODE_MAILS, REQUESTS_PER_NETWORK, WRONG_PROMO_CODES } from './limits';
import { queueCode, redeemCode } from './mailCodes';
import { hashPassword } from './passwords';
import { findLivePromo } from './promos';
import { closeSession, openSession } from './sessions';
import {
  describeUser,
  findUserByEmail,
  holdPassword,
  insertUser,
  markEmailConfirmed,
  requireUser,
  type UserRow,
} from './users';

// Longer than queueing a mail takes, so that a known address answers no later than an unknown one.
const RESET_ANSWER_MS = 200;

async function sessionFor(tx: Queryable, user: UserRow, now: number): Promise<api.Session> {
  return { token: await openSession(tx, user.id, now), user: describeUser(user, now) };
}

async function tryPromo(ctx: Context, code: string, network: string) {
  await enforceLimit(ctx, WRONG_PROMO_CODES, network);
  const promo = await findLivePromo(ctx.db, code);
  if (promo) await refundUse(ctx.db, WRONG_PROMO_CODES, network);
  return promo;
}

export const authRoutes = [
  route(api.signUp, async (ctx, { body: { email, password, promoCode }, req, res }) => {
    await enforceLimit(ctx, REQUESTS_PER_NETWORK, networkOf(req));
    const promo = promoCode ? await tryPromo(ctx, promoCode, networkOf(req)) : undefined;
    const passwordHash = await hashPassword(password);

    const session = await ctx.db.transaction(async (tx) => {
      const now = ctx.clock.now();
      const user = await insertUser(tx, { email, passwordHash, promo }, now);
      if (!user) throw fieldProblem(409, 'email', 'This address has an account. Sign in instead.');
      await queueCode(ctx, tx, user.id, 'confirm');
      return sessionFor(tx, user, now);
    });
    res.status(201);
    const promoError = `That promo code is not valid. Your ${TRIAL_DAYS}-day trial stands.`;
    return { ...session, promoError: promoCode && !promo ? promoError : null };
  }),

  route(api.signIn, async (ctx, { body: { email, password }, req }) => {
    await enforceLimit(ctx, REQUESTS_PER_NETWORK, networkOf(req));
    const user = await findUserByEmail(ctx.db, email);
    const refusal = new HttpProblem(401, 'The e-mail address or password is wrong.', {
      code: 'wrong-credentials',
    });
    if (!(await tryPassword(ctx, user ?? { email }, password)) || !user) throw refusal;

    return ctx.db.transaction(async (tx) => {
      if (!(await holdPassword(tx, user))) throw refusal;
      return sessionFor(tx, user, ctx.clock.now());
    });
  }),

  route(api.signOut, (ctx, { user }) => closeSession(ctx.db, user.tokenHash)),

  route(api.checkPromo, async (ctx, { body, req }): Promise<api.PromoCheck> => {
    const promo = await tryPromo(ctx, body.code, networkOf(req));
    return promo ? { valid: true, days: promo.days } : { valid: false };
  }),

  route(api.requestPasswordReset, async (ctx, { body: { email }, req }) => {
    await enforceLimit(ctx, REQUESTS_PER_NETWORK, networkOf(req));
    for (const limit of CODE_MAILS) await enforceLimit(ctx, limit, email);
    const answerTime = sleep(RESET_ANSWER_MS);
    const user = await findUserByEmail(ctx.db, email);
    if (user) await ctx.db.transaction((tx) => queueCode(ctx, tx, user.id, 'reset'));
    await answerTime;
  }),

  route(api.resetPassword, async (ctx, { body: { email, code, password }, req }) => {
    await enforceLimit(ctx, REQUESTS_PER_NETWORK, networkOf(req));
    const passwordHash = await hashPassword(password);
    const id = await redeemCode(ctx, { email, code, purpose: 'reset' });

    return ctx.db.transaction(async (tx) => {
      await replacePassword(tx, { id, email }, passwordHash);
      await markEmailConfirmed(tx, id, ctx.clock.now());
      return sessionFor(tx, await requireUser(tx, id), ctx.clock.now());
    });
  }),
];
