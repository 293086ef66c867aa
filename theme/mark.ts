import { NIGHT } from './colors';

/** The app's mark on a grid of 100: threads of several models, woven into one line below a sun. */
export const MARK = {
  sun: { cx: 66, cy: 31, r: 10, fill: '#FFCC00' },
  threadWidth: 6.5,
  threads: [
    { d: 'M17 40C42 40 42 74 64 68S78 60 83 58', stroke: '#5FA3CE' },
    { d: 'M17 76C42 76 38 46 60 51S76 58 83 58', stroke: NIGHT.accent },
    { d: 'M17 58H83', stroke: '#FFFFFF' },
  ],
} as const;
