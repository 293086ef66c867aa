import { View } from 'react-native';
import { clamp } from '../../core/numbers';
import { useTheme } from '../../state/theme';
import { bandRole, type ColorRole } from '../../theme/colors';

interface Props {
  value: number;
  max: number;
  tone: ColorRole;
  /** A second value on the same scale, drawn as an upright line. */
  mark?: { value: number; tone: ColorRole };
}

export function MissBar({ value, max, tone, mark }: Props) {
  const { colors } = useTheme();
  const across = (amount: number) => `${clamp(amount / max || 0, 0, 1) * 100}%` as const;
  return (
    <View aria-hidden className="h-2.5 justify-center rounded-full bg-divider">
      <View
        className="h-2.5 rounded-full"
        style={{ width: across(value), backgroundColor: colors[bandRole(tone)] }}
      />
      {mark && (
        <View
          className="absolute -ml-[3px] h-5 w-1.5 rounded-full border border-card"
          style={{ left: across(mark.value), backgroundColor: colors[bandRole(mark.tone)] }}
        />
      )}
    </View>
  );
}
