import type { QueryField } from '../../core/query/language';
import { dewPoint, feelsLike, snowShare } from '../../core/weatherFormulas';
import type { HourlyColumn } from '../providers/ghcn/hourly';
import { missingValues } from '../providers/ghcn/series';
import { overlap, type Stretch } from './run';

/** Hourly values from one source. Precipitation is the total of the hour that begins at its index. */
export interface Layer {
  /** The hour of index 0. */
  first: number;
  columns: Partial<Record<HourlyColumn, Float64Array>>;
  /** The only hours that may be taken from it. */
  within?: Partial<Stretch>;
}

/** The usual ten to one: a millimetre of water makes a centimetre of snow. */
const SNOW_CM_PER_MM = 1;

/** Where layers overlap, the earlier one wins. */
function merged(layers: readonly Layer[], column: HourlyColumn, hours: Stretch): Float64Array {
  const values = missingValues(hours.end - hours.first);
  for (const { first, columns, within = {} } of layers) {
    const source = columns[column];
    if (!source) continue;
    const shared = overlap(overlap(hours, within), { first, end: first + source.length });
    for (let hour = shared.first; hour < shared.end; hour++) {
      if (Number.isNaN(values[hour - hours.first]))
        values[hour - hours.first] = source[hour - first]!;
    }
  }
  return values;
}

export function hoursOf(layers: readonly Layer[], field: QueryField, hours: Stretch): Float64Array {
  const read = (column: HourlyColumn) => merged(layers, column, hours);
  if (field !== 'snow' && field !== 'dewpoint' && field !== 'feels') return read(field);

  const [temp, humidity] = [read('temp'), read('humidity')];
  if (field === 'snow')
    return read('precip').map(
      (mm, i) => mm && mm * SNOW_CM_PER_MM * snowShare(temp[i]!, humidity[i]!),
    );
  if (field === 'dewpoint') {
    return read(field).map((reported, i) =>
      Number.isNaN(reported) ? dewPoint(temp[i]!, humidity[i]!) : reported,
    );
  }
  return read('wind').map((wind, i) =>
    Number.isNaN(wind) ? NaN : feelsLike(temp[i]!, humidity[i]!, wind),
  );
}
