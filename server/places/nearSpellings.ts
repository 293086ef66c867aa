import { distance } from 'fastest-levenshtein';
import { gazetteer } from './gazetteer';

/** One bit for each letter that occurs. A slip changes at most two of them. */
function letterBits(text: string): number {
  let bits = 0;
  for (let i = 0; i < text.length; i++) bits |= 1 << text.charCodeAt(i);
  return bits;
}

function hasAtMostBits(bits: number, count: number): boolean {
  for (let i = 0; i < count; i++) bits &= bits - 1;
  return bits === 0;
}

let byLength: { entries: number[]; bits: number[] }[] | undefined;

function namesByLength() {
  if (byLength) return byLength;
  byLength = [];
  for (const [entry, key] of gazetteer('names').key.entries()) {
    const group = (byLength[key.length] ??= { entries: [], bits: [] });
    group.entries.push(entry);
    group.bits.push(letterBits(key));
  }
  return byLength;
}

function isOneSwap(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  return a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
}

/** Visits the names within one slip of the text, or two if it has eight letters or more. */
export function forEachNearSpelling(text: string, visit: (entry: number, slips: number) => void) {
  if (text.length < 4) return;
  const allowed = text.length < 8 ? 1 : 2;
  const wanted = letterBits(text);
  const { key } = gazetteer('names');

  for (let length = text.length - allowed; length <= text.length + allowed; length++) {
    const { entries = [], bits = [] } = namesByLength()[length] ?? {};
    for (let i = 0; i < bits.length; i++) {
      const held = bits[i]!;
      if (!hasAtMostBits(held & ~wanted, allowed) || !hasAtMostBits(wanted & ~held, allowed))
        continue;
      const name = key[entries[i]!]!;
      const edits = distance(text, name);
      const slips = edits === 2 && isOneSwap(text, name) ? 1 : edits;
      if (slips > 0 && slips <= allowed) visit(entries[i]!, slips);
    }
  }
}
