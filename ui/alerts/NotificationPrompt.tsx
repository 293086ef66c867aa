import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { View } from 'react-native';
import { askForNotifications, useNotificationPermission } from '../../state/alerts/permission';
import { Button } from '../Button';
import { Card } from '../Card';
import { RowLabel } from '../Group';

/** Says why before the system asks, since iOS asks only once. */
export function NotificationPrompt({ onDone }: { onDone(): void }) {
  const permission = useNotificationPermission();
  const asking = useMutation({ mutationFn: askForNotifications });
  const isAnswered = permission !== undefined && permission !== 'unasked';
  const isDone = isAnswered || asking.isSuccess || asking.isError;
  useEffect(() => {
    if (isDone) onDone();
  }, [isDone, onDone]);

  if (!permission || isDone) return null;
  return (
    <>
      <Card className="gap-2">
        <View className="flex-row items-center gap-3.5">
          <RowLabel
            icon="thunderstorm"
            label="Time to act"
            hint="Hear when radar finds hail or rotation near you, with its distance and arrival."
          />
        </View>
        <View className="flex-row items-center gap-3.5">
          <RowLabel
            icon="notifications"
            label="Once per storm"
            hint="And again only if it gets worse. Skyweft sends nothing else."
          />
        </View>
        <View className="flex-row items-center gap-3.5">
          <RowLabel
            icon="moon"
            label="Quiet when you want"
            hint="Set your radius and quiet hours in Alerts."
          />
        </View>
      </Card>
      <Button label="Allow notifications" busy={asking.isPending} onPress={asking.mutate} />
      <Button kind="link" label="Not now" onPress={onDone} />
    </>
  );
}
