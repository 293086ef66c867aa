import { useMutation, useMutationState } from '@tanstack/react-query';
import { createContext, use, useMemo, type ReactNode } from 'react';
import {
  DEFAULT_PREFERENCES,
  getPreferences,
  updatePreferences,
  type Preferences,
} from '../core/api/preferences';
import { timesFor } from '../core/localTime';
import { unitsFor } from '../core/units';
import { keyOf, queryClient, storeQueryData } from './queryClient';
import { useServices } from './services';
import { showError } from './toast';
import { useEndpoint } from './useEndpoint';

export const PREFERENCES_KEY = keyOf(getPreferences, {});

const PreferencesContext = createContext(DEFAULT_PREFERENCES);

export const useSavedPreferences = () => useEndpoint(getPreferences, {}, { persist: true });

/** Lays changes that are still being saved over the saved ones, so a failed change undoes itself. */
export function PreferencesProvider({
  saved = DEFAULT_PREFERENCES,
  children,
}: {
  saved?: Preferences;
  children: ReactNode;
}) {
  const unsaved = useMutationState({
    filters: { mutationKey: PREFERENCES_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as Partial<Preferences>,
  });
  const preferences = useMemo(
    () => unsaved.reduce<Preferences>((merged, change) => ({ ...merged, ...change }), saved),
    [saved, unsaved],
  );
  return <PreferencesContext value={preferences}>{children}</PreferencesContext>;
}

export const usePreferences = (): Preferences => use(PreferencesContext);

export function useUpdatePreferences(): (change: Partial<Preferences>) => void {
  const { api } = useServices();
  return useMutation({
    mutationKey: PREFERENCES_KEY,
    // One at a time, so that quick changes arrive in order.
    scope: { id: updatePreferences.path },
    mutationFn: (body: Partial<Preferences>) => api.call(updatePreferences, { body }),
    async onSuccess(saved) {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_KEY });
      storeQueryData(PREFERENCES_KEY, saved);
    },
    onError: (error) => showError(`That setting was not saved. ${error.message}`),
  }).mutate;
}

/** Formatters in the user's units and clock format. */
export function useFormat() {
  const { units, unitOverrides, clock } = usePreferences();
  return useMemo(
    () => ({ units: unitsFor({ units, unitOverrides }), times: timesFor(clock) }),
    [units, unitOverrides, clock],
  );
}
