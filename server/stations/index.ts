import { floorTo, HOUR, toIso } from '../../core/clock';
import { readInputFile } from '../platform/commandInput';
import type { Feature } from '../platform/feature';
import { fetchLatestReports, fetchObservations } from '../providers/metar/client';
import { hourlyObservations } from '../providers/metar/hourly';
import { parseReports } from '../providers/metar/reports';
import { backfillJob, followStationsOf, observeJob, retentionJob, rollCallJob } from './jobs';
import { followedStations, newestReportTime } from './store';

export const stations: Feature = {
  jobs: [rollCallJob, observeJob, backfillJob, retentionJob],
  onPlaceSaved: (ctx, place) => followStationsOf(ctx, [place]),

  commands({ inspect, printJson }) {
    inspect
      .command('metar <file>')
      .description('the hourly observations in a JSON answer of the METAR service')
      .action((file: string) => {
        const reports = parseReports(new TextDecoder().decode(readInputFile(file)));
        printJson(hourlyObservations(reports).map((hour) => ({ ...hour, time: toIso(hour.time) })));
      });
  },

  async status({ db, clock }) {
    const fetchTimes = (await followedStations(db, clock.now())).map((s) => s.fetchedUntil ?? 0);
    const rollCall = { source: 'METAR roll call', newestAt: await newestReportTime(db) };
    const reports = { source: 'METAR reports', newestAt: Math.max(0, ...fetchTimes) || null };
    const sources = fetchTimes.length ? [rollCall, reports] : [rollCall];
    return sources.map((source) => ({ ...source, maxAgeMs: 3 * HOUR }));
  },

  providerChecks: [
    {
      provider: 'METAR reports',
      async run(ctx) {
        const now = ctx.clock.now();
        const latest = await fetchLatestReports(ctx);
        const [id] = [...latest].find(([, time]) => time > now - HOUR && time <= now) ?? [];
        if (!id) throw new Error('No station has reported in the last hour.');
        const values = await fetchObservations(ctx, [id], floorTo(now, HOUR) - 2 * HOUR, now);
        if (!values.length) throw new Error(`The reports of ${id} are empty.`);
        return `${latest.size} stations are reporting; ${values.length} values from ${id}`;
      },
    },
  ],
};
