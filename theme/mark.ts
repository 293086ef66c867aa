import { NIGHT } from './colors';

/** The app's mark on a grid of 100: the threads of three models, joined into one below a sun. */
export const MARK = {
  sun: { cx: 69, cy: 34, r: 11.5, fill: '#FFCC00' },
  threadWidth: 7,
  threads: [
    { d: 'M19 40C42 40 40 59 66 59', stroke: '#5FA3CE' },
    { d: 'M19 78C42 78 40 59 66 59', stroke: NIGHT.accent },
    { d: 'M19 59H81', stroke: '#FFFFFF' },
  ],
} as const;
