import { listPresets, type Preset } from '../../core/api/query';
import { useEndpoint } from '../useEndpoint';
import type { Command } from './entries';

export const commandOf = ({ id, text, mode }: Preset): Command => ({ text, mode, presetId: id });

export const usePresets = () => useEndpoint(listPresets, {}, { persist: true });
