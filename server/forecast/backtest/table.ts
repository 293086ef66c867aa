import { gunzipSync } from 'node:zlib';
import { dsvFormat } from 'd3-dsv';
import { readInputFile } from '../../platform/commandInput';
import { messageOf } from '../../platform/errors';

const MAX_BYTES = 500_000_000;
const HEADER_WITHIN_LINES = 30;
const REQUIRED = ['station', 'field', 'issued_at', 'valid_at', 'source', 'value'] as const;
const COLUMNS = [...REQUIRED, 'lat', 'lon'] as const;

/** Where each column is in a row; -1 for an optional one that the file lacks. */
export type Columns = Record<(typeof COLUMNS)[number], number>;

const letters = (name: string) => name.toLowerCase().replace(/[^a-z]/g, '');

function readText(path: string): string {
  const bytes = readInputFile(path);
  if (bytes.length > MAX_BYTES) throw new Error('The archive is over the limit of 500 MB.');
  if (!/\.gz$/i.test(path)) return new TextDecoder().decode(bytes);
  try {
    return new TextDecoder().decode(gunzipSync(bytes, { maxOutputLength: MAX_BYTES }));
  } catch (cause) {
    if (cause instanceof RangeError) throw new Error('The archive unpacks to over 500 MB.');
    throw new Error(`The archive is not a whole gzip file: ${messageOf(cause)}.`);
  }
}

function findHeader(text: string) {
  const candidates = text
    .slice(0, 65_536)
    .split(/\r\n|\r|\n/, HEADER_WITHIN_LINES)
    .flatMap((content, index) =>
      [',', ';', '\t'].map((delimiter) => {
        const names = content.split(delimiter).map(letters);
        const entries = COLUMNS.map((column) => [column, names.indexOf(letters(column))]);
        const columns = Object.fromEntries(entries) as Columns;
        const lacking = REQUIRED.filter((column) => columns[column] < 0);
        return { line: index + 1, delimiter, columns, lacking, width: names.length };
      }),
    );
  const header = candidates.reduce((a, b) => (b.lacking.length < a.lacking.length ? b : a));
  if (!header.lacking.length) return header;
  if (!text.trim()) throw new Error('The archive is empty.');
  throw new Error(`The archive must be UTF-8 CSV with a column for ${header.lacking.join(', ')}.`);
}

/** Visits the rows under an archive's header. What `visit` throws gains the line's number. */
export function readTable(path: string, visit: (cells: string[], columns: Columns) => void): void {
  const text = readText(path);
  const { delimiter, columns, width, line: headerLine } = findHeader(text);
  const needed = Math.max(...REQUIRED.map((column) => columns[column])) + 1;
  const filled = (cell: string) => cell.trim() !== '';
  // On half a million rows d3-dsv is several times faster than csv-parse.
  dsvFormat(delimiter).parseRows(text, (cells, index) => {
    if (index < headerLine || !cells.some(filled)) return null;
    try {
      if (cells.length < needed || (cells.length > width && cells.slice(width).some(filled))) {
        throw new Error(`it has ${cells.length} cells, and the header has ${width}.`);
      }
      visit(cells, columns);
      return null;
    } catch (cause) {
      throw new Error(`Line ${index + 1}: ${messageOf(cause)}`);
    }
  });
}
