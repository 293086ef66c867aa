import { View } from 'react-native';
import type { ExplainedHour } from '../../../core/api/forecast';
import type { Field } from '../../../core/weather';
import { useFormat } from '../../../state/preferences';
import { IconButton } from '../../Button';
import { RangeBar } from '../../RangeBar';
import { Text } from '../../Text';
import { BandValue } from '../BandParts';
import { toneOf, useFieldText, type Scale } from '../fields';

interface Props {
  field: Field;
  hour: ExplainedHour;
  scale: Scale;
  onEarlier?(): void;
  onLater?(): void;
}

export function ChosenHour({ field, hour, scale, onEarlier, onLater }: Props) {
  const { times } = useFormat();
  const { figure } = useFieldText(field);
  const edge = (name: 'p10' | 'p90', label: string) => (
    <Text variant="note">
      {label} ({name}){' '}
      <Text testID={`confidence-${name}`} variant="control" tone="strong">
        {figure(hour[name])}
      </Text>
    </Text>
  );
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View aria-live="polite" className="flex-1">
          <Text variant="control" tone="quiet">
            {times.longWeekday(hour.validTime)} {times.hour(hour.validTime)}
          </Text>
          <View testID="confidence-value">
            <BandValue field={field} band={hour} variant="price" />
          </View>
        </View>
        <IconButton
          icon="chevron-back"
          label="Earlier hour"
          disabled={!onEarlier}
          onPress={() => onEarlier?.()}
        />
        <IconButton
          icon="chevron-forward"
          label="Later hour"
          disabled={!onLater}
          onPress={() => onLater?.()}
        />
      </View>
      <RangeBar
        large
        {...scale}
        low={hour.p10}
        high={hour.p90}
        value={hour.value}
        tone={toneOf(field, hour.p90)}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {edge('p10', 'Low end')}
        {edge('p90', 'High end')}
      </View>
    </View>
  );
}
