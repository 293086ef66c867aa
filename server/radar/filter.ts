import { gateGroundKm, gateHeightKm, RADAR_RANGE_KM } from '../../core/radar/beam';
import { codeOfValue, MARKS, SCALES, valueOfCode } from '../../core/radar/codes';
import { findJammedGates } from './interference';
import { forEachBoxSum } from './neighbourhood';
import { PHASE_CODES_PER_DEG, ZDR_CODES_PER_DB, ZDR_ZERO_CODE } from './polar';
import { labelRegions } from './regions';
import { GATE_KM, KINDS, type PolarGrid } from './sweep';

const { FIRST_VALUE, NO_ECHO } = MARKS;
const { WEATHER, BLOCKED } = KINDS;

export interface EchoPlanes extends PolarGrid {
  tiltDeg: number;
  reflectivity: Uint8Array;
  /** How many of our gates one measured gate fills: 4 before 2008. */
  gateStep: number;
  polarimetry: Polarimetry | null;
  /** Stands in for polarimetry in recordings from before 2013. */
  deepEcho?: Uint8Array;
}

type Polarimetry = Record<'correlation' | 'zdr' | 'phase', Uint8Array>;

// Rain and snow are nearly round and alike, so they depolarise little (Kilambi et al., 2018).
const MAX_DEPOLARISATION_DB = -12;
// From one gate to the next, weather changes by less than this; point targets jump.
const MAX_PHASE_STEP = 20 * PHASE_CODES_PER_DEG;
const MAX_REFLECTIVITY_STEP = 9 * SCALES.reflectivity.codesPerUnit;
// Birds, insects and the ground stay below this height over the antenna.
const ALOFT_KM = 4.5;
// Birds and insects stay below this, so stronger echo that joins a storm is hail or debris.
const STRONG = codeOfValue('reflectivity', 30);
// Hail and wet snow are less alike than rain, but more so than the ground is.
const STRONG_CORRELATION = codeOfValue('correlation', 0.8);
// Eddies in clear air look like drizzle, but are fainter than this.
const PRECIPITATION = codeOfValue('reflectivity', 0);
const MIN_PATCH_KM2 = 4;

// One integer holds three counts of 10 bits, so that a single box sum gives them all.
const [ECHO, SMOOTH, PURE] = [1, 1 << 10, 1 << 20];
const COUNT = 1023;

let roundTargets: Uint8Array | undefined;

/** By ZDR code * 256 + correlation code: whether the depolarisation ratio is that of weather. */
const roundTargetTable = () =>
  (roundTargets ??= new Uint8Array(256 * 256).map((_, index) => {
    const correlation = Math.min(1, valueOfCode('correlation', index & 255) ?? 0);
    const zdr = 10 ** (((index >> 8) - ZDR_ZERO_CODE) / ZDR_CODES_PER_DB / 10);
    const cross = 2 * Math.sqrt(zdr) * correlation;
    return +((zdr + 1 - cross) / (zdr + 1 + cross) < 10 ** (MAX_DEPOLARISATION_DB / 10));
  }));

/** What each gate says of itself, from its values and those just before and behind it. */
function castVotes({ rays, gates, gateStep, reflectivity }: EchoPlanes): Int32Array {
  const votes = new Int32Array(rays * gates);
  for (let at = gateStep; at < votes.length - gateStep; at++) {
    const code = reflectivity[at]!;
    if (code < FIRST_VALUE) continue;
    const steps =
      Math.abs(code - reflectivity[at - gateStep]!) + Math.abs(code - reflectivity[at + gateStep]!);
    votes[at] = steps > 2 * MAX_REFLECTIVITY_STEP ? ECHO : ECHO + SMOOTH + PURE;
  }
  return votes;
}

function vetoByShape(votes: Int32Array, reflectivity: Uint8Array, polarimetry: Polarimetry): void {
  const { correlation, zdr, phase } = polarimetry;
  const isRound = roundTargetTable();
  for (let at = 0; at < votes.length; at++) {
    if (votes[at]! < PURE) continue;
    const turns =
      Math.abs(((phase[at]! - phase[at - 1]!) << 24) >> 24) +
      Math.abs(((phase[at]! - phase[at + 1]!) << 24) >> 24);
    const isAlike =
      isRound[(zdr[at]! << 8) | correlation[at]!] ||
      (reflectivity[at]! >= STRONG && correlation[at]! >= STRONG_CORRELATION);
    if (turns > 2 * MAX_PHASE_STEP || !isAlike) votes[at]! -= PURE;
  }
}

function vetoShallow(votes: Int32Array, planes: EchoPlanes, deepEcho: Uint8Array): void {
  const { rays, gates, tiltDeg, reflectivity } = planes;
  const kmAt = new Int32Array(gates).map((_, gate) => gateGroundKm(gate * GATE_KM, tiltDeg));
  for (let ray = 0, at = 0; ray < rays; ray++) {
    const isDeep = deepEcho.subarray(Math.floor((ray * 360) / rays) * RADAR_RANGE_KM);
    for (let gate = 0; gate < gates; gate++, at++) {
      if (votes[at]! >= PURE && reflectivity[at]! < STRONG && !isDeep[kmAt[gate]!])
        votes[at]! -= PURE;
    }
  }
}

