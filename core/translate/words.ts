import { withDigits } from './numberWords';

export interface Word {
  /** With its capitals and punctuation, as a place's name needs them. */
  typed: string;
  plain: string;
}

export const isCapitalised = (text = ''): boolean => text[0] !== text[0]?.toLowerCase();

const REWRITES: [RegExp, string][] = [
  [/[‘’ʼ`´]/g, "'"],
  [/[“”„«»″]/g, '"'],
  [/[–—−]/g, '-'],
  [/℃/g, '°C'],
  [/℉/g, '°F'],
  [/(\d) ?[°º˚]/g, '$1 degrees '],
  [/^([^"]*\d)"/, '$1 inches '],
  [/(\d),(\d{3})\b/g, '$1$2'],
  [/\b([ap])\.m\b\.?/gi, '$1m'],
  [/\bwon't\b/gi, 'will not'],
  [/n't\b/gi, ' not'],
  [/\b(?:not|never) (?:even )?(?:g[eo]t|go|went|rise|rose) (?:above|over)\b/gi, 'stay at or below'],
  [
    /\b(?:not|never) (?:g[eo]t|go|went|drop(?:ped)?|f[ae]ll) (?:below|under)\b/gi,
    'stay at or above',
  ],
  // Only at the start: later on, "OK" and "HI" are states.
  [/^(?:(?:ok|okay|hi|yo|um+|well|dude)[,!]? )+/i, ''],
  [/\b(it|we) may\b|^may (it)\b/gi, '$1$2 might'],
  [
    /\b(on|this|next|last|(?:fri|sat)(?:ur)?(?:day)? (?:and|or|to|thru|through)) sun\b/gi,
    '$1 sunday',
  ],
  [/'ll\b/gi, ' will'],
  [/'(s|d|m|re|ve)\b/gi, ''],
  [/([a-z]{3})\/(?=[a-z]{3})/gi, '$1 and '],
  [/[&+](?= )/g, ' $& '],
  [/([a-z\d])-(?=[a-z])/gi, '$1 - '],
  [/(^| )(\d\d?(?:st|nd|rd|th)?)-(\d\d?(?:st|nd|rd|th)?)(?![-\w])/gi, '$1$2 - $3'],
  [/\b(\d{4})-(\d{4})\b/g, '$1 - $2'],
  [/[<>]=?|[≥≤=]/g, ' $& '],
  [/,/g, ', '],
  [/[?!;()"¿…]|:(?!\d)|\.{2,}/g, ' '],
];

const MONTH_OR_WEEKDAY = /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|\w+day$)/i;

export function splitWords(question: string): Word[] {
  const isShouted = question === question.toUpperCase();
  const text = REWRITES.reduce(
    (rewritten, [pattern, replacement]) => rewritten.replace(pattern, replacement),
    withDigits(isShouted ? question.toLowerCase() : question),
  );
  return (
    text
      .split(' ')
      .map((typed) => ({ typed, plain: typed.toLowerCase().replace(/^'+|[.,']+$/g, '') }))
      .filter(({ plain }) => plain)
      // A dash means "to" before a date. Anywhere else it only joins words.
      .filter(({ plain }, i, words) => {
        const next = words[i + 1]?.plain ?? '';
        return plain !== '-' || /^\d/.test(next) || MONTH_OR_WEEKDAY.test(next);
      })
  );
}

/** A pattern for whole words at the start of a text. Line breaks in it are layout. */
export const phrase = (source: string): RegExp =>
  new RegExp(`^(?:${source.replace(/\n */g, '')})(?= |$)`);

export type Rule<Value, Context = void> = [
  pattern: RegExp,
  read: (groups: (string | undefined)[], context: Context) => Value | undefined,
];

export interface Found<Value> {
  value: Value;
  /** In characters. */
  length: number;
}

/** Applies the rule that explains the most of the text's start. The earlier one wins a tie. */
export function longestMatch<Value, Context>(
  rules: Rule<Value, Context>[],
  text: string,
  context: Context,
): Found<Value> | undefined {
  let best: Found<Value> | undefined;
  for (const [pattern, read] of rules) {
    const match = pattern.exec(text);
    if (!match || match[0].length <= (best?.length ?? 0)) continue;
    const value = read(match.slice(1), context);
    if (value !== undefined) best = { value, length: match[0].length };
  }
  return best;
}
