import { useQuery } from '@tanstack/react-query';
import type { Permission } from '../location';
import { queryClient } from '../queryClient';
import { notifier } from './notifications';

const KEY = ['device', 'notificationPermission'];

/** Read again each time the app comes to the front, as the user may have been in Settings. */
export const useNotificationPermission = (): Permission | undefined =>
  useQuery({
    queryKey: KEY,
    queryFn: () => notifier.permission().catch((): Permission => 'unsupported'),
    staleTime: 0,
  }).data;

export async function askForNotifications(): Promise<void> {
  queryClient.setQueryData(KEY, await notifier.ask());
}
