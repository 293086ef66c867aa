import type { QueryField } from './language';
import { QueryError, type Span } from './problem';

export interface Token extends Span {
  /** In lower case. Empty at the end of the text. */
  word: string;
}

/** What the parser was ready to read when the text ran out. */
export type Expectation =
  | { kind: 'word'; word: string }
  | { kind: 'place'; start: number }
  | { kind: 'date'; allowsStart: boolean }
  | { kind: 'amount'; field: QueryField }
  | { kind: 'field' | 'step' | 'format' | 'operator' | 'count' };

const TOKEN = /"[^"]*"?|'[^"]*?'(?=\s|$)|[<>=!≥≤≠]+|[,;]|[^\s,;<>=!≥≤≠"]+/g;

/** Keeps every character in its place, so that spans fit the text as typed. */
const plain = (text: string) =>
  text
    .replace(/[“”„«»]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/[‐-―−]/g, '-')
    .replace(/[\s\0-\x1f\u200b]/g, ' ');

export class Reader {
  readonly text: string;
  readonly tokens: Token[];
  readonly expected: Expectation[] = [];
  private readonly ending: Token;
  private index = 0;

  constructor(typed: string) {
    this.text = plain(typed).replace(/[ .;?]+$/, '');
    this.tokens = [...this.text.matchAll(TOKEN)].map(({ 0: word, index }) => ({
      word: word.toLowerCase(),
      start: index,
      end: index + word.length,
    }));
    this.ending = { word: '', start: this.text.length, end: this.text.length };
  }

  get atEnd(): boolean {
    return this.index >= this.tokens.length;
  }

  peek(ahead = 0): Token {
    return this.tokens[this.index + ahead] ?? this.ending;
  }

  take(): Token {
    const token = this.peek();
    if (!this.atEnd) this.index++;
    return token;
  }

  /** Takes the next token if it is one of these words. */
  skip(...words: string[]): boolean {
    const found = words.includes(this.peek().word);
    if (found) this.take();
    return found;
  }

  /** Takes the tokens that a pattern, anchored with ^, covers. */
  match(pattern: RegExp): RegExpExecArray | null {
    const { start } = this.peek();
    const match = pattern.exec(this.text.slice(start));
    while (match && !this.atEnd && this.peek().start < start + match[0].length) this.take();
    return match;
  }

  expect(expectation: Expectation): void {
    if (this.atEnd) this.expected.push(expectation);
  }

  /** From a token to the last one taken. */
  spanFrom({ start }: Span): Span {
    return { start, end: Math.max(start, this.peek(-1).end) };
  }

  slice({ start, end }: Span): string {
    return this.text.slice(start, end);
  }

  /** The span in quotes, for a message. */
  quote(span: Span): string {
    const text = this.slice(span).replace(/"/g, '');
    return `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;
  }

  /** For something that should have followed the last token taken. */
  missing(what: string, replacements: readonly string[]): QueryError {
    const previous = this.peek(-1);
    const span = { start: previous.end, end: previous.end };
    return new QueryError(
      'incomplete',
      `Add ${what} after ${this.quote(previous)}.`,
      span,
      replacements,
    );
  }
}
