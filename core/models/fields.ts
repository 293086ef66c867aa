interface Quantity {
  /** Stored numbers in one unit: 10 keeps tenths. */
  perUnit: number;
  /** A value outside is a fault of the file. */
  min: number;
  max: number;
}

const CELSIUS = { perUnit: 10, min: -110, max: 70 };
const METRES_PER_SECOND = { perUnit: 10, min: -150, max: 150 };
const METRES_ALOFT = { perUnit: 0.1, min: -1000, max: 20_000 };

/** Every field is stored as 16-bit integers. */
export const STORED_FIELDS = {
  temp: CELSIUS,
  dewPoint: CELSIUS,
  windU: METRES_PER_SECOND,
  windV: METRES_PER_SECOND,
  gust: { ...METRES_PER_SECOND, min: 0 },
  /** Percent. */
  cloud: { perUnit: 1, min: 0, max: 100 },
  /** mm in the step's window. */
  precip: { perUnit: 20, min: 0, max: 1500 },
  /** dBZ. */
  reflectivity: { perUnit: 2, min: -40, max: 100 },
  freezingHeight: METRES_ALOFT,
  minus20Height: METRES_ALOFT,
  /** Metres above sea level. */
  ground: { perUnit: 1, min: -1000, max: 9000 },
  /** A bit for each of the 3×3 cells around, set for land. */
  landAround: { perUnit: 1, min: 0, max: 511 },
} satisfies Record<string, Quantity>;

export type StoredField = keyof typeof STORED_FIELDS;

/** A field's place in this list is part of its key in the database: add to the end. */
export const MAP_FIELDS = ['temp', 'precip', 'cloud', 'windU', 'windV', 'reflectivity'] as const;
export type MapField = (typeof MAP_FIELDS)[number];

export const isMapField = (field: StoredField): field is MapField =>
  MAP_FIELDS.some((each) => each === field);

export const MISSING = -32768;

export const fromStored = (field: StoredField, stored: number): number | null =>
  stored === MISSING ? null : stored / STORED_FIELDS[field].perUnit;

export const landBit = (east: number, north: number): number => 1 << (4 + 3 * north + east);
