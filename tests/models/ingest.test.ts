import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { HOUR } from '../../core/clock';
import { sum } from '../../core/numbers';
import { MODELS } from '../../core/weather';
import { atmosphereAt } from '../../dev/sample/atmosphere';
import { answerForModels } from '../../dev/sample/models/answer';
import { shownRuns } from '../../server/maps/runs';
import { dropUnusedRuns, ingestModel } from '../../server/models/ingest';
import { ingestModelJob, pollModelsJob } from '../../server/models/jobs';
import {
  expectedModels,
  modelsStamp,
  readIsothermHeights,
  readModelSeries,
  readModelSeriesAt,
} from '../../server/models/read';
import { describeDailyTraffic } from '../../server/models/schedule';
import { listBlocks, listShelves } from '../../server/models/store';
import { aifs } from '../../server/providers/models/aifs';
import { gfs } from '../../server/providers/models/gfs';
import { stepsFrom } from '../../server/providers/models/model';
import { startBackend, TEST_NOW } from '../support/backend';
import { copySampleModels } from '../support/modelSnapshot';

/** A grid point of every sample world grid. */
const NEW_ORLEANS = { lat: 30, lon: -90 };
const seriesAt = (backend, point = NEW_ORLEANS) =>
  readModelSeries(backend.ctx.db, point, backend.clock.now());

