import { createContext, use } from 'react';
import { addPlace, listPlaces, type Place } from '../core/api/places';
import { createDeviceStore } from './deviceStore';
import { useEndpoint, useEndpointMutation } from './useEndpoint';

const usePlaceChoice = createDeviceStore('activePlace', { id: null as string | null });

export const setActivePlace = (id: string): void => void usePlaceChoice.setState({ id });

const deviceFirst = (places: Place[]) =>
  [...places].sort(
    (a, b) => Number(b.isCurrent) - Number(a.isCurrent) || a.sortOrder - b.sortOrder,
  );

/** The device's own place, then the saved ones in the user's order. */
export const usePlaces = () => useEndpoint(listPlaces, {}, { persist: true, select: deviceFirst });

/** Set around a page that shows one given place, such as the neighbour that a swipe reveals. */
export const ShownPlaceContext = createContext<Place | null>(null);

/** Null while places load, and when there are none. */
export function useActivePlace(): Place | null {
  const shown = use(ShownPlaceContext);
  const { data: places } = usePlaces();
  const id = usePlaceChoice((choice) => choice.id);
  return shown ?? places?.find((place) => place.id === id) ?? places?.[0] ?? null;
}

/** Saves a place and makes it the active one. */
export const useAddPlace = () =>
  useEndpointMutation(addPlace, {
    invalidates: [listPlaces],
    onSuccess: (place) => setActivePlace(place.id),
  });
