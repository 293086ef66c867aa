import { roundTo } from '../numbers';
import { UNITS, type UnitChoice } from '../units';
import { QUERY_FIELDS, unitWordsOf, type Condition, type Query, type QueryField } from './language';

/** The user's unit for a field, as a query spells it. */
export function unitWordFor(field: QueryField, choice: UnitChoice): string {
  const chosen = choice[QUERY_FIELDS[field].quantity];
  return unitWordsOf(field).find(({ unit }) => unit === chosen)?.word ?? chosen;
}

/** Gives each bare number its unit, so that the query keeps its meaning when the settings change. */
export const withUnits = (query: Query, choice: UnitChoice): Query => ({
  ...query,
  where: query.where.map((condition) => ({
    ...condition,
    unit: condition.unit ?? unitWordFor(condition.measure.field, choice),
  })),
});

/**
 * A condition's number in the stored unit. Records hold a reading of 6 in as 15.2 cm and one of
 * 90 °F as 32.2 °C, so a converted number is rounded likewise, or `>= 6in` would miss that day.
 */
export function storedAmount(
  { measure: { field }, value, unit }: Condition,
  choice: UnitChoice,
): number {
  const word = unit ?? unitWordFor(field, choice);
  const { unit: name = '', times = 1 } =
    unitWordsOf(field).find((known) => known.word === word) ?? {};
  const scales: Record<string, { scale: number; offset?: number }> =
    UNITS[QUERY_FIELDS[field].quantity];
  const { scale = 1, offset = 0 } = scales[name] ?? {};
  const exact = roundTo((value * times - offset) / scale, 6);
  return (scale !== 1 && roundTo(exact, 1)) || exact;
}
