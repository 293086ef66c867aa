import { roundTo } from '../numbers';
import type { Meaning } from './meaning';
import { phrase, type Rule } from './words';

/** Degrees of a scale that the user's settings decide. */
export const DEGREES = 'degrees';

/** How each unit is said, its word in a query, and how many of those it makes. */
const UNITS: [said: string, word: string | null, times?: number][] = [
  ['(?:deg(?:rees?)? )?(?:celsius|centigrade|c)', 'C'],
  ['(?:deg(?:rees?)? )?(?:fahrenheit|f)', 'F'],
  ['deg(?:rees?)?', DEGREES],
  // In "over 90 in 2023" the "in" is no unit.
  ['inch(?:es)?|(?<=\\d)in|in(?= of | or | in | rain| snow|$)', 'in'],
  ['f(?:oo|ee)?t', 'in', 12],
  ['mm|millimet(?:er|re)s?', 'mm'],
  ['cm|centimet(?:er|re)s?', 'cm'],
  ['met(?:er|re)s?', 'cm', 100],
  ['mph|miles? (?:per|an) hour', 'mph'],
  ['km/?h|kph|(?:km|kilomet(?:er|re)s?) (?:per|an) hour', 'kmh'],
  ['m/s|mps|met(?:er|re)s? (?:per|a) 2nd', 'ms'],
  ['knots?|kts?|kn', 'kn'],
  ['%|per ?cent', '%'],
];

const FRACTIONS: [said: string, value: number][] = [
  ['half an?|(?:a )?half(?: of an?)?|1/2(?: an?)?', 0.5],
  ['(?:a )?quarter(?: of an?)?|1/4(?: of an?)?', 0.25],
  ['an?(?= inch| foot| met)', 1],
];
const DIGITS = '(?:-|minus |negative )?(?:\\d{1,5}(?:\\.\\d{1,4})?|\\.\\d{1,4})';
const NUMBER = [...FRACTIONS.map(([said]) => `(${said})`), `(${DIGITS})`].join('|');

const valueOf = (digits = '') => Number(digits.replace(/^[a-z]+ /, '-'));
const number = (value: number, unit: string | null): Meaning => ({
  kind: 'number',
  value: roundTo(value, 4),
  unit,
});

export const AMOUNT_WORDS: Rule<Meaning>[] = [
  [
    phrase(`(${DIGITS})(?: times(?= (?:it|we|that|there) ))?`),
    ([digits]) => number(valueOf(digits), null),
  ],
  [
    phrase('(\\d\\d?) (?:degrees )?below(?: 0)?(?! [-\\d]| freezing| normal| average)'),
    ([digits]) => number(-valueOf(digits), DEGREES),
  ],
  ...UNITS.map(([said, word, times = 1]): Rule<Meaning> => [
    phrase(`(?:${NUMBER})(?: \\+)? ?(?:${said})`),
    (groups) =>
      number((FRACTIONS.find((_, i) => groups[i])?.[1] ?? valueOf(groups.at(-1))) * times, word),
  ]),
];

export const FREEZING_POINT = number(0, 'C');
