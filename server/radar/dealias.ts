import { gateHeightKm } from '../../core/radar/beam';
import { MARKS, SCALES } from '../../core/radar/codes';
import { FoldGraph } from './foldGraph';
import { labelRegions } from './regions';
import { GATE_KM, KINDS, type PolarGrid } from './sweep';
import { WindProfile, type WindSample } from './windProfile';

const { FIRST_VALUE } = MARKS;
const { WEATHER } = KINDS;

export interface FoldedSweep extends PolarGrid {
  tiltDeg: number;
  velocity: Uint8Array;
  /** Only weather is unfolded, since clutter would mislead its neighbours. */
  weather: Uint8Array;
  /** By ray: a radar may change its pulse rate from one sector to the next. */
  nyquistMs: Float32Array;
}

const ZERO = SCALES.velocity.zeroCode;
// Gates in one band of the Nyquist interval cannot have a fold between them.
const BANDS = 6;
// Echo-free gaps are bridged up to this many gates or rays, with less say the wider they are.
const MAX_GAP = { gates: 60, rays: 12 };
const SECTORS = 36;
const FULL_SAMPLE_GATES = 50;
const TRIED_FOLDS = [0, 1, -1, 2, -2, 3, -3];
// Widespread rain or snow makes about 30,000. A fault's noise would take seconds to join.
const MAX_PATCHES = 200_000;

function bandsOf({ rays, gates, velocity, weather, nyquistMs }: FoldedSweep): Uint8Array {
  const bands = new Uint8Array(velocity.length);
  const rates = [...new Set(nyquistMs)];
  for (let ray = 0; ray < rays; ray++) {
    const nyquist = nyquistMs[ray]!;
    if (!nyquist) continue;
    const firstBand = 1 + (rates.indexOf(nyquist) % 32) * BANDS;
    const bandsPerMs = BANDS / (2 * nyquist);
    for (let at = ray * gates, end = at + gates; at < end; at++) {
      if (weather[at] !== WEATHER || velocity[at]! < FIRST_VALUE) continue;
      const band = ((velocity[at]! - ZERO + nyquist) * bandsPerMs) | 0;
      bands[at] = firstBand + Math.max(0, Math.min(BANDS - 1, band));
    }
  }
  return bands;
}

function traceBorders(sweep: FoldedSweep, labels: Int32Array, graph: FoldGraph): void {
  const { rays, gates, velocity, nyquistMs } = sweep;
  const lastRays = new Int32Array(gates).fill(-rays);
  // The first rays come round again, to close the circle.
  for (let turn = 0; turn < rays + MAX_GAP.rays; turn++) {
    const start = (turn % rays) * gates;
    const nyquist = nyquistMs[turn % rays]!;
    const link = (from: number, to: number, gap: number) => {
      const step = (velocity[from]! - velocity[to]!) / (2 * nyquist);
      const weight = 1 / Math.sqrt(gap);
      graph.addBorder(labels[from]!, labels[to]!, weight, step * weight);
    };
    for (let gate = 0, lastGate = -gates; gate < gates; gate++) {
      const label = labels[start + gate];
      if (!label) continue;
      const isNear = lastGate >= 0 && gate - lastGate <= MAX_GAP.gates;
      if (isNear && turn < rays && labels[start + lastGate] !== label) {
        link(start + lastGate, start + gate, gate - lastGate);
      }
      const lastRay = lastRays[gate]!;
      if (turn - lastRay <= MAX_GAP.rays && lastRay < rays) {
        const beside = lastRay * gates + gate;
        if (labels[beside] !== label && nyquistMs[lastRay] === nyquist) {
          link(beside, start + gate, turn - lastRay);
        }
      }
      lastGate = gate;
      lastRays[gate] = turn;
    }
  }
}

type Merged = ReturnType<FoldGraph['merge']>;

interface Group {
  gates: number;
  foldMs: number;
  cells: Map<number, { gates: number; sumMs: number }>;
}

/** Sums each group's velocities by sector and by kilometre of height. */
function surveyGroups(sweep: FoldedSweep, labels: Int32Array, merged: Merged) {
  const { rays, gates, velocity, nyquistMs, tiltDeg } = sweep;
  const levels = new Int32Array(gates).map((_, gate) =>
    Math.max(0, gateHeightKm(gate * GATE_KM, tiltDeg)),
  );
  const groups = new Map<number, Group>();
  for (let ray = 0, at = 0; ray < rays; ray++) {
    const foldMs = 2 * nyquistMs[ray]!;
    const sector = Math.floor((ray * SECTORS) / rays);
    let [id, level, cell] = [0, 0, { gates: 0, sumMs: 0 }];
    for (let gate = 0; gate < gates; gate++, at++) {
      const label = labels[at]!;
      if (!label) continue;
      if (merged.groups[label] !== id || levels[gate] !== level) {
        id = merged.groups[label]!;
        level = levels[gate]!;
        const group: Group = groups.get(id) ?? { gates: 0, foldMs, cells: new Map() };
        cell = group.cells.get(level * SECTORS + sector) ?? { gates: 0, sumMs: 0 };
        group.cells.set(level * SECTORS + sector, cell);
        groups.set(id, group);
      }
      cell.gates++;
      cell.sumMs += velocity[at]! - ZERO + merged.folds[label]! * foldMs;
    }
  }
  groups.forEach((group) => group.cells.forEach((cell) => (group.gates += cell.gates)));
  return groups;
}

const samplesOf = ({ cells }: Group): WindSample[] =>
  Array.from(cells, ([key, { gates, sumMs }]) => ({
    level: Math.floor(key / SECTORS),
    azimuthRad: (((key % SECTORS) + 0.5) * 2 * Math.PI) / SECTORS,
    velocityMs: sumMs / gates,
    weight: Math.min(1, gates / FULL_SAMPLE_GATES),
  }));

/**
 * Unfolds velocity in place. Patches are made continuous with their neighbours, and then each
 * group of them, largest first, is shifted whole to agree with the wind that the others show.
 */
export function unfoldVelocity(sweep: FoldedSweep): void {
  const { labels, sizes } = labelRegions(bandsOf(sweep), sweep);
  if (sizes.length > MAX_PATCHES) return;
  const graph = new FoldGraph(sizes);
  traceBorders(sweep, labels, graph);
  const merged = graph.merge();

  const wind = new WindProfile();
  const shiftsMs = new Float64Array(sizes.length);
  const groups = [...surveyGroups(sweep, labels, merged)].sort(([, a], [, b]) => b.gates - a.gates);
  for (const [id, group] of groups) {
    const shifts = TRIED_FOLDS.map((folds) => folds * group.foldMs);
    shiftsMs[id] = wind.absorb(samplesOf(group), shifts);
  }
  applyFolds(sweep, labels, merged, shiftsMs);
}

function applyFolds(
  sweep: FoldedSweep,
  labels: Int32Array,
  merged: Merged,
  shiftsMs: Float64Array,
): void {
  const { rays, gates, velocity, nyquistMs } = sweep;
  for (let ray = 0; ray < rays; ray++) {
    const foldMs = 2 * nyquistMs[ray]!;
    for (let at = ray * gates, end = at + gates; at < end; at++) {
      const label = labels[at]!;
      if (!label) continue;
      const shiftMs = merged.folds[label]! * foldMs + shiftsMs[merged.groups[label]!]!;
      if (shiftMs)
        velocity[at] = Math.max(FIRST_VALUE, Math.min(255, velocity[at]! + shiftMs + 0.5));
    }
  }
}
