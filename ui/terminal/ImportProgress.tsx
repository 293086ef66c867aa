import { View } from 'react-native';
import type { ImportProgress as Progress } from '../../core/api/query';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

/** Shown inside a card while the server fetches a station's record. */
export function ImportProgress({ progress, message }: Progress) {
  return (
    <View className="gap-2.5 py-3">
      <Text variant="control" tone="strong">
        {message}…
      </Text>
      <ProgressBar label={message} progress={progress} />
      <Text variant="note">A record is fetched once. After that, answers are immediate.</Text>
    </View>
  );
}
