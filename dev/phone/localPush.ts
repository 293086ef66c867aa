import { RADIUS_KM } from '../../core/alerts/rules';
import type { StormAlert } from '../../core/api/alerts';
import type { PushService } from '../../core/services/push';
import { useSession } from '../../state/session';
import { fireDetection, type DetectionStub } from '../stubbedDetection';

/** Stands in for a push vendor, and fires stubbed detections on demand. */
export function localPush(address: string) {
  const handlers = new Set<(alert: StormAlert) => void>();
  let isRegistered = false;
  let radiusKm: number = RADIUS_KM.usual;

  const service: PushService = {
    register: async () => void (isRegistered = true),
    setRadius: async (km) => void (radiusKm = km),
    onAlert(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };

  /** Hail at half the radius by default. Gives the number of alerts pushed to this device. */
  async function fire(stub: DetectionStub = {}): Promise<number> {
    const reply = await fetch(`${address}/dev${fireDetection.path}`, {
      method: fireDetection.method,
      body: JSON.stringify({ distanceKm: radiusKm / 2, ...stub }),
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${useSession.getState().token}`,
      },
    });
    if (!reply.ok) throw new Error(((await reply.json()) as { detail: string }).detail);
    const alerts = fireDetection.reply.parse(await reply.json());
    const pushed = isRegistered ? alerts.filter((alert) => alert.notification) : [];
    for (const alert of pushed) handlers.forEach((handler) => handler(alert));
    return pushed.length;
  }

  // For the browser's console and React Native DevTools.
  Object.assign(globalThis, { fireDetection: fire });
  return { ...service, fire };
}
