import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export function samplePath(...parts: string[]): string {
  const root = process.env.SAMPLES_DIR;
  if (!root || !existsSync(root)) throw new Error('Set SAMPLES_DIR to the folder of recordings.');
  return resolve(root, ...parts);
}

export const readSample = (...parts: string[]) => readFileSync(samplePath(...parts));

export const readSampleJson = (...parts: string[]) => JSON.parse(readSample(...parts).toString());
