import { z } from 'zod';
import { endpoint } from '../../core/api/endpoint';
import { userSchema } from '../../core/api/account';
import { PLANS } from '../../core/entitlement';
import { readAccount } from '../../server/accounts/accountRoutes';
import { endOfPeriod, recordSubscription } from '../../server/accounts/subscriptions';
import { route } from '../../server/platform/route';
import type { DevFeature } from '../server/devFeature';

const purchase = endpoint({
  method: 'POST',
  path: '/billing/purchase',
  access: 'account',
  body: z.object({ plan: z.enum(PLANS) }),
  reply: userSchema,
});

export const billing: DevFeature = {
  routes: [
    route(purchase, async (ctx, { user, body: { plan } }) => {
      const paidUntil = endOfPeriod(plan, ctx.clock.now());
      await recordSubscription(ctx.db, user.id, { plan, paidUntil });
      return readAccount(ctx, user.id);
    }),
  ],
};
