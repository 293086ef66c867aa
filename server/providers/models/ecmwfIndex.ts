import { z } from 'zod';
import { runStamp, type FieldNames, type IndexFormat, type ModelFile } from './model';

const indexLine = z.object({
  param: z.string(),
  levtype: z.string(),
  _offset: z.int().nonnegative(),
  _length: z.int().positive(),
});

function parseLine(line: string) {
  try {
    return indexLine.parse(JSON.parse(line));
  } catch (cause) {
    throw new Error('a line of the index is cut or has an unknown layout', { cause });
  }
}

export const ecmwfIndex: IndexFormat = {
  pathFor: (gribPath) => gribPath.replace(/\.grib2$/, '.index'),
  parse: (text) =>
    new Map(
      text
        .split('\n')
        .filter((line) => line.includes('"sfc"'))
        .map(parseLine)
        .filter(({ levtype }) => levtype === 'sfc')
        .map(({ param, _offset, _length }) => [
          // At some steps the gust's name ends in the hours of its window.
          param.replace(/^10fg\d$/, '10fg'),
          { start: _offset, end: _offset + _length - 1 },
        ]),
    ),
};

export function ecmwfFile(
  system: 'ifs' | 'aifs-single',
  runTime: number,
  step: number,
  names: FieldNames,
): ModelFile {
  const { date, hour } = runStamp(runTime);
  const path = `/${date}/${hour}z/${system}/0p25/oper/${date}${hour}0000-${step}h-oper-fc.grib2`;
  return { path, index: ecmwfIndex, names };
}

export const ECMWF_WEATHER = {
  temp: '2t',
  dewPoint: '2d',
  windU: '10u',
  windV: '10v',
  cloud: 'tcc',
} satisfies FieldNames;
