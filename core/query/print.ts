import {
  CLAUSES,
  namesOf,
  type Condition,
  type Keyword,
  type Measure,
  type Query,
} from './language';

export const printMeasure = ({ field, stat, variant }: Measure): string =>
  [field, stat, variant].filter(Boolean).join('.');

export const printCondition = ({ measure, operator, value, unit }: Condition): string =>
  `${printMeasure(measure)} ${operator} ${value}${unit ?? ''}`;

/** How a query names a town of the place list: "Springfield, MO". */
export const townName = ({ name, region }: { name: string; region: string }): string =>
  `${name}, ${region.replace(/, United States$/, '')}`;

export function printPlace(name: string | null): string {
  if (name === null) return 'here';
  const isPlain = /^[a-z]+$/i.test(name) && !Object.hasOwn(CLAUSES, name.toLowerCase());
  return isPlain ? name : `"${name.replace(/["“”„«»]/g, '')}"`;
}

/** Parsing the result gives the same query again. */
export function printQuery({ fields, place, from, to, every, where, pick, format }: Query): string {
  const parts: Partial<Record<Keyword, string | null>> = {
    get: fields.map(printMeasure).join(','),
    at: printPlace(place),
    ...(from === to ? { on: from } : { from, to }),
    every,
    where: where.map(printCondition).join(' and '),
    ...(pick && { [pick.kind]: `${pick.count}${pick.by ? ` by ${printMeasure(pick.by)}` : ''}` }),
    as: format,
  };
  return namesOf(CLAUSES)
    .flatMap((keyword) => (parts[keyword] ? `${keyword} ${parts[keyword]}` : []))
    .join(' ');
}
