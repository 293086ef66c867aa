import { gateGroundKm, gateHeightKm, RADAR_RANGE_KM } from '../../core/radar/beam';
import { codeOfValue } from '../../core/radar/codes';
import type { Cut } from './cuts';
import { planeOf, slotRays } from './polar';
import { GATE_KM, MAX_GATES } from './sweep';

// Insects thin out below this height over the antenna, and most precipitation starts above it.
const DEEP_KM = 2.8;
// Echo above this may be an anvil, with dry air beneath.
const ANVIL_KM = 5;
const LEAST_ECHO = codeOfValue('reflectivity', 3);

/**
 * By degree of azimuth and then km of ground range: 1 under echo aloft. Without polarimetry,
 * only such depth tells light rain from a swarm.
 */
export function findDeepEcho(cuts: readonly Cut[]): Uint8Array {
  const deep = new Uint8Array(360 * RADAR_RANGE_KM);
  let nearestKm = RADAR_RANGE_KM - 1;
  for (const { runs, tiltDeg } of cuts) {
    const plane = planeOf('REF', slotRays(runs, 360), { rays: 360, gates: MAX_GATES });
    for (let km = 0.5; plane && km < RADAR_RANGE_KM; km++) {
      const heightKm = gateHeightKm(km, tiltDeg);
      if (heightKm < DEEP_KM || heightKm > ANVIL_KM) continue;
      const [gate, groundKm] = [km / GATE_KM, Math.floor(gateGroundKm(km, tiltDeg))];
      nearestKm = Math.min(nearestKm, groundKm);
      markEcho(plane.subarray(gate), MAX_GATES, deep.subarray(groundKm), RADAR_RANGE_KM);
    }
  }
  // No beam is that high close to the radar, so the nearest that is speaks for it.
  for (let start = 0; start < deep.length; start += RADAR_RANGE_KM) {
    deep.fill(deep[start + nearestKm]!, start, start + nearestKm);
  }
  return deep;
}

function markEcho(ring: Uint8Array, ringStep: number, marks: Uint8Array, markStep: number): void {
  for (let ray = 0; ray < 360; ray++) {
    if (ring[ray * ringStep]! >= LEAST_ECHO) marks[ray * markStep] = 1;
  }
}
