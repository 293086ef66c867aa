export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Instants are milliseconds since 1970 inside the code, and ISO text on the wire. */
export interface Clock {
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

export const toIso = (instant: number | Date): string => new Date(instant).toISOString();

/** The start of the UTC-aligned period that holds the instant. */
export const floorTo = (instant: number, period: number): number =>
  Math.floor(instant / period) * period;
