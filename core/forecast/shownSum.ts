import type { ExplainedHour } from '../api/forecast';
import { sum } from '../numbers';
import type { Units } from '../units';
import { FIELD_QUANTITIES, type Field } from '../weather';

/** Rounds the parts so that they add up to the rounded total, moving those that it wrongs least. */
export function roundToTotal(parts: readonly number[], total: number, decimals: number): number[] {
  const scale = 10 ** decimals;
  const shares = parts.map((part) => ({ exact: part * scale, shown: Math.round(part * scale) }));
  const shortfall = Math.round(total * scale) - sum(shares.map(({ shown }) => shown));
  const step = Math.sign(shortfall);
  const need = ({ exact, shown }: (typeof shares)[number]) => (exact - shown) * step;
  // A part that is nothing stays nothing.
  const movable = shares.some(({ exact }) => exact) ? shares.filter(({ exact }) => exact) : shares;
  for (let left = Math.abs(shortfall); left > 0 && movable.length; left--) {
    movable.reduce((a, b) => (need(b) > need(a) ? b : a)).shown += step;
  }
  return shares.map(({ shown }) => shown / scale);
}

/** One hour's sum in the user's units, rounded so that the figures on screen add up exactly. */
export function shownSum({ value, terms, adjustments }: ExplainedHour, field: Field, units: Units) {
  const quantity = FIELD_QUANTITIES[field];
  const decimals = quantity === 'percent' ? 0 : units.decimals(quantity) + 1;
  const difference = (amount: number) => units.convert(quantity, amount, { difference: true });
  const ranked = [...terms].sort((a, b) => b.weight - a.weight);
  // The zero of °F is shared out by weight, so each row is its weight of a temperature in °F.
  const zero = units.convert(quantity, 0);
  const parts = roundToTotal(
    [
      ...ranked.map(({ contribution, weight }) => difference(contribution) + weight * zero),
      ...adjustments.map(({ amount }) => difference(amount)),
    ],
    units.convert(quantity, value),
    decimals,
  );
  const percents = roundToTotal(
    ranked.map(({ weight }) => weight * 100),
    100,
    0,
  );
  return {
    decimals,
    total: sum(parts),
    terms: ranked.map(({ model, raw, bias }, i) => ({
      model,
      raw: units.convert(quantity, raw),
      bias: difference(bias),
      percent: percents[i] ?? 0,
      contribution: parts[i] ?? 0,
    })),
    adjustments: adjustments
      .map(({ kind }, i) => ({ kind, amount: parts[ranked.length + i] ?? 0 }))
      .filter(({ amount }) => amount),
  };
}

export type ShownSum = ReturnType<typeof shownSum>;
