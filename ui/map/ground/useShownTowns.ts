import { useMemo } from 'react';
import { useMap, useMapState, useMapView } from '../useMap';
import { placeLabels, townsOf, type TownLabel } from './placeLabels';

/** The towns whose names are on the map. */
export function useShownTowns(): TownLabel[] {
  const { terrain } = useMap();
  const view = useMapView();
  const tiles = useMapState(({ base }) => base?.tiles);
  const obstacles = useMapState(({ pins, controls, isCovered }) => ({ pins, controls, isCovered }));
  const towns = useMemo(() => townsOf(tiles ?? []), [tiles]);
  return useMemo(
    () => placeLabels(towns, view, (point) => (terrain.heightM(point) ?? 0) / 1000, obstacles),
    [towns, view, terrain, obstacles],
  );
}
