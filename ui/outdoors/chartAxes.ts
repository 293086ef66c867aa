import type { Times } from '../../core/localTime';

/** Labels the first point of each day. */
export const dayLabels =
  (times: readonly string[], write: (time: string) => string) => (index: number) => {
    const [before, time] = [times[index - 1], times[index]];
    return before && time && before.slice(0, 10) !== time.slice(0, 10) ? write(time) : '';
  };

/** Labels the quarters of a day. */
export const quarterDayLabel = (time: string | undefined, times: Times): string =>
  time && /T(06|12|18):00/.test(time) ? times.hour(time) : '';

export const pathThrough = (points: [x: number, y: number][]): string =>
  `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
