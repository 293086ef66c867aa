import express from 'express';
import { collectDefaultMetrics, Gauge, register, Registry } from 'prom-client';
import type { Context } from '../platform/context';
import { listen, type Listener } from '../platform/listen';
import { readStatus } from './status';

const JOB_STATES = ['waiting', 'running', 'retrying', 'failedLastHour'] as const;

/** What all processes share, read anew for each scrape. */
async function sharedMetrics(ctx: Context): Promise<Registry> {
  const registry = new Registry();
  const gauge = (name: string, help: string, labelNames: string[] = []) =>
    new Gauge({ name: `skyweft_${name}`, help, labelNames, registers: [registry] });

  const status = await readStatus(ctx).catch(() => undefined);
  gauge('database_up', '1 while PostgreSQL answers.').set(status ? 1 : 0);

  const age = gauge('source_age_seconds', 'Age of a source’s newest data.', ['source']);
  const late = gauge('source_late', '1 when a source is older than it should be.', ['source']);
  for (const { source, state, ageSeconds } of status?.sources ?? []) {
    if (ageSeconds !== null) age.set({ source }, ageSeconds);
    late.set({ source }, Number(state === 'late'));
  }

  const jobs = gauge('jobs', 'Jobs in the queue.', ['job', 'state']);
  const wait = gauge('job_wait_seconds', 'How long the oldest due job has waited.', ['job']);
  for (const { job, longestWaitSeconds, ...counts } of status?.queue ?? []) {
    for (const state of JOB_STATES) jobs.set({ job, state }, counts[state]);
    wait.set({ job }, longestWaitSeconds);
  }
  return registry;
}

/** On a port of its own, so that publishing the API does not publish these. */
export async function serveMetrics(ctx: Context): Promise<Listener | undefined> {
  const { METRICS_PORT, METRICS_HOST } = ctx.settings;
  if (METRICS_PORT === undefined) return undefined;
  const runtime = new Registry();
  collectDefaultMetrics({ register: runtime });

  const app = express().get('/metrics', async (_req, res) => {
    const all = Registry.merge([register, runtime, await sharedMetrics(ctx)]);
    res.type(all.contentType).send(await all.metrics());
  });
  return listen(app, METRICS_PORT, METRICS_HOST);
}
