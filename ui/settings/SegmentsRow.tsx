import { View } from 'react-native';
import type { ChoiceProps } from '../choice';
import { Icon, type IconName } from '../Icon';
import { Segments } from '../Segments';
import { Text } from '../Text';

/** A group's row with segments, which move below the label where both do not fit. */
export function SegmentsRow<Value extends string>({
  icon,
  ...choice
}: ChoiceProps<Value> & { icon: IconName }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-2 pl-4 pr-2.5">
      <View className="min-h-10 flex-row items-center gap-3">
        <Icon name={icon} tone="link" />
        <Text variant="label">{choice.label}</Text>
      </View>
      <Segments {...choice} className="max-w-full" />
    </View>
  );
}
