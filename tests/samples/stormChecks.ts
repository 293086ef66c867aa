import { expect } from 'vitest';
import { distanceKm, type LatLon } from '../../core/geo';
import type { Volume } from '../../server/radar/sweep';
import { findCouplets } from '../../server/storms/couplets';
import { detectStorms } from '../../server/storms/detect';
import type { Detection } from '../../server/storms/detection';
import { seasonalIsotherms } from '../../server/storms/isotherms';

export const detect = (volume: Volume, heights?: any) =>
  detectStorms({
    volume,
    isotherms: heights
      ? { freezingKm: heights.zeroCKmMsl, minus20Km: heights.minus20CKmMsl }
      : seasonalIsotherms(volume.site.lat, volume.sweeps[0].time),
  });

export const near = (found: Detection[], type: string, label: LatLon, km: number) =>
  found.filter((one) => one.type === type && distanceKm(one, label) <= km);

export function expectCores(found: Detection[], cores: any[]) {
  for (const core of cores.filter(({ meshPeakMm }) => meshPeakMm >= 25)) {
    const [match] = near(found, 'hail', core, 5);
    expect(Math.abs(match?.maxHailMm! / core.meshPeakMm - 1)).toBeLessThan(0.3);
  }
}

/** A volume must give what its labels call for, and nothing that they forbid. */
export function expectStorms({ site, sweeps }: Volume, labels: any) {
  const volume = { site, sweeps: sweeps.map((one) => ({ ...one, couplets: findCouplets(one) })) };
  const { hail, expect: verdict, falseShear = [], weakShear = [] } = labels;
  const found = detect(volume, hail);
  for (const type of ['hail', 'rotation'].filter((name) => verdict[name] !== null)) {
    expect(
      found.some((one) => one.type === type),
      type,
    ).toBe(verdict[type]);
  }
  expectCores(found, hail?.cores ?? []);
  expect(
    [...falseShear, ...weakShear].flatMap((label) => near(found, 'rotation', label, 10)),
  ).toEqual([]);
  if (verdict.hail === false) expect(detect(volume)).toEqual([]);
}
