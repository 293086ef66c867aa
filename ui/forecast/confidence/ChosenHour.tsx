import { View } from 'react-native';
import type { ExplainedHour } from '../../../core/api/forecast';
import { modelLabel, type Field } from '../../../core/weather';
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

/** How far apart the models lie, in words. */
function spreadOf({ terms }: ExplainedHour, write: (value: number) => string): string {
  const ranked = [...terms].sort((a, b) => a.raw - b.raw);
  const [lowest, highest] = [ranked[0], ranked.at(-1)];
  if (!lowest || !highest) return '';
  if (lowest === highest) return `Only ${modelLabel(lowest.model)} reaches this hour.`;
  if (write(lowest.raw) === write(highest.raw)) return `Every model says ${write(lowest.raw)}.`;
  const [from, to] = [lowest, highest].map(
    ({ raw, model }) => `${write(raw)} (${modelLabel(model)})`,
  );
  return `The models say ${from} to ${to}.`;
}

export function ChosenHour({ field, hour, scale, onEarlier, onLater }: Props) {
  const { times } = useFormat();
  const { figure, unit } = useFieldText(field);
  const withUnit = (value: number) => `${figure(value)}\u00a0${unit}`.trim();
  const tone = toneOf(field, hour.p90);
  const edge = (name: 'p10' | 'p90', write: typeof withUnit) => (
    <Text testID={`confidence-${name}`} variant="label" tone={tone}>
      {write(hour[name])}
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
      <RangeBar large {...scale} low={hour.p10} high={hour.p90} value={hour.value} tone={tone} />
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="label" tone={tone} className="shrink">
            Likely {edge('p10', figure)} to {edge('p90', withUnit)}
          </Text>
          <Text variant="note">p10 to p90</Text>
        </View>
        <Text variant="note">{spreadOf(hour, withUnit)}</Text>
      </View>
    </View>
  );
}
