import PQueue from 'p-queue';
import { NOT_OFFICIAL } from '../../core/alerts/wording';
import type { StormAlert } from '../../core/api/alerts';
import { DEFAULT_PREFERENCES } from '../../core/api/preferences';
import { SECOND } from '../../core/clock';
import { timesFor } from '../../core/localTime';
import { queueMail } from '../accounts/outbox';
import type { Context } from '../platform/context';
import { defineJob } from '../platform/job';
import { describeAlert } from './describe';
import {
  alertsAwaitingDelivery,
  inTurn,
  recordDeliveries,
  type AlertRow,
  type Delivery,
} from './store';

const BATCH_SIZE = 500;
const PUSHES = { concurrency: 100, timeout: 10 * SECOND };

type Notification = NonNullable<StormAlert['notification']>;

function mailFor(row: AlertRow, alert: StormAlert, { title, body }: Notification) {
  const times = timesFor(row.preferences.clock ?? DEFAULT_PREFERENCES.clock);
  const paragraphs = [
    `${title}, seen on radar at ${times.clock(alert.lastSeenAt)}.`,
    body,
    NOT_OFFICIAL,
    'To stop these e-mails, open Alerts in Skyweft and switch off “E-mail me too”.',
  ];
  const expiresAt = Date.parse(alert.expiresAt);
  return { userId: row.userId, subject: title, text: paragraphs.join('\n\n'), expiresAt };
}

/** An alert held by quiet hours is left unsent: its next detection brings it here again. */
async function deliver({ clock, pushSender }: Context, pushes: PQueue, row: AlertRow) {
  const { id, userId, severity } = row;
  const alert = describeAlert(row, clock.now());
  const { notification } = alert;
  const delivery: Delivery = { id, userId, severity, pushed: null, mailed: null, failed: false };
  if (!notification) return { delivery };

  if (pushSender && row.pushed !== severity) {
    await pushes
      .add(() => pushSender.send({ ...notification, userId, data: { alert } }))
      .catch(() => (delivery.failed = true));
  }
  if (!delivery.failed) delivery.pushed = severity;
  if (!row.wantsMail) return { delivery };
  return { delivery: { ...delivery, mailed: severity }, mail: mailFor(row, alert, notification) };
}

/** Gives the number that the push sender did not take. */
async function deliverBatch(ctx: Context, rows: AlertRow[]): Promise<number> {
  const pushes = new PQueue(PUSHES);
  const results = await Promise.all(rows.map((row) => deliver(ctx, pushes, row)));
  const deliveries = results.map(({ delivery }) => delivery);
  await inTurn(ctx.db, async (tx) => {
    const unmailed = await recordDeliveries(tx, deliveries);
    for (const { delivery, mail } of results) {
      if (mail && unmailed.includes(delivery.id)) await queueMail(ctx, tx, mail);
    }
  });
  return deliveries.filter(({ failed }) => failed).length;
}

/** Sent with each new alert. It repeats too, to pick up after a failure or a killed worker. */
export const deliverAlerts = defineJob({
  name: 'alerts.deliver',
  timeLimitSeconds: 120,
  everySeconds: 10,
  async run(ctx, _, signal) {
    let failures = 0;
    for (let afterId = 0; !signal.aborted;) {
      const rows = await alertsAwaitingDelivery(ctx.db, afterId, BATCH_SIZE);
      const last = rows.at(-1);
      if (!last) break;
      failures += await deliverBatch(ctx, rows);
      afterId = last.id;
    }
    if (failures) ctx.log.warn({ failures }, 'The push sender failed; it will be tried again');
  },
});
