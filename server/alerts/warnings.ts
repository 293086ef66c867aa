import { POSITION_LIFETIME } from '../../core/alerts/rules';
import type { NearbyWarning, OfficialWarning } from '../../core/api/alerts';
import { roundTo } from '../../core/numbers';
import { localIso } from '../places/zones';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database';
import { defineJob } from '../platform/job';
import { sharedRead } from '../platform/sharedRead';
import { fetchWarnings, WARNING_EVENTS } from '../providers/nws/warnings';
import { boundsAround, boundsOverlap, type Bounds } from '../storms/bounds';
import { kmToOutline } from './outline';
import type { WatchedPlace } from './settingsStore';

/** A position is rounded by up to this much, so one this near an outline may be inside it. */
const POSITION_ERROR_KM = 0.8;

export const refreshWarnings = defineJob({
  name: 'alerts.refresh-warnings',
  timeLimitSeconds: 60,
  // The service caches its answer for this long.
  everySeconds: 30,
  async run(ctx, _, signal) {
    const { warnings, unreadable } = await fetchWarnings(ctx, signal);
    await ctx.db.transaction(async (tx) => {
      await tx.run('delete from official_warnings');
      await tx.run(
        `insert into official_warnings select value ->> 'id', value from jsonb_array_elements($1)`,
        [JSON.stringify(warnings)],
      );
      // A list with a hole is shown, but does not count as a check: nobody is told "no warnings".
      if (unreadable) return ctx.log.warn({ unreadable }, 'Some official warnings are unreadable');
      await tx.run(
        `insert into official_warnings_check (checked_at) values ($1)
         on conflict (only_row) do update set checked_at = $1`,
        [new Date(ctx.clock.now())],
      );
    });
  },
});

const ALL_WARNINGS = prepared(
  `select coalesce(json_agg(warning order by id), '[]') as warnings,
     (select checked_at from official_warnings_check) as "checkedAt"
   from official_warnings`,
);

const storedWarnings = sharedRead(async ({ db }) => {
  const found = await db.one<{ warnings: OfficialWarning[]; checkedAt: number | null }>(
    ALL_WARNINGS,
  );
  const placed = (found?.warnings ?? []).map((warning) => ({
    warning,
    bounds: boundsAround(warning.outlines.flat(), 0),
    endsAt: Date.parse(warning.endsAt),
  }));
  return { placed, checkedAt: found?.checkedAt ?? null };
});

export async function warningsWithin(ctx: Context, area: Bounds | null) {
  const { placed, checkedAt } = await storedWarnings.get(ctx);
  const now = ctx.clock.now();
  const warnings = placed
    .filter(({ bounds, endsAt }) => area && endsAt > now && boundsOverlap(bounds, area))
    .map(({ warning }) => warning);
  return { warnings, checkedAt };
}

function seenFrom(place: WatchedPlace, warning: OfficialWarning, now: number): NearbyWarning {
  const isUser = place.reason === 'device' && now - place.locatedAt <= POSITION_LIFETIME;
  const km = Math.min(...warning.outlines.map((ring) => kmToOutline(place, ring)));
  return {
    ...warning,
    endsAt: localIso(Date.parse(warning.endsAt), place.timeZone),
    placeName: isUser ? null : place.name,
    distanceKm: km <= POSITION_ERROR_KM ? 0 : roundTo(km, 1),
  };
}

/** Each warning once, from its nearest place: those that cover one first, then the gravest. */
export async function warningsNear(ctx: Context, places: WatchedPlace[]) {
  const radiusKm = places[0]?.radiusKm ?? 0;
  const { warnings, checkedAt } = await warningsWithin(
    ctx,
    places.length ? boundsAround(places, radiusKm) : null,
  );
  const byDistance = (a: NearbyWarning, b: NearbyWarning) => a.distanceKm - b.distanceKm;
  const nearby = warnings
    .flatMap((warning) =>
      places
        .map((place) => seenFrom(place, warning, ctx.clock.now()))
        .sort(byDistance)
        .slice(0, 1),
    )
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort(
      (a, b) =>
        Math.sign(a.distanceKm) - Math.sign(b.distanceKm) ||
        WARNING_EVENTS.indexOf(a.event) - WARNING_EVENTS.indexOf(b.event) ||
        byDistance(a, b),
    );
  return { warnings: nearby, checkedAt };
}
