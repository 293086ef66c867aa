import { onlineManager } from '@tanstack/react-query';
import { getAccount } from '../core/api/account';
import { createApi, type Api } from '../core/api/client';
import { keyOf, queryClient } from './queryClient';
import { endSession, useSession } from './session';

/** The API as whoever is signed in. A 401 ends the session, and a 402 leads to the Paywall. */
export function createSessionApi(baseUrl: string): Api {
  const token = () => useSession.getState().token;
  return createApi({
    baseUrl,
    token,
    onStatus(status, sentToken) {
      onlineManager.setOnline(status !== 0);
      if (sentToken === null || sentToken !== token()) return;
      if (status === 401) void endSession({ wasRefused: true });
      if (status === 402) {
        const queryKey = keyOf(getAccount, {});
        void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
      }
    },
  });
}
