import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { lerp } from '../../core/numbers';
import type { Moment } from '../../core/radar/codes';
import { useFormat } from '../../state/preferences';
import { useTheme } from '../../state/theme';
import { Legend } from '../map/Legend';
import { Text } from '../Text';
import { RAMPS } from './ramps';
import { MOMENT_NAMES, strengthOf } from './readings';

export const RadarLegend = memo(function RadarLegend({ moment }: { moment: Moment }) {
  const { units } = useFormat();
  const { colors } = useTheme();
  const values = RAMPS[moment].map(([value]) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const label = (value: number) =>
    moment === 'velocity' ? units.number('wind', value, { signed: true }) : String(value);
  const between =
    moment === 'reflectivity'
      ? [0.25, 0.5, 0.75].map((share) => strengthOf(lerp(low, high, share)))
      : [label((low + high) / 2)];
  return (
    <Legend
      name={MOMENT_NAMES[moment]}
      unit={{ reflectivity: 'dBZ', velocity: units.label('wind'), correlation: 'CC' }[moment]}
      ramp={RAMPS[moment]}
      labels={[label(low), ...between, label(high)]}
    >
      {moment === 'velocity' && (
        <Text variant="tiny" maxFontSizeMultiplier={1.2}>
          + is away
        </Text>
      )}
      <View className="flex-row items-center gap-1.5">
        <Svg width={8} height={12}>
          <Path d="M0 4l4-4M0 8l8-8M0 12l8-8M4 12l4-4" stroke={colors.quiet} />
        </Svg>
        <Text variant="tiny" maxFontSizeMultiplier={1.2}>
          Unseen
        </Text>
      </View>
    </Legend>
  );
});
