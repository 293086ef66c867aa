import { AppState } from 'react-native';
import type { StormAlert } from '../../core/api/alerts';
import { createDeviceStore } from '../deviceStore';
import { showError } from '../toast';
import { notifier } from './notifications';

const MOST_REMEMBERED = 300;

const announced = createDeviceStore('announcedAlerts', { ids: [] as string[] });

/** Tells whether the user was reached. */
async function present(notification: NonNullable<StormAlert['notification']>, alert: StormAlert) {
  try {
    if ((await notifier.permission()) === 'granted') {
      await notifier.show(notification, alert);
      return true;
    }
  } catch {
    // Chrome on Android grants the permission, then refuses a page's notifications.
  }
  if (AppState.currentState !== 'active') return false;
  showError(notification.title);
  return true;
}

async function announceInOrder(alerts: readonly StormAlert[]) {
  if (!announced.persist.hasHydrated()) await announced.persist.rehydrate();
  // The most pressing goes last, so that it lies on top.
  for (const alert of [...alerts].reverse()) {
    const { notification } = alert;
    const { ids } = announced.getState();
    if (notification && !ids.includes(notification.id) && (await present(notification, alert))) {
      await announced.setState({ ids: [...ids, notification.id].slice(-MOST_REMEMBERED) });
    }
  }
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Shows each notification once on this device, whether a poll, a push or a background check brings it. */
export function announce(alerts: readonly StormAlert[]): Promise<void> {
  const turn = lastTurn.then(() => announceInOrder(alerts));
  lastTurn = turn.catch(() => {});
  return turn;
}
