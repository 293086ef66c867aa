import { ADJUSTMENTS, type Blend, type HourSum } from './types';

/** The sum behind one hour's value. */
export function explainHour({ value, members, adjustments }: Blend, index: number): HourSum {
  const terms = members
    .filter((member) => member.weight[index])
    .map((member) => {
      const [raw, bias, weight] = [member.raw[index]!, member.bias[index]!, member.weight[index]!];
      return { model: member.model, raw, bias, weight, contribution: weight * (raw - bias) };
    });
  const rows = ADJUSTMENTS.map((kind) => ({ kind, amount: adjustments[kind][index] ?? 0 }));
  return { value: value[index] ?? NaN, terms, adjustments: rows.filter(({ amount }) => amount) };
}
