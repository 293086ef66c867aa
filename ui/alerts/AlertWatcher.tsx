import { useEffect } from 'react';
import {
  useActivePlaceWatch,
  useBackgroundChecks,
  useForegroundChecks,
  usePushService,
} from '../../state/alerts/delivery';
import { notifier } from '../../state/alerts/notifications';
import { openOnMap } from './openOnMap';

/** Keeps alerts coming on every screen, and opens the map when a notification is tapped. */
export function AlertWatcher() {
  useForegroundChecks(openOnMap);
  useBackgroundChecks();
  usePushService(openOnMap);
  useActivePlaceWatch();
  useEffect(() => notifier.onTap(openOnMap), []);
  return null;
}
