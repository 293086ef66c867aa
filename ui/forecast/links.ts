import { router } from 'expo-router';
import type { Field } from '../../core/weather';

/** Opens on the hour at `at`, among the hours of `date` or else the next 48. */
export const openConfidence = (params: { field: Field; at?: number; date?: string }): void =>
  router.push({ pathname: '/confidence', params });

export const openDay = (date: string): void => router.push({ pathname: '/day', params: { date } });
