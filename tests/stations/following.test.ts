import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../../core/clock';
import { hourlyObservationsNear } from '../../server/forecast/hourly';
import { fetchObservations } from '../../server/providers/metar/client';
import { stations } from '../../server/stations';
import { chooseStation, stationOf } from '../../server/stations/choice';
import { backfillJob, observeJob, retentionJob, rollCallJob } from '../../server/stations/jobs';
import { followedStations, saveRollCall, saveStations } from '../../server/stations/store';
import { startBackend } from '../support/backend';

const station = (id: string, values = {}) => ({
  ...{ id, name: id, lat: 47, lon: 11, elevationM: 600, country: null, silentHours: 0 },
  ...values,
});

describe('choosing a station', () => {
  const chosen = (...candidates) => chooseStation(candidates, station('here'))?.station.id;

  test('one in the valley 22 km off beats one on the summit above', () => {
    expect(chosen(station('summit', { elevationM: 1200 }), station('valley', { lat: 47.2 }))).toBe(
      'valley',
    );
  });

  test('one that reports all night beats a nearer one that closes', () => {
    expect(chosen(station('small', { silentHours: 10 }), station('large', { lat: 47.1 }))).toBe(
      'large',
    );
  });

  test('none is better than one 110 km off', () => {
    expect(chosen(station('far', { lat: 48 }))).toBeUndefined();
  });
});

describe('following stations', () => {
  let backend, user, override;
  const knownHours = async (days: number) => {
    const now = backend.clock.now();
    const { fields } = await hourlyObservationsNear(
      backend.ctx.db,
      user.place,
      now - days * DAY,
      now,
    );
    return fields.temp.filter(Number.isFinite).length;
  };

  beforeAll(async () => {
    backend = await startBackend({ answer: (request) => override?.(request) });
    user = await backend.signUp([{ name: 'Denver', lat: 39.74, lon: -104.98 }]);
    await backend.runJob(rollCallJob);
    await backend.drain(backfillJob);
  });
  afterAll(() => backend.close());

  test('only the station of a place is followed, with 14 days of its past', async () => {
    const followed = await followedStations(backend.ctx.db, backend.clock.now());
    expect(followed.map(({ name }) => name)).toEqual(['Denver Airfield']);
    expect(await knownHours(14)).toBe(14 * 24 + 1);
  });

  test('saving a place follows its station, without waiting for the provider', async () => {
    const before = backend.providerRequests.length;
    await user.post('/places', { lat: 48.21, lon: 16.37 });
    expect(await followedStations(backend.ctx.db, backend.clock.now())).toHaveLength(2);
    expect(backend.providerRequests).toHaveLength(before);
    await backend.drain(backfillJob);
  });

  test('new hours of all stations come in one request, and join the stored ones', async () => {
    backend.clock.advance(HOUR);
    const before = backend.providerRequests.length;
    await backend.runJob(observeJob);
    expect(backend.providerRequests).toHaveLength(before + 1);
    expect(await knownHours(1)).toBe(25);
  });

  test('the provider check and the status read the real clients and tables', async () => {
    expect(await stations.providerChecks[0].run(backend.ctx)).toMatch(/stations are reporting/);
    const ages = (await stations.status(backend.ctx)).map(
      ({ newestAt }) => backend.clock.now() - newestAt,
    );
    expect(ages).toEqual([77 * 60_000, 0]);
  });

  test.each([
    [() => new Response('', { status: 429 }), /HTTP 429/],
    [() => new Response('', { status: 503 }), /HTTP 503/],
    [() => new Response('<html>Busy</html>'), /HTML page/],
    [() => new Response('[{"icaoId":'), /metar: .*cut short/],
  ])('a failing provider is named, and the stored hours stay (%#)', async (answer, cause) => {
    override = answer;
    await expect(backend.runJob(observeJob)).rejects.toThrow(cause);
    await expect(backend.runJob(rollCallJob)).rejects.toThrow(/aviationweather/);
    override = undefined;
    expect(await knownHours(1)).toBe(25);
  });

  test('after an outage of hours the stations catch up in one request', async () => {
    backend.clock.advance(5 * HOUR);
    const before = backend.providerRequests.length;
    await backend.runJob(observeJob);
    await backend.drain(backfillJob);
    expect(backend.providerRequests).toHaveLength(before + 1);
    expect(await knownHours(1)).toBe(25);
  });

  test('after an outage of days the station is kept and the gap is filled', async () => {
    backend.clock.advance(4 * DAY);
    expect(await knownHours(3)).toBe(0);
    await backend.runJob(observeJob);
    await backend.drain(backfillJob);
    expect(await knownHours(6)).toBe(6 * 24 + 1);
  });

  test('an answer cut at 400 records is asked for again in halves', async () => {
    override = ({ url: { searchParams } }) => {
      const end = Date.parse(searchParams.get('date')) / 1000;
      const everyFiveMinutes = (icaoId) =>
        Array.from({ length: searchParams.get('hours') * 12 }, (_, i) => ({
          icaoId,
          obsTime: end - 300 * i,
          temp: 5,
        }));
      return Response.json(
        searchParams.get('ids').split(',').flatMap(everyFiveMinutes).slice(0, 399),
      );
    };
    const now = backend.clock.now();
    const hours = await fetchObservations(backend.ctx, ['KAAA', 'KBBB'], now - 60 * HOUR, now);
    override = undefined;
    expect(hours).toHaveLength(2 * 60);
  });

  test('a station with nothing to say is no failure', async () => {
    const now = backend.clock.now();
    expect(await fetchObservations(backend.ctx, ['NONE'], now - HOUR, now)).toEqual([]);
  });

  test('a silent station gives way to the next, across the date line too', async () => {
    const { db } = backend.ctx;
    const now = backend.clock.now();
    const island = { lat: -16.8, lon: 179.99, elevationM: 600 };
    await saveStations(db, [station('NEAR', island), station('NEXT', { ...island, lon: -179.8 })]);
    await saveRollCall(db, new Map(Object.entries({ NEAR: now, NEXT: now })), now);
    expect((await stationOf(db, island)).station.id).toBe('NEAR');
    await saveRollCall(db, new Map([['NEXT', now + 3 * DAY]]), now + 3 * DAY);
    expect((await stationOf(db, island)).station.id).toBe('NEXT');
  });

  test('stations are let go, and old observations deleted, once no paying user is near', async () => {
    backend.clock.advance(47 * DAY);
    await backend.runJob(rollCallJob);
    await backend.runJob(retentionJob);
    expect(await followedStations(backend.ctx.db, backend.clock.now())).toEqual([]);
    expect(await backend.ctx.db.rows('select 1 from observations')).toEqual([]);
  });
});
