import { SECOND, toIso } from '../../core/clock';
import type { Context } from '../platform/context';
import { messageOf } from '../platform/errors';
import { readQueueStates } from './store';

export async function readSourceAges(ctx: Context) {
  const sources = await Promise.all(ctx.features.map((feature) => feature.status?.(ctx) ?? []));
  return sources.flat().map(({ source, newestAt, maxAgeMs }) => {
    if (newestAt === null) return { source, state: 'empty', newestAt, ageSeconds: null };
    const age = ctx.clock.now() - newestAt;
    return {
      source,
      state: age > maxAgeMs ? 'late' : 'fresh',
      newestAt: toIso(newestAt),
      ageSeconds: Math.round(age / SECOND),
    };
  });
}

export const readStatus = async (ctx: Context) => ({
  sources: await readSourceAges(ctx),
  queue: await readQueueStates(ctx.db),
});

export const checkProviders = (ctx: Context) =>
  Promise.all(
    ctx.features
      .flatMap((feature) => feature.providerChecks ?? [])
      .map(async ({ provider, run }) => {
        const start = performance.now();
        const outcome = await run(ctx).then(
          (detail) => ({ ok: true, detail }),
          (error: unknown) => ({ ok: false, detail: messageOf(error) }),
        );
        return { provider, ...outcome, ms: Math.round(performance.now() - start) };
      }),
  );
