import { coverageStateAt } from '../../core/alerts/coverage';
import type { Coverage, Watch } from '../../core/api/alerts';
import type { RadarSite } from '../../core/api/radar';
import { toIso } from '../../core/clock';
import { distanceKm } from '../../core/geo';
import { localIso } from '../places/zones';
import type { Context } from '../platform/context';
import { radarWatching } from '../radar/coverage';
import { hiddenBelowM } from '../radar/sightLines';
import { progressBySite } from '../storms/scanStore';
import { watchedPlacesOf, type WatchedPlace } from './settingsStore';
import { warningsNear } from './warnings';

/** The rotation that makes tornadoes lies under this. */
const LOW_LEVELS_M = 2500;

function hiddenDepthM(site: RadarSite, place: WatchedPlace): number | null {
  const depthM = (hiddenBelowM(site, place) ?? -Infinity) - place.elevationM;
  return depthM >= LOW_LEVELS_M ? Math.round(depthM / 100) * 100 : null;
}

/** A radar watches only as far as its sweeps were searched, so stalled detection shows as silence. */
async function coverageOf(ctx: Context, place: WatchedPlace): Promise<Coverage> {
  const about = { placeId: place.id, placeName: place.name, reason: place.reason };
  const { state: feedState, silentSite, ...chosen } = await radarWatching(ctx, place);
  // Until a stand-in radar delivers, the news is that the usual one is silent.
  const site = (feedState === 'loading' && silentSite) || chosen.site;
  if (!site) return { ...about, state: 'outOfRange', radar: null };

  const isSilent = feedState === 'stale' || site === silentSite;
  const progress = (await progressBySite.get(ctx)).get(site.id);
  const scannedAt = progress?.scannedAt ?? (feedState === 'stale' ? chosen.newestAt : null);
  const coverage: Coverage = {
    ...about,
    state: isSilent ? 'silent' : progress && feedState === 'live' ? 'watching' : 'starting',
    radar: {
      id: site.id,
      name: site.name,
      distanceKm: Math.round(distanceKm(place, site)),
      hiddenBelowM: hiddenDepthM(site, place),
      scannedAt: scannedAt === null ? null : localIso(scannedAt, place.timeZone),
    },
  };
  return { ...coverage, state: coverageStateAt(coverage, ctx.clock.now()) };
}

export async function describeWatch(ctx: Context, userId: string): Promise<Watch> {
  const watched = await watchedPlacesOf(ctx.db, userId);
  const [places, { warnings, checkedAt }] = await Promise.all([
    Promise.all(watched.map((place) => coverageOf(ctx, place))),
    warningsNear(ctx, watched),
  ]);
  return { places, warnings, warningsCheckedAt: checkedAt === null ? null : toIso(checkedAt) };
}
