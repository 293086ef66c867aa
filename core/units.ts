/** What stands in for a missing value, everywhere. */
export const DASH = '–';

interface Unit {
  label: string;
  /** shown = stored × scale + offset */
  scale: number;
  offset?: number;
  decimals: number;
}

const KM_PER_MILE = 1.609344;
const KM_PER_NAUTICAL_MILE = 1.852;

/** The unit with a scale of 1 is the one in which a quantity is stored and sent. */
export const UNITS = {
  temperature: {
    celsius: { label: '°C', scale: 1, decimals: 0 },
    fahrenheit: { label: '°F', scale: 1.8, offset: 32, decimals: 0 },
  },
  wind: {
    kmh: { label: 'km/h', scale: 3.6, decimals: 0 },
    mph: { label: 'mph', scale: 3.6 / KM_PER_MILE, decimals: 0 },
    ms: { label: 'm/s', scale: 1, decimals: 0 },
    knots: { label: 'kn', scale: 3.6 / KM_PER_NAUTICAL_MILE, decimals: 0 },
  },
  rain: {
    mm: { label: 'mm', scale: 1, decimals: 1 },
    in: { label: 'in', scale: 1 / 25.4, decimals: 2 },
  },
  snow: {
    cm: { label: 'cm', scale: 1, decimals: 1 },
    in: { label: 'in', scale: 1 / 2.54, decimals: 2 },
  },
  distance: {
    km: { label: 'km', scale: 1, decimals: 0 },
    mi: { label: 'mi', scale: 1 / KM_PER_MILE, decimals: 0 },
    nmi: { label: 'nmi', scale: 1 / KM_PER_NAUTICAL_MILE, decimals: 0 },
  },
  height: {
    m: { label: 'm', scale: 1, decimals: 0 },
    ft: { label: 'ft', scale: 1 / 0.3048, decimals: 0 },
  },
  hail: {
    mm: { label: 'mm', scale: 1, decimals: 0 },
    in: { label: 'in', scale: 1 / 25.4, decimals: 1 },
  },
  percent: {
    percent: { label: '%', scale: 1, decimals: 0 },
  },
} as const satisfies Record<string, Record<string, Unit>>;

export type Quantity = keyof typeof UNITS;
export type UnitChoice = { [Q in Quantity]: keyof (typeof UNITS)[Q] };

export const UNIT_SYSTEMS = {
  metric: {
    temperature: 'celsius',
    wind: 'kmh',
    rain: 'mm',
    snow: 'cm',
    distance: 'km',
    height: 'm',
    hail: 'mm',
    percent: 'percent',
  },
  imperial: {
    temperature: 'fahrenheit',
    wind: 'mph',
    rain: 'in',
    snow: 'in',
    distance: 'mi',
    height: 'ft',
    hail: 'in',
    percent: 'percent',
  },
} as const satisfies Record<string, UnitChoice>;
export type UnitSystem = keyof typeof UNIT_SYSTEMS;

export interface UnitOptions {
  /** An error, a bias or a band's width: scaled, but not shifted. */
  difference?: boolean;
  decimals?: number;
  /** Writes "+" before a positive number. */
  signed?: boolean;
}

type Reading = number | null | undefined;

/** Thousands are grouped, and a value that rounds to zero has no sign. */
export function formatNumber(value: Reading, decimals = 0, signed = false): string {
  if (value == null || !Number.isFinite(value)) return DASH;
  const digits = Math.abs(value).toFixed(decimals);
  const grouped = digits.replace(/^\d{4,}/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
  if (Number(digits) === 0) return grouped;
  return value < 0 ? `-${grouped}` : signed ? `+${grouped}` : grouped;
}

/** Converts stored values into one user's units. Takes the account's preferences as they are. */
export function unitsFor(preferences: { units: UnitSystem; unitOverrides?: Partial<UnitChoice> }) {
  const choice: UnitChoice = { ...UNIT_SYSTEMS[preferences.units], ...preferences.unitOverrides };
  const unitOf = <Q extends Quantity>(quantity: Q) => UNITS[quantity][choice[quantity]] as Unit;

  function convert(quantity: Quantity, value: number, options?: UnitOptions): number;
  function convert(quantity: Quantity, value: Reading, options?: UnitOptions): number | null;
  function convert(quantity: Quantity, value: Reading, options?: UnitOptions) {
    if (value == null) return null;
    const { scale, offset = 0 } = unitOf(quantity);
    return value * scale + (options?.difference ? 0 : offset);
  }

  const number = (quantity: Quantity, value: Reading, options: UnitOptions = {}) => {
    const usual = Math.max(unitOf(quantity).decimals, options.difference ? 1 : 0);
    const shown = convert(quantity, value, options);
    return formatNumber(shown, options.decimals ?? usual, options.signed);
  };

  return {
    choice,
    convert,
    /** "72", or a dash. */
    number,
    /** "72 °F", "44%", or a dash. */
    text(quantity: Quantity, value: Reading, options?: UnitOptions): string {
      const digits = number(quantity, value, options);
      if (digits === DASH) return DASH;
      return `${digits}${quantity === 'percent' ? '' : ' '}${unitOf(quantity).label}`;
    },
    label: (quantity: Quantity): string => unitOf(quantity).label,
    decimals: (quantity: Quantity): number => unitOf(quantity).decimals,
  };
}

export type Units = ReturnType<typeof unitsFor>;
