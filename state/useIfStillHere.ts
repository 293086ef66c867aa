import { useEffect } from 'react';
import { distanceKm, type LatLon } from '../core/geo';
import { useActivePlace } from './places';

/** When the device's place has moved farther, a saved answer is another place's. */
const SAME_WEATHER_KM = 25;

/** Asks again once the active place has moved, and meanwhile keeps the saved answer if it is near. */
export function useIfStillHere<Saved extends LatLon>(
  saved: Saved | undefined,
  refetch: () => unknown,
) {
  const place = useActivePlace();
  const movedKm = saved && place ? distanceKm(saved, place) : 0;
  useEffect(() => {
    if (movedKm) void refetch();
  }, [movedKm, refetch]);
  return movedKm > SAME_WEATHER_KM ? undefined : saved;
}
