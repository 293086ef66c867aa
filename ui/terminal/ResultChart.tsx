import { memo } from 'react';
import { View } from 'react-native';
import type { QueryResult } from '../../core/api/query';
import { localHour, type Times } from '../../core/localTime';
import { isAmount } from '../../core/query/language';
import { decimalsOf, measureLabel, periodLabel, quantityOf } from '../../core/query/wording';
import { useFormat } from '../../state/preferences';
import { useTheme } from '../../state/theme';
import type { ColorRole } from '../../theme/colors';
import { BarChart } from '../charts/BarChart';
import { ChartKey } from '../charts/ChartKey';
import { LineChart } from '../charts/LineChart';
import { toneOfMeasure } from './looks';

const DASHES = [
  [6, 4],
  [2, 3],
  [10, 4],
  [2, 7],
];
const MODEL_TONES: ColorRole[] = ['low', 'violet', 'observed', 'high', 'quiet'];

function axisLabel({ rows, every, isContinuous }: QueryResult, times: Times, time: string): string {
  const years = Math.abs(parseInt(rows.at(-1)?.[0] ?? '', 10) - parseInt(rows[0]?.[0] ?? '', 10));
  if (every === '1y' || years > 3 || (!isContinuous && years > 0)) return time.slice(0, 4);
  if (every === '1mo' || (every === '1d' && rows.length > 366)) {
    return (
      times.date(`${time.slice(0, 7)}-01`).slice(0, 3) + (years ? ` ’${time.slice(2, 4)}` : '')
    );
  }
  if (every === '1d' || rows.length > 75 || !isContinuous) return times.date(time);
  const hour = localHour(time);
  if (hour % (rows.length > 25 ? 12 : 6)) return '';
  return hour ? times.hour(time) : times.weekday(time);
}

/** A chart for each unit in the result, since fields in different units can't share an axis. */
export const ResultChart = memo(function ResultChart({ result }: { result: QueryResult }) {
  const { units, times } = useFormat();
  const { colors } = useTheme();
  const { rows, measures, forecastFrom, isContinuous } = result;
  const timeAt = (index: number) => rows[index]?.[0] ?? '';
  const forecastIndex = isContinuous ? rows.findIndex(([time]) => time === forecastFrom) : -1;
  const leaders = measures.filter(
    (measure, i) => measures.findIndex((other) => quantityOf(other) === quantityOf(measure)) === i,
  );

  return leaders.map((leader) => {
    const quantity = quantityOf(leader);
    const members = measures.filter((measure) => quantityOf(measure) === quantity);
    const series = members
      .map((measure, i) => {
        const column = measures.indexOf(measure);
        const twins = members
          .slice(0, i)
          .filter((other) => toneOfMeasure(other) === toneOfMeasure(measure)).length;
        const isModel = twins && measure.variant && !measure.variant.startsWith('p');
        return {
          label: measureLabel(result.every === '1h' ? { ...measure, stat: null } : measure),
          values: rows.map(([, ...values]) => units.convert(quantity, values[column])),
          color:
            colors[
              (isModel && MODEL_TONES[(twins - 1) % MODEL_TONES.length]) || toneOfMeasure(measure)
            ],
          dash: twins ? DASHES[(twins - 1) % DASHES.length] : undefined,
        };
      })
      .filter(({ label }, i, all) => all.findIndex((other) => other.label === label) === i);
    const frame = {
      label: series.map(({ label }) => label).join(', '),
      unit: units.label(quantity),
      decimals: decimalsOf(leader, units),
      height: leaders.length > 1 ? 100 : undefined,
      labelAt: (index: number) => axisLabel(result, times, timeAt(index)),
      describeAt: (index: number) => periodLabel(timeAt(index), times),
      marker: forecastIndex > 0 ? { index: forecastIndex, label: 'Forecast' } : undefined,
    };
    const [only] = series.length === 1 && (isAmount(leader.field) || !isContinuous) ? series : [];
    return (
      <View key={quantity} className="gap-1">
        {only ? (
          <BarChart {...frame} values={only.values} color={only.color} />
        ) : (
          <LineChart {...frame} series={series} />
        )}
        {measures.length > 1 && <ChartKey series={series} />}
      </View>
    );
  });
});
