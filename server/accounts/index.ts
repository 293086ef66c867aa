import { toIso } from '../../core/clock';
import type { Feature } from '../platform/feature';
import { accountRoutes, readAccount } from './accountRoutes';
import { authRoutes } from './authRoutes';
import { addPromoCommands, addSubscriptionCommands } from './commands';
import { pruneAccounts } from './jobs';
import { sendCode } from './mailCodes';
import { sendMail } from './outbox';
import { listSessions } from './sessions';
import { readPreferences } from './users';

export const accounts: Feature = {
  routes: [...authRoutes, ...accountRoutes],
  jobs: [sendCode, sendMail, pruneAccounts],
  commands(kit) {
    addPromoCommands(kit);
    addSubscriptionCommands(kit);
  },
  exportUser: async (ctx, id) => ({
    account: await readAccount(ctx, id),
    preferences: await readPreferences(ctx.db, id),
    signedInAt: (await listSessions(ctx.db, id)).map(({ createdAt }) => toIso(createdAt)),
  }),
};
