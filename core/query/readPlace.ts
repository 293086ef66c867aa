import { FORMATS, LIMITS } from './language';
import { likelyMeant, QueryError } from './problem';
import { isSurelyDate, mayBeDate } from './readDate';
import type { Reader, Token } from './reader';
import { fieldIn, isKeyword } from './readMeasure';

const NEVER_INSIDE_A_NAME = ['from', 'to', 'every', 'where', 'as', 'at', 'get'];

function opensClause(keyword: string | undefined, next: Token): boolean {
  if (!keyword || !isKeyword(keyword)) return false;
  if (keyword === 'where') return fieldIn(next) !== undefined;
  if (keyword === 'as') return FORMATS.some((format) => format === next.word);
  return ['from', 'to', 'on'].includes(keyword) ? mayBeDate(next.word) : /^\d/.test(next.word);
}

/** "Stoke on Trent" and "Last Chance" hold keywords, so the word after a keyword decides. */
function endsName(reader: Reader): boolean {
  const { word } = reader.peek();
  const next = reader.peek(1);
  return (
    reader.atEnd ||
    word.startsWith('"') ||
    NEVER_INSIDE_A_NAME.includes(word) ||
    isSurelyDate(word) ||
    isSurelyDate(`${word}-${next.word}`) ||
    (isKeyword(word) && !next.word) ||
    opensClause(word, next) ||
    opensClause(likelyMeant(word, ['from', 'every', 'where']), next)
  );
}

/** Null is `here`. */
export function readPlace(reader: Reader): string | null {
  const first = reader.peek();
  const expectPlace = () => reader.expect({ kind: 'place', start: first.start });
  expectPlace();
  if (reader.atEnd || opensClause(first.word, reader.peek(1)))
    throw reader.missing('a place', ['here']);

  reader.take();
  const isQuoted = /^(["']).*\1$/.test(first.word);
  if (!isQuoted && first.word !== 'here') {
    while (!endsName(reader)) reader.take();
    expectPlace();
  }
  const span = reader.spanFrom(first);
  if (!isQuoted && first.word.startsWith('"')) {
    const opening = { start: first.start, end: first.start + 1 };
    throw new QueryError('open-quote', 'This quote is never closed.', opening, ['']);
  }

  const typed = isQuoted ? reader.slice(span).slice(1, -1) : reader.slice(span);
  const name = typed.replace(/ +/g, ' ').replace(/^[ ,;]+|[ ,;]+$/g, '');
  if (!name) throw new QueryError('unknown-place', 'The place’s name is empty.', span, ['here']);
  if (name.length > LIMITS.placeName) {
    throw new QueryError(
      'too-long',
      `A place’s name has at most ${LIMITS.placeName} characters.`,
      span,
      ['here'],
    );
  }
  return name.toLowerCase() === 'here' ? null : name;
}
