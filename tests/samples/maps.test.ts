import { afterAll, beforeAll, expect, it } from 'vitest';
import { MAX_MAP_ZOOM } from '../../core/api/maps';
import { toWorld } from '../../core/mercator';
import { mean } from '../../core/numbers';
import { readGlm } from '../../server/formats/glm';
import { modelValueAt, valueAt } from '../../ui/maps/values';
import { frameAround, runsFor } from '../maps/frames';
import { readSample, readSampleJson, samplePath } from '../support/samples';
import { expected, recorded, startOnRecordings } from './modelRecordings';

let backend;
beforeAll(async () => void (backend = await startOnRecordings()));
afterAll(() => backend.close());

async function mapOf(model, field, message) {
  const { step } = await backend.ingest(model, { [field]: message });
  const user = await backend.signUp();
  const [run] = await runsFor(user);
  return (point, z) => frameAround(user, run, step, field, point, z);
}

it.each([
  ['GFS', 'temp', recorded('gfs_2025120100_f000_tmp2m'), -273.15],
  ['HRRR', 'temp', recorded('hrrr_2023072206_f01_tmpsfc'), -273.15],
  ['HRRR', 'precip', recorded('hrrr_2020121400_f12_apcp', 1), 0],
])(
  'a tap on real %s %s gives the file’s value at each place',
  async (model, field, message, offset) => {
    const frameAt = await mapOf(model, field, message);
    for (const [name, place] of Object.entries(expected.places)) {
      const tapped = modelValueAt(await frameAt(place, MAX_MAP_ZOOM[model]), field, place);
      if (!message.points[name]) expect(tapped, name).toBeNull();
      else
        expect(Math.abs((tapped ?? NaN) - message.points[name].value - offset), name).toBeLessThan(
          0.15,
        );
    }
  },
);

it('real GFS changes no more across 0° and 180° than beside them', async () => {
  const frameAt = await mapOf('GFS', 'temp', recorded('gfs_2025120100_f000_tmp2m'));
  for (const [lon, z] of [
    [0, 1],
    [180, 1],
    [0, 5],
    [180, 5],
  ]) {
    const frame = await frameAt({ lat: -50, lon }, z);
    const { x, y } = toWorld({ lat: -50, lon });
    const cell = 1 / (128 * 2 ** z);
    const at = (column, row) =>
      valueAt(frame, 'temp', { x: x + column * cell, y: y + row * cell }) ?? NaN;
    const jump = (column) =>
      mean(
        [...Array(20).keys()].map((i) =>
          Math.abs(at(column + 0.5, i - 10) - at(column - 0.5, i - 10)),
        ),
      );
    expect(jump(0)).toBeLessThan(1.5 * Math.max(jump(-2), jump(-1), jump(1), jump(2)) + 0.02);
  }
});

const more = readSampleJson('more-data', 'expected.json');
const lightningFiles = Object.entries(more).filter(([name]) => name.startsWith('glm/'));

it.each(lightningFiles)('ops inspect glm gives the flashes of %s', async (name, facts) => {
  const flashes = await backend.ops('inspect', 'glm', samplePath('more-data', name));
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
