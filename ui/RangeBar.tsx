import { View } from 'react-native';
import { clamp } from '../core/numbers';
import { useTheme } from '../state/theme';
import { bandRole, type ColorRole } from '../theme/colors';
import { Text } from './Text';

interface Props {
  low: number | null;
  high: number | null;
  value: number | null;
  /** The ends of the track. Rows of one list share them. */
  min: number;
  max: number;
  tone: ColorRole;
  /** The range in digits, below the track. */
  caption?: string;
  /** A thicker track with a ringed dot. */
  large?: boolean;
  className?: string;
}

/** A shaded range on a track, with a mark at the value. */
export function RangeBar(props: Props) {
  const { low, high, value, min, max, tone, caption, large, className = '' } = props;
  const { colors } = useTheme();
  const share = (at: number) => (max > min ? clamp((at - min) / (max - min), 0, 1) * 100 : 0);
  return (
    <View className={`gap-1 ${className}`}>
      <View className={`rounded-full bg-divider ${large ? 'h-3.5 px-[7px]' : 'h-2 px-0.5'}`}>
        <View className="flex-1">
          {low !== null && high !== null && (
            <View
              testID="range-band"
              className={`absolute inset-y-0 rounded-full opacity-35 ${large ? '-mx-[7px]' : '-mx-0.5'}`}
              style={{
                left: `${share(low)}%`,
                right: `${100 - share(high)}%`,
                backgroundColor: colors[bandRole(tone)],
              }}
            />
          )}
          {value !== null && (
            <View
              className={`absolute rounded-full ${large ? 'inset-y-0 -ml-[7px] w-3.5 border-2 border-card' : '-inset-y-px -ml-0.5 w-1'}`}
              style={{ left: `${share(value)}%`, backgroundColor: colors[tone] }}
            />
          )}
        </View>
      </View>
      {caption ? (
        <Text variant="tiny" className="text-center">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
