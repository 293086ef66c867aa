import NativeSlider from '@react-native-community/slider';
import { useTheme } from '../state/theme';

interface Props {
  /** Names the slider for a screen reader. */
  label: string;
  /** The value in words, such as "40 km". */
  valueText?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  disabled?: boolean;
  onChange(value: number): void;
  /** Called once, when the finger lifts. */
  onCommit?(value: number): void;
}

export function Slider(props: Props) {
  const { label, valueText, value, min, max, step = 1, disabled, onChange, onCommit } = props;
  const { colors } = useTheme();
  return (
    <NativeSlider
      aria-label={label}
      aria-valuetext={valueText}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      disabled={disabled}
      tapToSeek
      onValueChange={onChange}
      onSlidingComplete={onCommit}
      minimumTrackTintColor={colors.control}
      maximumTrackTintColor={colors.divider}
      thumbTintColor={colors.control}
      style={{ height: 44 }}
    />
  );
}
