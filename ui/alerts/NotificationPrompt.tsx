import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { askForNotifications, useNotificationPermission } from '../../state/alerts/permission';
import { Point } from '../account/Point';
import { Button } from '../Button';
import { Card } from '../Card';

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
      <Card className="gap-4">
        <Point icon="thunderstorm" title="Time to act">
          Hear when radar finds hail or rotation near you.
        </Point>
        <Point icon="notifications" title="Once per storm">
          Again only if it gets worse. We send nothing else.
        </Point>
        <Point icon="moon" title="Quiet when you want">
          Set your radius and quiet hours in Alerts.
        </Point>
        <Button label="Allow notifications" busy={asking.isPending} onPress={asking.mutate} />
      </Card>
      <Button kind="link" label="Not now" onPress={onDone} />
    </>
  );
}
