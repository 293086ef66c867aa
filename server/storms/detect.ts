import { hailSeverity } from '../../core/alerts/rules';
import { MINUTE } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import { pointAt, type Offset } from '../../core/radar/beam';
import { threadTask } from '../platform/threads';
import type { Volume } from '../radar/sweep';
import type { Detection } from './detection';
import { findHail, type HailCore } from './hail';
import type { Isotherms } from './isotherms';
import { motionField, movedTo, type MotionField } from './motion';
import { kmBetween } from './offsets';
import { findRotation } from './rotation';
import { SAME_STORM_KM } from './tracking';

/** The longest volume of a storm scan pattern. An older sweep no longer shows the present. */
export const VOLUME_SPAN = 7 * MINUTE;

export interface RadarDetection extends Detection {
  vortex?: { deltaVMs: number; baseKm: number; depthKm: number; tilts: number };
}

/** A volume in progress has seen only the foot of a storm, so sizes from the one before stand. */
function hailSoFar(
  { site, sweeps }: Volume,
  isotherms: Isotherms,
  motionAt: MotionField,
): HailCore[] {
  const [current = [], previous = []] = [...new Set(sweeps.map(({ volumeStart }) => volumeStart))]
    .sort((a, b) => b - a)
    .map((start) => sweeps.filter(({ volumeStart }) => volumeStart === start));
  const cores = findHail(current, site, isotherms);
  const pause = (current[0]?.time ?? 0) - (previous.at(-1)?.time ?? -Infinity);
  if (current.at(-1)?.endsVolume || pause > VOLUME_SPAN) return cores;

  const earlier = findHail(previous, site, isotherms);
  const unmatched = new Set(earlier);
  const continued = cores.map((core) => {
    const motion = motionAt(core);
    const same = earlier.filter(
      (old) => kmBetween(movedTo(old, motion, core.time), core) <= SAME_STORM_KM,
    );
    same.forEach((old) => unmatched.delete(old));
    return { ...core, sizeMm: Math.max(core.sizeMm, ...same.map(({ sizeMm }) => sizeMm)) };
  });
  return [...continued, ...unmatched];
}

/** Hail and rotation as of the newest sweep. The sweeps may span volumes and end anywhere in one. */
export function detectStorms({
  volume,
  isotherms,
}: {
  volume: Volume;
  isotherms: Isotherms;
}): RadarDetection[] {
  const { site, sweeps } = volume;
  const motionAt = motionField(sweeps);
  const newest = sweeps.at(-1);
  if (!newest) return [];
  const recent = sweeps.filter(
    ({ time, volumeStart }) =>
      volumeStart === newest.volumeStart || newest.time - time <= VOLUME_SPAN,
  );

  function located(found: Offset & { time: number }) {
    const { lat, lon } = pointAt(site, found);
    return {
      lat: roundTo(lat, 4),
      lon: roundTo(lon, 4),
      motion: motionAt(found),
      seenAt: found.time,
    };
  }

  return [
    ...findRotation(recent, motionAt).map((found): RadarDetection => {
      const { severity, deltaV, baseKm, depthKm, tilts } = found;
      const vortex = {
        deltaVMs: deltaV,
        baseKm: roundTo(baseKm, 1),
        depthKm: roundTo(depthKm, 1),
        tilts,
      };
      return { type: 'rotation', ...located(found), severity, maxHailMm: null, vortex };
    }),
    ...hailSoFar(volume, isotherms, motionAt).map((core): RadarDetection => {
      const severity = hailSeverity(core.sizeMm);
      return { type: 'hail', ...located(core), severity, maxHailMm: core.sizeMm };
    }),
  ];
}

export const detectStormsTask = threadTask(__filename, detectStorms);
