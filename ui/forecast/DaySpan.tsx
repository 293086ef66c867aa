import { LinearGradient } from 'expo-linear-gradient';
import { View, type ViewStyle } from 'react-native';
import type { Band } from '../../core/weather';
import { useTheme } from '../../state/theme';
import { Text } from '../Text';
import { useFieldText, type Scale } from './fields';

function RangeDigits({ band }: { band: Band | null }) {
  const { range } = useFieldText('temp');
  const isObserved = band !== null && band.p10 === band.p90;
  return (
    <Text variant="tiny" tone={isObserved ? 'observed' : 'quiet'}>
      {isObserved ? 'Observed' : range(band)}
    </Text>
  );
}

/** A day from its low to its high, with the range of each shaded around its end. */
export function DaySpan({
  low,
  high,
  scale,
}: {
  low: Band | null;
  high: Band | null;
  scale: Scale;
}) {
  const { colors } = useTheme();
  const { figure } = useFieldText('temp');
  const share = (at: number) => ((at - scale.min) / (scale.max - scale.min)) * 100;
  const between = (from: number, to: number): ViewStyle => ({
    position: 'absolute',
    left: `${share(from)}%`,
    right: `${100 - share(to)}%`,
    borderRadius: 8,
  });
  const shade = ({ p10, p90 }: Band, color: string) => (
    <View
      testID="range-band"
      className="h-3.5 opacity-30"
      style={[between(p10, p90), { backgroundColor: color }]}
    />
  );
  return (
    <View className="flex-1 pl-1">
      <View className="flex-row items-center gap-1">
        <Text variant="value" tone="low" className="min-w-9">
          {figure(low?.value)}
        </Text>
        <View className="h-3.5 flex-1 justify-center">
          <View className="h-1.5 rounded-full bg-divider" />
          {low && shade(low, colors.low)}
          {high && shade(high, colors.high)}
          {low && high && (
            <LinearGradient
              colors={[colors.low, colors['temp-band'], colors.high]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={[between(low.value, high.value), { height: 6, minWidth: 6 }]}
            />
          )}
        </View>
        <Text variant="value" tone="high" className="min-w-10 text-right">
          {figure(high?.value)}
        </Text>
      </View>
      <View className="flex-row justify-between">
        <RangeDigits band={low} />
        <RangeDigits band={high} />
      </View>
    </View>
  );
}
