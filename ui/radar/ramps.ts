import { valueOfCode, type Moment } from '../../core/radar/codes';
import { paletteOf, type Ramp } from '../map/ramp';

export const RAMPS: Record<Moment, Ramp> = {
  reflectivity: [
    [0, '#9DBBD860'],
    [10, '#72B4E6A0'],
    [18, '#3FA9DED0'],
    [24, '#25B8A4'],
    [30, '#3FBF5F'],
    [36, '#A9D63B'],
    [40, '#FBDD2F'],
    [45, '#FF9F1F'],
    [50, '#F54A26'],
    [55, '#D2163F'],
    [60, '#CE1FA3'],
    [66, '#8E3BE0'],
    [74, '#E9DAFF'],
    [80, '#FFFFFF'],
  ],
  // Blue against orange stays apart for people who confuse the customary green and red.
  velocity: [
    [-60, '#D9FBFF'],
    [-42, '#4CE0F0'],
    [-25, '#1585D8'],
    [-8, '#3E649C'],
    [0, '#8A8D96'],
    [8, '#A8584A'],
    [25, '#E8452C'],
    [42, '#FFA63D'],
    [60, '#FFF3B8'],
  ],
  correlation: [
    [0.6, '#33308F'],
    [0.72, '#2F7FD8'],
    [0.82, '#2CC0B0'],
    [0.9, '#A9D63B'],
    [0.94, '#FBD02F'],
    [0.97, '#F57C26'],
    [1, '#B5173C'],
  ],
};

export const paletteFor = (moment: Moment): Uint8Array =>
  paletteOf(RAMPS[moment], (code) => valueOfCode(moment, code));
