import { useQuery } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { addPlace, listPlaces } from '../core/api/places';
import { MINUTE, SECOND } from '../core/clock';
import { createDeviceStore } from './deviceStore';
import { invalidate, queryClient } from './queryClient';
import { useServices } from './services';
import { useSignedIn } from './session';

/** `blocked` can be changed only in the system's settings. */
export type Permission = 'granted' | 'unasked' | 'denied' | 'blocked' | 'unsupported';

export interface LocationAccess {
  foreground: Permission;
  background: Permission;
}

const ACCESS_KEY = ['device', 'locationAccess'];
const FIX_TIME_LIMIT = 20 * SECOND;
const FIX_MAX_AGE = 5 * MINUTE;
// Android's "turn on location" dialog would never go away: closing it brings the app to the front,
// which reads the position again.
const FIX_OPTIONS = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };

// A browser reports background access as granted, yet never gives a position there.
const HAS_BACKGROUND = Platform.OS !== 'web';

/** The system's permission outlasts an account, so the user's own choice is kept beside it. */
const useLocationChoice = createDeviceStore('location', { declined: false });

async function permissionFrom(asked: Promise<Location.PermissionResponse>): Promise<Permission> {
  // Expo Go rejects background location instead of denying it.
  const response = await asked.catch(() => null);
  if (!response) return 'unsupported';
  if (response.granted) return 'granted';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  return response.canAskAgain ? 'denied' : 'blocked';
}

async function readAccess(): Promise<LocationAccess> {
  if (!useLocationChoice.persist.hasHydrated()) await useLocationChoice.persist.rehydrate();
  if (useLocationChoice.getState().declined) {
    return { foreground: 'unasked', background: HAS_BACKGROUND ? 'unasked' : 'unsupported' };
  }
  return {
    foreground: await permissionFrom(Location.getForegroundPermissionsAsync()),
    background: HAS_BACKGROUND
      ? await permissionFrom(Location.getBackgroundPermissionsAsync())
      : 'unsupported',
  };
}

/** Read again each time the app comes to the front, as the user may have been in Settings. */
export const useLocationAccess = (): LocationAccess | undefined =>
  useQuery({ queryKey: ACCESS_KEY, queryFn: readAccess, staleTime: 0 }).data;

function setDeclined(declined: boolean) {
  useLocationChoice.setState({ declined });
  return queryClient.invalidateQueries({ queryKey: ACCESS_KEY });
}

/** Shows the system's prompt. Ask for the foreground first: both systems demand that order. */
export async function askForLocation(scope: keyof LocationAccess): Promise<Permission> {
  const answer = await permissionFrom(
    scope === 'foreground'
      ? Location.requestForegroundPermissionsAsync()
      : Location.requestBackgroundPermissionsAsync(),
  );
  await setDeclined(false);
  return answer;
}

/** Stops using location, whatever the system allows, until it is asked for again. */
export const declineLocation = (): Promise<void> => setDeclined(true);

async function readPosition() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: FIX_MAX_AGE })) ??
      (await Promise.race([
        Location.getCurrentPositionAsync(FIX_OPTIONS),
        new Promise<never>((_, reject) => (timer = setTimeout(reject, FIX_TIME_LIMIT))),
      ]));
    return { lat: coords.latitude, lon: coords.longitude };
  } catch (cause) {
    throw new Error('Your position could not be found. Check that location is on.', { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Keeps the device's own place where the device is, while the app is open and may know. */
export function useDevicePlace() {
  const { api } = useServices();
  const signedIn = useSignedIn();
  return useQuery({
    queryKey: ['device', 'place'],
    async queryFn({ signal }) {
      const body = { ...(await readPosition()), isCurrent: true };
      const place = await api.call(addPlace, { body }, { signal });
      await invalidate(listPlaces);
      return place;
    },
    enabled: useLocationAccess()?.foreground === 'granted' && signedIn,
    staleTime: 0,
    refetchOnMount: false,
    retryOnMount: false,
    refetchInterval: FIX_MAX_AGE,
  });
}
