import { move, transferableSymbol, valueSymbol } from 'piscina';
import type { Level2Record } from '../formats/level2/container';
import type { RayRun } from '../formats/level2/messages';
import { readRecord, type RecordContent } from '../formats/level2/record';
import { threadTask } from '../platform/threads';

export const buffersOf = (runs: readonly RayRun[]): ArrayBuffer[] =>
  runs.flatMap(({ moments }) =>
    Object.values(moments).map(({ codes }) => codes.buffer as ArrayBuffer),
  );

/** Hands the gates over to the caller's thread, where a plain result would be copied. */
export async function readAndHandOver(record: Level2Record): Promise<RecordContent> {
  const content = await readRecord(record);
  const parcel = { [transferableSymbol]: buffersOf(content.runs), [valueSymbol]: content };
  return move(parcel) as unknown as RecordContent;
}

export const readRecordTask = threadTask(__filename, readAndHandOver);
