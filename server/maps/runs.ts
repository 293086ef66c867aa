import { createHash } from 'node:crypto';
import { MAP_MODELS, type MapModel, type MapRun } from '../../core/api/maps';
import { HOUR } from '../../core/clock';
import { isMapField } from '../../core/models/fields';
import { localIso } from '../places/zones';
import { SURFACE_PART, wholeRuns, type Block } from '../models/blocks';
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

export const mappedSteps = ({ model, part, steps }: Block) =>
  steps.filter(
    ({ step }) => part !== SURFACE_PART && step <= (WEATHER_MODELS[model].mapHours ?? -1),
  );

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
