import { getCalendars, getLocales } from 'expo-localization';
import { resetPassword, signIn, signOut, signUp, type Session } from '../../core/api/account';
import type { RequestOf } from '../../core/api/endpoint';
import { DEFAULT_PREFERENCES } from '../../core/api/preferences';
import { regionalPreferences } from '../../core/regionalPreferences';
import { declineLocation } from '../location';
import { PREFERENCES_KEY, useUpdatePreferences } from '../preferences';
import { storeQueryData } from '../queryClient';
import { useServices } from '../services';
import { beginSession, endSession } from '../session';
import { storeAccount } from './account';
import { useWelcome } from './welcome';

/** The ways into and out of an account. */
export function useAuth() {
  const { api, clock } = useServices();
  const updatePreferences = useUpdatePreferences();

  const enter = ({ token, user }: Session, promoError: string | null = null) =>
    beginSession(token, () => {
      storeAccount({ user, receivedAt: clock.now() });
      useWelcome.setState({ pending: true, promoError });
      void declineLocation();
    });

  return {
    async signUp(body: RequestOf<typeof signUp>['body']) {
      const session = await api.call(signUp, { body });
      await enter(session, session.promoError);
      storeQueryData(PREFERENCES_KEY, DEFAULT_PREFERENCES);
      updatePreferences(regionalPreferences({ ...getLocales()[0], ...getCalendars()[0] }));
    },
    signIn: async (body: RequestOf<typeof signIn>['body']) =>
      enter(await api.call(signIn, { body })),
    resetPassword: async (body: RequestOf<typeof resetPassword>['body']) =>
      enter(await api.call(resetPassword, { body })),
    async signOut() {
      // Leaving the device must work offline too. The server's session then lapses unused.
      api.call(signOut, {}).catch(() => {});
      await endSession();
    },
  };
}
