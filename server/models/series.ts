import type { ModelId } from '../../core/weather';

/** One value for each of a series' times; null where the model has none. */
export type StepValues = (number | null)[];

/**
 * One model at one point, at the model's own steps. Each value comes from the newest stored run
 * that has it, so older runs supply the hours that have passed and those past a short run's end.
 */
export interface ModelSeries {
  model: ModelId;
  /** The newest run that takes part. */
  runTime: number;
  /** The model's ground height at the cell that was read; null if it is not known. */
  groundM: number | null;
  /** Valid times, rising, on whole hours. */
  times: number[];
  /** °C at 2 m above the model's ground. */
  temp: StepValues;
  dewPoint: StepValues;
  /** m/s at 10 m, toward true east and true north. */
  windU: StepValues;
  windV: StepValues;
  gust: StepValues;
  /** Percent of the sky. */
  cloud: StepValues;
  /** mm that fall between `times[i - 1]` and `times[i]`; null at index 0. */
  precip: StepValues;
}

/** Heights above sea level. */
export interface IsothermHeights {
  model: ModelId;
  freezingKm: number;
  minus20Km: number;
}
