import { View } from 'react-native';
import type { ImportProgress as Progress } from '../../core/api/query';
import { Text } from '../Text';

/** Shown inside a card while the server fetches a station's record. */
export function ImportProgress({ progress, message }: Progress) {
  const percent = Math.round(progress * 100);
  return (
    <View className="gap-2.5 py-3">
      <Text variant="control" tone="strong">
        {message}…
      </Text>
      <View
        role="progressbar"
        aria-label={message}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-divider"
      >
        <View className="h-2 rounded-full bg-control" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="note">A record is fetched once. After that, answers are immediate.</Text>
    </View>
  );
}
