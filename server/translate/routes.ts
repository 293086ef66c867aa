import * as api from '../../core/api/translate';
import { DAY, MINUTE } from '../../core/clock';
import { Declined } from '../../core/translate/question';
import { placesOf } from '../places/store';
import { HttpProblem } from '../platform/errors';
import { enforceLimit } from '../platform/rateLimit';
import { route } from '../platform/route';
import { MOST_PARTS } from './install';
import { readModel, readPart } from './store';
import { translateText } from './translateText';

const QUESTIONS = { name: 'translate', max: 30, windowMs: MINUTE };
// Each of these costs the operator money.
const CLOUD_QUESTIONS = { name: 'translate-cloud', max: 500, windowMs: DAY };
const MODEL_PARTS = { name: 'model-parts', max: 2 * MOST_PARTS, windowMs: DAY };

export const translateRoutes = [
  route(api.translateQuestion, async (ctx, { user, body }) => {
    await enforceLimit(ctx, QUESTIONS, user.id);
    if (ctx.settings.CHAT_COMPLETIONS_URL) await enforceLimit(ctx, CLOUD_QUESTIONS, user.id);
    // On an American evening it is already tomorrow in UTC, which would shift "next weekend" by a day.
    const places = await placesOf(ctx, user);
    const home = places.find(({ isCurrent }) => isCurrent) ?? places[0];
    return translateText(ctx, body.text, home?.timeZone).catch((error: unknown) => {
      throw error instanceof Declined
        ? new HttpProblem(422, error.message, { code: api.DECLINED })
        : error;
    });
  }),

  route(api.getLanguageModel, async ({ db }) => ({ model: await readModel(db) })),

  route(api.getModelPart, async (ctx, { user, params }) => {
    await enforceLimit(ctx, MODEL_PARTS, user.id);
    const bytes = await readPart(ctx.db, params.sha256, params.part);
    if (bytes) return bytes;
    throw new HttpProblem(404, 'This model is no longer offered. Start the download again.');
  }),
];
