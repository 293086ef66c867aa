import { LinearGradient } from 'expo-linear-gradient';
import { View, type ViewStyle } from 'react-native';
import { lerp } from '../../core/numbers';
import type { Band } from '../../core/weather';
import { Text, useTextScale } from '../Text';
import { useFieldText, type Scale } from './fields';
import { warmthColor } from './warmth';

function RangeDigits({ band }: { band: Band | null }) {
  const { range } = useFieldText('temp');
  const isObserved = band !== null && band.p10 === band.p90;
  return (
    <Text variant="tiny" tone={isObserved ? 'observed' : 'quiet'}>
      {isObserved ? 'Observed' : range(band)}
    </Text>
  );
}

function gradientOf(low: Band, high: Band) {
  const at = (share: number) => warmthColor(lerp(low.value, high.value, share));
  return [at(0), at(0.25), at(0.5), at(0.75), at(1)] as const;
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
  const { figure } = useFieldText('temp');
  // Wide enough for three digits, so that every day's track starts and ends alike.
  const end = { minWidth: 41 * useTextScale() };
  const share = (at: number) => ((at - scale.min) / (scale.max - scale.min)) * 100;
  const between = (from: number, to: number): ViewStyle => ({
    position: 'absolute',
    left: `${share(from)}%`,
    right: `${100 - share(to)}%`,
    borderRadius: 8,
  });
  const shade = ({ p10, p90, value }: Band) => (
    <View
      testID="range-band"
      className="h-3.5 opacity-45"
      style={[between(p10, p90), { backgroundColor: warmthColor(value) }]}
    />
  );
  return (
    <View>
      <View className="flex-row items-center gap-1">
        <Text variant="value" tone="low" style={end}>
          {figure(low?.value)}
        </Text>
        <View className="h-3.5 flex-1 justify-center">
          <View className="h-1.5 rounded-full bg-divider" />
          {low && shade(low)}
          {high && shade(high)}
          {low && high && (
            <LinearGradient
              colors={gradientOf(low, high)}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={[between(low.value, high.value), { height: 6, minWidth: 6 }]}
            />
          )}
        </View>
        <Text variant="value" tone="high" className="text-right" style={end}>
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
