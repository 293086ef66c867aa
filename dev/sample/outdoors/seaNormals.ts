import zoneAt from '@photostructure/tz-lookup';
import { range } from 'd3-array';
import { distanceKm, toRadians, wrapLongitude } from '../../../core/geo';
import { BUOYS } from './coast';

const LAND = -9.96921e36;
const [DIMENSIONS, VARIABLES, FLOAT] = [10, 11, 5];

/** `month` counts from 0, and may have a fraction. */
export const normalSeaTemp = (lat: number, month: number): number =>
  Math.max(
    -1.8,
    29 * Math.cos(toRadians(lat)) ** 3 +
      6 * Math.sin(toRadians(2 * lat)) * Math.cos(((month - 7) * Math.PI) / 6),
  );

const words = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer).swap32();
const shortName = (name: string) =>
  Buffer.concat([words(name.length), Buffer.from(name.padEnd(4, '\0'))]);

/** A NetCDF-3 file laid out as ERSST's climatology is. */
export function seaNormalsFile(): Buffer {
  const [lats, lons] = [range(88, -89, -2), range(0, 360, 2)];
  const cells = lats.flatMap((lat) =>
    lons.map(wrapLongitude).map((lon) => ({
      lat,
      isSea:
        zoneAt(lat, lon).startsWith('Etc/') ||
        BUOYS.some((buoy) => Math.abs(buoy.lat - lat) < 2 && distanceKm(buoy, { lat, lon }) < 150),
    })),
  );
  const temps = range(12).flatMap((month) =>
    cells.map(({ lat, isSea }) => (isSea ? normalSeaTemp(lat, month) : LAND)),
  );
  const variables = [
    { name: 'lat', dimensions: [1], values: lats },
    { name: 'lon', dimensions: [2], values: lons },
    { name: 'sst', dimensions: [0, 1, 2], values: temps },
  ];

  const header = (offset: number) =>
    Buffer.concat([
      Buffer.from('CDF\x01'),
      words(0, DIMENSIONS, 3),
      ...Object.entries({ time: 12, lat: lats.length, lon: lons.length }).flatMap(
        ([name, size]) => [shortName(name), words(size)],
      ),
      words(0, 0, VARIABLES, variables.length),
      ...variables.flatMap(({ name, dimensions, values }) => {
        const start = offset;
        offset += 4 * values.length;
        return [
          shortName(name),
          words(dimensions.length, ...dimensions, 0, 0, FLOAT, offset - start, start),
        ];
      }),
    ]);
  return Buffer.concat([
    header(header(0).length),
    ...variables.map(({ values }) => Buffer.from(Float32Array.from(values).buffer).swap32()),
  ]);
}
