import { z } from 'zod';
import { endpoint } from '../../core/api/endpoint';
import type { Place } from '../../core/api/places';
import { toIso } from '../../core/clock';
import { createPromo } from '../../server/accounts/promos';
import { findCaller } from '../../server/accounts/sessions';
import { features } from '../../server/features';
import { serveApi } from '../../server/platform/api';
import { openContext, type PushSender } from '../../server/platform/context';
import type { Log } from '../../server/platform/log';
import { createSmtpMailer, type Mail } from '../../server/platform/mailer';
import { route } from '../../server/platform/route';
import { readSettings, type Environment } from '../../server/platform/settings';
import { devFeatures, type DevFeatureName } from '../features';
import { TEST_PROMO } from '../testLogin';
import type { DevClock } from './devClock';
import type { Answer } from './devFeature';
import { openMailbox } from './mailbox';
import { ensureDatabase } from './ownDatabase';
import { standInFetch } from './standInFetch';

export const SAMPLE_LABEL = 'Sample weather';
export const sampleAnswers = () => Object.values(devFeatures).map((feature) => feature.answer);

export interface BackendOptions {
  database: string;
  environment: Environment;
  clock: DevClock;
  log: Log;
  /** Shown on every screen. */
  label: string | null;
  /** The providers' stand-ins, or a whole `fetch`. */
  providers: (Answer | undefined)[] | typeof fetch;
  pushSender?: PushSender;
  onMail?(mail: Mail): void;
}

const openRoute = (path: string, read: () => object) =>
  route(endpoint({ method: 'GET', path, access: 'public', reply: z.unknown() }), async () =>
    read(),
  );

/** The real API on a database of its own, with stand-ins handed in. */
export async function openBackend({ clock, log, label, providers, ...options }: BackendOptions) {
  const databaseUrl = await ensureDatabase(options.database);
  const mailbox = await openMailbox(options.onMail);
  const environment: Environment = {
    MAIL_FROM: 'hello@skyweft.test',
    ...options.environment,
    SMTP_URL: mailbox.url,
    DATABASE_URL: databaseUrl,
  };
  const settings = readSettings(environment);
  const ctx = await openContext({
    settings,
    features,
    clock,
    log,
    fetch: Array.isArray(providers) ? standInFetch(providers, settings, clock) : providers,
    mailer: createSmtpMailer(settings),
    pushSender: options.pushSender,
  });
  await createPromo(ctx.db, TEST_PROMO, clock.now());

  const api = await serveApi(ctx, findCaller, {
    '/dev': [
      openRoute('/info', () => ({ now: toIso(clock.now()), running: clock.isRunning(), label })),
      ...Object.values(devFeatures).flatMap((feature) => feature.routes ?? []),
    ],
  });

  return {
    ctx,
    mailbox,
    environment,
    port: api.port,
    async seed(names: DevFeatureName[], places: Place[]) {
      for (const name of names) await devFeatures[name].seed?.(ctx, places);
    },
    async close() {
      await api.close();
      await ctx.close();
      await mailbox.close();
    },
  };
}
