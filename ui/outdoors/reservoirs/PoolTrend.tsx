import { useState } from 'react';
import {
  POOL_MEASURES,
  POOL_TREND_DAYS,
  type PoolMeasure,
  type Reservoir,
} from '../../../core/api/outdoors/reservoirs';
import type { Trend } from '../../../core/api/outdoors/tab';
import { DAY } from '../../../core/clock';
import { poolUnit } from '../../../core/outdoors/poolUnits';
import { timesOf } from '../../../core/outdoors/trend';
import { formatNumber } from '../../../core/units';
import { useFormat } from '../../../state/preferences';
import { useTheme } from '../../../state/theme';
import { LineChart } from '../../charts/LineChart';
import { Chips } from '../../Chips';
import { Segments } from '../../Segments';
import { Text } from '../../Text';
import { dayLabels } from '../chartAxes';
import { Figures } from '../Figures';
import { measureLabel } from './poolFigures';

const CHIP_LABELS = { elevation: 'Pool', storage: 'Storage', release: 'Release', inflow: 'Inflow' };
const SPANS = [7, POOL_TREND_DAYS].map((days) => ({ value: days, label: `${days} days` }));

const stepsIn = ({ stepMs }: Trend, days: number) => (days * DAY) / stepMs;

/** Null if the gauge has been silent for over a day, or was then. */
function changeOver(trend: Trend, days: number): number | null {
  const { values } = trend;
  const last = values.findLastIndex((value) => value !== null);
  const [before, latest] = [values[last - stepsIn(trend, days)], values[last]];
  const isCurrent = values.length - 1 - last <= stepsIn(trend, 1);
  return isCurrent && before != null && latest != null ? latest - before : null;
}

export function PoolTrend({
  reservoir,
  trends,
}: {
  reservoir: Reservoir;
  trends: Partial<Record<PoolMeasure, Trend>>;
}) {
  const { units, times } = useFormat();
  const { colors } = useTheme();
  const [picked, setPicked] = useState<PoolMeasure>('elevation');
  const [days, setDays] = useState(POOL_TREND_DAYS);
  const offered = POOL_MEASURES.filter((each) => trends[each]);
  const measure = offered.includes(picked) ? picked : offered[0];
  const trend = measure && trends[measure];
  if (!measure || !trend)
    return (
      <Text tone="quiet">
        This project has reported nothing in the past {POOL_TREND_DAYS} days.
      </Text>
    );

  const { size, decimals, label: unit } = poolUnit(measure, units);
  const from = -stepsIn(trend, days) - 1;
  const moments = timesOf(trend).slice(from);
  const label = measureLabel(measure, reservoir);
  const change = (name: string, over: number) => {
    const amount = changeOver(trend, over);
    return { label: name, value: formatNumber(amount && amount / size, decimals, true), unit };
  };
  return (
    <>
      <Chips
        label="Measure"
        options={offered.map((value) => ({ value, label: CHIP_LABELS[value] }))}
        value={measure}
        onChange={setPicked}
      />
      <Figures figures={[change('Past day', 1), change('Past week', 7)]} />
      <LineChart
        label={`${label} over the past ${days} days`}
        series={[
          {
            label,
            values: trend.values.slice(from).map((value) => value && value / size),
            color: colors.precip,
          },
        ]}
        unit={unit}
        decimals={decimals}
        min={measure === 'release' || measure === 'inflow' ? 0 : undefined}
        labelAt={dayLabels(moments, times.date)}
        describeAt={(i) => times.dateClock(moments[i])}
      />
      <Segments label="Period" options={SPANS} value={days} onChange={setDays} />
    </>
  );
}
