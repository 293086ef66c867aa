import { getAstronomy } from '../../core/api/outdoors/astronomy';
import { getHistory } from '../../core/api/outdoors/history';
import { getOcean } from '../../core/api/outdoors/ocean';
import { getReservoirs } from '../../core/api/outdoors/reservoirs';
import { getSeasonal } from '../../core/api/outdoors/seasonal';
import { importHistory } from '../../server/history/jobs';
import { refreshFeed } from '../../server/outdoors/jobs';
import type { TestBackend, TestUser } from '../support/backend';

export const BOSTON = { name: 'Boston', lat: 42.36, lon: -71.06 };
export const DENVER = { name: 'Denver', lat: 39.74, lon: -104.98 };
export const VIENNA = { name: 'Vienna', lat: 48.21, lon: 16.37 };

export const TABS = {
  astronomy: getAstronomy,
  reservoirs: getReservoirs,
  ocean: getOcean,
  seasonal: getSeasonal,
  history: getHistory,
};

/** Asks for a tab as the app does, running the jobs in between, until nothing is being fetched. */
export async function settledTab(
  backend: TestBackend,
  user: TestUser,
  tab: keyof typeof TABS,
  { place = user.place, date = '' } = {},
): Promise<any> {
  for (let round = 0; round < 6; round++) {
    const { body } = await user.get(`/places/${place.id}/${tab}${date && `?date=${date}`}`);
    const reply = TABS[tab].reply.parse(body);
    if (!Object.values(reply).some((part: any) => part?.state === 'fetching')) return reply;
    for (const { id, data } of await backend.ctx.queue.boss.fetch<any>(refreshFeed.name, {
      batchSize: 100,
    })) {
      // A failure shows in the next reply.
      await backend.runJob(refreshFeed, data).catch(() => {});
      await backend.ctx.queue.boss.complete(refreshFeed.name, id);
    }
    await backend.drain(importHistory);
  }
  throw new Error(`The ${tab} tab is still fetching.`);
}
