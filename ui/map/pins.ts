import { createContext, useEffect } from 'react';
import type { LatLon } from '../../core/geo';
import type { Size } from './camera';
import { useMap } from './useMap';

/** The room that each marker inside it keeps free of town names. */
export const MarkerRoom = createContext<Size | null>(null);

/** Keeps town names out of a box that is centred on a point. `room` must be a constant. */
export function usePin({ lat, lon }: LatLon, room: Size | null): void {
  const { store } = useMap();
  useEffect(() => {
    if (!room) return;
    const pin = { lat, lon, ...room };
    store.setState(({ pins }) => ({ pins: [...pins, pin] }));
    return () => store.setState(({ pins }) => ({ pins: pins.filter((other) => other !== pin) }));
  }, [store, lat, lon, room]);
}
