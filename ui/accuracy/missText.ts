import type { AccuracyStat } from '../../core/api/accuracy';
import { FIELD_QUANTITIES } from '../../core/weather';
import { useFormat } from '../../state/preferences';

/** Writes a field's errors in the user's units, finely enough to tell close ones apart. */
export function useMissText(field: AccuracyStat['field']) {
  const { units } = useFormat();
  const quantity = FIELD_QUANTITIES[field];
  const options = { difference: true, decimals: Math.max(2, units.decimals(quantity) + 1) };
  return {
    decimals: options.decimals,
    unit: units.label(quantity),
    convert: (miss: number | null) => units.convert(quantity, miss, options),
    digits: (miss: number | null) => units.number(quantity, miss, options),
  };
}
