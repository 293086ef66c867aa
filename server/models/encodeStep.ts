import { readMessages } from '../formats/grib2/messages';
import { decodeValues } from '../formats/grib2/values';
import { messageOf } from '../platform/errors';
import { threadTask } from '../platform/threads';
import { conversionFor, type Conversion, type SourceField } from '../providers/models/sourceFields';
import { isothermHeights, landAround, rotateWinds, splitWinds, subtractTotals } from './derive';
import { isMapField, MISSING, STORED_FIELDS, type StoredField } from '../../core/models/fields';
import type { Layout } from './layout';
import { AREA_SIDE, cutIntoTiles, halve, mapLevels, PATCH_SIDE, type Tiles } from './tiling';

export interface StepInput {
  layout: Layout;
  messages: Partial<Record<SourceField, Uint8Array>>;
  /** The running total that this step's precipitation has grown from. */
  earlierPrecip?: Uint8Array;
  isMapped: boolean;
}

export interface EncodedField {
  field: StoredField;
  areas: Tiles;
  /** By map level; empty for a field that is not on the map. */
  patches: Tiles[];
}

/** With more impossible values than this share, the rest are not believed either. */
const MOST_IMPOSSIBLE = 0.01;

type Read = (field: SourceField, bytes?: Uint8Array) => Promise<Float32Array>;

interface Recipe {
  needs: SourceField[];
  make(read: Read, input: StepInput): Promise<Partial<Record<StoredField, Float32Array>>>;
}

const AS_THEY_COME = [
  'temp',
  'dewPoint',
  'gust',
  'cloud',
  'reflectivity',
  'freezingHeight',
  'minus20Height',
  'ground',
] as const;

const RECIPES: Recipe[] = [
  ...AS_THEY_COME.map((field) => ({
    needs: [field],
    make: async (read: Read) => ({ [field]: await read(field) }),
  })),
  {
    needs: ['windU', 'windV'],
    async make(read, { layout }) {
      const [windU, windV] = [await read('windU'), await read('windV')];
      if (layout.windsFollowGrid) rotateWinds(layout.grid, windU, windV);
      return { windU, windV };
    },
  },
  {
    needs: ['windSpeed', 'windFrom'],
    async make(read) {
      const [windU, windV] = [await read('windSpeed'), await read('windFrom')];
      splitWinds(windU, windV);
      return { windU, windV };
    },
  },
  {
    needs: ['precip'],
    async make(read, { earlierPrecip }) {
      const precip = await read('precip');
      if (earlierPrecip) {
        subtractTotals(precip, await read('precip', earlierPrecip), STORED_FIELDS.precip.perUnit);
      }
      return { precip };
    },
  },
  {
    needs: ['temp700', 'temp500', 'temp350', 'height700', 'height500', 'height350'],
    async make(read) {
      const at = async (hPa: 700 | 500 | 350) => ({
        temps: await read(`temp${hPa}`),
        heights: await read(`height${hPa}`),
      });
      return { minus20Height: isothermHeights(-20, [await at(700), await at(500), await at(350)]) };
    },
  },
  {
    needs: ['land'],
    make: async (read, { layout }) => ({ landAround: landAround(layout.grid, await read('land')) }),
  },
];

function arrange(
  values: Float32Array,
  sources: Int32Array,
  { factor, offset }: Conversion,
  arranged: Float32Array,
) {
  for (let i = 0; i < sources.length; i++) {
    const source = sources[i]!;
    arranged[i] = source < 0 ? NaN : values[source]! * factor + offset;
  }
  return arranged;
}

function quantise(field: StoredField, values: Float32Array, stored: Int16Array): Int16Array {
  const { perUnit, min, max } = STORED_FIELDS[field];
  const lowest = min * perUnit;
  const highest = max * perUnit;
  let impossible = 0;
  for (let i = 0; i < values.length; i++) {
    const units = Math.floor(values[i]! * perUnit + 0.5);
    if (units >= lowest && units <= highest) stored[i] = units;
    else {
      stored[i] = MISSING;
      if (!Number.isNaN(units)) impossible++;
    }
  }
  if (impossible > MOST_IMPOSSIBLE * values.length) {
    throw new Error(`${impossible} of ${values.length} values are outside ${min} to ${max}`);
  }
  return stored;
}

function encodeField(field: StoredField, values: Int16Array, input: StepInput): EncodedField {
  const { grid } = input.layout;
  let plane = { columns: grid.columns, rows: grid.rows, values };
  const areas = cutIntoTiles(plane, AREA_SIDE);
  const levels = input.isMapped && isMapField(field) ? mapLevels(grid) : [];
  const patches = levels.map((_, level) => {
    if (level) plane = halve(plane);
    return cutIntoTiles(plane, PATCH_SIDE);
  });
  return { field, areas, patches };
}

/** Takes one step's GRIB messages to stored tiles. A faulty message costs only its own field. */
export async function encodeStep(input: StepInput) {
  const { sources } = input.layout;
  // Each recipe reuses the arrays of the one before: a grid takes up to 16 MB.
  const planes: Float32Array[] = [];
  const stored = new Int16Array(sources.length);
  let decoded: Float32Array | undefined;
  let planesInUse = 0;
  const read: Read = async (field, bytes = input.messages[field] ?? new Uint8Array()) => {
    const [message] = readMessages(bytes);
    decoded = await decodeValues(message, decoded);
    const plane = (planes[planesInUse++] ??= new Float32Array(sources.length));
    return arrange(decoded, sources, conversionFor(field, message.parameter), plane);
  };
  const fields: EncodedField[] = [];
  const failures: string[] = [];
  for (const { needs, make } of RECIPES) {
    if (!needs.every((field) => input.messages[field])) continue;
    planesInUse = 0;
    try {
      const made = Object.entries(await make(read, input)) as [StoredField, Float32Array][];
      fields.push(
        ...made.map(([field, values]) =>
          encodeField(field, quantise(field, values, stored), input),
        ),
      );
    } catch (error) {
      failures.push(`${needs.join(', ')}: ${messageOf(error)}`);
    }
  }
  return { fields, failures };
}

export const encodeStepTask = threadTask(__filename, encodeStep);
