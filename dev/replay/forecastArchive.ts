import { basename } from 'node:path';
import { HOUR } from '../../core/clock';
import { readArchive, type ArchiveSeries } from '../../server/forecast/backtest/archive';
import { replaySeries } from '../../server/forecast/backtest/replay';
import { tuneStation } from '../../server/forecast/learning';
import { ISSUE_RETENTION, saveIssues } from '../../server/forecast/store';
import { siteAt } from '../../server/places/site';
import type { Queryable } from '../../server/platform/database';
import { saveObservations } from '../../server/stations/observations';
import {
  followStations,
  markFetched,
  saveRollCall,
  saveStations,
} from '../../server/stations/store';
import type { Recording } from '../server/devFeature';
import { scoreArchive } from './archiveScores';

const MOST_STATIONS = 5;

async function storeSeries(db: Queryable, series: ArchiveSeries, now: number): Promise<void> {
  const { station: stationId, field, observed } = series;
  const isKept = (time: number) => time > now - ISSUE_RETENTION && time <= now;
  const observations = Array.from(observed.values, (value, hour) => ({
    stationId,
    field,
    value,
    time: observed.start + hour * HOUR,
  }));
  await saveObservations(
    db,
    observations.filter(({ time, value }) => isKept(time) && !Number.isNaN(value)),
  );
  // The kept issues, and those that the first of them learned from.
  const recent = series.issues.filter(({ issuedAt }) => issuedAt > now - 2 * ISSUE_RETENTION);
  const issues = replaySeries({ ...series, issues: recent }).filter(({ issuedAt }) =>
    isKept(issuedAt),
  );
  await saveIssues(
    db,
    stationId,
    issues.map((issue) => [field, issue]),
  );
}

/** An archive as the server would have stored it, with a place at each of its best stations. */
export function openForecastArchive(path: string): Recording {
  // Totals over several hours, such as precip24, have no place among hourly values.
  const hourly = readArchive(path).filter(({ name, field }) => name === field);
  const temperatures = hourly.filter(({ field, issues }) => field === 'temp' && issues.length);
  const lastIssue = ({ issues }: ArchiveSeries) => issues.at(-1)?.issuedAt ?? 0;
  const hoursSeen = ({ observed }: ArchiveSeries) =>
    Array.from(observed.values).filter(Number.isFinite).length;
  const endsAt = Math.max(...temperatures.map(lastIssue));
  const stations = temperatures
    .sort((a, b) => lastIssue(b) - lastIssue(a) || hoursSeen(b) - hoursSeen(a))
    .flatMap(({ station: id, lat, lon, official }) =>
      lat === null || lon === null
        ? []
        : { id, name: id, lat, lon, country: official.size ? 'US' : null },
    )
    .slice(0, MOST_STATIONS);
  if (!stations.length)
    throw new Error('No station in the archive has a position and temperatures.');
  const ids = stations.map(({ id }) => id);

  return {
    endsAt,
    label: `Replay: ${basename(path).replace(/\..*/, '')}`,
    places: stations.map(({ lat, lon }) => ({ lat, lon })),
    async load({ db }) {
      await saveStations(
        db,
        stations.map((s) => ({ ...s, elevationM: siteAt(s).elevationM })),
      );
      await saveRollCall(db, new Map(ids.map((id) => [id, endsAt])), endsAt);
      await followStations(db, ids, endsAt);
      await markFetched(db, ids, endsAt);
      for (const series of hourly) {
        if (ids.includes(series.station)) await storeSeries(db, series, endsAt);
      }
      for (const id of ids) await tuneStation(db, id, endsAt);
      await scoreArchive(db, hourly, endsAt);
    },
  };
}
