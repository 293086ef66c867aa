import { range } from 'd3-array';
import { NetCDFReader } from 'netcdfjs';
import { wrapLongitude, type LatLon } from '../../../core/geo';
import { roundTo } from '../../../core/numbers';
import { atLeastOne, download, numberWithin, type Access } from './reply';

export interface SeaCell extends LatLon {
  /** January first. */
  monthlyC: number[];
}

/** The 2° cells of the 1991–2020 climatology that hold water. */
export function readSeaNormals(bytes: Buffer): SeaCell[] {
  const file = new NetCDFReader(bytes);
  const [lats = [], lons = [], temps = []] = ['lat', 'lon', 'sst'].map(
    (name) => file.getDataVariable(name).flat() as number[],
  );
  const cellCount = lats.length * lons.length;
  if (temps.length !== 12 * cellCount) throw new Error('it does not hold twelve months');
  const cells = lats.flatMap((lat, row) =>
    lons.flatMap((lon, column) => {
      const months = range(row * lons.length + column, temps.length, cellCount).flatMap(
        (i) => numberWithin(temps[i], -3, 42) ?? [],
      );
      return months.length < 12
        ? []
        : { lat, lon: wrapLongitude(lon), monthlyC: months.map((temp) => roundTo(temp, 2)) };
    }),
  );
  return atLeastOne(cells, 'sea temperatures');
}

export const fetchSeaNormals = (access: Access) =>
  download(
    access,
    `${access.settings.PSL_URL}/Datasets/noaa.ersst.v5/sst.mon.ltm.1991-2020.nc`,
    readSeaNormals,
  );
