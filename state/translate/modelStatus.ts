import { useSyncExternalStore } from 'react';
import type { ModelStatus } from '../../core/services/translator';
import { useServices } from '../services';

const never = () => () => {};

/** Undefined in a build that can't run a model. */
export function useModelStatus(): ModelStatus | undefined {
  const { translator } = useServices();
  return useSyncExternalStore(translator?.onStatus ?? never, () => translator?.status());
}
