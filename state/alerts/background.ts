import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { POSITION_LIFETIME } from '../../core/alerts/rules';
import { listAlerts } from '../../core/api/alerts';
import { ApiError, type Api } from '../../core/api/client';
import { addPlace } from '../../core/api/places';
import { MINUTE, SECOND } from '../../core/clock';
import { distanceKm, type LatLon } from '../../core/geo';
import { restoreSession } from '../session';
import { announce } from './announce';
import type { BackgroundChecks, BackgroundMode } from './backgroundMode';

const PERIODIC_TASK = 'skyweft.alerts.periodic';
const LOCATION_TASK = 'skyweft.alerts.location';

/** iOS gives a woken app about 30 s in all. */
const CALL_LIMIT = { timeLimitMs: 10 * SECOND };
const REPORTED_MOVE_KM = 1;

const LOCATION_UPDATES: Location.LocationTaskOptions = {
  // iOS 16.4 and later suspend an app that asks for less than 100 m, or sets any distance filter.
  accuracy: Location.Accuracy.Balanced,
  // Each update is also a chance to check, so they must keep coming while the phone lies still.
  ...(Platform.OS === 'android' && { distanceInterval: 0 }),
  pausesUpdatesAutomatically: false,
  timeInterval: 2 * MINUTE,
  deferredUpdatesInterval: MINUTE,
};

const { Success, Failed } = BackgroundTask.BackgroundTaskResult;

function define(api: Api) {
  let reported: (LatLon & { timestamp: number }) | undefined;

  async function report({ coords, timestamp }: Location.LocationObject) {
    const position = { lat: coords.latitude, lon: coords.longitude };
    const isKnown =
      reported &&
      distanceKm(reported, position) < REPORTED_MOVE_KM &&
      timestamp - reported.timestamp < POSITION_LIFETIME / 2;
    if (isKnown) return;
    await api.call(addPlace, { body: { ...position, isCurrent: true } }, CALL_LIMIT);
    reported = { ...position, timestamp };
  }

  async function check(fix?: Location.LocationObject) {
    if (!(await restoreSession())) return;
    // Alerts for the last position still matter if the new one cannot be reported.
    if (fix) await report(fix).catch(() => {});
    // In front, the app checks by itself, and iOS sends updates without deferring them.
    if (AppState.currentState === 'active') return;
    await announce(await api.call(listAlerts, {}, CALL_LIMIT));
  }

  const resultOf = (work: Promise<void>) =>
    work.then(
      () => Success,
      async (error: unknown) => {
        // The plan has ended, and the user may never open the app again to stop the updates.
        if (error instanceof ApiError && error.status === 402) await switchTo('off');
        return Failed;
      },
    );
  TaskManager.defineTask(PERIODIC_TASK, () => resultOf(check()));
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    LOCATION_TASK,
    ({ data }) => resultOf(check(data?.locations?.at(-1))),
  );
}

async function switchTo(wanted: BackgroundMode): Promise<BackgroundMode> {
  // Expo Go and the iOS simulator run no background work.
  const status = await BackgroundTask.getStatusAsync();
  if (status !== BackgroundTask.BackgroundTaskStatus.Available) return 'unsupported';

  if (wanted === 'off') await BackgroundTask.unregisterTaskAsync(PERIODIC_TASK);
  else await BackgroundTask.registerTaskAsync(PERIODIC_TASK, { minimumInterval: 15 });

  if (wanted === 'located') {
    return Location.startLocationUpdatesAsync(LOCATION_TASK, LOCATION_UPDATES).then(
      () => 'located',
      () => 'periodic',
    );
  }
  if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK)) {
    await TaskManager.unregisterTaskAsync(LOCATION_TASK);
  }
  return wanted;
}

export const backgroundChecks: BackgroundChecks = { define, switchTo };
