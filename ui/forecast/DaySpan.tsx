import { LinearGradient } from 'expo-linear-gradient';
import { View, type ViewStyle } from 'react-native';
import type { Band } from '../../core/weather';
import { useTheme } from '../../state/theme';
import { Text } from '../Text';
import { useFieldText, type Scale } from './fields';

function End({ band, tone }: { band: Band | null; tone: 'low' | 'high' }) {
  const { figure, range } = useFieldText('temp');
  const isObserved = band !== null && band.p10 === band.p90;
  return (
    <View className="min-w-[50px] items-center">
      <Text variant="value" tone={tone}>
        {figure(band?.value)}
      </Text>
      <Text variant="tiny" tone={isObserved ? 'observed' : 'quiet'}>
        {isObserved ? 'Observed' : range(band)}
      </Text>
    </View>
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
      className="h-3.5 opacity-25"
      style={[between(p10, p90), { backgroundColor: color }]}
    />
  );
  return (
    <View className="flex-1 flex-row items-center gap-1">
      <End band={low} tone="low" />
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
      <End band={high} tone="high" />
    </View>
  );
}
