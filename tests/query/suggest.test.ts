import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseQuery } from '../../core/query/parse';
import { suggest } from '../../core/query/suggest';
import { UNIT_SYSTEMS } from '../../core/units';

const after = (text: string) =>
  suggest(text, ['Norman', 'New York'], UNIT_SYSTEMS.imperial).suggestions;

test.each([
  ['', 'get', 'get '],
  ['get pr', 'precip', 'get precip'],
  ['get temp', 'temp.max', 'get temp.max'],
  ['get temp', 'at', 'get temp at '],
  ['get temp', ',', 'get temp,'],
  ['get temp,', 'wind', 'get temp,wind'],
  ['get temp.g', 'temp.gfs', 'get temp.gfs'],
  ['get temp at ', 'here', 'get temp at here '],
  ['get temp at new y', 'New York', 'get temp at "New York" '],
  ['get temp at "No', 'Norman', 'get temp at Norman '],
  ['get temp at "New Y', 'New York', 'get temp at "New York" '],
  ['get temp at here FR', 'from', 'get temp at here from '],
  ['get temp from s', 'start', 'get temp from start '],
  ['get temp where temp > 8', '8F', 'get temp where temp > 8F '],
  ['get temp top 5 ', 'by', 'get temp top 5 by '],
])('after %j, %j gives %j', (text, label, completed) => {
  expect(after(text).find((offered) => offered.label === label)?.text).toBe(completed);
});

test('a clause that is already there is not offered again', () => {
  expect(after('get temp at here on today every 1d first 1 ').map(({ label }) => label)).toEqual([
    'where',
    'as',
  ]);
});

test('taking suggestions never leads to a mistake, only to a query or the start of one', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(), { minLength: 14, maxLength: 14 }), (choices) => {
      let text = '';
      for (const choice of choices) {
        const offered = after(text);
        text = offered[choice % offered.length]?.text ?? text;
        expect(parseQuery(text).problem?.code ?? 'incomplete', text).toBe('incomplete');
      }
    }),
  );
});
