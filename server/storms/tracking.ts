import { carriedFor, rankOf } from '../../core/alerts/rules';
import { HOUR, MINUTE } from '../../core/clock';
import { distanceKm } from '../../core/geo';
import type { Cell, Detection } from './detection';
import { strongestApart } from './offsets';

/** A core's peak jumps about within its storm, and two radars place it a little apart. */
export const SAME_STORM_KM = 10;
const LONGEST_MATCH_KM = 30;
/** 30 m/s is the fastest cell that SCIT allows for (Johnson et al. 1998). */
const UNKNOWN_COURSE_KM_PER_MIN = 1.8;
const KNOWN_COURSE_KM_PER_MIN = 0.3;

const strengthOf = ({ maxHailMm, severity }: Detection) => maxHailMm ?? rankOf(severity);

/** Two cores of one storm are one cell, so that the storm notifies once. */
export const onePerStorm = (detections: readonly Detection[]): Detection[] =>
  strongestApart(
    detections,
    strengthOf,
    (a, b) => a.type === b.type && distanceKm(a, b) < SAME_STORM_KM,
  );

function missKm(cell: Cell, detection: Detection): number {
  if (cell.type !== detection.type) return Infinity;
  const elapsed = detection.seenAt - cell.seenAt;
  const motion = cell.motion ?? detection.motion;
  const drift = motion ? KNOWN_COURSE_KM_PER_MIN : UNKNOWN_COURSE_KM_PER_MIN;
  const allowedKm = SAME_STORM_KM + (drift * Math.abs(elapsed)) / MINUTE;
  // A storm that keeps rebuilding on its rear flank stays put while its echoes move.
  const km = Math.min(
    distanceKm(carriedFor(cell, motion, elapsed), detection),
    distanceKm(cell, detection) + SAME_STORM_KM / 2,
  );
  return km <= Math.min(allowedKm, LONGEST_MATCH_KM) ? km : Infinity;
}

/** Pairs detections with known cells, one to one. The best and most recent fits choose first. */
export function matchCells(
  cells: readonly Cell[],
  detections: readonly Detection[],
): Map<Detection, Cell> {
  const pairs = detections
    .flatMap((detection) =>
      cells.map((cell) => ({
        detection,
        cell,
        cost: missKm(cell, detection) + Math.abs(detection.seenAt - cell.seenAt) / MINUTE,
      })),
    )
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost);

  const matches = new Map<Detection, Cell>();
  const taken = new Set<Cell>();
  for (const { detection, cell } of pairs) {
    if (matches.has(detection) || taken.has(cell)) continue;
    matches.set(detection, cell);
    taken.add(cell);
  }
  return matches;
}

const TRACK_STEP = 4 * MINUTE;

/** Long enough for the radar with the best view to come round again. */
const RATING_STANDS = 7 * MINUTE;

/** A far radar looks over a vortex's foot and a near one under the hail, so the worse view counts. */
function ratingAfter(cell: Cell | undefined, detection: Detection) {
  const { seenAt } = detection;
  const stands =
    cell && strengthOf(cell) > strengthOf(detection) && seenAt - cell.ratedAt <= RATING_STANDS;
  const { severity, maxHailMm } = stands ? cell : detection;
  return {
    severity,
    maxHailMm,
    ratedAt: stands ? cell.ratedAt : Math.max(seenAt, cell?.ratedAt ?? 0),
  };
}

/** A cell after a detection. One that arrives late cannot move it, but can show it to be worse. */
export function advanceCell(cell: Cell | undefined, detection: Detection): Omit<Cell, 'id'> {
  const { lat, lon, seenAt } = detection;
  const rating = ratingAfter(cell, detection);
  if (cell && seenAt < cell.seenAt) return { ...cell, ...rating };
  const track = (cell?.track ?? []).filter(({ time }) => seenAt - time <= HOUR);
  if (seenAt - (track.at(-1)?.time ?? -Infinity) >= TRACK_STEP) {
    track.push({ lat, lon, time: seenAt });
  }
  return { ...detection, ...rating, motion: detection.motion ?? cell?.motion ?? null, track };
}
