import { localHour } from '../../core/localTime';
import { FIELD_FACTS, FIELD_QUANTITIES, type Band, type Field } from '../../core/weather';
import { useFormat } from '../../state/preferences';
import { useTheme } from '../../state/theme';
import { bandRole } from '../../theme/colors';
import type { ChartProps } from '../charts/ChartFrame';
import type { Values } from '../charts/geometry';
import { LineChart, type Series } from '../charts/LineChart';
import { FIELD_LOOKS } from './fields';

const LONGEST_DAY_HOURS = 25;
/** As hex digits. The further lines stand back, so that the blend and its band lead. */
const LINE_OPACITY = 'C4';

interface Props extends Pick<ChartProps, 'selected' | 'onSelect' | 'marker' | 'height'> {
  field: Field;
  validTimes: readonly string[];
  bands: readonly (Band | null)[];
  /** Further lines, in stored units. */
  lines?: readonly Series[];
}

export function BandChart({ field, validTimes, bands, lines = [], ...chart }: Props) {
  const { units, times } = useFormat();
  const { colors } = useTheme();
  const quantity = FIELD_QUANTITIES[field];
  const { tone, leastSpan } = FIELD_LOOKS[field];
  const shown = (values: Values) => values.map((value) => units.convert(quantity, value));
  const part = (name: keyof Band) => shown(bands.map((band) => band?.[name]));
  /** Past one day, an hour alone would not say which day it is. */
  function axisLabel(time = '') {
    if (validTimes.length <= LONGEST_DAY_HOURS || localHour(time) === 12) return times.hour(time);
    return localHour(time) === 0 ? times.weekday(time) : '';
  }
  return (
    <LineChart
      {...chart}
      {...(field !== 'temp' && { min: 0, max: units.convert(quantity, leastSpan) })}
      label={`${FIELD_FACTS[field].label} by hour, with its likely range`}
      unit={units.label(quantity)}
      decimals={units.decimals(quantity)}
      labelAt={(index) => axisLabel(validTimes[index])}
      describeAt={(index) => `${times.weekday(validTimes[index])} ${times.hour(validTimes[index])}`}
      band={{ low: part('p10'), high: part('p90'), color: colors[bandRole(tone)] }}
      series={[
        { label: 'Skyweft', values: part('value'), color: colors[tone] },
        ...lines.map((line) => ({
          ...line,
          color: line.color + LINE_OPACITY,
          values: shown(line.values),
        })),
      ]}
    />
  );
}
