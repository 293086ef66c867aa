import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { Command } from 'commander';
import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';
import { DAY, MINUTE, toIso } from '../../core/clock';
import { readArchive } from '../../server/forecast/backtest/archive';
import { readNumber, readTime } from '../../server/forecast/backtest/cells';
import { backtestCommand } from '../../server/forecast/backtest/command';
import { archiveRows } from './record';

const folder = mkdtempSync(join(tmpdir(), 'skyweft-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(content: string | Buffer, name = 'archive.csv') {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

function runBacktest(...args: string[]): string {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  const program = new Command();
  backtestCommand({ program });
  try {
    program.parse(['backtest', ...args], { from: 'user' });
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}

const models = {
  gfs: (truth) => truth + 3,
  icon: (truth) => truth + 1,
  official: (truth) => truth - 1.5,
};
const rows = archiveRows({ days: 1, models });
const text = (table = rows, separator = ',') => table.map((row) => row.join(separator)).join('\n');

test('prints the scores, and writes each hour ahead with no official forecast blended in', () => {
  const out = join(folder, 'out.csv');
  const table = runBacktest(
    saved(gzipSync(text(archiveRows({ days: 10, models }))), 'a.csv.gz'),
    '--out',
    out,
  );
  expect(table).toMatch(/Forecasts scored +216\n/);
  expect(table).toMatch(/MAE, blend +0\.[012]/);
  expect(table).toMatch(/MAE, official forecast +1\.500/);
  expect(table).toMatch(/MAE, plain mean +2\.000/);
  expect(table).not.toContain('raw official');
  const lines = readFileSync(out, 'utf8').trim().split('\n');
  expect(lines).toHaveLength(1 + 11 * 72);
  expect(lines[0]).toBe('station,field,issued_at,valid_at,value,p10,p90');
  expect(lines[1]).toMatch(/^KOUN,temp,2026-03-01T00:00:00Z,2026-03-01T01:00:00Z,/);
});

test('never writes over the archive', () => {
  const path = saved(text());
  expect(() => runBacktest(path, '--out', path)).toThrow('names the archive itself');
  expect(readFileSync(path, 'utf8')).toBe(text());
});

test('a station named like a formula stays text in the output', () => {
  runBacktest(saved(text().replaceAll('KOUN', '"=SUM(A1,B1)"')), '--out', join(folder, 'out.csv'));
  expect(readFileSync(join(folder, 'out.csv'), 'utf8')).toContain(`\n"'=SUM(A1,B1)",temp,`);
});

test.each(
  Object.entries({
    'a byte-order mark and Windows line ends': `\ufeff${text().replaceAll('\n', '\r\n')}`,
    'semicolons and decimal commas': text(rows, ';')
      .replace(/\.000Z/g, 'Z')
      .replace(/(\d)\.(\d)/g, '$1,$2'),
    'tabs and reversed columns': text(
      rows.map((row) => row.toReversed()),
      '\t',
    ),
    'a title, and empty rows': `"My archive, 2026"\n\n${text()}\n,,,,,,,\n\n`,
    'quotes around every cell': text(rows.map((row) => row.map((cell) => `"${cell}"`))),
    'capitals and spaces': text(rows, ' , ').toUpperCase().replace('ISSUED_AT', 'Issued at'),
    'times with no zone': text().replace(/-(\d\d)-(\d\d)T(\d\d:\d\d):00.000Z/g, '/$1/$2 $3'),
    'rows in another order, one of them twice': text([
      rows[0],
      ...rows.slice(1).toReversed(),
      rows[5],
    ]),
  }),
)('an archive saved with %s reads the same', (_, variant) => {
  expect(readArchive(saved(variant))).toEqual(readArchive(saved(text())));
});

test.each([
  ['', 'The archive is empty.'],
  [text([rows[0]]), 'no model forecast'],
  [text().replace('source', 'model'), 'a column for source'],
  [text().replaceAll('2026-03-01T', '03/01/2026 '), /Line 2: "03\/01\/2026 .*" is ambiguous/],
  [text().replace('temp', 'tmep'), 'Line 2: "tmep" is not a field'],
  [text([...rows.slice(0, 3), rows[3].with(7, 'warm')]), 'Line 4: "warm" is not a number'],
  [text([rows[0], rows[1].with(7, '12,5')]), 'Line 2: it has 9 cells'],
  [text([rows[0], rows[1].with(4, '')]), 'Line 2: the gfs forecast has no issued_at'],
  [text([rows[0], rows[1], rows[1].with(7, '40')]), /Line 3: gfs has 40 .* earlier line/],
])('bad archive %#: the message names the cause', (content, message) => {
  expect(() => readArchive(saved(content))).toThrow(message);
});

test('a cut gzip file is refused', () => {
  expect(() => readArchive(saved(gzipSync(text()).subarray(0, 500), 'cut.gz'))).toThrow(
    'not a whole gzip',
  );
});

test('any time reads back from ISO text, an offset and a spreadsheet’s day number', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 60_000_000 }), (minutes) => {
      const time = minutes * MINUTE;
      expect(readTime(toIso(time))).toBe(time);
      expect(readTime(`${toIso(time + 330 * MINUTE).slice(0, 16)}+05:30`)).toBe(time);
      expect(readTime((25569 + time / DAY).toFixed(6))).toBe(time);
    }),
  );
  expect(() => readTime('2026-02-30T00:00:00Z')).toThrow('is not a time');
});

test('any number reads back with either decimal mark', () => {
  fc.assert(
    fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), (value) => {
      expect(readNumber(` ${String(value).replace('.', ',')} `)).toBe(value + 0);
    }),
  );
});
