import { getLightning, getValueTile, listMapRuns } from '../../core/api/maps';
import { readCatalogue } from '../models/catalogue';
import { requirePlace } from '../places/store';
import { route } from '../platform/route';
import { lightningAround } from './lightning';
import { shownRuns } from './runs';
import { valueTile } from './tiles';

export const mapRoutes = [
  route(listMapRuns, async (ctx, { user, params }) => {
    const { timeZone } = await requirePlace(ctx, user, params.id);
    return shownRuns(ctx, (await readCatalogue(ctx.db)).blocks, timeZone);
  }),
  route(getValueTile, (ctx, { params }) => valueTile(ctx, params)),
  route(getLightning, async (ctx, { user, params, query }) =>
    lightningAround(ctx, await requirePlace(ctx, user, params.id), query),
  ),
];
