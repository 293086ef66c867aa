import { View } from 'react-native';
import { ChartFrame, type ChartProps } from '../charts/ChartFrame';
import type { Values } from '../charts/geometry';

interface Props extends ChartProps {
  values: Values;
  colorOf(value: number, index: number): string;
}

const WIDEST_BAR = 18;

/** Bars from zero, each in a colour of its own, however thin they get. */
export function TintedBars({ values, colorOf, min = 0, max = 0, ...frame }: Props) {
  return (
    <ChartFrame
      {...frame}
      slotted
      min={min}
      max={max}
      series={[{ label: frame.label, values, color: '' }]}
    >
      {(plot) => {
        const width = Math.min(WIDEST_BAR, (0.76 * plot.width) / values.length);
        return values.map(
          (value, i) =>
            value != null && (
              <View
                key={i}
                className="absolute rounded-sm"
                style={{
                  width,
                  left: plot.x(i) - width / 2,
                  top: plot.y(Math.max(0, value)),
                  height: Math.max(1.5, Math.abs(plot.y(value) - plot.y(0))),
                  backgroundColor: colorOf(value, i),
                }}
              />
            ),
        );
      }}
    </ChartFrame>
  );
}
