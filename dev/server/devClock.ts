import { systemClock, type Clock } from '../../core/clock';

export interface DevClock extends Clock {
  /** Stops the clock at this time. */
  set(instant: number): void;
  advance(ms: number): void;
  isRunning(): boolean;
}

/** Real time, until it is given a time to stand at. */
export function createDevClock(standsAt?: number): DevClock {
  const now = () => standsAt ?? systemClock.now();
  return {
    now,
    set: (instant) => void (standsAt = instant),
    advance: (ms) => void (standsAt = now() + ms),
    isRunning: () => standsAt === undefined,
  };
}
