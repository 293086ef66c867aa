import { expect } from 'vitest';
import { MAX_MAP_ZOOM } from '../../core/api/maps';
import { toWorld } from '../../core/mercator';
import { mean } from '../../core/numbers';
import { modelValueAt, valueAt } from '../../ui/maps/values';
import { frameAround, runsFor } from '../maps/frames';
import { expected } from './modelRecordings';

/** The map of the one step that is stored. */
async function mapOf(user, field) {
  const [run] = await runsFor(user);
  return (point, z = MAX_MAP_ZOOM[run.model]) =>
    frameAround(user, run, run.hours[0].hour, field, point, z);
}

export async function expectTaps(user, field, { points }, offset = 0) {
  const frameAt = await mapOf(user, field);
  for (const [name, place] of Object.entries(expected.places)) {
    const tapped = modelValueAt(await frameAt(place), field, place);
    if (!points[name]) expect(tapped, name).toBeNull();
    else expect(Math.abs((tapped ?? NaN) - points[name].value - offset), name).toBeLessThan(0.15);
  }
}

/** Temperature changes no more across 0° and 180° than beside them. */
export async function expectNoSeam(user) {
  const frameAt = await mapOf(user, 'temp');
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
}
