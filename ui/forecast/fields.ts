import { useMemo } from 'react';
import { DASH } from '../../core/units';
import { FIELD_FACTS, FIELD_QUANTITIES, FIELDS, type Band, type Field } from '../../core/weather';
import { useFormat } from '../../state/preferences';
import type { ColorRole } from '../../theme/colors';
import type { IconName } from '../Icon';

/** `leastSpan` keeps a scale from blowing up a trifle: a drizzle must not fill its bar. */
export const FIELD_LOOKS: Record<Field, { icon: IconName; tone: ColorRole; leastSpan: number }> = {
  temp: { icon: 'thermometer', tone: 'temp', leastSpan: 6 },
  precip: { icon: 'umbrella', tone: 'precip', leastSpan: 2.5 },
  wind: { icon: 'wind', tone: 'strong', leastSpan: 8 },
  gust: { icon: 'flag', tone: 'strong', leastSpan: 12 },
  cloud: { icon: 'cloud', tone: 'quiet', leastSpan: 100 },
  humidity: { icon: 'water', tone: 'link', leastSpan: 100 },
};

export const FIELD_OPTIONS = FIELDS.map((value) => ({
  value,
  label: FIELD_FACTS[value].label,
  icon: FIELD_LOOKS[value].icon,
}));

export const toneOf = (field: Field, amount: number | undefined): ColorRole =>
  field === 'precip' && !amount ? 'dry' : FIELD_LOOKS[field].tone;

export interface Scale {
  min: number;
  max: number;
}

/** One scale that holds all these bands. */
export function scaleOf(field: Field, bands: readonly (Band | null)[]): Scale {
  const known = bands.filter((band) => band !== null);
  const min = field === 'temp' && known.length ? Math.min(...known.map(({ p10 }) => p10)) : 0;
  return { min, max: Math.max(min + FIELD_LOOKS[field].leastSpan, ...known.map(({ p90 }) => p90)) };
}

type Reading = number | null | undefined;

/** Writes one field's values in the user's units. */
export function useFieldText(field: Field) {
  const { units } = useFormat();
  return useMemo(() => {
    const quantity = FIELD_QUANTITIES[field];
    const sign = { temperature: '°', percent: '%', rain: '', wind: '' }[quantity];
    const digits = (value: Reading) => units.number(quantity, value);
    const figure = (value: Reading) => (value == null ? DASH : digits(value) + sign);
    return {
      /** "72°", "44%" or "12" */
      figure,
      /** What follows the figure in small type, if anything. */
      unit: sign ? '' : units.label(quantity),
      /** "70–74°" */
      range(band: Band | null): string {
        if (!band) return DASH;
        const low = digits(band.p10);
        if (field === 'precip' && digits(band.p90) === digits(0)) return 'Dry';
        if (low === digits(band.p90)) return figure(band.p90);
        return `${low}${low.startsWith('-') ? ' to ' : '–'}${figure(band.p90)}`;
      },
      spoken: (band: Band | null) =>
        band
          ? `${units.text(quantity, band.value)}, likely ${digits(band.p10)} to ${digits(band.p90)}`
          : 'unknown',
    };
  }, [field, units]);
}
