import { greatest, groups, range } from 'd3-array';
import type { Season } from '../../core/api/outdoors/seasonal';
import type { Part } from '../../core/api/outdoors/tab';
import type { SavedPlace } from '../places/store';
import type { Context } from '../platform/context';
import { OUTLOOK_LEADS } from '../providers/outdoors/cpc';
import { feed } from './feeds';
import { isInTheStates, leanAt } from './outlookAreas';
import { mapPart, NOTHING_HERE, readFeeds } from './parts';

export async function seasonalAt(
  ctx: Context,
  place: SavedPlace,
): Promise<{ seasons: Part<Season[]> }> {
  if (!isInTheStates(place.timeZone)) return { seasons: NOTHING_HERE };
  const files = await readFeeds(
    ctx,
    range(OUTLOOK_LEADS).map((lead) => feed('outlook', lead)),
  );
  const seasons = mapPart(files, (outlooks) =>
    // While a new issue arrives, two leads can hold the same season.
    groups(
      outlooks.filter((outlook) => outlook !== null),
      ({ from }) => from,
    )
      .flatMap(([, issues]) => greatest(issues, ({ issuedOn }) => issuedOn) ?? [])
      .map(({ temp, precip, ...dates }) => ({
        ...dates,
        temp: leanAt(temp, place),
        precip: leanAt(precip, place),
      }))
      .sort((a, b) => Date.parse(a.from) - Date.parse(b.from)),
  );
  return { seasons };
}
