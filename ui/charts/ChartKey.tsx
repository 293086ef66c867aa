import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '../Text';
import type { Series } from './ChartFrame';
import { strokeWidthOf } from './geometry';

interface Props {
  series: readonly Omit<Series, 'values'>[];
  band?: { label: string; color: string };
}

export function ChartKey({ series, band }: Props) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1.5">
      {series.map(({ label, color, dash }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <Svg width={24} height={4}>
            <Line
              x2={24}
              y1={2}
              y2={2}
              stroke={color}
              strokeWidth={strokeWidthOf(dash)}
              strokeDasharray={dash?.slice(0, 2)}
            />
          </Svg>
          <Text variant="note">{label}</Text>
        </View>
      ))}
      {band && (
        <View className="max-w-full flex-row items-center gap-1.5">
          <View className="h-3 w-6 rounded-sm opacity-25" style={{ backgroundColor: band.color }} />
          <Text variant="note" className="shrink">
            {band.label}
          </Text>
        </View>
      )}
    </View>
  );
}
