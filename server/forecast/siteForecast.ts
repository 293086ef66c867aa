import { DAY, floorTo, HOUR } from '../../core/clock';
import { byField, type Field } from '../../core/weather';
import type { Queryable } from '../platform/database';
import { stationOf, type NearbyStation, type Site } from '../stations/choice';
import type { Observed } from '../stations/observations';
import { blendFields, blendWindDirection, type Blends } from './blendFields';
import { screened, stationLikeness, stationTrust, type Hourly } from './engine';
import { readGuidance, stationToSite, type Guidance } from './guidance';
import { readTruth } from './truth';
import { readTunings } from './store';

export interface SiteForecast {
  /** The start of the current hour, so that the same stored data gives the same forecast. */
  issuedAt: number;
  /** The instant of index 0 in `blends` and `windDirection`. */
  start: number;
  blends: Blends;
  windDirection: Float64Array;
  /** The hours that have passed as the station saw them; NaN where the blend stands. */
  passed: Record<Field, Hourly> | null;
  runs: Guidance['runs'];
  /** False when a station's last issue stood in for the models. */
  isFromGrids: boolean;
  learnedAt: (NearbyStation & { trust: number; tunedAt: number | null }) | null;
}

/** Back to the start of the longest day, and on past the tenth so that no model fades before it. */
const PAST_HOURS = 25;
export const FUTURE_HOURS = 288;
/** From this likeness on, the station's weather stands for the site's. */
const CLOSE_LIKENESS = 0.7;

/**
 * Models and gauges date an amount by the end of its hour, but to a reader "rain at 3" is from 3
 * to 4. This is how many hours later the engine keeps what we show under a time.
 */
export const hoursLater = (field: Field): number => (field === 'precip' ? 1 : 0);

/** A close station's reports replace the models' past. A far one's only fill in where they lack it. */
function passedHours(blends: Blends, observed: Observed, nearby: NearbyStation) {
  const isClose = stationLikeness(nearby.distanceKm, nearby.heightDifferenceM) >= CLOSE_LIKENESS;
  return byField((field) => {
    const { start, value, adjustments } = blends[field];
    const skipped = (start - observed[field].start) / HOUR;
    const reported = observed[field].values
      .subarray(skipped)
      .map((reading) => reading + stationToSite(field, nearby));
    const modelled = reported.map((_, i) => (value[i] ?? NaN) - (adjustments.observation[i] ?? 0));
    const values = screened(field, reported, modelled)
      .subarray(0, PAST_HOURS + hoursLater(field))
      .map((reading, i) => (isClose || Number.isNaN(modelled[i]) ? reading : NaN));
    return { start, values };
  });
}

/** Made from stored data alone. Null when no model reaches the site. */
export async function forecastSite(
  db: Queryable,
  site: Site,
  now: number,
): Promise<SiteForecast | null> {
  const issuedAt = floorTo(now, HOUR);
  const start = issuedAt - PAST_HOURS * HOUR;
  const nearby = await stationOf(db, site);
  const [guidance, observed, tuned] = await Promise.all([
    readGuidance(db, site, nearby, { start, hours: PAST_HOURS + FUTURE_HOURS }, now),
    nearby && readTruth(db, nearby.station.id, issuedAt - 2 * DAY, issuedAt),
    nearby && readTunings(db, nearby.station.id, now),
  ]);
  if (!guidance) return null;

  const trust = nearby ? stationTrust(nearby.distanceKm, nearby.heightDifferenceM) : 0;
  const blends = blendFields({
    issuedAt,
    start,
    members: guidance.atSite,
    tunings: tuned?.fields ?? {},
    station: observed && { trust, observed, members: guidance.atStation },
  });
  return {
    issuedAt,
    start,
    blends,
    windDirection: blendWindDirection(blends.wind, guidance.series),
    passed: nearby && observed && passedHours(blends, observed, nearby),
    runs: guidance.runs,
    isFromGrids: guidance.series.length > 0,
    learnedAt: nearby && { ...nearby, trust, tunedAt: tuned?.tunedAt ?? null },
  };
}
