import { gateHeightKm } from '../../core/radar/beam';
import { codeOfValue, MARKS, SCALES, valueOfCode } from '../../core/radar/codes';
import { forEachBoxSum, labelRegions } from './neighbourhood';
import { PHASE_CODES_PER_DEG, ZDR_CODES_PER_DB, ZDR_ZERO_CODE } from './polar';
import { GATE_KM, type PolarGrid } from './sweep';

const { FIRST_VALUE } = MARKS;

export interface EchoPlanes extends PolarGrid {
  tiltDeg: number;
  reflectivity: Uint8Array;
  /** Null before 2012, when texture alone must tell weather from the rest. */
  polarimetry: { correlation: Uint8Array; zdr: Uint8Array; phase: Uint8Array } | null;
}

// Rain and snow are nearly round and alike, so they depolarise little (Kilambi et al., 2018).
const MAX_DEPOLARISATION_DB = -12;
// From one gate to the next, weather changes by less than this; point targets jump.
const MAX_PHASE_STEP = 20 * PHASE_CODES_PER_DEG;
const MAX_REFLECTIVITY_STEP = 9 * SCALES.reflectivity.codesPerUnit;
// Birds, insects and the ground stay below this height over the antenna.
const ALOFT_KM = 4.5;
// Birds and insects stay below this, so stronger echo that joins a storm is hail or debris.
const STRONG = codeOfValue('reflectivity', 30);
const MIN_PATCH_KM2 = 8;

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
function castVotes({ rays, gates, reflectivity, polarimetry }: EchoPlanes): Int32Array {
  const votes = new Int32Array(rays * gates);
  const isRound = roundTargetTable();
  for (let ray = 0; ray < rays; ray++) {
    for (let at = ray * gates + 1, end = at + gates - 2; at < end; at++) {
      const code = reflectivity[at]!;
      if (code < FIRST_VALUE) continue;
      const steps = Math.abs(code - reflectivity[at - 1]!) + Math.abs(code - reflectivity[at + 1]!);
      let vote = ECHO;
      if (steps <= 2 * MAX_REFLECTIVITY_STEP) vote += SMOOTH + PURE;
      if (polarimetry && vote > ECHO) {
        const { correlation, zdr, phase } = polarimetry;
        const turns =
          Math.abs(((phase[at]! - phase[at - 1]!) << 24) >> 24) +
          Math.abs(((phase[at]! - phase[at + 1]!) << 24) >> 24);
        if (turns > 2 * MAX_PHASE_STEP || !isRound[(zdr[at]! << 8) | correlation[at]!])
          vote -= PURE;
      }
      votes[at] = vote;
    }
  }
  return votes;
}

const reachOf = ({ rays }: PolarGrid, degrees: number, km: number): PolarGrid => ({
  rays: Math.round((degrees * rays) / 360),
  gates: km / GATE_KM,
});

/** Echo whose neighbours mostly vote for weather, and fill enough of the space around it. */
function findCores(planes: EchoPlanes, votes: Int32Array): Uint8Array {
  const { gates, reflectivity, tiltDeg } = planes;
  const cores = new Uint8Array(votes.length);
  const reach = reachOf(planes, 2, 1.5);
  const quorum = ((2 * reach.rays + 1) * (2 * reach.gates + 1)) / 4;
  let firstAloft = 0;
  while (firstAloft < gates && gateHeightKm(firstAloft * GATE_KM, tiltDeg) < ALOFT_KM) firstAloft++;

  forEachBoxSum(votes, planes, reach, (start, sums) => {
    for (let gate = 0; gate < gates; gate++) {
      if (reflectivity[start + gate]! < FIRST_VALUE) continue;
      const sum = sums[gate]!;
      const ayes = gate < firstAloft ? sum >> 20 : (sum >> 10) & COUNT;
      if (ayes > quorum && 2 * ayes > (sum & COUNT)) cores[start + gate] = 1;
    }
  });
  return cores;
}

/** Keeps the patches of core and strong echo in which enough is core. */
function keepPatches(planes: EchoPlanes, cores: Uint8Array): Int32Array {
  const { rays, gates, reflectivity } = planes;
  const candidates = new Uint8Array(cores.length);
  for (let at = 0; at < cores.length; at++) {
    candidates[at] = cores[at]! | +(reflectivity[at]! >= STRONG);
  }
  const { labels, count } = labelRegions(candidates, planes);
  const coreKm2 = new Float64Array(count);
  const km2PerGateOut = (GATE_KM ** 2 * 2 * Math.PI) / rays;
  for (let ray = 0, at = 0; ray < rays; ray++) {
    for (let gate = 0; gate < gates; gate++, at++) {
      if (cores[at]) coreKm2[labels[at]!]! += (gate + 0.5) * km2PerGateOut;
    }
  }
  for (let at = 0; at < labels.length; at++) {
    if (labels[at]) labels[at] = +(coreKm2[labels[at]!]! >= MIN_PATCH_KM2);
  }
  return labels;
}

/** 1 for each gate of one sweep that holds weather; 0 for ground, birds, insects and noise. */
export function findWeather(planes: EchoPlanes): Uint8Array {
  const { gates, reflectivity } = planes;
  const kept = keepPatches(planes, findCores(planes, castVotes(planes)));

  // Weak signal at a cloud's edge, and melting snow within it, fail the vote but are weather.
  const weather = new Uint8Array(kept.length);
  const reach = reachOf(planes, 2, 3);
  const quorum = ((2 * reach.rays + 1) * (2 * reach.gates + 1)) / 10;
  forEachBoxSum(kept, planes, reach, (start, sums) => {
    for (let gate = 0, at = start; gate < gates; gate++, at++) {
      if (kept[at] || (sums[gate]! > quorum && reflectivity[at]! >= FIRST_VALUE)) weather[at] = 1;
    }
  });
  return weather;
}
