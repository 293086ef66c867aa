import { memo } from 'react';
import { View } from 'react-native';
import { BarChart as GiftedBars } from 'react-native-gifted-charts';
import { ChartFrame, type ChartProps, type Plot } from './ChartFrame';
import { extremesByBucket, type Values } from './geometry';
import { marksOnly } from './marksOnly';

const NARROWEST_SLOT = 4;
const WIDEST_BAR = 28;

interface Marks {
  /** Where there are more than fit, each bar stands for the extreme of its stretch. */
  values: Values;
  color: string;
}

/** The bars on one side of zero. Those below it are the same drawing, upside down. */
const Bars = memo(function Bars(props: Marks & { plot: Plot; side: 'highest' | 'lowest' }) {
  const { values, color, plot, side } = props;
  const zero = plot.y(0);
  const direction = side === 'highest' ? 1 : -1;
  const height = direction > 0 ? zero : plot.height - zero;
  const data = extremesByBucket(values, Math.floor(plot.width / NARROWEST_SLOT)).map((found) => {
    const length = direction * (zero - plot.y((found && values[found[side]]) ?? 0));
    return length > 0 ? { value: Math.max(1, length) } : { value: 0, frontColor: 'transparent' };
  });
  if (!data.some(({ value }) => value)) return null;

  const slot = plot.width / data.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.7);
  const radius = Math.min(3, barWidth / 2);
  return (
    <View
      testID="chart-bars"
      className="absolute right-0 overflow-hidden"
      style={{
        left: (slot - barWidth) / 2,
        top: direction > 0 ? 0 : zero,
        height,
        transform: [{ scaleY: direction }],
      }}
    >
      <GiftedBars
        {...marksOnly(plot.width, height)}
        data={data}
        frontColor={color}
        barWidth={barWidth}
        spacing={slot - barWidth}
        barBorderTopLeftRadius={radius}
        barBorderTopRightRadius={radius}
        disablePress
      />
    </View>
  );
});

export function BarChart({ values, color, min = 0, max = 0, ...frame }: ChartProps & Marks) {
  const series = [{ label: frame.label, values, color }];
  return (
    <ChartFrame {...frame} slotted series={series} min={Math.min(0, min)} max={Math.max(0, max)}>
      {(plot) => (
        <>
          <Bars values={values} color={color} plot={plot} side="highest" />
          <Bars values={values} color={color} plot={plot} side="lowest" />
        </>
      )}
    </ChartFrame>
  );
}
