import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Permission } from '../location';
import { onSessionEnd } from '../session';
import { tapTarget, type Notifier } from './notifier';

const { AndroidImportance } = Notifications;

/** Two channels let Android users allow only severe storms through Do Not Disturb. */
const CHANNELS = {
  severe: { name: 'High severity storms', importance: AndroidImportance.MAX },
  storms: { name: 'Hail and rotation', importance: AndroidImportance.HIGH },
};

async function ensureChannels() {
  if (Platform.OS !== 'android') return;
  for (const [id, channel] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, { ...channel, enableVibrate: true });
  }
}

function permissionOf(status: Notifications.NotificationPermissionsStatus): Permission {
  if (status.granted) return 'granted';
  // Android 13 reports "denied" before the first request, so only this tells whether to ask.
  return status.canAskAgain ? 'unasked' : 'blocked';
}

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

onSessionEnd(() => Notifications.dismissAllNotificationsAsync());

export const notifier: Notifier = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async ask() {
    // Android 13 shows its prompt only once a channel exists.
    await ensureChannels();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async show({ id, title, body }, alert) {
    await ensureChannels();
    const isSevere = alert.severity === 'high';
    const interruptionLevel = isSevere ? 'timeSensitive' : 'active';
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: tapTarget.parse(alert), sound: true, interruptionLevel },
      trigger: Platform.OS === 'android' ? { channelId: isSevere ? 'severe' : 'storms' } : null,
    });
  },

  onTap(open) {
    function handle(response: Notifications.NotificationResponse | null) {
      const target = tapTarget.safeParse(response?.notification.request.content.data);
      if (!target.success) return;
      Notifications.clearLastNotificationResponse();
      open(target.data);
    }
    // The tap that launched the app came before any listener.
    handle(Notifications.getLastNotificationResponse());
    const listener = Notifications.addNotificationResponseReceivedListener(handle);
    return () => listener.remove();
  },
};
