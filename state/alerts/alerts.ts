import { Platform } from 'react-native';
import {
  dismissAlert,
  getWatch,
  listAlerts,
  type NearbyWarning,
  type StormAlert,
} from '../../core/api/alerts';
import { SECOND } from '../../core/clock';
import { useEndpoint, useEndpointMutation } from '../useEndpoint';
import { useNow } from '../useNow';

export const ALERT_CHECK_PERIOD = 10 * SECOND;

/** A stored copy must not stay active for ever while the server is out of reach. */
const expiredBy = (now: number) => (alert: StormAlert) =>
  alert.state === 'active' && now >= Date.parse(alert.expiresAt)
    ? ({ ...alert, state: 'expired', notification: null } satisfies StormAlert)
    : alert;

/** One caller polls, and every screen shares its answers. */
export function useAlerts({ polls = false } = {}) {
  const now = useNow(ALERT_CHECK_PERIOD);
  return useEndpoint(
    listAlerts,
    {},
    {
      persist: true,
      select: (alerts): StormAlert[] => alerts.map(expiredBy(now)),
      staleTime: polls ? 0 : ALERT_CHECK_PERIOD,
      refetchInterval: polls && ALERT_CHECK_PERIOD,
      refetchIntervalInBackground: Platform.OS === 'web',
    },
  );
}

export const useWatch = () =>
  useEndpoint(getWatch, {}, { persist: true, staleTime: 0, refetchInterval: 15 * SECOND });

/** The official warnings near the watched places that are still in force. */
export function useWarnings(): NearbyWarning[] {
  const now = useNow();
  return useWatch().data?.warnings.filter(({ endsAt }) => Date.parse(endsAt) > now) ?? [];
}

export function useDismissAlert(): (alert: StormAlert) => void {
  const { mutate } = useEndpointMutation(dismissAlert, { invalidates: [listAlerts] });
  return ({ id, severity }) => mutate({ params: { id }, query: { severity } });
}
