import type { Astronomy, SkyDay } from '../api/outdoors/astronomy';

export const QUARTER_NAMES = ['New moon', 'First quarter', 'Full moon', 'Last quarter'];
const BETWEEN_QUARTERS = ['Waxing crescent', 'Waxing gibbous', 'Waning gibbous', 'Waning crescent'];

/** A quarter lends its name only to the day on which it falls. */
export function phaseName({ date, moon }: SkyDay, quarters: Astronomy['quarters']): string {
  const today = quarters.find(({ time }) => time.startsWith(date));
  return (
    (today ? QUARTER_NAMES[today.quarter] : BETWEEN_QUARTERS[Math.floor(moon.phaseDeg / 90) % 4]) ??
    ''
  );
}
