import type { NearbyStation, Part, StationChoice } from '../../core/api/outdoors/tab';
import { bearingDeg, distanceKm, KM_PER_DEGREE, toRadians, type LatLon } from '../../core/geo';
import { roundTo } from '../../core/numbers';
import { mapPart, NOTHING_HERE } from './parts';

const MOST_OPTIONS = 20;

/** The points within reach, nearest first. */
export function within<Point extends LatLon>(
  points: readonly Point[],
  place: LatLon,
  reachKm: number,
) {
  const [south, north] = [place.lat - reachKm / KM_PER_DEGREE, place.lat + reachKm / KM_PER_DEGREE];
  const lonReach = (north - place.lat) / Math.cos(toRadians(Math.min(90, Math.max(north, -south))));
  const isInBox = ({ lat, lon }: Point) =>
    lat >= south && lat <= north && 180 - Math.abs(Math.abs(lon - place.lon) - 180) <= lonReach;
  return points
    .filter((point) => isInBox(point) && distanceKm(place, point) <= reachKm)
    .map(({ lat, lon, ...rest }) => ({
      ...rest,
      distanceKm: roundTo(distanceKm(place, { lat, lon }), 1),
      bearingDeg: Math.round(bearingDeg(place, { lat, lon })),
    }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/**
 * Shows the user's choice while it is within reach, and else the nearest station that passes the
 * first test that any passes.
 */
export function offer<Station extends NearbyStation>(
  nearby: Part<Station[]>,
  chosenId: string | undefined,
  ...tests: ((station: Station) => boolean)[]
): Part<StationChoice<Station>> {
  // However old the list is, it shows that there is no coast or dam here.
  if (nearby.data?.length === 0) return NOTHING_HERE;
  return mapPart(nearby, (stations) => {
    const chosen = stations.find(({ id }) => id === chosenId);
    const best = tests.map((passes) => stations.find(passes)).find(Boolean) ?? stations[0];
    const shown = chosen ?? best;
    const options = stations.filter(
      (station, i) => i < MOST_OPTIONS || station === chosen || station === best,
    );
    return shown && { options, shown, isChosen: Boolean(chosen) };
  });
}
