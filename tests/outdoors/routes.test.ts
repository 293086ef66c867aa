import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { DAY, MINUTE } from '../../core/clock';
import type { Answer } from '../../dev/server/devFeature';
import { outdoors } from '../../server/outdoors';
import { refreshFeed, tendFeeds } from '../../server/outdoors/jobs';
import { startBackend, TEST_NOW, type TestBackend, type TestUser } from '../support/backend';
import { BOSTON, DENVER, settledTab, VIENNA } from './tabs';

let backend: TestBackend;
let user: TestUser;
let override: Answer | undefined;
const tab = (name, options?) => settledTab(backend, user, name, options);
const replyTo = (path: RegExp, body: string, status = 200) => {
  override = ({ url }) => (path.test(url.href) ? new Response(body, { status }) : undefined);
};

/** Moves the clock, and signs up anew so that the trial has not ended. */
async function after(span: number) {
  backend.clock.advance(span);
  user = await backend.signUp([BOSTON]);
}

beforeAll(async () => {
  backend = await startBackend({ answer: (request) => override?.(request) });
  user = await backend.signUp([BOSTON, DENVER, VIENNA]);
});
afterEach(() => void (override = undefined));
afterAll(() => backend.close());

test('many users asking at once cause one request for each file', async () => {
  const neighbours = await Promise.all(
    [0.01, 0.02, 0.03].map((step) => backend.signUp([{ ...BOSTON, lon: BOSTON.lon - step }])),
  );
  for (let round = 0; round < 3; round++) {
    await Promise.all(
      neighbours.flatMap((each) => [1, 2, 3].map(() => each.get(`/places/${each.place.id}/ocean`))),
    );
    await backend.drain(refreshFeed);
  }
  expect(backend.providerRequests).toHaveLength(7);
  expect(new Set(backend.providerRequests).size).toBe(7);
});

test('tides name their station and datum, in the place’s time', async () => {
  const { tideStations, tides, buoys, waves, water, waterNormalsC } = await tab('ocean');
  expect(tideStations.data.shown).toMatchObject({ name: 'Boston Harbor, MA', distanceKm: 1.4 });
  expect(tides.data).toMatchObject({ datum: 'MLLW', isApproximate: false });
  expect(tides.data.days.map(({ date }) => date.slice(8))).toEqual([
    '20',
    '21',
    '22',
    '23',
    '24',
    '25',
    '26',
  ]);
  for (const { date, turns, heightsM } of tides.data.days) {
    expect(turns.length).toBeGreaterThan(2);
    for (const { time } of turns) expect(time).toMatch(new RegExp(`^${date}T.*-04:00$`));
    expect(heightsM).not.toContain(null);
  }
  expect(buoys.data.options[0]).toMatchObject({ name: 'Boston Pier, MA', hasWaves: false });
  expect(buoys.data.shown.name).toBe('Boston Approach, MA');
  expect([waves.data.heightM.time, water.data.tempC.time]).toEqual(
    Array(2).fill('2026-05-20T11:00:00-04:00'),
  );
  expect(waterNormalsC.data).toHaveLength(12);
});

test('sky and tides step to any day, also one of 25 hours at a month’s turn', async () => {
  const { days } = (await tab('ocean', { date: '2026-10-31' })).tides.data;
  expect(days.map(({ heightsM }) => heightsM.filter((height) => height !== null).length)).toEqual([
    97, 101, 97, 97, 97, 97, 97,
  ]);
  expect((await tab('astronomy', { date: '2040-01-01' })).days[0].sun.rise).toMatch(
    /^2040-01-01T07:1\d:00-05:00$/,
  );
  for (const date of ['2026-02-30', '1800-01-01', 'tomorrow']) {
    expect((await user.get(`/places/${user.place.id}/ocean?date=${date}`)).body.detail).toContain(
      'Give a date',
    );
  }
});

test('Denver has no coast, and Vienna no US source', async () => {
  const nothing = { data: null, state: 'current' };
  const [, denver, vienna] = user.places;
  expect(await tab('ocean', { place: denver })).toMatchObject({
    tideStations: nothing,
    tides: nothing,
    buoys: nothing,
    waterNormalsC: nothing,
  });
  expect(await tab('reservoirs', { place: vienna })).toMatchObject({ projects: nothing });
  expect(await tab('seasonal', { place: vienna })).toMatchObject({ seasons: nothing });
  const seasons = (await tab('seasonal', { place: denver })).seasons.data;
  expect([seasons.length, seasons[0].from, seasons[12].from]).toEqual([
    13,
    '2026-06-01',
    '2027-06-01',
  ]);
});

