import { HOUR, toIso } from '../../core/clock';
import { readInputFile } from '../platform/commandInput';
import type { Feature } from '../platform/feature';
import { fetchOfficial, forecastAfter, gridReply } from '../providers/nws/grid';
import { findGridCell } from '../providers/nws/points';
import { freezeJob, retentionJob, scoreJob, scoreStationJob } from './jobs';
import { accuracyRoute } from './routes';
import { newestOfficial } from './store';

const DENVER_AIRPORT = { lat: 39.85, lon: -104.66 };

function describeGridFile(path: string) {
  const grid = gridReply.safeParse(JSON.parse(new TextDecoder().decode(readInputFile(path))));
  if (!grid.success) throw new Error(`${path} is not an NWS forecast grid.`);
  const { updateTime } = grid.data.properties;
  const { temp, precip } = forecastAfter(grid.data, updateTime);
  return {
    updatedAt: toIso(updateTime),
    temp: Array.from(temp.values, (value, i) => ({ time: toIso(temp.start + i * HOUR), value })),
    precip: precip.map(({ from, to, mm }) => ({ from: toIso(from), to: toIso(to), mm })),
  };
}

export const accuracy: Feature = {
  routes: [accuracyRoute],
  jobs: [freezeJob, scoreJob, scoreStationJob, retentionJob],
  commands({ inspect, printJson }) {
    inspect
      .command('nws-grid <file>')
      .description('the temperatures and precipitation in a saved NWS forecast grid')
      .action((file: string) => printJson(describeGridFile(file)));
  },
  async status({ db }) {
    const newest = await newestOfficial(db);
    return newest ? [{ source: 'NWS forecast', newestAt: newest.at, maxAgeMs: 13 * HOUR }] : [];
  },
  providerChecks: [
    {
      provider: 'NWS forecast',
      async run(ctx) {
        const cell = await findGridCell(ctx, DENVER_AIRPORT);
        const forecast = cell && (await fetchOfficial(ctx, cell, ctx.clock.now()));
        if (!forecast) throw new Error('The NWS has no forecast for Denver.');
        return `${forecast.temp.values.length} hours of temperature, ${forecast.precip.length} precipitation totals`;
      },
    },
  ],
};
