import type { ClimateElement } from '../../../core/api/outdoors/history';
import { DASH, type Units } from '../../../core/units';

export const NCEI = 'NOAA National Centers for Environmental Information';
export const NO_RECORD = 'No weather station near this place keeps a long record.';

export const ELEMENT_FACTS = {
  high: { quantity: 'temperature', tone: 'high', record: 'Hottest' },
  low: { quantity: 'temperature', tone: 'low', record: 'Coldest' },
  precip: { quantity: 'rain', tone: 'precip', record: 'Wettest day' },
  snow: { quantity: 'snow', tone: 'violet', record: 'Snowiest day' },
} as const;

/** "72°", "3.21 in", or a dash. */
export function elementText(
  element: ClimateElement,
  value: number | null | undefined,
  units: Units,
): string {
  const { quantity } = ELEMENT_FACTS[element];
  if (value == null) return DASH;
  return quantity === 'temperature'
    ? `${units.number(quantity, value)}°`
    : units.text(quantity, value, quantity === 'snow' ? { decimals: 1 } : {});
}
