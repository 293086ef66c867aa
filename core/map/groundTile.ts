import type { TileId } from '../mercator';
import { byteLengthOf, hillshade, type RasterShape } from './rasters';

/**
 * `cover` holds two signed distances, 128 at the edge: into water, and into built-up land.
 * Unlike a mask, a distance gives a sharp shore however far it is enlarged.
 */
export const GROUND_RASTERS = {
  heights: { size: 128, bytesPerSample: 2 },
  shade: { size: 128, bytesPerSample: 1 },
  colour: { size: 64, bytesPerSample: 4 },
  cover: { size: 256, bytesPerSample: 2 },
} as const satisfies Record<string, RasterShape>;
export type GroundRaster = keyof typeof GROUND_RASTERS;

/** In drawing order. */
export const LINE_KINDS = [
  'county',
  'river',
  'minorRoad',
  'road',
  'motorway',
  'state',
  'country',
] as const;
export type LineKind = (typeof LINE_KINDS)[number];
export const LINE_EXTENT = 4096;

export type Town = [name: string, lat: number, lon: number, population: number];

export type GroundTile = Record<GroundRaster, Uint8Array> & {
  /** For each line: its kind, its number of points, then each point's step from the one before. */
  lines: Int16Array;
  towns: Town[];
};

type Samples = Uint8Array | Int16Array;

/** Smooth rasters compress far better as steps from an earlier sample. */
const stepsOf = <S extends Samples>(samples: S, stride: number) =>
  samples.map((value, i) => (i < stride ? value : value - samples[i - stride]!)) as S;

function addUpSteps<S extends Samples>(steps: S, stride: number): S {
  for (let i = stride; i < steps.length; i++) steps[i]! += steps[i - stride]!;
  return steps;
}

const asBytes = (words: Int16Array | Uint32Array) =>
  new Uint8Array(words.buffer, words.byteOffset, words.byteLength);
const asWords = (bytes: Uint8Array) =>
  new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2);

const { heights: HEIGHTS, colour: COLOUR, cover: COVER } = GROUND_RASTERS;

/** The parts of a stored tile, in order. The shade is worked out from the heights. */
export const encodeGroundTile = (tile: Omit<GroundTile, 'shade'>): Uint8Array[] => [
  asBytes(Uint32Array.of(tile.lines.byteLength)),
  asBytes(tile.lines),
  asBytes(stepsOf(stepsOf(asWords(tile.heights), 1), HEIGHTS.size)),
  stepsOf(tile.colour, COLOUR.bytesPerSample),
  tile.cover,
  new TextEncoder().encode(JSON.stringify(tile.towns)),
];

/** Decodes in place: the tile's arrays are views of `bytes`. */
export function decodeGroundTile(bytes: Uint8Array, id: TileId): GroundTile {
  let offset = 4;
  const take = (length: number) => bytes.subarray(offset, (offset += length));
  const lines = asWords(take(new DataView(bytes.buffer, bytes.byteOffset).getUint32(0, true)));
  const metres = addUpSteps(addUpSteps(asWords(take(byteLengthOf(HEIGHTS))), HEIGHTS.size), 1);
  return {
    lines,
    heights: asBytes(metres),
    shade: hillshade(metres, id),
    colour: addUpSteps(take(byteLengthOf(COLOUR)), COLOUR.bytesPerSample),
    cover: take(byteLengthOf(COVER)),
    towns: JSON.parse(new TextDecoder().decode(bytes.subarray(offset))),
  };
}
