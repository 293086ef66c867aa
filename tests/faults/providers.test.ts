import { createHash } from 'node:crypto';
import type { RequestListener } from 'node:http';
import { expect, test } from 'vitest';
import { checkProviders } from '../../server/operations/status';
import { ALL_IS_WELL, startWorkingDay } from './workingDay';

const NOISE = createHash('shake256', { outputLength: 3000 }).update('seed').digest();

const FAULTS: Record<string, RequestListener> = {
  hang: () => {},
  'hang up': (req) => req.socket.destroy(),
  fail: (_req, res) => res.writeHead(503).end(),
  'send a page': (_req, res) => res.end('<!doctype html><h1>Down for maintenance</h1>'),
  'send noise': (_req, res) => res.end(NOISE),
  'send other JSON': (_req, res) => res.end('{"message":"moved"}'),
};

test('while every provider misbehaves nothing wrong is shown, and then all recovers', async () => {
  const { backend, providers, whatTheUserSees, workOneRound, workUntilWell } =
    await startWorkingDay();
  const { ctx } = backend;
  const patience = ctx.settings.PROVIDER_TIMEOUT_MS;
  const checksThat = async (pass: boolean) =>
    (await checkProviders(ctx)).filter(({ ok }) => ok === pass).map(({ provider }) => provider);

  for (const [fault, answer] of Object.entries(FAULTS)) {
    providers.misbehave(answer);
    ctx.settings.PROVIDER_TIMEOUT_MS = fault === 'hang' ? 50 : patience;
    const failures = await workOneRound();
    // A slip of ours would show as one of these, rather than as a failure of the source.
    expect(
      failures.filter((error) => error instanceof TypeError || 'routine' in error),
      fault,
    ).toEqual([]);

    const seen = await whatTheUserSees();
    for (const [part, well] of Object.entries(ALL_IS_WELL)) {
      expect.soft(seen[part], `${part} while providers ${fault}`).not.toEqual(well);
    }
    // No cloud model is set, so its check makes no request.
    expect.soft(await checksThat(true), fault).toEqual(['Cloud language model']);
  }
  expect(backend.logs.filter((line) => line.includes('A request failed'))).toEqual([]);

  providers.misbehave();
  expect(await workUntilWell()).toEqual([]);
  expect(await whatTheUserSees()).toEqual(ALL_IS_WELL);
  // Sample weather has no terrain to download.
  expect(await checksThat(false)).toEqual(['Terrain Tiles']);
}, 900_000);
