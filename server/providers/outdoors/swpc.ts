import { z } from 'zod';
import { KP_KINDS } from '../../../core/api/outdoors/astronomy';
import {
  atLeastOne,
  download,
  numberWithin,
  rawNumber,
  readJson,
  utcTime,
  type Access,
} from './reply';
import { readBulletins } from './swpcBulletins';

/** Until March 2026 a table was a header row and rows of strings. The case of "kp" differs by file. */
const namedRows = z
  .union(
    [
      z
        .array(z.array(z.unknown()))
        .transform(([names = [], ...rows]) =>
          rows.map((row) => names.map((name, i) => [name, row[i]])),
        ),
      z.array(z.record(z.string(), z.unknown())).transform((rows) => rows.map(Object.entries)),
    ],
    'not a table',
  )
  .transform((rows): unknown =>
    rows.map((cells) =>
      Object.fromEntries(cells.map(([name, cell]) => [String(name).toLowerCase(), cell])),
    ),
  );

const kpTable = namedRows.pipe(
  z.array(
    z.object({ time_tag: utcTime, kp: rawNumber, observed: z.enum(KP_KINDS).default('observed') }),
  ),
);

/** Reads the observed and the forecast file alike, oldest first. */
export function readKp(bytes: Buffer) {
  const periods = readJson(bytes, kpTable)
    .map((row) => ({ time: row.time_tag, kp: numberWithin(row.kp, 0, 9), kind: row.observed }))
    .sort((a, b) => a.time - b.time);
  atLeastOne(
    periods.filter(({ kp }) => kp !== null),
    'Kp values',
  );
  return periods;
}

const level = z.object({ Scale: rawNumber }).transform(({ Scale }) => numberWithin(Scale, 0, 5));
const levels = z.object({ G: level, R: level, S: level });
const scales = z.object({
  '0': levels.extend({ DateStamp: z.iso.date(), TimeStamp: z.iso.time() }),
  '-1': levels,
});

export function readScales(bytes: Buffer) {
  const {
    '0': { DateStamp, TimeStamp, ...now },
    '-1': pastDay,
  } = readJson(bytes, scales);
  return { time: Date.parse(`${DateStamp}T${TimeStamp}Z`), now, pastDay };
}

const product =
  <Value>(name: string, read: (bytes: Buffer) => Value) =>
  (access: Access) =>
    download(access, `${access.settings.SWPC_URL}/products/${name}.json`, read);

/** The forecast file holds the past week's observations too. */
export const fetchKp = product('noaa-planetary-k-index-forecast', readKp);
export const fetchScales = product('noaa-scales', readScales);
export const fetchBulletins = product('alerts', readBulletins);
