import { isOffline } from '../../core/api/client';
import { NEAREST_FLASH_KM, type Lightning, type MapModel, type MapRun } from '../../core/api/maps';
import type { Place } from '../../core/api/places';
import { compassPoint, type LatLon } from '../../core/geo';
import { isSeenFrom, SATELLITE_LONS } from '../../core/lightning';
import { formatAge } from '../../core/localTime';
import type { Units } from '../../core/units';
import type { MapNoticeProps } from '../map/MapNotice';

/** Thunder carries about this far, and so can the next strike. */
const STRIKING_DISTANCE_KM = 16;

export interface Link {
  isOnline: boolean;
  error: Error | null;
  retry(): void;
}

function failureNotice({ isOnline, error, retry }: Link, loss: string): MapNoticeProps | null {
  if (isOnline && !error) return null;
  return {
    kind: 'caution',
    icon: 'cloud-offline',
    title: error && !isOffline(error) ? 'Couldn’t load this layer' : 'No connection',
    detail: loss,
    action: { label: 'Try again', onPress: retry },
  };
}

interface ModelCondition extends Link {
  model: MapModel;
  /** Undefined until the server has answered, and null if it has no such map. */
  run: MapRun | null | undefined;
  isCovered: boolean;
  hasFrame: boolean;
  now: number;
  showGfs(): void;
}

/** The one thing that the user most needs to know about a model's picture, if any. */
export function modelNotice(condition: ModelCondition): MapNoticeProps | null {
  const { model, run, hasFrame } = condition;
  const failure = failureNotice(
    condition,
    hasFrame
      ? 'The last forecast hour that loaded stays up.'
      : 'This layer can’t be drawn for now.',
  );
  if (failure) return failure;
  const action = model === 'HRRR' ? { label: 'Show GFS', onPress: condition.showGfs } : undefined;
  if (run === null)
    return { title: `No ${model} map yet`, detail: 'It appears when a run has come in.', action };
  if (run && !condition.isCovered) return { title: `${model}: not covered here`, action };
  if (!run || !hasFrame) return { kind: 'loading', title: 'Loading the forecast map…' };
  if (!run.isLate) return null;
  const age = formatAge(condition.now - Date.parse(run.runTime));
  return { kind: 'caution', title: `This ${model} run is old`, detail: `It started ${age}.` };
}

export const isWatched = (
  { satelliteLons }: Pick<Lightning, 'satelliteLons'>,
  point: LatLon,
): boolean => satelliteLons.some((lon) => isSeenFrom(lon, point));

interface LightningCondition extends Link {
  lightning: Lightning | undefined;
  /** The middle of the map. */
  center: LatLon;
  place: Place;
  now: number;
  units: Units;
}

export function lightningNotice(condition: LightningCondition): MapNoticeProps | null {
  const { lightning, center, place, units } = condition;
  if (!isWatched({ satelliteLons: Object.values(SATELLITE_LONS) }, center)) {
    return {
      icon: 'flash-off',
      title: 'Lightning: not covered here',
      detail: 'The satellites see the Americas and the Pacific.',
    };
  }
  const failure = failureNotice(condition, 'New lightning can’t be shown.');
  if (failure) return failure;
  if (!lightning || lightning.state === 'loading')
    return { kind: 'loading', title: 'Fetching lightning…' };
  if (!isWatched(lightning, center)) {
    return {
      kind: 'caution',
      title: 'Lightning unavailable',
      detail: 'The satellite is silent, so flashes may go unseen.',
    };
  }
  const { nearest } = lightning;
  if (nearest) {
    return {
      kind: nearest.distanceKm <= STRIKING_DISTANCE_KM ? 'caution' : 'info',
      icon: 'flash',
      title: `Nearest flash ${units.text('distance', nearest.distanceKm)} ${compassPoint(nearest.bearingDeg)}`,
      detail: `From ${place.name}, ${formatAge(condition.now - Date.parse(nearest.time))}`,
    };
  }
  if (!isWatched(lightning, place)) return null;
  const reach = units.text('distance', NEAREST_FLASH_KM);
  return {
    icon: 'flash',
    title: `No flash within ${reach}`,
    detail: `Of ${place.name}, in the last 30 min`,
  };
}
