import { useMutation, useMutationState } from '@tanstack/react-query';
import {
  getAlertSettings,
  getWatch,
  listAlerts,
  updateAlertSettings,
  type AlertSettings,
  type AlertSettingsChange,
} from '../../core/api/alerts';
import { invalidate, keyOf, queryClient, storeQueryData } from '../queryClient';
import { useServices } from '../services';
import { showError } from '../toast';
import { useEndpoint } from '../useEndpoint';

const KEY = keyOf(getAlertSettings, {});

export const useAlertSettings = () => useEndpoint(getAlertSettings, {}, { persist: true });

export function useSaveAlertSettings(onError?: (error: Error) => void) {
  const { api } = useServices();
  return useMutation({
    mutationKey: KEY,
    scope: { id: updateAlertSettings.path },
    mutationFn: (body: AlertSettingsChange) => api.call(updateAlertSettings, { body }),
    async onSuccess(saved) {
      await queryClient.cancelQueries({ queryKey: KEY });
      storeQueryData(KEY, saved);
      void invalidate(listAlerts, getWatch);
    },
    onError,
  });
}

export interface SettingsEditor {
  settings: AlertSettings;
  change(change: AlertSettingsChange, onSettled?: () => void): void;
}

/** A change shows at once, and undoes itself if it cannot be saved. Null until settings load. */
export function useSettingsEditor(): SettingsEditor | null {
  const saved = useAlertSettings().data;
  const unsaved = useMutationState({ filters: { mutationKey: KEY, status: 'pending' } });
  const { mutate } = useSaveAlertSettings(({ message }) =>
    showError(`That setting was not saved. ${message}`),
  );
  if (!saved) return null;
  return {
    settings: Object.assign({}, saved, ...unsaved.map(({ variables }) => variables)),
    change: (change, onSettled) => mutate(change, { onSettled }),
  };
}
