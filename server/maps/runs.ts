import { createHash } from 'node:crypto';
import { MAP_MODELS, type MapModel, type MapRun } from '../../core/api/maps';
import { HOUR } from '../../core/clock';
import { isMapField } from '../../core/models/fields';
import { localIso } from '../places/zones';
import { SURFACE_PART, wholeRuns, type Block, type StoredStep } from '../models/blocks';
import { chosenModels } from '../models/coverage';
import { lateAfter } from '../models/schedule';
import type { Context } from '../platform/context';
import { runStamp } from '../providers/models/model';
import { WEATHER_MODELS } from '../providers/models/registry';

/** Tiles are cached for good, so the name changes with the grid too, as when MODEL_AREA does. */
export function runName({ runTime, grid }: Block): string {
  const { date, hour } = runStamp(runTime);
  return `${date}${hour}-${createHash('sha1').update(JSON.stringify(grid)).digest('hex').slice(0, 6)}`;
}

/** Rain that spans a missing step changes when the step comes, which a cached tile cannot. */
function settled({ model, runTime, retryAt }: Block, stored: StoredStep): StoredStep {
  if (retryAt === null) return stored;
  const before = WEATHER_MODELS[model].steps(runTime).findLast((step) => step < stored.step) ?? 0;
  if (stored.precipHours <= stored.step - before) return stored;
  return { ...stored, precipHours: 0, fields: stored.fields.filter((field) => field !== 'precip') };
}

export function mappedSteps(block: Block): StoredStep[] {
  const last = block.part === SURFACE_PART ? -1 : (WEATHER_MODELS[block.model].mapHours ?? -1);
  return block.steps.filter(({ step }) => step <= last).map((stored) => settled(block, stored));
}

/** The newest whole run. A part of a run shows only when there is no whole one that is recent. */
function shownRun({ clock, settings }: Context, blocks: Block[], model: MapModel, zone: string) {
  const isLate = (runTime: number) =>
    clock.now() - runTime > lateAfter(WEATHER_MODELS[model], settings);
  const mapped = blocks.filter((block) => block.model === model && mappedSteps(block).length);
  const [whole] = wholeRuns(blocks, model);
  const first = mapped.find(({ runTime }) => runTime === whole && !isLate(runTime)) ?? mapped[0];
  if (!first) return [];

  const { runTime, grid } = first;
  const run = runName(first);
  const hours = mapped
    .filter((block) => block.runTime === runTime && runName(block) === run)
    .flatMap(mappedSteps)
    .map(({ step, precipHours, fields }) => ({
      hour: step,
      validTime: localIso(runTime + step * HOUR, zone),
      precipHours,
      fields: fields.filter(isMapField),
    }));
  const state = { isLate: isLate(runTime), isWhole: runTime === whole };
  return [{ model, run, runTime: localIso(runTime, zone), ...state, grid, hours }];
}

export const shownRuns = (ctx: Context, blocks: Block[], zone: string): MapRun[] =>
  MAP_MODELS.filter((model) => chosenModels(ctx.settings).some(({ id }) => id === model)).flatMap(
    (model) => shownRun(ctx, blocks, model, zone),
  );
