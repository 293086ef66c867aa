import { View, type TextProps } from 'react-native';
import { chanceText } from '../../core/forecast/sentences';
import { NOTABLE_CHANCE } from '../../core/forecast/outlook';
import { compassPoint } from '../../core/geo';
import type { Band, Field } from '../../core/weather';
import type { TextVariant } from '../../theme/typography';
import { Icon } from '../Icon';
import { RangeBar } from '../RangeBar';
import { Text } from '../Text';
import { toneOf, useFieldText, type Scale } from './fields';

interface BandProps {
  field: Field;
  band: Band | null;
  className?: string;
}

/** The value, with its unit in small type. */
export function BandValue({
  field,
  band,
  variant = 'value',
  className,
}: BandProps & { variant?: TextVariant }) {
  const { figure, unit } = useFieldText(field);
  return (
    <Text
      variant={variant}
      tone={field === 'precip' ? toneOf(field, band?.value) : 'strong'}
      className={className}
    >
      {figure(band?.value)}
      {unit && band ? <Text variant="unit"> {unit}</Text> : null}
    </Text>
  );
}

interface BarProps extends BandProps {
  scale: Scale;
  /** Keeps the digits under the middle of the track, instead of under the range. */
  centred?: boolean;
}

/** The shaded range, with its ends in digits below. */
export function BandBar({ field, band, scale, centred, className = '' }: BarProps) {
  const { range } = useFieldText(field);
  const along =
    band && !centred ? ((band.p10 + band.p90) / 2 - scale.min) / (scale.max - scale.min) : 0.5;
  return (
    <View className={`gap-1 ${className}`}>
      <RangeBar
        {...scale}
        low={band?.p10 ?? null}
        high={band?.p90 ?? null}
        value={band?.value ?? null}
        tone={toneOf(field, band?.p90)}
      />
      <View className="flex-row">
        <View style={{ flexGrow: along }} />
        <Text variant="tiny">{range(band)}</Text>
        <View style={{ flexGrow: 1 - along }} />
      </View>
    </View>
  );
}

/** Under a condition's icon. A small chance is left out. */
export function ChanceTag({ percent, ...text }: { percent: number | null } & TextProps) {
  if (percent === null || percent < NOTABLE_CHANCE) return null;
  return (
    <Text variant="tiny" tone="precip" className="font-bold" {...text}>
      {chanceText(percent)}
    </Text>
  );
}

/** Names where the wind comes from. The arrow flies with it. */
export function WindFrom({ degrees }: { degrees: number | null }) {
  if (degrees === null) return null;
  return (
    <View className="flex-row items-center gap-0.5">
      <View style={{ transform: [{ rotate: `${degrees}deg` }] }}>
        <Icon name="arrow-down" size={12} filled />
      </View>
      <Text variant="tiny">{compassPoint(degrees)}</Text>
    </View>
  );
}
