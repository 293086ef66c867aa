import { median } from 'd3-array';
import { MINUTE } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import type { RayRun } from '../formats/level2/messages';
import { BAD_DATA, CUT_END, VOLUME_END } from '../formats/level2/radial';

/** The rays of one turn of the antenna. */
export interface Cut {
  number: number;
  runs: RayRun[];
  tiltDeg: number;
  /** Of its last ray. */
  time: number;
  hasEnded: boolean;
  endsVolume: boolean;
}

/** No scan plan has more than 32. */
export const MAX_CUTS = 48;
const MAX_TILT_ERROR_DEG = 0.4;
const LONGEST_TURN = 2 * MINUTE;

function describeCut(number: number, runs: RayRun[], plannedDeg: number | undefined): Cut {
  const rays = runs.flatMap((run) => run.rays);
  const measuredDeg = median(rays, (ray) => ray.elevationDeg) ?? NaN;
  const isAsPlanned = Math.abs((plannedDeg ?? NaN) - measuredDeg) < MAX_TILT_ERROR_DEG;
  const latestSound = (median(rays, (ray) => ray.time) ?? 0) + LONGEST_TURN;
  const hasStatus = (status: number) => rays.some((ray) => (ray.status & ~BAD_DATA) === status);
  const endsVolume = hasStatus(VOLUME_END);
  return {
    number,
    runs,
    tiltDeg: roundTo(isAsPlanned ? (plannedDeg ?? NaN) : measuredDeg, 1),
    time: rays.reduce((last, { time }) => (time > last && time < latestSound ? time : last), 0),
    hasEnded: endsVolume || hasStatus(CUT_END),
    endsVolume,
  };
}

/** Gathers runs, which may be repeated or out of order, into the cuts of their volume. */
export function gatherCuts(runs: readonly RayRun[], plannedTiltsDeg: readonly number[]): Cut[] {
  const sound = runs.filter(({ cut, moments }) => cut <= MAX_CUTS && (moments.REF ?? moments.VEL));
  return [...new Set(sound.map(({ cut }) => cut))]
    .sort((a, b) => a - b)
    .map((number) => {
      const own = sound.filter(({ cut }) => cut === number);
      return describeCut(number, own, plannedTiltsDeg[number - 1]);
    })
    .filter(({ tiltDeg }) => tiltDeg >= -2 && tiltDeg <= 60);
}