const reachOf = ({ rays }: PolarGrid, degrees: number, km: number): PolarGrid => ({
  rays: Math.round((degrees * rays) / 360),
  gates: km / GATE_KM,
});

const shareOfBox = ({ rays, gates }: PolarGrid, share: number) =>
  Math.floor(share * (2 * rays + 1) * (2 * gates + 1));

/** Echo whose neighbours mostly vote for weather, and fill enough of the space around it. */
function findCores(planes: EchoPlanes, votes: Int32Array): Uint8Array {
  const { gates, reflectivity, tiltDeg } = planes;
  const cores = new Uint8Array(votes.length);
  const reach = reachOf(planes, 2, 1.5);
  const quorum = shareOfBox(reach, 1 / 4);
  let firstAloft = 0;
  while (firstAloft < gates && gateHeightKm(firstAloft * GATE_KM, tiltDeg) < ALOFT_KM) firstAloft++;

  forEachBoxSum(votes, planes, reach, (start, sums) => {
    countVotes(sums, firstAloft, quorum, reflectivity.subarray(start), cores.subarray(start));
  });
  return cores;
}

function countVotes(
  sums: Int32Array,
  firstAloft: number,
  quorum: number,
  echo: Uint8Array,
  cores: Uint8Array,
): void {
  for (let gate = 0; gate < sums.length; gate++) {
    const code = echo[gate]!;
    if (code < FIRST_VALUE) continue;
    const sum = sums[gate]!;
    const ayes = gate < firstAloft ? sum >> 20 : (sum >> 10) & COUNT;
    if (ayes > quorum && 2 * ayes > (sum & COUNT)) cores[gate] = 1;
  }
}

function withStrongEcho(cores: Uint8Array, reflectivity: Uint8Array): Uint8Array {
  const joined = cores.slice();
  for (let at = 0; at < joined.length; at++) if (reflectivity[at]! >= STRONG) joined[at] = 1;
  return joined;
}

function keepLabels(labels: Int32Array, isKept: Uint8Array): Int32Array {
  for (let at = 0; at < labels.length; at++) if (labels[at]) labels[at] = isKept[labels[at]!]!;
  return labels;
}

/** Keeps the patches of core and strong echo in which enough is surely precipitation. */
function keepPatches(planes: EchoPlanes, votes: Int32Array): Int32Array {
  const { rays, gates, reflectivity } = planes;
  const cores = findCores(planes, votes);
  const { labels, sizes } = labelRegions(withStrongEcho(cores, reflectivity), planes);
  const coreKm2 = new Float64Array(sizes.length);
  const km2PerGateOut = (GATE_KM ** 2 * 2 * Math.PI) / rays;
  for (let ray = 0, at = 0; ray < rays; ray++) {
    for (let gate = 0; gate < gates; gate++, at++) {
      if (!cores[at] || votes[at]! < PURE || reflectivity[at]! < PRECIPITATION) continue;
      coreKm2[labels[at]!]! += (gate + 0.5) * km2PerGateOut;
    }
  }
  return keepLabels(
    labels,
    Uint8Array.from(coreKm2, (km2) => +(km2 >= MIN_PATCH_KM2)),
  );
}

function siftEcho(planes: EchoPlanes): Uint8Array {
  const { gates, reflectivity, polarimetry, deepEcho } = planes;
  const votes = castVotes(planes);
  if (polarimetry) vetoByShape(votes, reflectivity, polarimetry);
  else if (deepEcho) vetoShallow(votes, planes, deepEcho);
  const kept = keepPatches(planes, votes);

  // Weak signal at a cloud's edge, and melting snow within it, fail the vote but are weather.
  const weather = new Uint8Array(kept.length);
  const reach = reachOf(planes, 2, 3);
  const quorum = shareOfBox(reach, 1 / 10);
  forEachBoxSum(kept, planes, reach, (start, sums) => {
    for (let gate = 0, at = start; gate < gates; gate++, at++) {
      if (kept[at] || (sums[gate]! > quorum && reflectivity[at]! >= FIRST_VALUE))
        weather[at] = WEATHER;
    }
  });
  return weather;
}

/** The kind of each gate of one sweep. Ground, birds, insects and noise are clear. */
export function findWeather(planes: EchoPlanes): Uint8Array {
  const jammed = findJammedGates(planes.reflectivity, planes);
  const reflectivity = jammed.length ? planes.reflectivity.slice() : planes.reflectivity;
  for (const at of jammed) reflectivity[at] = NO_ECHO;
  const weather = siftEcho({ ...planes, reflectivity });
  for (const at of jammed) weather[at] = BLOCKED;
  return weather;
}
