import { afterAll, beforeAll, beforeEach } from 'vitest';
import { hailSeverity } from '../../core/alerts/rules';
import { destination } from '../../core/geo';
import { TEST_HOME } from '../../dev/testLogin';
import { sendMail } from '../../server/accounts/outbox';
import { deliverAlerts } from '../../server/alerts/delivery';
import { raiseAlerts } from '../../server/alerts/raise';
import type { Detection } from '../../server/storms/detection';
import { startBackend, TEST_NOW, type TestBackend } from '../support/backend';

/** One backend for a file, emptied before each test, with a push sender that keeps its messages. */
export function alertScene() {
  const scene = {
    backend: undefined as unknown as TestBackend,
    pushes: [] as any[],
    pushFails: false,

    /** Southwest of a place and heading for it at 12 m/s. */
    hail: (km = 20, mm = 30, from: { lat: number; lon: number } = TEST_HOME): Detection => ({
      type: 'hail',
      ...destination(from, 225, km),
      severity: hailSeverity(mm),
      maxHailMm: mm,
      motion: { speedMs: 12, headingDeg: 45 },
      seenAt: scene.backend.clock.now(),
    }),

    async detect(...detections: Detection[]) {
      await raiseAlerts(scene.backend.ctx, detections);
      await scene.backend.drain(deliverAlerts, sendMail);
    },
  };

  beforeAll(async () => {
    const send = async (message: unknown) => {
      if (scene.pushFails) throw new Error('The vendor is down');
      scene.pushes.push(message);
    };
    scene.backend = await startBackend({ pushSender: { send } });
  });
  beforeEach(async () => {
    Object.assign(scene, { pushes: [], pushFails: false });
    scene.backend.clock.set(Date.parse(TEST_NOW));
    scene.backend.mailbox.mails.length = 0;
    await scene.backend.ctx.db.run('delete from users; delete from storm_cells');
  });
  afterAll(() => scene.backend.close());
  return scene;
}
