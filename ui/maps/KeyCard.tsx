import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { SHADOWS } from '../../theme/metrics';
import { Fill } from '../map/slots';
import { Text } from '../Text';

interface Props {
  /** The whole key in words, for a screen reader. */
  label: string;
  unit: string;
  order: number;
  /** Each mark is drawn in a box 16 wide and 14 high. */
  rows: { mark: ReactNode; text: string }[];
}

/** The legend of a layer that draws marks and not a ramp. */
export function KeyCard({ label, unit, order, rows }: Props) {
  return (
    <Fill name="legend" order={order}>
      <View
        accessible
        role="img"
        aria-label={label}
        className="gap-0.5 self-start rounded-panel bg-floating p-2"
        style={SHADOWS.floating}
      >
        <Text variant="unit" tone="strong" maxFontSizeMultiplier={1.2}>
          {unit}
        </Text>
        {rows.map(({ mark, text }) => (
          <View key={text} className="flex-row items-center gap-1">
            <Svg width={16} height={14}>
              {mark}
            </Svg>
            <Text variant="tiny" tone="ink" maxFontSizeMultiplier={1.2}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </Fill>
  );
}
