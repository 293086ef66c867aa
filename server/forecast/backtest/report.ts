import { FIELD_FACTS, type Field } from '../../../core/weather';
import type { Scores } from './scorecard';

export interface FieldScores extends Scores {
  name: string;
  field: Field;
}

type Line = [label: string, cell: (scores: Scores) => string];

const fixed = (value: number, decimals = 3) =>
  Number.isFinite(value) ? value.toFixed(decimals) : '';

const score = (label: string, name: string, decimals?: number): Line => [
  label,
  ({ blend }) => fixed(blend.mean(name), decimals),
];

const cover = (label: string, name: string): Line => [
  `${label}, %`,
  ({ blend }) => fixed(100 * blend.mean(name), 1),
];

const linesFor = (models: string[]): Line[] => [
  ['Forecasts scored', ({ blend }) => String(blend.count('mae'))],
  score('MAE, blend', 'mae'),
  score('MAE, official forecast', 'officialMae'),
  score('MAE, plain mean', 'plainMae'),
  ...models.map((model): Line => [
    `MAE, raw ${model}`,
    (scores) => fixed(scores.models.mean(model)),
  ]),
  score('MAE, blend in its first week', 'firstWeekMae'),
  cover('Inside p10-p90', 'cover'),
  score('Pinball loss', 'pinball'),
  cover('Day highs inside', 'maxCover'),
  cover('Day lows inside', 'minCover'),
  cover('Day means inside', 'meanCover'),
  cover('Day totals inside', 'totalCover'),
  score('Day totals MAE, blend', 'dayMae'),
  score('Day totals MAE, plain mean', 'dayPlainMae'),
  score('Day totals MAE, always 0', 'dayDryMae'),
  [
    'Forecast / observed total',
    ({ blend }) => fixed(blend.mean('forecastMm') / blend.mean('observedMm'), 2),
  ],
  score('Brier, chance', 'brier', 4),
  score('Brier, share of wet models', 'shareBrier', 4),
  score('Brier, chance for a day', 'dayBrier', 4),
];

/** A column for each field, and a row for each score that any of them has. */
export function formatScores(fields: readonly FieldScores[]): string {
  const models = [...new Set(fields.flatMap((scores) => scores.models.names()))].sort();
  const rows = [
    ['', ...fields.map(({ name, field }) => `${name} (${FIELD_FACTS[field].unit})`)],
    ...linesFor(models)
      .filter(([, cell]) => fields.some(cell))
      .map(([label, cell]) => [label, ...fields.map((scores) => cell(scores) || '-')]),
  ];
  const widthOf = (column: number) => Math.max(...rows.map((row) => row[column]?.length ?? 0));
  return rows
    .map((row) =>
      row.map((cell, i) => (i ? cell.padStart(widthOf(i)) : cell.padEnd(widthOf(i)))).join('   '),
    )
    .join('\n');
}
