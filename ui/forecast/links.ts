import { router } from 'expo-router';
import type { Day } from '../../core/forecast/outlook';
import type { Field } from '../../core/weather';

/** Opens on the hour at `at`, among the hours of `date` or else the next 48. */
export const openConfidence = (params: { field: Field; at?: number; date?: string }): void =>
  router.push({ pathname: '/confidence', params });

/** Opens on the day's hour with the highest value, or the one that `extreme` picks. */
export function openDayConfidence({ date, hours }: Day, field: Field, extreme = Math.max): void {
  const value = extreme(...hours.flatMap((hour) => hour[field]?.value ?? []));
  openConfidence({ field, date, at: hours.find((hour) => hour[field]?.value === value)?.instant });
}

export const openDay = (date: string): void => router.push({ pathname: '/day', params: { date } });
