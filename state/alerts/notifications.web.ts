import type { StormAlert } from '../../core/api/alerts';
import type { Notifier } from './notifier';

const PERMISSIONS = { granted: 'granted', denied: 'blocked', default: 'unasked' } as const;

// Absent on iOS outside an installed web app.
const isSupported = () => 'Notification' in globalThis;

const tapListeners = new Set<(alert: StormAlert) => void>();

export const notifier: Notifier = {
  permission: async () => (isSupported() ? PERMISSIONS[Notification.permission] : 'unsupported'),

  ask: async () =>
    isSupported() ? PERMISSIONS[await Notification.requestPermission()] : 'unsupported',

  async show({ id, title, body }, alert) {
    const requireInteraction = alert.severity === 'high';
    const shown = new Notification(title, { body, tag: id, requireInteraction });
    shown.addEventListener('click', () => {
      window.focus();
      shown.close();
      tapListeners.forEach((open) => open(alert));
    });
  },

  onTap(open) {
    tapListeners.add(open);
    return () => void tapListeners.delete(open);
  },
};
