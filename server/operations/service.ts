import { findCaller } from '../accounts/sessions';
import { serveApi } from '../platform/api';
import type { Context } from '../platform/context';
import { startWorker } from '../platform/worker';
import { serveMetrics } from './metricsServer';

type Stop = () => Promise<void>;

async function withMetrics(ctx: Context, stop: Stop): Promise<Stop> {
  const metrics = await serveMetrics(ctx);
  return async () => {
    await Promise.all([stop(), metrics?.close()]);
    await ctx.close();
  };
}

export async function runApi(ctx: Context): Promise<Stop> {
  for (const feature of ctx.features) await feature.warmUp?.(ctx);
  const api = await serveApi(ctx, findCaller);
  ctx.log.info({ port: api.port }, 'The API is running');
  return withMetrics(ctx, api.close);
}

export async function runWorker(ctx: Context): Promise<Stop> {
  const worker = await startWorker(ctx);
  ctx.log.info('The worker is running');
  return withMetrics(ctx, worker.stop);
}
