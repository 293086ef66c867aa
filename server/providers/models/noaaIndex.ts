import { fieldsOf, type ByteRange, type FieldNames, type IndexFormat } from './model';

const LINE = /^[\d.]+:(\d+):d=\d+:(.*?):?\r?$/gm;

/** A name is all of a line after the run, so "prob >0.254" and its like never match a plain field. */
export const noaaIndex: IndexFormat = {
  pathFor: (gribPath) => `${gribPath}.idx`,
  parse(text) {
    const ranges = new Map<string, ByteRange>();
    let range: ByteRange | undefined;
    for (const [, offset, name = ''] of text.matchAll(LINE)) {
      const start = Number(offset);
      if (start !== range?.start) {
        if (range) range.end = start - 1;
        range = { start, end: null };
      }
      if (!ranges.has(name)) ranges.set(name, range);
    }
    return ranges;
  },
};

/** Adds the time of an instant to each `NAME:level`. */
export function atStep(step: number, names: FieldNames): FieldNames {
  const time = step === 0 ? 'anl' : `${step} hour fcst`;
  return Object.fromEntries(fieldsOf(names).map(([field, name]) => [field, `${name}:${time}`]));
}

export const sixHourStart = (step: number): number => 6 * (Math.ceil(step / 6) - 1);

export function precipBetween(from: number, to: number): FieldNames {
  if (to === 0) return {};
  const inDays = from % 24 === 0 && to % 24 === 0;
  const window = inDays ? `${from / 24}-${to / 24} day` : `${from}-${to} hour`;
  return { precip: `APCP:surface:${window} acc fcst` };
}

export const NOAA_WEATHER = {
  temp: 'TMP:2 m above ground',
  dewPoint: 'DPT:2 m above ground',
  windU: 'UGRD:10 m above ground',
  windV: 'VGRD:10 m above ground',
  gust: 'GUST:surface',
  cloud: 'TCDC:entire atmosphere',
} satisfies FieldNames;

export const NOAA_SURFACE = atStep(0, { ground: 'HGT:surface', land: 'LAND:surface' });
