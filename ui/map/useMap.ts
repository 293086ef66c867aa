import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { MapController, MapPoint, MapState } from './mapController';
import { coverView, type CoverLimits, type TileRange } from './tileRange';
import type { MapView } from './view';

export const MapContext = createContext<MapController | null>(null);

/** False while the map's screen or the whole app is hidden: stop polling and animating. */
export const MapActiveContext = createContext(true);
export const useMapActive = (): boolean => use(MapActiveContext);

export function useMap(): MapController {
  const map = use(MapContext);
  if (!map) throw new Error('A map layer was rendered outside a map.');
  return map;
}

export const useMapState = <Value>(select: (state: MapState) => Value): Value =>
  useStore(useMap().store, useShallow(select));

export const useTappedPoint = (): MapPoint | null => useMapState((state) => state.tapped);

/** The view, at most once in `periodMs` while the camera moves, and once more when it rests. */
export function useMapView(periodMs = 250): MapView {
  const map = useMap();
  const [view, setView] = useState(map.view);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const schedule = () => {
      timer ??= setTimeout(() => {
        timer = undefined;
        setView(map.view);
      }, periodMs);
    };
    schedule();
    const unsubscribe = map.store.subscribe(schedule);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [map, periodMs]);
  return view;
}

/** The tiles that cover the view. The object stays the same until the tiles change. */
export const useTileRange = (limits: CoverLimits): TileRange =>
  useMapState(({ view }) => coverView(view, limits));
