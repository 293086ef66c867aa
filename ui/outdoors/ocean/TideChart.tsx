import { View } from 'react-native';
import { TIDE_STEP, type TideDay } from '../../../core/api/outdoors/ocean';
import { curveAt, instantsOf, spanOf, timeIn } from '../../../core/outdoors/placeDay';
import { useFormat } from '../../../state/preferences';
import { useTheme } from '../../../state/theme';
import { useNow } from '../../../state/useNow';
import { ChartFrame, type Plot } from '../../charts/ChartFrame';
import { Lines } from '../../charts/LineChart';
import { quarterDayLabel } from '../chartAxes';
import { tidePrecision } from './TideParts';

const MARGIN_SHARE = 0.05;

export function TideChart({ day, height }: { day: TideDay; height?: number }) {
  const { units, times } = useFormat();
  const { colors } = useTheme();
  const now = useNow();
  const moments = instantsOf(day, TIDE_STEP).map((instant) => timeIn(day, instant));
  const values = day.heightsM.map((heightM) => units.convert('height', heightM));
  const series = [{ label: 'Tide', values, color: colors.precip }];
  const known = values.filter((value) => value !== null);
  const [lowest, highest] = [Math.min(0, ...known), Math.max(0.1, ...known)];
  const margin = (highest - lowest) * MARGIN_SHARE;
  const indexOf = (instant: number) => (instant - spanOf(day).start) / TIDE_STEP;
  const heightNow = curveAt(day, day.heightsM, now);

  const dot = (plot: Plot, instant: number, heightM: number, className: string) => (
    <View
      key={instant}
      className={`absolute rounded-full border-2 ${className}`}
      style={{ left: plot.x(indexOf(instant)), top: plot.y(units.convert('height', heightM)) }}
    />
  );

  return (
    <ChartFrame
      label="The predicted tide through the day"
      series={series}
      unit={units.label('height')}
      {...tidePrecision(units)}
      snug
      min={lowest - margin}
      max={highest + margin}
      height={height}
      labelAt={(i) => quarterDayLabel(moments[i], times)}
      describeAt={(i) => times.clock(moments[i])}
      marker={heightNow === null ? undefined : { index: indexOf(now) }}
    >
      {(plot) => (
        <>
          <Lines
            plot={plot}
            series={series}
            band={{ low: values.map(() => 0), high: values, color: colors['precip-band'] }}
          />
          {day.turns.map(({ time, heightM }) =>
            dot(plot, Date.parse(time), heightM, '-ml-1 -mt-1 h-2 w-2 border-precip bg-card'),
          )}
          {heightNow !== null &&
            dot(plot, now, heightNow, '-ml-2 -mt-2 h-4 w-4 border-card bg-strong')}
        </>
      )}
    </ChartFrame>
  );
}