test.for([
  ['tide', 'ocean', 'tideStations'],
  ['buoy', 'ocean', 'buoys'],
  ['reservoir', 'reservoirs', 'projects'],
])('a chosen %s station is kept, for that place alone', async ([kind, name, part]) => {
  const path = `/places/${user.place.id}/stations/${kind}`;
  const { options, shown } = (await tab(name))[part].data;
  await user.put(path, { stationId: options[2].id });
  expect((await user.put(path, { stationId: 'elsewhere' })).status).toBe(422);
  const chosen = await tab(name);
  expect(chosen[part].data).toMatchObject({ shown: { id: options[2].id }, isChosen: true });
  if (kind === 'tide')
    expect(chosen.tides).toMatchObject({ state: 'current', data: { isApproximate: true } });
  expect((await user.get('/account/export')).body.stationChoices).toEqual([
    { placeId: user.place.id, kind, stationId: options[2].id },
  ]);

  const neighbour = await backend.signUp([BOSTON]);
  expect((await neighbour.put(path, { stationId: null })).status).toBe(404);
  expect((await settledTab(backend, neighbour, name as never))[part].data.shown.id).toBe(shown.id);
  await user.put(path, { stationId: null });
  expect((await tab(name))[part].data).toMatchObject({ shown: { id: shown.id }, isChosen: false });
});

test('every provider check makes its request', async () => {
  for (const check of outdoors.providerChecks)
    expect(await check.run(backend.ctx)).toMatch(/^[1-9]/);
});

test('an empty series or a changed list leaves a reservoir’s last readings, with their time', async () => {
  const { projects, trends } = await tab('reservoirs');
  expect(Object.keys(trends.data)).toEqual(['elevation', 'storage', 'release', 'inflow']);
  await after(2 * DAY);
  replyTo(/usace/, '{"unit":"ft","values":[]}');
  const later = await tab('reservoirs');
  expect(later.projects).toEqual({ ...projects, state: 'failed' });
  const { values } = later.trends.data.elevation;
  expect([values.at(-30) > 0, values.at(-20), values.at(-1)]).toEqual([true, null, null]);
});

test('an error inside an HTTP 200 keeps the last good tides, spares the rest, and heals', async () => {
  const date = '2026-05-20';
  const { tides } = await tab('ocean', { date });
  await after(31 * DAY);
  replyTo(/datagetter/, '{"error":{"message":"No Predictions data was found."}}');
  const broken = await tab('ocean', { date });
  expect(broken.tides).toEqual({
    data: tides.data,
    fetchedAt: new Date(TEST_NOW).toISOString(),
    state: 'failed',
  });
  expect([broken.waves.state, (await tab('astronomy')).kp.state]).toEqual(['current', 'current']);

  override = undefined;
  await backend.runJob(tendFeeds);
  await backend.drain(refreshFeed);
  expect((await tab('ocean', { date })).tides.state).toBe('current');
});

test('a buoy that is silent for months gives its readings their own time, and no trend', async () => {
  await after(DAY);
  replyTo(
    /realtime2/,
    '#YY MM DD hh mm WVHT DPD WTMP\n2026 02 01 12 00 4.2 MM 3.0\n2026 01 20 12 00 1.0 9 3.5',
  );
  const { waves } = await tab('ocean');
  expect(waves.data).toMatchObject({
    heightM: { value: 4.2, time: '2026-02-01T07:00:00-05:00' },
    periodS: null,
  });
  expect(new Set(waves.data.heightsM.values)).toEqual(new Set([null]));
});

test('files that nobody reads are deleted, and with no worker the sun still shows', async () => {
  await after(61 * DAY);
  await backend.runJob(tendFeeds);
  expect(await backend.ctx.db.rows('select key from outdoor_feeds')).toEqual([]);
  const ask = async () => (await user.get(`/places/${user.place.id}/astronomy`)).body;
  expect(await ask()).toMatchObject({ days: { length: 3 }, kp: { data: null, state: 'fetching' } });
  backend.clock.advance(2 * MINUTE);
  expect((await ask()).kp.state).toBe('failed');
  expect(await outdoors.status(backend.ctx)).toContainEqual(
    expect.objectContaining({ source: 'SWPC Kp', newestAt: null }),
  );
});
