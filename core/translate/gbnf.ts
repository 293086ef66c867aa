/** A literal, a sequence, or a choice. An empty literal among the choices makes them optional. */
export type Pattern = string | Pattern[] | { oneOf: Pattern[] };

export const oneOf = (choices: readonly Pattern[]): Pattern => ({
  oneOf: choices.length ? [...new Set(choices)] : [''],
});
export const maybe = (...sequence: Pattern[]): Pattern => oneOf(['', sequence]);

function print(pattern: Pattern): string {
  if (typeof pattern === 'string') return JSON.stringify(pattern);
  return Array.isArray(pattern)
    ? pattern.map(print).join(' ') || '""'
    : `(${pattern.oneOf.map(print).join(' | ')})`;
}

/** In GBNF, the form in which llama.cpp takes a grammar. */
export const toGbnf = (pattern: Pattern): string => `root ::= ${print(pattern)}\n`;
