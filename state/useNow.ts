import { useSyncExternalStore } from 'react';
import { floorTo, MINUTE, SECOND } from '../core/clock';
import { useServices } from './services';

// Looking each second catches a clock that jumps, as when the phone wakes.
function everySecond(listener: () => void) {
  const timer = setInterval(listener, SECOND);
  return () => clearInterval(timer);
}

/** The time, rounded down to `period`. The component renders again when that changes. */
export function useNow(period = MINUTE): number {
  const { clock } = useServices();
  return useSyncExternalStore(everySecond, () => floorTo(clock.now(), period));
}
