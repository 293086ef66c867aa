import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { gribParts, packSimply } from '../../dev/sample/models/gribWriter';
import { readGlm } from '../../server/formats/glm';
import { readMessages } from '../../server/formats/grib2/messages';
import { decodeValues } from '../../server/formats/grib2/values';
import { readCells } from '../../server/models/cells';
import { cellAt, positionOf } from '../../core/models/grid';
import { readGribFile, summarise } from '../../server/models/inspect';
import { rectangularSource } from '../../server/models/layout';
import { readModelSeries } from '../../server/models/read';
import { listBlocks } from '../../server/models/store';
import { WEATHER_MODELS } from '../../server/providers/models/registry';
import { runOps } from '../support/ops';
import { readSample, readSampleJson, samplePath } from '../support/samples';
import { expectNoSeam, expectTaps } from './mapChecks';
import { expected, recorded, startOnRecordings } from './modelRecordings';

const places = Object.entries(expected.places);
const KELVIN = 273.15;

it.each(Object.keys(expected.files).filter((name) => name.includes('.grib2')))(
  'decodes %s as ecCodes does',
  async (name) => {
    const messages = readMessages(await readGribFile(samplePath('models', name)));
    expect(messages).toHaveLength(expected.files[name].length);
    for (const [i, message] of messages.entries()) {
      const { stats, at, points, referenceTime, validTime } = expected.files[name][i];
      const values = await decodeValues(message);
      const slack = 1e-6 * Math.max(Math.abs(stats.min), Math.abs(stats.max));
      const agree = (ours, theirs) =>
        theirs === null
          ? expect(ours ?? NaN).toBeNaN()
          : expect(Math.abs(ours - theirs)).toBeLessThanOrEqual(slack);
      const summary = summarise(values);
      expect([message.runTime, message.validTime]).toEqual(
        [referenceTime, validTime].map(Date.parse),
      );
      expect(summary.missing).toBe(stats.missing);
      for (const key of ['min', 'max', 'mean']) agree(summary[key], stats[key]);
      for (const [index, value] of Object.entries(at)) agree(values[index], value);
      if (!points) continue;
      const { grid, indexOf } = rectangularSource(message.grid);
      for (const [place, point] of places) {
        const cell = cellAt(grid, positionOf(grid, point));
        expect(cell && indexOf(cell.column, cell.row), place).toBe(points[place]?.index ?? null);
      }
    }
  },
);

it('refuses a JPEG 2000 image that is corrupt, and decodes the next one', async () => {
  const { bytes, stats } = recorded('gdps_2026060200_000_AirTemp2m');
  const [broken] = readMessages(Buffer.from(bytes));
  broken.data.bytes.fill(0, 20, 200);
  await expect(decodeValues(broken)).rejects.toThrow('JPEG 2000 data is corrupt');
  expect(summarise(await decodeValues(readMessages(bytes)[0])).mean).toBeCloseTo(stats.mean, 3);
});

it.each([
  ['GFS', 0, 'gfs.t00z.pgrb2.0p25.f000.idx', []],
  ['GFS', 7, 'gfs.t00z.pgrb2.0p25.f007.idx', []],
  ['HRRR', 0, 'hrrr.t00z.wrfsfcf00.grib2.idx', []],
  ['HRRR', 8, 'hrrr.t00z.wrfsfcf08.grib2.idx', []],
  ['HRRR', 24, 'hrrr.t00z.wrfsfcf24.grib2.idx', []],
  // From before IFS's cloud cover was published.
  ['ECMWF', 0, 'ifs_20250114000000-0h-oper-fc.index', ['tcc']],
  ['AIFS', 6, 'aifs_20250301000000-6h-oper-fc.index', []],
])('finds what %s needs at step %i in its real index', (id, step, name, absent) => {
  const files = [
    ...WEATHER_MODELS[id].files(0, step),
    ...(step ? [] : WEATHER_MODELS[id].surface(0)),
  ];
  const ranges = files[0].index.parse(readSample('models', name).toString());
  expect(
    files.flatMap(({ names }) => Object.values(names)).filter((each) => !ranges.has(each)),
  ).toEqual(absent);
});

