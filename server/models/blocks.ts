import { isDeepStrictEqual } from 'node:util';
import { sort } from 'd3-array';
import { DAY, floorTo, HOUR } from '../../core/clock';
import { MODELS, type ModelId } from '../../core/weather';
import { runStamp } from '../providers/models/model';
import { WEATHER_MODELS } from '../providers/models/registry';
import type { StoredField } from '../../core/models/fields';
import type { Grid } from '../../core/models/grid';

export interface StoredStep {
  /** Hours after the run's start. */
  step: number;
  /** In the order in which an area holds them. */
  fields: StoredField[];
  /** The length of the precipitation window that ends at the step; 0 without one. */
  precipHours: number;
}

/** Some consecutive steps of one run, or its ground. */
export interface Block {
  id: number;
  model: ModelId;
  runTime: number;
  part: number;
  lastPart: number;
  shelf: string;
  grid: Grid;
  steps: StoredStep[];
  attempts: number;
  retryAt: number | null;
}

export const SURFACE_PART = 0;
/** The hours up to the next run's start. They outlive their run, as the day's past hours. */
export const OPENING_PART = 1;

/** A local day of 25 hours, and the 6-hour step before it. */
const PAST = 31 * HOUR;

const stampOf = (time: number) => Object.values(runStamp(time)).join('');

/** A shelf is a partition. Few are kept, because a read locks and plans for each. */
export const runShelf = (model: ModelId, runTime: number): string =>
  `${model.toLowerCase()}_${stampOf(runTime)}`;

export const areasShelf = (model: ModelId, runTime: number, part: number): string =>
  part === OPENING_PART
    ? `openings_${stampOf(floorTo(runTime, 12 * HOUR))}`
    : runShelf(model, runTime);

export const seriesStart = (now: number): number => floorTo(now, HOUR) - PAST;

export interface ModelBlocks {
  model: ModelId;
  grid: Grid;
  surface: Block | undefined;
  /** Newest run first. */
  weather: Block[];
  /** The valid times of their steps, rising. */
  times: number[];
}

/** The blocks, newest first, that hold an hour from `from` on which no newer block has. */
function contributing(blocks: Block[], from: number): Block[] {
  const taken = new Set<string>();
  return blocks.filter(({ runTime, steps }) => {
    const before = taken.size;
    for (const { step, fields, precipHours } of steps) {
      const hour = runTime / HOUR + step;
      if (hour * HOUR < from) continue;
      for (const field of fields) taken.add(`${field} ${hour}`);
      for (let back = 1; back < precipHours; back++) taken.add(`precip ${hour - back}`);
    }
    return taken.size > before;
  });
}

/** What each model's series is read from. `blocks` has the newest runs first. */
export function blocksInUse(blocks: Block[], from: number): ModelBlocks[] {
  return MODELS.flatMap((model) => {
    const own = blocks.filter((block) => block.model === model);
    const grid = own.find(({ part }) => part !== SURFACE_PART)?.grid;
    const alike = own.filter((block) => isDeepStrictEqual(block.grid, grid));
    const surfaces = alike.filter(({ part }) => part === SURFACE_PART);
    const surface =
      surfaces.find(({ steps }) => steps[0]?.fields.includes('ground')) ?? surfaces[0];
    const weather = contributing(
      alike.filter(({ part }) => part !== SURFACE_PART),
      from,
    );
    const times = sort(
      new Set(
        weather.flatMap(({ runTime, steps }) => steps.map(({ step }) => runTime + step * HOUR)),
      ),
    );
    return grid && weather.length ? [{ model, grid, surface, weather, times }] : [];
  });
}

const MOST_LAG = 2 * DAY;
const FORECAST_HOURS = 240;

/**
 * Weights go by the hours since the issue, so a run that is days old would count as a fresh one.
 * It is left out once a much newer world model can take its place.
 */
export function withoutOutdated(models: ModelBlocks[]): ModelBlocks[] {
  const worldwide = models
    .filter(({ model }) => !WEATHER_MODELS[model].region)
    .flatMap(({ weather }) => weather);
  const replaces = ({ runTime, steps }: Block, { weather, times }: ModelBlocks) =>
    runTime - (weather[0]?.runTime ?? 0) > MOST_LAG &&
    steps.some(
      ({ step }) => step >= FORECAST_HOURS || runTime + step * HOUR >= (times.at(-1) ?? 0),
    );
  return models.filter((old) => !worldwide.some((block) => replaces(block, old)));
}

/** The start times of a model's runs that have every part, newest first. */
export function wholeRuns(blocks: Block[], model: ModelId): number[] {
  const parts = blocks.filter((block) => block.model === model && block.part !== SURFACE_PART);
  const countOf = (runTime: number) => parts.filter((block) => block.runTime === runTime).length;
  return parts
    .filter(({ runTime, part, lastPart }) => part === lastPart && countOf(runTime) === lastPart)
    .map(({ runTime }) => runTime);
}

/** A model on the map keeps one more whole run, for the maps that are open on it. */
export function shelvesInUse(blocks: Block[], now: number): Set<string> {
  const shelves = blocksInUse(blocks, seriesStart(now)).flatMap(({ model, surface, weather }) => {
    const runsKept = WEATHER_MODELS[model].mapHours ? 2 : 1;
    const kept = [weather[0]?.runTime, ...wholeRuns(blocks, model).slice(0, runsKept)];
    const ofKeptRuns = blocks.filter(
      (block) => block.model === model && kept.includes(block.runTime),
    );
    return [
      ...[...weather, ...ofKeptRuns, ...(surface ? [surface] : [])].map(({ shelf }) => shelf),
      ...ofKeptRuns.map(({ runTime }) => runShelf(model, runTime)),
    ];
  });
  return new Set(shelves);
}
