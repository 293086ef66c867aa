import { Platform } from 'react-native';
import { NOT_OFFICIAL } from '../../core/alerts/wording';
import type { BackgroundMode } from '../../state/alerts/backgroundMode';
import { useBackgroundMode } from '../../state/alerts/delivery';
import { useNotificationPermission } from '../../state/alerts/permission';
import { useServices } from '../../state/services';
import { Group, Row } from '../Group';

const IN_BACKGROUND: Record<BackgroundMode, string> = {
  located:
    'Not prompt. Skyweft checks whenever your phone wakes it, which can take from minutes to hours.',
  periodic:
    'Not prompt. Your phone allows a check every 15 minutes at best, and may wait hours. Allow location at all times for more checks.',
  off: 'Background alerts are off. They need both notifications and location.',
  unsupported:
    Platform.OS === 'web'
      ? 'A hidden tab checks about once a minute, until the browser puts it to sleep.'
      : 'This device doesn’t let Skyweft check in the background.',
};
const WHEN_CLOSED =
  'Don’t count on a notification. E-mail, if switched on, is still sent at once. Keep your phone’s emergency alerts on to be woken.';
const PUSHED = 'Sent at once as a push notification.';

/** Says plainly how soon an alert reaches this device. */
export function DeliveryNote() {
  const mode = useBackgroundMode() ?? 'off';
  const { push } = useServices();
  const isPushed = useNotificationPermission() === 'granted' && push !== undefined;
  return (
    <Group
      title="How alerts reach you"
      note={`${NOT_OFFICIAL} Official storm warnings are shown here, but don’t notify.`}
    >
      <Row icon="flash" label="App open" hint="Within 15 seconds of a detection." />
      <Row icon="time" label="In the background" hint={isPushed ? PUSHED : IN_BACKGROUND[mode]} />
      <Row icon="power" label="App closed" hint={isPushed ? PUSHED : WHEN_CLOSED} />
    </Group>
  );
}
