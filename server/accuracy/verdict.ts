import type { AccuracyStat } from '../../core/api/accuracy';
import { clamp, sum } from '../../core/numbers';

/** One day's absolute errors, added up over the same trials for both sides. */
export interface DayErrors {
  count: number;
  app: number;
  official: number;
}

/** A gap under this share of the larger error is none that a user could feel. */
const LEAST_SHARE = 0.02;
/** Nor is one that rounds away on the screen, in °C or mm. */
const LEAST_GAP = 0.05;

/** The two-sided 95% point of Student's t, within 1% from 2 degrees of freedom up. */
const tCritical = (freedom: number) =>
  1.96 + 2.37 / freedom + 2.6 / freedom ** 2 + 4 / freedom ** 3;

/**
 * A paired test with each day as one case, since the hours of a day err together. Its variance is
 * widened for weather that carries over to the next day.
 */
export function verdictOf(days: readonly DayErrors[]): NonNullable<AccuracyStat['verdict']> {
  const count = sum(days.map((day) => day.count));
  const app = sum(days.map((day) => day.app)) / count;
  const official = sum(days.map((day) => day.official)) / count;
  const gap = app - official;

  const residuals = days.map((day) => (day.app - day.official - gap * day.count) / count);
  const squares = sum(residuals.map((residual) => residual ** 2));
  const lagged = sum(residuals.map((residual, i) => residual * (residuals[i - 1] ?? 0)));
  const carryOver = clamp(lagged / squares || 0, 0, 0.8);
  const freedom = days.length - 1;
  const variance = (squares * (days.length / freedom) * (1 + carryOver)) / (1 - carryOver);
  const noise = tCritical(freedom) * Math.sqrt(variance);

  const isClear = Math.abs(gap) > Math.max(noise, LEAST_GAP, LEAST_SHARE * Math.max(app, official));
  if (!isClear) return 'same';
  return gap < 0 ? 'better' : 'worse';
}
