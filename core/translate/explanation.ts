import { withDigits } from './numberWords';
import { chatOf } from './prompt';
import type { Complete } from './smallModel';

const INSTRUCTIONS = `You reword weather facts as one or two friendly, plain sentences.
Keep the facts in their order. Copy numbers, units and dates exactly. Add nothing.`;

const EXAMPLES: [string, string][] = [
  [
    'Precipitation came to 84.2 mm, with 31.0 mm of it on Mar 14. That is 12.5 mm above normal.',
    'In all, 84.2 mm fell, including 31.0 mm on Mar 14, which leaves the total 12.5 mm above normal.',
  ],
  [
    'Wind should range from 4.1 mph on Jun 2 to 18.0 mph on Jun 5, averaging 9.3 mph. The 5 models disagree on wind: they are typically 7.2 mph apart.',
    'Expect the wind to go from 4.1 mph on Jun 2 up to 18.0 mph on Jun 5. The models disagree, so this could change.',
  ],
];

const NUMBER =
  /(-?\d+(?:[.:]\d+)?)(?: ?(°[cf]|%|(?:mm|cm|km\/h|m\/s|mph|kn|[ap]m|in(?=ch|\b(?! \d)))))?/g;
const MONTH = /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*\.?( \d+)?/g;

/** A wording that says the first of a pair needs facts that say the second. */
const CLAIMS: [said: RegExp, fact: RegExp][] = [
  [
    /(above|over|(warmer|hotter|wetter|snowier|higher|more) than) (the )?(normal|usual|average)/,
    /above normal/,
  ],
  [
    /(below|under|(colder|cooler|drier|lower|less) than) (the )?(normal|usual|average)/,
    /below normal/,
  ],
  [/\b(wet|rainy|snowy|warm|hot|mild)\b/, /above normal/],
  [/\b(dry|cold|cool|chilly)\b/, /below normal|\bno\b/],
  [/\bdisagree/, /\bdisagree/],
  [/\bagree/, /\bagree/],
  [/\b(no|none|not|never)\b|n['’]t\b/, /\b(no|none)\b/],
];
/** Quantities and claims that no fact makes, and that have no digits to check. */
const NEVER_SAID =
  /\b(half|twice|double|triple|dozens?|hundreds?|thousands?|millions?|record|ever|safe)\b|[¼-¾]/;

function numbersIn(text: string) {
  const plain = withDigits(text.toLowerCase())
    .replace(/(−|minus |negative )(?=\d)/g, '-')
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/ degrees ([cf])/g, ' °$1');
  return [...plain.matchAll(NUMBER)].map(([, digits = '', unit]) => ({
    value: digits.includes(':') ? digits : Number(digits),
    unit,
  }));
}

const datesIn = (text: string) =>
  [...text.matchAll(MONTH)].map(([, month, day = '']) => `${month}${day} `);

/** Whether a wording keeps to the facts: their numbers, with their units and in their order. */
export function keepsToFacts(wording: string, facts: string): boolean {
  const known = numbersIn(facts);
  const said = numbersIn(wording);
  let position = 0;
  const areInOrder = said.every(({ value, unit }) => {
    position = known.findIndex(
      (fact, i) => i >= position && fact.value === value && (!unit || fact.unit === unit),
    );
    return position >= 0;
  });
  const leading = known.find(({ unit }) => unit) ?? known[0];
  const [text, factText] = [wording.toLowerCase(), facts.toLowerCase()];
  return (
    areInOrder &&
    said.some(({ value }) => value === leading?.value) &&
    datesIn(wording).every((date) => datesIn(facts).some((fact) => fact.startsWith(date))) &&
    CLAIMS.every(([claim, fact]) => !claim.test(text) || fact.test(factText)) &&
    (!factText.includes('at least') || text.includes('at least')) &&
    !NEVER_SAID.test(text)
  );
}

/** The model's wording of the facts, unchecked. It never sees the question, so it can't be led. */
export const wordFacts = async (complete: Complete, facts: string): Promise<string> =>
  (await complete({ messages: chatOf(INSTRUCTIONS, EXAMPLES, facts), maxTokens: 200 })).trim();
