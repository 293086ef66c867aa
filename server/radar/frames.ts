import { groups, least } from 'd3-array';
import { LOOP_SLOTS, SLOT_MS, type RadarFrame } from '../../core/api/radar';
import { MINUTE, toIso } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import type { Moment, Product } from '../../core/radar/codes';
import { scanNameOf } from './scanName';
import { isSameTilt, newestByTilt, type SweepFacts } from './sweep';

// No sweep takes this long, so a radar that has sent none for longer was out.
const OUTAGE_MS = 6 * MINUTE;
// The slowest scan plan comes round in under this.
const OLDEST_SWEEP_MS = 16 * MINUTE;
/** How far back the sweeps of a loop may lie. */
export const LOOP_SPAN_MS = LOOP_SLOTS * SLOT_MS + 10 * MINUTE;

export interface FrameChoice {
  siteId: string;
  product: Product;
  moment?: Moment;
  heightKm?: number;
  tiltDeg?: number;
}

/** Five-minute marks of the clock, and then now. */
export function slotTimes(now: number): number[] {
  const nextMark = Math.ceil(now / SLOT_MS) * SLOT_MS;
  return Array.from({ length: LOOP_SLOTS }, (_, slot) =>
    Math.min(now, nextMark - (LOOP_SLOTS - 1 - slot) * SLOT_MS),
  );
}

const HAS_MOMENT: Record<Moment, (sweep: SweepFacts) => boolean> = {
  reflectivity: ({ isSecondTurn }) => !isSecondTurn,
  velocity: ({ nyquistMs }) => nyquistMs !== null,
  correlation: ({ hasCorrelation }) => hasCorrelation,
};

export interface Scan {
  /** One for each tilt, lowest first. */
  sweeps: SweepFacts[];
  lacksTilts: boolean;
}

/**
 * The volume under way at a time, from sweeps given oldest first. Mixing volumes tears a moving
 * storm, so the one before supplies only the tilts that this one lacks.
 */
export function scanAt(
  all: readonly SweepFacts[],
  time: number,
  moment: Moment = 'reflectivity',
): Scan | null {
  const latest = all.findLast((sweep) => sweep.time <= time);
  if (!latest || time - latest.time > OUTAGE_MS) return null;

  const usable = all.filter(
    (sweep) => sweep.volumeStart <= latest.volumeStart && time - sweep.time < OLDEST_SWEEP_MS,
  );
  const volumes = groups(usable, ({ volumeStart }) => volumeStart).map(([, sweeps]) => sweeps);
  const [volume = [], before = []] = volumes.reverse();
  const hasEnded = volume.some(({ endsVolume }) => endsVolume);
  const hasHoles = volume.some(({ cut }) => cut > volume.length);

  const own = volume.filter(HAS_MOMENT[moment]);
  const isLaterRepeat = (sweep: SweepFacts) =>
    sweep.time > time && own.some((other) => other.time < sweep.time && isSameTilt(sweep, other));
  const borrowed = hasEnded && !hasHoles ? [] : before.filter(HAS_MOMENT[moment]);
  const sweeps = newestByTilt([...borrowed, ...own.filter((sweep) => !isLaterRepeat(sweep))]);
  const wasAbandoned = !hasEnded && all.some(({ volumeStart }) => volumeStart > latest.volumeStart);
  return { sweeps, lacksTilts: hasHoles || wasAbandoned };
}

function describeMissing(sweeps: readonly SweepFacts[], lacksTilts: boolean): string | null {
  const [partial, ...more] = sweeps.filter(({ missingRays, rays }) => missingRays > rays / 100);
  if (more.length) return `Parts of ${more.length + 1} tilts are missing.`;
  if (partial) return `Part of the ${partial.tiltDeg}° tilt is missing.`;
  return lacksTilts ? 'Some tilts of this scan never arrived.' : null;
}

export function frameAt(
  all: readonly SweepFacts[],
  time: number,
  { siteId, product, moment = 'reflectivity', heightKm, tiltDeg }: FrameChoice,
): RadarFrame | null {
  const isTilt = tiltDeg !== undefined;
  const scan = scanAt(isTilt ? all.filter((sweep) => sweep.time <= time) : all, time, moment);
  const shown = scan && least(scan.sweeps, (sweep) => Math.abs(sweep.tiltDeg - (tiltDeg ?? -90)));
  if (!shown) return null;

  const sweeps = isTilt ? [shown] : scan.sweeps;
  const slice = isTilt ? 'tilt' : heightKm === undefined ? 'volume' : `${roundTo(heightKm, 2)}km`;
  return {
    siteId,
    scanTime: toIso(Math.min(time, shown.time)),
    product,
    tiltDeg: shown.tiltDeg,
    topTiltDeg: Math.max(...sweeps.map((sweep) => sweep.tiltDeg)),
    tileUrl: `/v1/radar/tiles/${siteId}/${scanNameOf(sweeps)}/${product}/${moment}/${slice}`,
    missing: describeMissing(sweeps, !isTilt && scan.lacksTilts),
  };
}
