import { readFileSync } from 'node:fs';
import { InvalidArgumentError } from 'commander';
import { codeOf, messageOf } from './errors';

const READ_FAILURES: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission denied',
};

export function readInputFile(path: string): Buffer {
  try {
    return readFileSync(path);
  } catch (cause) {
    const reason = READ_FAILURES[codeOf(cause) ?? ''] ?? messageOf(cause);
    throw new Error(`Cannot read ${path}: ${reason}.`, { cause });
  }
}

/** A parser for a numeric option or argument. */
export const numberBetween = (min: number, max: number) => (text: string) => {
  const value = text.trim() ? Number(text) : NaN;
  if (value >= min && value <= max) return value;
  throw new InvalidArgumentError(`Give a number from ${min} to ${max}.`);
};

export const wholeNumberBetween = (min: number, max: number) => (text: string) => {
  const value = numberBetween(min, max)(text);
  if (Number.isInteger(value)) return value;
  throw new InvalidArgumentError('Give a whole number.');
};
