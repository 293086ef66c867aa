export const PRODUCTS = ['raw', 'filtered'] as const;
export type Product = (typeof PRODUCTS)[number];

export const MOMENTS = ['reflectivity', 'velocity', 'correlation'] as const;
export type Moment = (typeof MOMENTS)[number];

/** No beam reached here, or the radar could not tell what it saw. */
export const UNSEEN = 0;
/** A beam looked and found nothing. */
export const NO_ECHO = 1;
export const FIRST_VALUE = 2;
/** For loops over gates to copy: under CommonJS, each use of an imported name is a call. */
export const MARKS = { UNSEEN, NO_ECHO, FIRST_VALUE };

/** Reflectivity is in dBZ, velocity in m/s away from the radar, correlation a ratio. */
export const SCALES: Record<Moment, { codesPerUnit: number; zeroCode: number }> = {
  reflectivity: { codesPerUnit: 2, zeroCode: 66 },
  velocity: { codesPerUnit: 1, zeroCode: 129 },
  correlation: { codesPerUnit: 300, zeroCode: -60.5 },
};

export function valueOfCode(moment: Moment, code: number): number | null {
  const { codesPerUnit, zeroCode } = SCALES[moment];
  return code < FIRST_VALUE ? null : (code - zeroCode) / codesPerUnit;
}

export function codeOfValue(moment: Moment, value: number): number {
  const { codesPerUnit, zeroCode } = SCALES[moment];
  return Math.max(FIRST_VALUE, Math.min(255, Math.round(value * codesPerUnit + zeroCode)));
}
