import Papa from 'papaparse';
import type { QueryResult } from '../api/query';
import { roundTo } from '../numbers';
import type { UnitChoice, Units } from '../units';
import { unitWordFor } from './amounts';
import type { Format, Measure, Step } from './language';
import { printMeasure } from './print';
import { isForecastRow, quantityOf } from './wording';

const TIME_COLUMN: Record<Step, string> = {
  '1h': 'time',
  '1d': 'date',
  '1mo': 'month',
  '1y': 'year',
};

/** Plain ASCII, so that any spreadsheet or script reads them: `date`, `temp.max_C`, `cloud_pct`. */
export const columnNames = (
  every: Step,
  measures: readonly Measure[],
  choice: UnitChoice,
): string[] => [
  TIME_COLUMN[every],
  ...measures.map(
    (measure) =>
      `${printMeasure(measure)}_${unitWordFor(measure.field, choice).replace('%', 'pct')}`,
  ),
];

/** The result in the user's units, with the place and, if any row needs one, a note. */
export function exportResult(result: QueryResult, format: Format, units: Units): string {
  const { measures, rows, place, forecastFrom } = result;
  const partial = new Set(result.partialRows.flat());
  const notes = rows.map(([time], i) =>
    [isForecastRow(time, forecastFrom) && 'forecast', partial.has(i) && 'incomplete']
      .filter(Boolean)
      .join(' '),
  );
  const hasNotes = notes.some(Boolean);
  const fields = [
    ...columnNames(result.every, measures, units.choice),
    'place',
    ...(hasNotes ? ['note'] : []),
  ];
  const data = rows.map(([time, ...values], i) => [
    time,
    ...measures.map((measure, column) => {
      const shown = units.convert(quantityOf(measure), values[column]);
      return shown === null ? null : roundTo(shown, 2);
    }),
    place,
    ...(hasNotes ? [notes[i] || null] : []),
  ]);

  if (format === 'csv')
    return Papa.unparse([fields, ...data], { escapeFormulae: true, newline: '\n' });
  const lines = data.map((cells) =>
    JSON.stringify(Object.fromEntries(fields.map((name, i) => [name, cells[i]]))),
  );
  return `[\n${lines.join(',\n')}\n]`;
}
