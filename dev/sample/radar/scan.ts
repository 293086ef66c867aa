import { range } from 'd3-array';
import type { RadarSite } from '../../../core/api/radar';
import { floorTo, MINUTE, SECOND } from '../../../core/clock';
import { toRadians } from '../../../core/geo';
import { gateGroundKm, gateHeightKm } from '../../../core/radar/beam';
import { CUT_END, VOLUME_END } from '../../../server/formats/level2/radial';
import { radialMessages } from './level2Writer';
import { sampleStormsAt, stormDbz, swirlAt } from './storms';

export const SAMPLE_TILTS_DEG = [0.5, 1.5, 2.6, 4, 5.8, 8.2, 11.4, 15.6];
export const VOLUME_MS = 5 * MINUTE;
export const CUT_MS = 33 * SECOND;
export const SAMPLE_RAYS = 360;

export const volumeStarts = (from: number, until: number): number[] =>
  range(floorTo(from, VOLUME_MS), until + 1, VOLUME_MS);

const GATE_M = 500;
const FIRST_GATE_M = 2250;
const [RANGE_KM, CEILING_KM] = [120, 17];
const NYQUIST_MS = 26;
const [INSECT_RANGE_KM, INSECT_TOP_KM] = [28, 0.7];

const SCALES = {
  REF: { scale: 2, offset: 66 },
  VEL: { scale: 2, offset: 129 },
  ZDR: { scale: 16, offset: 128 },
  PHI: { scale: 0.7, offset: 2 },
  RHO: { scale: 300, offset: -60.5 },
} as const;
type Planes = Record<keyof typeof SCALES, Uint8Array>;

/** From 0 to 255, and the same for the same number. */
const scatter = (seed: number) =>
  Math.imul(Math.imul(seed, 0x9e3779b1) >>> 9, seed | 0x85ebca6b) >>> 24;

function beamOf(tiltDeg: number) {
  const groundKm: number[] = [];
  const upKm: number[] = [];
  for (let km = FIRST_GATE_M / 1000; km < RANGE_KM; km += GATE_M / 1000) {
    if (gateHeightKm(km, tiltDeg) > CEILING_KM) break;
    groundKm.push(gateGroundKm(km, tiltDeg));
    upKm.push(gateHeightKm(km, tiltDeg));
  }
  return { groundKm, upKm, gates: upKm.length };
}
type Beam = ReturnType<typeof beamOf>;

/** Something for the filter to remove. */
function paintInsects({ REF, VEL, ZDR, PHI, RHO }: Planes, beam: Beam, ray: number): void {
  for (let gate = 0, at = ray * beam.gates; beam.upKm[gate]! < INSECT_TOP_KM; gate++, at++) {
    const density = 1 - beam.groundKm[gate]! / INSECT_RANGE_KM;
    if (scatter(at) > 400 * density) continue;
    REF[at] = 72 + 26 * density + scatter(3 * at) / 14;
    VEL[at] = 129 + 12 * Math.cos(toRadians(ray));
    ZDR[at] = 190 + scatter(5 * at) / 5;
    PHI[at] = 2 + scatter(7 * at) / 1.1;
    RHO[at] = 40 + scatter(11 * at) / 2;
  }
}

function paintStorms({ REF, VEL, ZDR, PHI, RHO }: Planes, beam: Beam, ray: number, time: number) {
  const [sin, cos] = [Math.sin(toRadians(ray + 0.5)), Math.cos(toRadians(ray + 0.5))];
  const churn = (time / (8 * MINUTE)) % (2 * Math.PI);
  for (const storm of sampleStormsAt(time)) {
    const alongKm = storm.eastKm * sin + storm.northKm * cos;
    const chordKm = Math.sqrt(storm.reachKm ** 2 - (storm.eastKm * cos - storm.northKm * sin) ** 2);
    for (let gate = 0; beam.groundKm[gate]! < alongKm + chordKm; gate++) {
      const groundKm = beam.groundKm[gate]!;
      if (groundKm < alongKm - chordKm) continue;
      const upKm = beam.upKm[gate]!;
      const east = groundKm * sin - storm.eastKm;
      const north = groundKm * cos - storm.northKm;
      const smooth = stormDbz(storm, east, north, upKm);
      if (smooth < 2) continue;
      const billow =
        Math.sin(0.8 * east + 0.3 * north - 0.7 * upKm + churn) *
        Math.sin(0.9 * north - 0.2 * east + 0.9 * upKm);
      const code = 66 + 2 * (smooth + billow * (5 - smooth / 18));
      const at = ray * beam.gates + gate;
      if (code < 76 || code < REF[at]!) continue;

      const { eastMs, northMs } = swirlAt(storm, east, north, upKm);
      const awayMs = (eastMs + 2 + 1.6 * upKm) * sin + (northMs + 7) * cos;
      REF[at] = code;
      VEL[at] = 129.5 + 2 * (awayMs - 2 * NYQUIST_MS * Math.round(awayMs / (2 * NYQUIST_MS)));
      ZDR[at] = upKm < 4 && smooth < 55 ? 128 + smooth : 130;
      PHI[at] = 40;
      RHO[at] = 237 - 1.5 * Math.max(0, smooth - 52);
    }
  }
}

function statusOf(ray: number, cut: number): number {
  if (ray === SAMPLE_RAYS - 1) return cut === SAMPLE_TILTS_DEG.length ? VOLUME_END : CUT_END;
  const [cutStart, middle, volumeStart] = [0, 1, 3];
  return ray ? middle : cut === 1 ? volumeStart : cutStart;
}

/** The Level II messages of one cut, counted from 1, through the sample storms. */
export function sampleCut(site: RadarSite, volumeStart: number, cut: number): Buffer {
  const elevationDeg = SAMPLE_TILTS_DEG[cut - 1] ?? 0;
  const start = volumeStart + (cut - 1) * CUT_MS;
  const beam = beamOf(elevationDeg);
  const layout = { gates: beam.gates, firstGateM: FIRST_GATE_M, gateM: GATE_M };
  const moments = (Object.keys(SCALES) as (keyof Planes)[]).map((name) => ({
    name,
    ...layout,
    ...SCALES[name],
    codes: new Uint8Array(SAMPLE_RAYS * beam.gates),
  }));
  const planes = Object.fromEntries(moments.map(({ name, codes }) => [name, codes])) as Planes;
  const rays = Array.from({ length: SAMPLE_RAYS }, (_, ray) => {
    paintInsects(planes, beam, ray);
    paintStorms(planes, beam, ray, start + CUT_MS);
    return {
      time: start + Math.round(((ray + 1) * CUT_MS) / SAMPLE_RAYS),
      azimuthDeg: ray + 0.5,
      elevationDeg,
      status: statusOf(ray, cut),
      nyquistMs: NYQUIST_MS,
    };
  });
  return radialMessages({ site, cut, rays, moments });
}
