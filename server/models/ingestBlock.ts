import { isDeepStrictEqual } from 'node:util';
import PQueue from 'p-queue';
import { MINUTE, toIso } from '../../core/clock';
import type { GribGrid } from '../formats/grib2/gridSection';
import { perContext, type Context } from '../platform/context';
import { isAbsent, type FetchedMessage, type ModelClient } from '../providers/models/client';
import type { WeatherModel } from '../providers/models/model';
import { areasShelf, SURFACE_PART } from './blocks';
import { encodeStepTask, type EncodedField } from './encodeStep';
import { stepFetcher, type FetchedStep } from './fetchSteps';
import type { Grid } from '../../core/models/grid';
import { buildLayoutTask, type Layout } from './layout';
import type { BlockPlan } from './schedule';
import { saveBlock } from './store';
import { mapSheet } from './tiling';

export interface Ingest {
  ctx: Context;
  model: WeatherModel;
  client: ModelClient;
}

interface EncodedStep {
  step: number;
  grid: Grid;
  fields: EncodedField[];
  precipHours: number;
}

/** One step downloads while another is decoded. */
const STEPS_AT_ONCE = 2;
/** After this many steps have failed outright, the source is taken to be down. */
const MOST_FAILED_STEPS = 3;
const MOST_ATTEMPTS = 3;
const RETRY_AFTER = 10 * MINUTE;

const layouts = perContext(() => new Map<string, Promise<Layout>>());
/** One thread keeps up with every model. That bounds memory, and leaves the others to radar. */
const decoding = perContext(() => new PQueue({ concurrency: 1 }));

function layoutOf({ ctx, model, client }: Ingest, runTime: number, gribGrid: GribGrid) {
  async function build(): Promise<Layout> {
    const { messages, failures } = await client.fetch(model.cells?.(runTime) ?? []);
    if (failures[0]) throw failures[0];
    const { cellLat, cellLon } = messages;
    if ([cellLat, cellLon].some((cells) => cells && !isDeepStrictEqual(cells.grid, gribGrid))) {
      throw new Error('The cell centres belong to another grid');
    }
    const centres = cellLat && cellLon && { lat: cellLat.bytes, lon: cellLon.bytes };
    const input = { gribGrid, centres, area: ctx.settings.MODEL_AREA };
    return decoding(ctx).add(() => ctx.threads.run(buildLayoutTask, input));
  }
  const key = JSON.stringify(gribGrid);
  const layout = layouts(ctx).get(key) ?? build();
  layouts(ctx).set(key, layout);
  layout.catch(() => layouts(ctx).delete(key));
  return layout;
}

async function encodeSteps(ingest: Ingest, { runTime, part, steps }: BlockPlan) {
  const { ctx, model, client } = ingest;
  const fetchStep: (step: number) => Promise<FetchedStep> =
    part === SURFACE_PART
      ? async () => ({ ...(await client.fetch(model.surface(runTime))), precipHours: 0 })
      : stepFetcher(client, model, runTime);
  const encoded: EncodedStep[] = [];
  const faults: string[] = [];
  let blockGrid: GribGrid | undefined;
  let failedSteps = 0;
  // A field that a published step lacks is not worth downloading the block again for.
  let mayMend = false;

  async function take(step: number): Promise<void> {
    const { messages, failures, earlierPrecip, precipHours } = await fetchStep(step);
    faults.push(...new Set(failures.map(({ message }) => message)));
    const sample = messages.temp ?? Object.values(messages)[0];
    mayMend ||= !sample || !failures.every(isAbsent);
    if (!sample) {
      const outage = failures.find((failure) => !isAbsent(failure));
      if (outage && ++failedSteps >= MOST_FAILED_STEPS) throw outage;
      return;
    }
    blockGrid ??= sample.grid;
    const fits = (message?: FetchedMessage) =>
      !message || isDeepStrictEqual(message.grid, blockGrid);
    const usable = Object.entries(messages).flatMap(([field, message]) => {
      if (fits(message) && (field !== 'precip' || fits(earlierPrecip)))
        return [[field, message.bytes]];
      faults.push(`hour ${step}, ${field}: its grid is not that of the other fields`);
      return [];
    });
    const input = {
      layout: await layoutOf(ingest, runTime, blockGrid),
      messages: Object.fromEntries(usable),
      earlierPrecip: earlierPrecip?.bytes,
      isMapped: step <= (model.mapHours ?? -1),
    };
    const result = await decoding(ctx).add(() => ctx.threads.run(encodeStepTask, input));
    faults.push(...result.failures.map((failure) => `hour ${step}, ${failure}`));
    mayMend ||= result.failures.length > 0;
    const { fields } = result;
    const hasPrecip = fields.some(({ field }) => field === 'precip');
    if (fields.length) {
      encoded.push({
        step,
        fields,
        grid: input.layout.grid,
        precipHours: hasPrecip ? precipHours : 0,
      });
    }
  }

  const queue = new PQueue({ concurrency: STEPS_AT_ONCE });
  try {
    await queue.addAll(steps.map((step) => () => take(step)));
  } finally {
    queue.clear();
    await queue.onIdle();
  }
  return { encoded: encoded.sort((a, b) => a.step - b.step), faults, mayMend };
}

/**
 * Downloads, decodes and stores one block. What is missing or corrupt is left out, for an older
 * run to supply, and tried again later. Throws if nothing of the block could be had.
 */
export async function ingestBlock(
  ingest: Ingest,
  plan: BlockPlan,
  attempts: number,
): Promise<void> {
  const { ctx, model } = ingest;
  const { runTime, part, lastPart } = plan;
  const { encoded, faults, mayMend } = await encodeSteps(ingest, plan);
  if (!encoded[0]) throw new Error(faults[0] ?? 'No field is complete');
  if (faults.length) {
    const details = { model: model.id, run: toIso(runTime), faults: faults.slice(0, 20) };
    ctx.log.warn(details, `${model.id}: left out what could not be read (${faults[0]})`);
  }

  const steps = encoded.map(({ step, fields, precipHours }) => ({
    step,
    precipHours,
    fields: fields.map(({ field }) => field),
  }));
  const retryAt = mayMend && attempts < MOST_ATTEMPTS ? ctx.clock.now() + RETRY_AFTER : null;
  const shelf = areasShelf(model.id, runTime, part);
  const planes = encoded.flatMap(({ step, fields }) => fields.map((field) => ({ step, ...field })));
  await saveBlock(
    ctx.db,
    {
      model: model.id,
      runTime,
      part,
      lastPart,
      shelf,
      grid: encoded[0].grid,
      steps,
      attempts,
      retryAt,
    },
    {
      areas: planes.map(({ areas }) => areas),
      sheets: planes.flatMap(({ step, field, patches }) =>
        patches.map((tiles, level) => ({
          ...tiles,
          sheet: mapSheet(step, field, level),
          firstTile: 0,
        })),
      ),
    },
  );
}
