import { GROUPING_WINDOW } from '../../core/alerts/rules';
import * as api from '../../core/api/alerts';
import { toIso } from '../../core/clock';
import { requireUser } from '../accounts/users';
import type { Context } from '../platform/context';
import { fieldProblem, notFound } from '../platform/errors';
import { route } from '../platform/route';
import { boundsAround } from '../storms/bounds';
import { cellsWithin } from '../storms/cellStore';
import { describeAlerts } from './describe';
import { raiseAlertsFor } from './raise';
import { changeAlertSettings, readAlertSettings } from './settingsStore';
import { markDismissed, newestAlertsOf } from './store';
import { warningsWithin } from './warnings';
import { describeWatch } from './watch';

const MAP_REACH_KM = 500;

export const listAlertsOf = async ({ db, clock }: Context, userId: string) =>
  describeAlerts(await newestAlertsOf(db, userId), clock.now());

export const alertRoutes = [
  route(api.listAlerts, (ctx, { user }) => listAlertsOf(ctx, user.id)),

  route(api.dismissAlert, async ({ db }, { user, params, query }) => {
    if (!(await markDismissed(db, user.id, params.id, query.severity))) throw notFound('alert');
  }),

  route(api.getAlertSettings, ({ db }, { user }) => readAlertSettings(db, user.id)),

  route(api.updateAlertSettings, async (ctx, { user, body }) => {
    if (body.email && !(await requireUser(ctx.db, user.id)).emailConfirmed) {
      throw fieldProblem(409, 'email', 'Confirm your e-mail address in Account first.');
    }
    const settings = await changeAlertSettings(ctx, user, body);
    await raiseAlertsFor(ctx, user.id);
    return settings;
  }),

  route(api.getWatch, (ctx, { user }) => describeWatch(ctx, user.id)),

  route(api.getStorms, async (ctx, { query }) => {
    const bounds = boundsAround([query], MAP_REACH_KM);
    const [cells, { warnings }] = await Promise.all([
      cellsWithin(ctx.db, bounds, ctx.clock.now() - GROUPING_WINDOW),
      warningsWithin(ctx, bounds),
    ]);
    return {
      cells: cells.map(({ id, seenAt, ratedAt: _, ...cell }) => ({
        ...cell,
        id: String(id),
        lastSeenAt: toIso(seenAt),
        track: cell.track.map(({ lat, lon }) => ({ lat, lon })),
      })),
      warnings,
    };
  }),
];
