import { View } from 'react-native';
import { Text } from '../Text';
import { Fill } from './slots';

/** One row of the bubble that a tap opens. `useTappedPoint` says where. */
export function Reading({ label, value, order }: { label: string; value: string; order?: number }) {
  return (
    <Fill name="reading" order={order}>
      <View className="flex-row items-baseline justify-between gap-3">
        <Text variant="note" className="shrink">
          {label}
        </Text>
        <Text variant="control" tone="strong" className="shrink text-right">
          {value}
        </Text>
      </View>
    </Fill>
  );
}