describe('all seven models', () => {
  let backend;
  beforeAll(async () => {
    backend = await startBackend();
    await copySampleModels(backend.ctx);
  });
  afterAll(() => backend.close());

  it.each(MODELS)('%s reads back the atmosphere that it was made from', async (model) => {
    const series = (await seriesAt(backend)).find((each) => each.model === model);
    const { runTime, times } = series;
    const air = times.map((time) =>
      atmosphereAt(time, { model, runTime })(30, -90, series.groundM),
    );
    const reach = runTime + (model === 'HRRR' ? 18 : 120) * HOUR;
    const own = [...times.keys()].filter((i) => times[i - 1] >= runTime && times[i] <= reach);
    const slack = ['HRRR', 'NBM', 'ICON'].includes(model) ? 50 : 1;
    for (const field of ['temp', 'dewPoint', 'windU', 'windV']) {
      expect(Math.max(...own.map((i) => Math.abs(series[field][i] - air[i][field])))).toBeLessThan(
        0.06 * slack,
      );
    }
    const fallen = sum(
      own.map(
        (i) => ((air[i - 1].precip + air[i].precip) / 2) * ((times[i] - times[i - 1]) / HOUR),
      ),
    );
    expect(series.precip.slice(1)).not.toContain(null);
    expect(Math.abs(sum(own.map((i) => series.precip[i])) - fallen)).toBeLessThan(0.2 * slack);
  });

  it('keeps the reach of the long run before a short one, and the hours that have passed', async () => {
    const [world, hourly, european] = await seriesAt(backend);
    expect(hourly.runTime).toBe(Date.parse('2026-05-20T14:00Z'));
    expect(hourly.times.at(-1)).toBe(Date.parse('2026-05-20T12:00Z') + 48 * HOUR);
    expect(european.runTime).toBe(Date.parse('2026-05-20T06:00Z'));
    expect(european.times.at(-1)).toBe(Date.parse('2026-05-20T00:00Z') + 360 * HOUR);
    expect(world.times[0]).toBeLessThan(backend.clock.now() - 24 * HOUR);
  });

  it('leaves regional models out where they do not reach, for one point or many', async () => {
    const points = [
      NEW_ORLEANS,
      { lat: 51.5, lon: 0 },
      { lat: -90, lon: 180 },
      { lat: 90, lon: -180 },
    ];
    const counts = new Map();
    for await (const [point, series] of readModelSeriesAt(
      backend.ctx.db,
      points,
      backend.clock.now(),
    )) {
      expect(series).toEqual(await seriesAt(backend, point));
      expect(expectedModels(backend.ctx.settings, point)).toHaveLength(series.length);
      counts.set(point, series.length);
    }
    expect(points.map((point) => counts.get(point))).toEqual([7, 5, 5, 5]);
  });

  it('gives the heights for hail from HRRR, else GFS, and none from a distant hour', async () => {
    const heights = (point, hours = 0) =>
      readIsothermHeights(backend.ctx.db, point, backend.clock.now() + hours * HOUR);
    const guam = await heights({ lat: 13.5, lon: 144.8 });
    expect([(await heights(NEW_ORLEANS)).model, guam.model]).toEqual(['HRRR', 'GFS']);
    expect(guam.minus20Km - guam.freezingKm).toBeCloseTo(20 / 6.5, 1);
    expect(await heights(NEW_ORLEANS, 72)).toBeNull();
  });

  it('keeps runs that are days old only until a fresh world model reaches as far', async () => {
    const modelsRead = async () => (await seriesAt(backend)).map(({ model }) => model);
    const fresh = { ...aifs, steps: () => [0, 6, 240] };
    backend.clock.advance(72 * HOUR);
    await ingestModel(backend.ctx, fresh, { carryOn: () => false });
    expect(await modelsRead()).toEqual(MODELS.filter((model) => model !== 'HRRR'));
    await ingestModel(backend.ctx, fresh);
    expect(await modelsRead()).toEqual(['AIFS']);
  });

  it('says what a day downloads', () => {
    expect(describeDailyTraffic(backend.ctx.settings)).toMatch(
      /about \d+\.\d GB a day \(GFS 4\.1, HRRR/,
    );
  });
});

it('keeps only the area and runs that the settings name, through the queue', async () => {
  const backend = await startBackend({
    settings: { MODELS: 'AIFS,HRRR', MODEL_AREA: '-30,170,-10,-170', MODEL_RUN_HOURS: '0' },
  });
  onTestFinished(backend.close);
  await backend.runJob(pollModelsJob);
  await backend.drain(ingestModelJob);
  const runTime = Date.parse('2026-05-20T00:00Z');
  for (const lon of [174, 180, -174]) {
    const [series] = await seriesAt(backend, { lat: -18, lon });
    expect(series.temp[0]).toBeCloseTo(
      atmosphereAt(runTime, { model: 'AIFS', runTime })(-18, lon).temp,
      1,
    );
  }
  expect(await seriesAt(backend)).toEqual([]);
  expect(backend.providerRequests.join()).not.toContain('hrrr');
});

describe('trouble at a provider', () => {
  const model = { ...gfs, steps: () => stepsFrom(0, [1, 20]) };
  const [OLD_RUN, NEW_RUN] = ['06', '12'].map((hour) => Date.parse(`2026-05-20T${hour}:00Z`));
  const isNew = ({ url }) => url.href.includes('20260520/12/');
  let backend, fault, before;
  const ingest = (options?) => ingestModel(backend.ctx, model, options);
  const current = async () => (await seriesAt(backend))[0];
  const spoil = (change) => async (request) => {
    const reply = await answerForModels(request);
    return reply.status === 206
      ? new Response(change(Buffer.from(await reply.arrayBuffer())), { status: 206 })
      : reply;
  };

  beforeAll(async () => {
    const answer = (request) => (isNew(request) ? fault?.(request) : undefined);
    backend = await startBackend({ answer, settings: { MODEL_RUN_HOURS: '6,12' } });
    await ingest();
  });
  afterAll(() => backend.close());
  beforeEach(async () => {
    fault = undefined;
    await backend.ctx.db.run('delete from model_blocks where run_time > $1', [new Date(OLD_RUN)]);
    backend.clock.set(Date.parse(TEST_NOW) + HOUR);
    before = await current();
    backend.logs.length = backend.providerRequests.length = 0;
  });

  it.each([
    ['HTTP 429', () => new Response('', { status: 429 })],
    ['HTTP 503', () => new Response('', { status: 503 })],
    ['an HTML page', () => new Response('<!doctype html><h1>Sign in</h1>')],
    ['not an index', () => new Response('Back soon')],
    ['cut short', spoil((bytes) => bytes.subarray(0, 500))],
    ['does not start with', spoil((bytes) => bytes.subarray(9))],
    ['from the run of 2026-05-19', spoil((bytes) => Object.assign(bytes, { 31: 19 }))],
    [
      'template 5.200',
      spoil((bytes) => Object.assign(bytes, { [bytes.indexOf('\0\0\0\x15\x05', 40) + 10]: 200 })),
    ],
  ])('logs "%s" and keeps the last good run', async (cause, answer) => {
    fault = answer;
    await ingest();
    await dropUnusedRuns(backend.ctx);
    expect(backend.logs.join()).toContain(cause);
    expect(await current()).toEqual(before);
  });

  it('waits for a run until its last step is there', async () => {
    fault = ({ url }) =>
      url.href.includes('f020') ? new Response('', { status: 404 }) : undefined;
    await ingest();
    expect((await current()).runTime).toBe(OLD_RUN);
    expect(backend.providerRequests).toHaveLength(2);
  });

  it('moves to the next mirror, and stays there', async () => {
    fault = ({ url }) =>
      url.host.includes('amazonaws') ? new Response('', { status: 503 }) : undefined;
    await ingest();
    expect((await current()).runTime).toBe(NEW_RUN);
    expect(backend.providerRequests.filter((url) => url.includes('amazonaws'))).toHaveLength(3);
  });

  it('fills a missing hour from the run before, keeps the rain, and fetches the hour later', async () => {
    fault = ({ url }) =>
      url.href.includes('f009') ? new Response('', { status: 404 }) : undefined;
    await ingest();
    const ninth = (series) => series.temp[series.times.indexOf(NEW_RUN + 9 * HOUR)];
    const patched = await current();
    expect(backend.logs.join()).toContain('f009.idx: HTTP 404');
    expect([patched.runTime, ninth(patched)]).toEqual([NEW_RUN, ninth(before)]);

    const mappedTenth = async () =>
      shownRuns(backend.ctx, await listBlocks(backend.ctx.db), 'UTC')[0].hours.find(
        ({ hour }) => hour === 10,
      );
    expect((await mappedTenth()).fields).not.toContain('precip');

    const stamp = await modelsStamp(backend.ctx.db);
    fault = undefined;
    backend.clock.advance(HOUR / 4);
    await ingest();
    expect(ninth(await current())).not.toBe(ninth(before));
    expect(sum((await current()).precip)).toBeCloseTo(sum(patched.precip), 3);
    expect(await modelsStamp(backend.ctx.db)).not.toBe(stamp);
    expect((await mappedTenth()).fields).toContain('precip');
  });

  it('stores the nearest hours first, and resumes after being stopped', async () => {
    const stop = new AbortController();
    fault = ({ url }) => void (url.href.includes('f010') && stop.abort());
    await ingest({ signal: stop.signal });
    expect(await current()).toMatchObject({ runTime: NEW_RUN, times: before.times });

    backend.providerRequests.length = 0;
    await ingest();
    expect((await current()).times.at(-1)).toBe(NEW_RUN + 20 * HOUR);
    expect(backend.providerRequests.filter((url) => /f00[0-6]/.test(url))).toEqual([]);
  });

  it('drops old runs whole, and nothing that a forecast reads', async () => {
    for (const hours of [0, 18, 6, 22]) {
      backend.clock.advance(hours * HOUR);
      await ingest();
    }
    const series = await current();
    await dropUnusedRuns(backend.ctx);
    expect(await current()).toEqual(series);
    expect(
      (await listShelves(backend.ctx.db)).filter((shelf) => /202605(19|20)/.test(shelf)),
    ).toEqual([]);
  });
});
