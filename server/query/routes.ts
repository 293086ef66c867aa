import * as api from '../../core/api/query';
import { MINUTE } from '../../core/clock';
import { GzippedReply } from '../platform/gzippedReply';
import { enforceLimit } from '../platform/rateLimit';
import { route } from '../platform/route';
import { executeQuery } from './execute';
import {
  insertPreset,
  listPresetsOf,
  markPresetRun,
  readPreset,
  removePreset,
  updatePreset,
} from './presets';
import { ImportUnderway } from './run';

const QUERIES = { name: 'query', max: 600, windowMs: MINUTE };

export const queryRoutes = [
  route(api.runQuery, async (ctx, { user, body, res }) => {
    await enforceLimit(ctx, QUERIES, user.id);
    if (body.presetId) await readPreset(ctx.db, user.id, body.presetId);
    try {
      const result = await executeQuery(ctx, user, body.text, body.placeId);
      if (body.presetId) await markPresetRun(ctx, user.id, body.presetId);
      // A result is sent once, so the fastest compression is the best.
      return await GzippedReply.json(result, 1);
    } catch (error) {
      if (!(error instanceof ImportUnderway)) throw error;
      res.status(202).setHeader('Retry-After', 1);
      return error.state;
    }
  }),

  route(api.listPresets, ({ db }, { user }) => listPresetsOf(db, user.id)),

  route(api.addPreset, (ctx, { user, body, res }) => {
    res.status(201);
    return insertPreset(ctx, user.id, { mode: 'dsl', pinned: false, ...body });
  }),

  route(api.getPreset, ({ db }, { user, params }) => readPreset(db, user.id, params.id)),

  route(api.changePreset, (ctx, { user, params, body }) =>
    updatePreset(ctx, user.id, params.id, body),
  ),

  route(api.deletePreset, ({ db }, { user, params }) => removePreset(db, user.id, params.id)),
];
