import type { QueryResult } from '../../core/api/query';
import { MONTH_NAMES, type Times } from '../../core/localTime';
import type { Measure } from '../../core/query/language';
import type { ColorRole } from '../../theme/colors';
import { FIELD_LOOKS } from '../forecast/fields';

export function toneOfMeasure({ field, stat }: Measure): ColorRole {
  if (field === 'temp' && (stat === 'max' || stat === 'min'))
    return stat === 'max' ? 'high' : 'low';
  if (field === 'snow' || field === 'feels') return 'violet';
  return FIELD_LOOKS[field === 'dewpoint' ? 'humidity' : field].tone;
}

/** Writes a row's time as briefly as the result allows: this year's dates need no year. */
export function rowTimeWriter({ rows, every, ranAt }: QueryResult, times: Times) {
  const needsYear = rows.some(([time]) => !time.startsWith(ranAt.slice(0, 4)));
  const write = (time: string): string => {
    if (every === '1y') return time;
    if (every === '1mo')
      return `${MONTH_NAMES[Number(time.slice(5)) - 1]?.slice(0, 3)} ${time.slice(0, 4)}`;
    if (every === '1h')
      return `${needsYear ? times.fullDate(time) : times.date(time)}, ${times.hour(time)}`;
    return needsYear ? times.fullDate(time) : `${times.weekday(time)}, ${times.date(time)}`;
  };
  return { write, width: { '1y': 56, '1mo': 80, '1d': 104, '1h': needsYear ? 152 : 112 }[every] };
}
