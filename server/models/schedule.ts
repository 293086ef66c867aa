import { DAY, floorTo, HOUR } from '../../core/clock';
import { sum } from '../../core/numbers';
import type { ModelId } from '../../core/weather';
import type { Settings } from '../platform/settings';
import type { WeatherModel } from '../providers/models/model';
import { chosenModels } from './coverage';
import { OPENING_PART, SURFACE_PART, type Block } from './blocks';

/** A block is held in memory until it is written. */
const BLOCK_MEGABYTES = 80;
const LOOK_BACK = DAY;
const MOST_RUNS_PROBED = 7;
/** These also fetch the day before a first start, for the hours of today that have passed. */
const BACKFILLED: ModelId[] = ['GFS', 'ECMWF'];

export interface BlockPlan {
  runTime: number;
  part: number;
  lastPart: number;
  steps: number[];
}

/** A run's blocks: nearest hours first, and its ground as soon as there is weather to put on it. */
export function planRun(model: WeatherModel, runTime: number): BlockPlan[] {
  const steps = model.steps(runTime);
  const perBlock = Math.floor(BLOCK_MEGABYTES / model.megabytesPerStep.stored);
  const opening = steps.filter((step, i) => i === 0 || step <= model.runEveryHours);
  const groups = [opening];
  for (let i = opening.length; i < steps.length; i += perBlock)
    groups.push(steps.slice(i, i + perBlock));
  const run = { runTime, lastPart: groups.length };
  const plans = groups.map((group, i) => ({ ...run, part: OPENING_PART + i, steps: group }));
  if (model.surface(runTime).length) plans.splice(1, 0, { ...run, part: SURFACE_PART, steps: [0] });
  return plans;
}

/** The runs that the settings take, from `newest` back through `span`. */
function runsUpTo(model: WeatherModel, settings: Settings, newest: number, span: number): number[] {
  const period = model.runEveryHours * HOUR;
  return Array.from(
    { length: Math.floor(span / period) + 1 },
    (_, i) => floorTo(newest, period) - i * period,
  ).filter((runTime) => settings.MODEL_RUN_HOURS?.includes((runTime % DAY) / HOUR) ?? true);
}

/** The runs that could be the newest one published, newest first. */
export const candidateRuns = (model: WeatherModel, settings: Settings, now: number): number[] =>
  runsUpTo(model, settings, now - model.earliestHours * HOUR, LOOK_BACK).slice(0, MOST_RUNS_PROBED);

/** Every block that should be stored once `newest` is published, in the order of fetching. */
export function wantedBlocks(model: WeatherModel, settings: Settings, newest: number, now: number) {
  const endOf = (runTime: number, steps = model.steps(runTime)) =>
    runTime + Math.max(...steps) * HOUR;
  const earlier = runsUpTo(model, settings, newest, LOOK_BACK).slice(1);
  const longer = earlier.find((runTime) => endOf(runTime) > endOf(newest));
  const backfilled = BACKFILLED.includes(model.id) ? earlier : [];
  return [
    ...planRun(model, newest),
    ...(longer === undefined ? [] : planRun(model, longer)).filter(
      ({ runTime, steps }) => endOf(runTime, steps) > endOf(newest),
    ),
    ...backfilled
      .flatMap((runTime) => planRun(model, runTime))
      .filter(
        ({ runTime, part, steps }) => part === OPENING_PART && endOf(runTime, steps) > now - DAY,
      ),
  ];
}

export const storedFor = (plan: BlockPlan, stored: Block[]): Block | undefined =>
  stored.find(({ runTime, part }) => runTime === plan.runTime && part === plan.part);

const runsOfADay = (model: WeatherModel, settings: Settings) =>
  runsUpTo(model, settings, DAY - HOUR, DAY - HOUR);

/** A model is late when a run that should have come some hours ago has not. */
export const lateAfter = (model: WeatherModel, settings: Settings): number =>
  (model.earliestHours + 3) * HOUR + DAY / Math.max(1, runsOfADay(model, settings).length);

/** What the chosen models download, and write when the whole world is kept. */
export function dailyTraffic(settings: Settings) {
  return chosenModels(settings).map((model) => {
    const runs = runsOfADay(model, settings);
    const steps = sum(runs.map((runTime) => model.steps(runTime).length));
    const { download, stored } = model.megabytesPerStep;
    return {
      model: model.id,
      runs: runs.length,
      downloadGb: (steps * download) / 1000,
      writtenGb: (steps * stored) / 1000,
    };
  });
}

export function describeDailyTraffic(settings: Settings): string {
  const rows = dailyTraffic(settings);
  const total = (key: 'downloadGb' | 'writtenGb') => sum(rows.map((row) => row[key])).toFixed(1);
  const each = rows.map(({ model, downloadGb }) => `${model} ${downloadGb.toFixed(1)}`).join(', ');
  return (
    `Model runs download about ${total('downloadGb')} GB a day (${each}) and write ` +
    `${settings.MODEL_AREA ? 'less than' : 'about'} ${total('writtenGb')} GB. ` +
    'MODELS and MODEL_RUN_HOURS cut both; MODEL_AREA cuts what is written.'
  );
}
