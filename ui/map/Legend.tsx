import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/metrics';
import { useShortScreen } from '../room';
import { Text } from '../Text';
import type { Ramp } from './ramp';
import { Fill } from './slots';

interface Props {
  /** What the colours show, for a screen reader. */
  name: string;
  unit: string;
  /** Drawn with its values evenly spread from foot to top. */
  ramp: Ramp;
  /** Evenly spread from foot to top. A short screen keeps the ends and the middle. */
  labels: readonly string[];
  order?: number;
  /** A further key under the ramp. */
  children?: ReactNode;
}

type AtLeastTwo<Item> = [Item, Item, ...Item[]];

export function Legend({ name, unit, ramp, labels, order, children }: Props) {
  const isRoomy = !useShortScreen();
  const shown = labels.filter((_, i) => isRoomy || (2 * i) % (labels.length - 1) === 0);
  const values = ramp.map(([value]) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return (
    <Fill name="legend" order={order}>
      <View
        accessible
        role="img"
        aria-label={`${name} legend, from ${labels[0]} to ${labels.at(-1)} ${unit}`}
        className="gap-1.5 self-start rounded-panel bg-floating p-2"
        style={SHADOWS.floating}
      >
        <Text variant="unit" tone="strong" maxFontSizeMultiplier={1.2}>
          {unit}
        </Text>
        <View className="flex-row gap-1.5">
          <LinearGradient
            colors={ramp.map(([, color]) => color) as AtLeastTwo<string>}
            locations={values.map((value) => (value - low) / (high - low)) as AtLeastTwo<number>}
            start={{ x: 0, y: 1 }}
            end={{ x: 0, y: 0 }}
            style={{ width: 8, height: isRoomy ? 120 : 64, borderRadius: 4 }}
          />
          <View className="flex-col-reverse justify-between">
            {shown.map((label, i) => (
              <Text key={i} variant="tiny" tone="ink" maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            ))}
          </View>
        </View>
        {children}
      </View>
    </Fill>
  );
}
