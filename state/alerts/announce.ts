import { AppState } from 'react-native';
import type { StormAlert } from '../../core/api/alerts';
import { createDeviceStore } from '../deviceStore';
import { showWarning } from '../toast';
import { notifier } from './notifications';

const MOST_REMEMBERED = 300;

const announced = createDeviceStore('announcedAlerts', { ids: [] as string[] });

export type OpenAlert = (alert: StormAlert) => void;

/** Tells whether the user was reached. */
async function present(
  notification: NonNullable<StormAlert['notification']>,
  alert: StormAlert,
  open?: OpenAlert,
) {
  try {
    if ((await notifier.permission()) === 'granted') {
      await notifier.show(notification, alert);
      return true;
    }
  } catch {
    // Chrome on Android grants the permission, then refuses a page's notifications.
  }
  if (AppState.currentState !== 'active') return false;
  showWarning(notification.title, open && (() => open(alert)));
  return true;
}

async function announceInOrder(alerts: readonly StormAlert[], open?: OpenAlert) {
  if (!announced.persist.hasHydrated()) await announced.persist.rehydrate();
  // The most pressing goes last, so that it lies on top.
  for (const alert of [...alerts].reverse()) {
    const { notification } = alert;
    const { ids } = announced.getState();
    if (
      notification &&
      !ids.includes(notification.id) &&
      (await present(notification, alert, open))
    ) {
      await announced.setState({ ids: [...ids, notification.id].slice(-MOST_REMEMBERED) });
    }
  }
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Shows each notification once on this device, whether a poll, a push or a background check brings it. */
export function announce(alerts: readonly StormAlert[], open?: OpenAlert): Promise<void> {
  const turn = lastTurn.then(() => announceInOrder(alerts, open));
  lastTurn = turn.catch(() => {});
  return turn;
}
