import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Place } from '../../core/api/places';
import { distanceKm } from '../../core/geo';
import type { RadarChoice } from '../../state/radar/useRadarLoop';
import type { Aim } from '../map/camera';
import { TILTED_PITCH_DEG } from '../map/controls/ViewButton';

/** The map follows the device's own place once that has travelled this far. */
const TRAVELLED_KM = 25;

/** What the map was last asked to show: the active place, or a storm that a link named. */
export interface Focus extends RadarChoice {
  isStorm: boolean;
}

export const aimAt = (focus: Focus): Aim => ({
  center: focus,
  spanKm: focus.isStorm ? 60 : 120,
  pitchDeg: TILTED_PITCH_DEG,
  bearingDeg: 0,
});

function useLinkedStorm(): Focus | null {
  const params = useLocalSearchParams<{ lat?: string; lon?: string; siteId?: string }>();
  const [lat, lon] = [parseFloat(params.lat ?? ''), parseFloat(params.lon ?? '')];
  const isPoint = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isPoint ? { lat, lon, siteId: params.siteId || undefined, isStorm: true } : null;
}

/** Gives the focus, a new object each time it is asked for, and a way back to the place. */
export function useMapFocus(place: Place): [Focus, () => void] {
  const storm = useLinkedStorm();
  const link = storm && `${storm.lat},${storm.lon}`;
  const home = { lat: place.lat, lon: place.lon, isStorm: false };
  const [state, setState] = useState({ place, link, focus: storm ?? home });

  if (state.link !== link) setState({ place, link, focus: storm ?? state.focus });
  else if (state.place.id !== place.id || distanceKm(state.place, place) > TRAVELLED_KM)
    setState({ place, link, focus: home });

  // Cleared once taken, so that the same link works again after the user has moved the map.
  useEffect(() => {
    if (!link) return;
    const timer = setTimeout(() =>
      router.setParams({ lat: undefined, lon: undefined, siteId: undefined }),
    );
    return () => clearTimeout(timer);
  }, [link]);

  return [state.focus, () => setState({ ...state, focus: home })];
}
