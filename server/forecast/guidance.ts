import { DAY, HOUR } from '../../core/clock';
import { byField, FIELDS, LAPSE_C_PER_M, type Field } from '../../core/weather';
import { readModelSeriesAt } from '../models/read';
import type { ModelSeries } from '../models/series';
import type { Queryable } from '../platform/database';
import type { NearbyStation, Site } from '../stations/choice';
import { membersOf, type Members } from './members';
import type { Span } from './steps';
import { readIssues } from './store';

/** What the models say, ready to blend. */
export interface Guidance {
  atSite: Members;
  atStation: Members | null;
  runs: { model: string; runTime: number }[];
  /** At the models' own steps; empty when their grids are not stored. */
  series: ModelSeries[];
}

const OLDEST_USABLE_ISSUE = 3 * DAY;

/** What to add to a value at the station to have it at the site's height. */
export const stationToSite = (field: Field, { heightDifferenceM }: NearbyStation): number =>
  field === 'temp' ? -heightDifferenceM * LAPSE_C_PER_M : 0;

/** Grids are left out of backups, so after a restore a station's last issue is all there is. */
async function fromLastIssue(db: Queryable, nearby: NearbyStation, span: Span, now: number) {
  const atStation: Members = byField(() => ({}));
  const atSite: Members = byField(() => ({}));
  const runTimes = new Map<string, number>();
  for (const field of FIELDS) {
    const issues = await readIssues(db, nearby.station.id, field, now - OLDEST_USABLE_ISSUE);
    const issue = issues.findLast(({ issuedAt }) => issuedAt <= now);
    if (!issue) continue;
    const skipped = (span.start - issue.start) / HOUR;
    for (const [model, values] of Object.entries(issue.members)) {
      const length = Math.min(span.hours, values.length - skipped);
      const hourly = Float64Array.from({ length }, (_, i) => values[i + skipped] ?? NaN);
      atStation[field][model] = hourly;
      atSite[field][model] = hourly.map((value) => value + stationToSite(field, nearby));
      runTimes.set(model, issue.issuedAt);
    }
  }
  const runs = [...runTimes].map(([model, runTime]) => ({ model, runTime }));
  return runs.length ? { atSite, atStation, runs, series: [] } : null;
}

export async function readGuidance(
  db: Queryable,
  site: Site,
  nearby: NearbyStation | null,
  span: Span,
  now: number,
): Promise<Guidance | null> {
  // At the station only the hours that it has observed are needed.
  const station = nearby && { ...nearby.station, neededUntil: now };
  // Read together, the two share their tiles.
  const stored = new Map<Site, ModelSeries[]>();
  for await (const entry of readModelSeriesAt(db, station ? [site, station] : [site], now)) {
    stored.set(...entry);
  }
  const seriesAt = (point: Site) => stored.get(point) ?? [];
  const series = seriesAt(site).filter(({ times }) => times.some((time) => time > now));
  if (!series.length) return nearby && fromLastIssue(db, nearby, span, now);

  const observedSpan = { ...span, hours: Math.floor((now - span.start) / HOUR) + 1 };
  return {
    atSite: membersOf(series, site.elevationM, span),
    atStation: station && membersOf(seriesAt(station), station.elevationM, observedSpan),
    runs: series.map(({ model, runTime }) => ({ model, runTime })),
    series,
  };
}
