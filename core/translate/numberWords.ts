const SMALL = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(
  /\s+/,
);

const VALUES = new Map([
  ...SMALL.map((word, i) => [word, i] as const),
  ...TENS.map((word, i) => [word, 20 + 10 * i] as const),
  ...ORDINALS.map((word, i) => [word, i + 1] as const),
  ['thirtieth', 30],
]);

const LAST_DIGIT = [...SMALL.slice(1, 10), ...ORDINALS.slice(0, 9)].join('|');
const UNDER_100 = `(?:(?:${TENS.join('|')})[ -](?:${LAST_DIGIT})|${[...VALUES.keys()].join('|')})\\b`;
const SPELT = new RegExp(
  `\\b(?:(?:a|one) hundred\\b(?:(?: and)? ${UNDER_100})?|${UNDER_100})`,
  'gi',
);

/** "twenty-five" becomes 25 and "third" 3rd. "First" stays, since it is seldom a date. */
export const withDigits = (text: string): string =>
  text.replace(SPELT, (spelt) => {
    const words = spelt.toLowerCase().split(/[ -]/);
    if (words[0] === 'first') return spelt;
    const value = words.reduce(
      (sum, word) => (word === 'hundred' ? 100 : sum + (VALUES.get(word) ?? 0)),
      0,
    );
    return value + (/(st|nd|rd|th)$/i.exec(spelt)?.[0] ?? '');
  });
