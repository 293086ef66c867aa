import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getAccuracy } from '../../core/api/accuracy';
import { DAY, HOUR, MINUTE } from '../../core/clock';
import { freezeJob, retentionJob } from '../../server/accuracy/jobs';
import { scoreStation } from '../../server/accuracy/scoreStation';
import { readOfficial, stationsToScore } from '../../server/accuracy/store';
import { saveObservations } from '../../server/stations/observations';
import { markFetched, saveStations } from '../../server/stations/store';
import { startBackend } from '../support/backend';
import { followSince } from './station';

let backend, user, norman, nws;

beforeAll(async () => {
  backend = await startBackend({ answer: ({ url }) => nws?.(url.pathname) });
  user = await backend.signUp([
    { name: 'Norman', lat: 35.22, lon: -97.44 },
    { name: 'Vienna', lat: 48.21, lon: 16.37 },
    { name: 'Denver', lat: 39.74, lon: -104.98 },
    { name: 'At sea', lat: -40, lon: -130 },
  ]);
  norman = await followSince(backend, user.places[0], { id: 'KOUN', days: 8 });
  await followSince(backend, user.places[1], { id: 'LOWW', days: 4, country: 'AT' });
  await followSince(backend, user.places[2], { id: 'KDEN', days: 2 });
});
afterAll(() => backend.close());

const accuracyOf = async (place: number) =>
  getAccuracy.reply.parse((await user.get(`/places/${user.places[place].id}/accuracy`)).body);

describe('the route', () => {
  test('gives both forecasts’ errors for each field and window', async () => {
    const { station, stats, days } = await accuracyOf(0);
    expect([station, days]).toEqual([{ id: 'KOUN', name: 'Norman Airport', distanceKm: 2.2 }, 8]);
    expect(stats.map(({ field, window }) => `${field} ${window}`)).toEqual([
      'temp 7d',
      'temp 30d',
      'precip 7d',
      'precip 30d',
    ]);
    for (const stat of stats)
      expect([stat.appMae, stat.officialMae, stat.verdict]).not.toContain(null);
  });

  test('outside the US gives ours beside the raw models', async () => {
    const { hasOfficial, stats } = await accuracyOf(1);
    expect([hasOfficial, stats[0].officialMae]).toEqual([false, null]);
    expect(stats[0].models.map(({ model }) => model)).toContain('ICON');
  });

  test('hides the errors of two days, and says when there is no station', async () => {
    expect(await accuracyOf(2)).toMatchObject({ days: 2, stats: Array(4).fill({ appMae: null }) });
    expect(await accuracyOf(3)).toMatchObject({ station: null, stats: [] });
  });

  test('does not answer for another user’s place', async () => {
    const other = await backend.signUp([]);
    expect((await other.get(`/places/${user.place.id}/accuracy`)).status).toBe(404);
  });
});

test('days with a stuck or absurd thermometer are left out of the scores', async () => {
  const before = (await accuracyOf(0)).stats[0];
  const midnight = Date.parse('2026-05-18T05:00Z');
  const faulty = Array.from({ length: 48 }, (_, hour) => ({
    stationId: 'KOUN',
    field: 'temp',
    time: midnight + hour * HOUR,
    value: hour < 24 ? 19 : 60,
  }));
  await saveObservations(backend.ctx.db, faulty);
  await scoreStation(backend.ctx.db, norman, backend.clock.now());
  expect((await accuracyOf(0)).stats[0].byDay).toEqual(before.byDay.slice(0, 5));
});

test('a station is scored again once the next day’s observations are in', async () => {
  const { db } = backend.ctx;
  const tomorrow = backend.clock.now() + DAY;
  expect(await stationsToScore(db, tomorrow)).toEqual([]);
  await markFetched(db, ['KOUN'], tomorrow);
  expect(await stationsToScore(db, tomorrow)).toMatchObject([{ id: 'KOUN' }]);
});

describe('the official forecast', () => {
  const problem = (type, status) =>
    Response.json({ type: `https://api.weather.gov/problems/${type}` }, { status });
  const isFrozen = async (issuedAt) => (await readOfficial(backend.ctx.db, 'KOUN')).has(issuedAt);

  async function issue() {
    backend.clock.advance(12 * HOUR);
    await backend.ctx.db.run(`update stations set issued_at = $1 where id <> 'KDEN'`, [
      new Date(backend.clock.now()),
    ]);
    return backend.clock.now();
  }

  /** Gives the kinds of request that the job made. */
  async function freeze(answer?) {
    nws = answer;
    backend.providerRequests.length = 0;
    await backend.runJob(freezeJob);
    return backend.providerRequests.map((url) => url.split('/')[3]);
  }

  test('is frozen once beside each issue, with one look-up of the cell', async () => {
    const issuedAt = await issue();
    expect(await freeze()).toEqual(['points', 'gridpoints']);
    expect(await isFrozen(issuedAt)).toBe(true);
    expect(await freeze()).toEqual([]);
    await issue();
    expect(await freeze()).toEqual(['gridpoints']);
  });

  test('is tried again after an error, but not once it would be newer than ours', async () => {
    for (const [wait, frozen] of [
      [10 * MINUTE, true],
      [HOUR, false],
    ]) {
      const issuedAt = await issue();
      await freeze(() => problem('UnexpectedProblem', 500));
      expect(backend.logs.at(-1)).toMatch(/KOUN.*HTTP 500.*No official forecast/);
      backend.clock.advance(wait);
      await freeze();
      expect(await isFrozen(issuedAt)).toBe(frozen);
    }
  });

  test('is refused when days old', async () => {
    const issuedAt = await issue();
    await freeze(() => Response.json({ properties: { updateTime: '2026-05-01T00:00:00+00:00' } }));
    expect(await isFrozen(issuedAt)).toBe(false);
  });

  test('has its cell looked up again after a 404, and is left alone where there is none', async () => {
    await issue();
    await freeze(() => problem('NotFound', 404));
    expect(await freeze(() => problem('InvalidPoint', 404))).toEqual(['points']);
    expect(await freeze()).toEqual([]);
  });

  test('is not asked for at every station once the NWS refuses', async () => {
    const others = Array.from({ length: 20 }, (_, i) => ({ ...norman, id: `K${100 + i}` }));
    await saveStations(backend.ctx.db, others);
    await issue();
    expect(await freeze(() => new Response('', { status: 403 }))).toHaveLength(4);
  });

  test('is deleted with the issues that it stood beside', async () => {
    backend.clock.advance(41 * DAY);
    await backend.runJob(retentionJob);
    expect((await readOfficial(backend.ctx.db, 'KOUN')).size).toBe(0);
  });
});
