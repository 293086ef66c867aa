import { useEffect } from 'react';
import { create } from 'zustand';
import { listAlerts } from '../../core/api/alerts';
import { useOnline } from '../connection';
import { useLocationAccess } from '../location';
import { useActivePlace } from '../places';
import { invalidate } from '../queryClient';
import { useServices } from '../services';
import { onSessionEnd } from '../session';
import { showError } from '../toast';
import { useAlerts } from './alerts';
import { announce, type OpenAlert } from './announce';
import { backgroundChecks } from './background';
import type { BackgroundMode } from './backgroundMode';
import { useNotificationPermission } from './permission';
import { useAlertSettings, useSaveAlertSettings } from './settings';

/** Notifies of what the open app's checks bring. */
export function useForegroundChecks(open: OpenAlert): void {
  const { data: alerts } = useAlerts({ polls: true });
  useEffect(() => {
    if (alerts) announce(alerts, open).catch(showError);
  }, [alerts, open]);
}

export function usePushService(open: OpenAlert): void {
  const { push } = useServices();
  const online = useOnline();
  const allowed = useNotificationPermission() === 'granted';
  const radiusKm = useAlertSettings().data?.radiusKm;

  useEffect(() => {
    if (online && allowed) push?.register().catch(showError);
  }, [push, online, allowed]);
  useEffect(() => {
    if (online && radiusKm) push?.setRadius(radiusKm).catch(showError);
  }, [push, online, radiusKm]);
  useEffect(
    () =>
      push?.onAlert((alert) => {
        announce([alert], open).catch(showError);
        void invalidate(listAlerts);
      }),
    [push, open],
  );
}

/** What the system has agreed to run while the app is closed; null until it has answered. */
export const useBackgroundMode = create<BackgroundMode | null>(() => null);

onSessionEnd(() => backgroundChecks.switchTo('off'));

function useWantedMode(): BackgroundMode | undefined {
  const notifications = useNotificationPermission();
  const location = useLocationAccess();
  if (!notifications || !location) return undefined;
  if (notifications !== 'granted' || location.foreground !== 'granted') return 'off';
  return location.background === 'granted' ? 'located' : 'periodic';
}

/** Nothing is stopped on unmounting, which Android does when it closes the app's window. */
export function useBackgroundChecks(): void {
  const wanted = useWantedMode();
  useEffect(() => {
    if (!wanted) return;
    void backgroundChecks
      .switchTo(wanted)
      .catch((): BackgroundMode => 'unsupported')
      .then((mode) => useBackgroundMode.setState(mode, true));
  }, [wanted]);
}

/** Without background location, the server watches the place that the app shows. */
export function useActivePlaceWatch(): void {
  const location = useLocationAccess();
  const placeId = useActivePlace()?.id;
  const online = useOnline();
  const { mutate: save } = useSaveAlertSettings();
  const activePlaceId = location && (location.background === 'granted' ? null : placeId);
  useEffect(() => {
    if (online && activePlaceId !== undefined) save({ activePlaceId });
  }, [online, activePlaceId, save]);
}
