import { MONTH_NAMES, type Times } from '../localTime';
import type { Units } from '../units';
import { isAmount, QUERY_FIELDS, type Measure, type Stat } from './language';

export interface Formats {
  units: Units;
  times: Times;
}

const STAT_WORDS: Record<Stat, string> = {
  max: 'Highest',
  min: 'Lowest',
  mean: 'Mean',
  sum: 'Total',
};

/** "High", "Highest wind", "Temperature (GFS)" */
export function measureLabel({ field, stat, variant }: Measure): string {
  const { label, stat: usual } = QUERY_FIELDS[field];
  let name = label;
  if (field === 'temp' && (stat === 'max' || stat === 'min'))
    name = stat === 'max' ? 'High' : 'Low';
  else if (stat && stat !== usual) name = `${STAT_WORDS[stat]} ${label.toLowerCase()}`;
  if (!variant) return name;
  return `${name} (${variant.startsWith('p') ? variant : variant.toUpperCase()})`;
}

export const quantityOf = ({ field }: Measure) => QUERY_FIELDS[field].quantity;

/** Records differ by tenths, so results show one more digit than the forecast does. */
export function decimalsOf(measure: Measure, units: Units): number {
  const quantity = quantityOf(measure);
  if (isAmount(measure.field)) return units.decimals(quantity);
  return quantity === 'percent' ? 0 : 1;
}

/** A row's time for people: "2024", "January 2024", "Jan 7, 2024" or "Jan 7, 2024 at 14:00". */
export function periodLabel(time: string, times: Times): string {
  if (time.length === 4) return time;
  if (time.length === 7) return `${MONTH_NAMES[Number(time.slice(5)) - 1]} ${time.slice(0, 4)}`;
  return time.length === 10
    ? times.fullDate(time)
    : `${times.fullDate(time)} at ${times.hour(time)}`;
}

/** Whether a row holds forecast values. Hours compare as instants, since offsets change. */
export function isForecastRow(time: string, forecastFrom: string | null): boolean {
  if (forecastFrom === null) return false;
  return time.length > 10 ? Date.parse(time) >= Date.parse(forecastFrom) : time >= forecastFrom;
}