describe('from a local server, through the real client, into PostgreSQL and onto the map', () => {
  let backend, user;
  beforeAll(async () => {
    backend = await startOnRecordings();
    user = await backend.signUp();
  });
  afterAll(() => backend.close());
  const tempAt = async (point) =>
    (await readModelSeries(backend.ctx.db, point, backend.clock.now()))[0]?.temp[0];

  async function expectTemperatures({ points }) {
    for (const [place, point] of places) {
      const temp = await tempAt(point);
      if (points[place])
        expect(Math.abs(temp + KELVIN - points[place].value), place).toBeLessThan(0.0501);
      else expect(temp, place).toBeUndefined();
    }
  }

  it.each([
    ['GFS', 'gfs_2025120100_f000_tmp2m'],
    ['HRRR', 'hrrr_2023072206_f01_tmpsfc'],
    ['ECMWF', 'ifs_2026063000_0h_2t'],
    ['AIFS', 'aifs_2026031012_0h_t500'],
    ['GDPS', 'gdps_2026060200_000_AirTemp2m'],
    ['NBM', 'nbm_2025090100_f001_tmp2m'],
  ])('%s temperatures read back at eight places', async (id, name) => {
    await backend.ingest(id, { temp: recorded(name) });
    await expectTemperatures(recorded(name));
    if (WEATHER_MODELS[id].mapHours) await expectTaps(user, 'temp', recorded(name), -KELVIN);
    if (id === 'GFS') await expectNoSeam(user);
  });

  it('asks for the very bytes that the real IFS index points to', async () => {
    const temp = recorded('ifs_2025011400_0h_2t');
    const index = readSample('models', 'ifs_20250114000000-0h-oper-fc.index').toString();
    const { _offset } = JSON.parse(index.split('\n').find((line) => line.includes('"2t"')));
    await backend.ingest('ECMWF', { temp }, (url, range) => {
      if (url.href.endsWith('.index')) return new Response(index);
      const isRight = range === `bytes=${_offset}-${_offset + temp.length - 1}`;
      return new Response(isRight ? temp.bytes : '', { status: isRight ? 206 : 404 });
    });
    await expectTemperatures(temp);
  });

  it.each([
    ['HRRR', recorded('hrrr_2020121400_f12_apcp', 1), 1, 1],
    ['ECMWF', recorded('ifs_2026071612_24h_tp'), 24, 1000],
  ])(
    '%s precipitation reads back in millimetres, with its window',
    async (id, precip, hours, toMm) => {
      await backend.ingest(id, { precip });
      if (WEATHER_MODELS[id].mapHours) await expectTaps(user, 'precip', precip);
      const blocks = await listBlocks(backend.ctx.db);
      for (const [place, point] of places.filter(([name]) => precip.points[name])) {
        const cell = cellAt(blocks[0].grid, positionOf(blocks[0].grid, point));
        const [[reading]] = await readCells(backend.ctx.db, [{ blocks, cell }]);
        expect(reading.precipHours).toBe(hours);
        expect(Math.abs(reading.value('precip') - precip.points[place].value * toMm)).toBeLessThan(
          0.0251,
        );
      }
    },
  );

  it('ICON reads back at its cells, given made-up centres, as no recording has the real ones', async () => {
    const temp = recorded('icon_2023102000_001_T_2M.REPACKED-ccsds');
    const [{ grid, runTime, pointCount }] = readMessages(temp.bytes);
    const centre = (i) => ({
      lat: i === 1 ? 89 : Math.floor(i / 2880) / 8 - 64,
      lon: (i % 2880) / 8,
    });
    const centres = (parameter, key) => {
      const values = new Float32Array(pointCount).map((_, i) => centre(i)[key]);
      return {
        bytes: Buffer.concat(gribParts({ parameter, runTime, step: 0, grid }, packSimply(values))),
      };
    };
    await backend.ingest('ICON', {
      temp,
      cellLat: centres('0/191/1', 'lat'),
      cellLon: centres('0/191/2', 'lon'),
    });
    for (const [cell, kelvin] of Object.entries(temp.at)) {
      expect(Math.abs((await tempAt(centre(Number(cell)))) + KELVIN - kelvin)).toBeLessThan(0.0501);
    }
  });

  it('ops inspect grib prints each message, or one line on what is wrong', async () => {
    const name = 'gfs_2026060512_f023_missing.grib2';
    const { stats } = expected.files[name][0];
    expect(
      await backend.ops('inspect', 'grib', samplePath('models', name), '--repeat', '2'),
    ).toMatchObject([
      {
        count: 1038240,
        missing: stats.missing,
        mean: expect.closeTo(stats.mean, 3),
        decodeMs: expect.any(Number),
      },
    ]);
    await expect(
      backend.ops('inspect', 'grib', samplePath('models', 'SOURCES.md')),
    ).rejects.toThrow('Not a GRIB file');
  });
});

const more = readSampleJson('more-data', 'expected.json');
const lightningFiles = Object.entries(more).filter(([name]) => name.startsWith('glm/'));

it.each(lightningFiles)('ops inspect glm gives the flashes of %s', async (name, facts) => {
  const flashes = await runOps(['inspect', 'glm', samplePath('more-data', name)]);
  expect(flashes).toHaveLength(facts.flashes);
  for (const { index, lat, lon, secondsAfterStart } of facts.someFlashes ?? []) {
    expect(flashes[index]).toMatchObject({ lat, lon });
    expect((Date.parse(flashes[index].time) - Date.parse(facts.start)) / 1000).toBeCloseTo(
      secondsAfterStart,
      2,
    );
  }
  await expect(readGlm(readSample('more-data', name).subarray(0, 50_000))).rejects.toThrow(
    'cut short',
  );
});
