import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  compressRecord,
  radialMessages,
  scanPlanMessage,
  volumeHeader,
} from '../../dev/sample/radar/level2Writer';
import { openContainer } from '../../server/formats/level2/container';
import { readMessages } from '../../server/formats/level2/messages';
import { MAX_RECORD_BYTES, readRecord } from '../../server/formats/level2/record';
import { buildSweep } from '../../server/radar/buildSweep';
import { gatherCuts } from '../../server/radar/cuts';
import { siteById } from '../../server/radar/sites';

const site = siteById('KTLX')!;
const TIME = Date.parse('2026-05-20T15:00:00Z');
const header = volumeHeader('KTLX', 7, TIME);

const cutOf = (cut: number, codes: Uint8Array = Uint8Array.of(0, 1, 66, 186)) =>
  radialMessages({
    site,
    cut,
    rays: [{ time: TIME, azimuthDeg: 90.5, elevationDeg: 0.5, status: 1, nyquistMs: 26.5 }],
    moments: [
      {
        name: 'REF',
        gates: codes.length,
        firstGateM: 2125,
        gateM: 250,
        scale: 2,
        offset: 66,
        codes,
      },
    ],
  });

async function cutsIn(...parts: Uint8Array[]) {
  const contents = await Promise.all(openContainer(Buffer.concat(parts)).records.map(readRecord));
  return contents.flatMap(({ runs, fault }) => fault ?? runs.map(({ cut }) => cut));
}
const records = () => Promise.all([1, 2, 3].map((cut) => compressRecord(cutOf(cut))));

test('gates and rays read back as they were written', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 1, maxLength: 1832 }), (codes) => {
      const [run] = readMessages(cutOf(3, codes)).runs;
      expect(run).toMatchObject({
        cut: 3,
        siteId: 'KTLX',
        moments: { REF: { codes, gateM: 250 } },
      });
      expect(run!.rays).toEqual([
        { time: TIME, azimuthDeg: 90.5, elevationDeg: 0.5, status: 1, nyquistMs: 26.5 },
      ]);
    }),
  );
});

test('a planned tilt below the horizon is negative', () => {
  expect(readMessages(scanPlanMessage([-0.2, 0.5])).plannedTiltsDeg[0]).toBeCloseTo(-0.2, 1);
});

test('bzip2 records, plain messages and gzip around either all read alike', async () => {
  for (const body of [await records(), [cutOf(1), cutOf(2), cutOf(3)]]) {
    expect(await cutsIn(header, ...body)).toEqual([1, 2, 3]);
    expect(await cutsIn(gzipSync(Buffer.concat([header, ...body])))).toEqual([1, 2, 3]);
  }
});

test('a corrupt record, a wrong length or a cut-off end costs no other record', async () => {
  const [first, second, third] = (await records()) as [Buffer, Buffer, Buffer];
  expect(await cutsIn(header, first, Buffer.from(second).fill(7, 30, 40), third)).toEqual([
    1,
    'is corrupt',
    3,
  ]);
  expect(await cutsIn(header, first, Buffer.from(second).fill(7, 0, 4), third)).toEqual([1, 2, 3]);
  expect(await cutsIn(header, first, second, third.subarray(0, 50))).toEqual([1, 2, 'is corrupt']);
});

test('a restarted volume is read from its second header', async () => {
  const [first, second] = (await records()) as [Buffer, Buffer];
  expect(await cutsIn(header, first, second, volumeHeader('KTLX', 8, TIME), first)).toEqual([1]);
});

test('a record that inflates past the limit is refused', async () => {
  const bomb = await compressRecord(Buffer.alloc(MAX_RECORD_BYTES + 1));
  expect(await cutsIn(header, bomb)).toEqual(['inflates past 4 MB']);
});

test('a file with more rays than any radar sends is refused', () => {
  const ray = cutOf(1);
  expect(() => readMessages(Buffer.alloc(50_001 * ray.length, ray))).toThrow('over 50000 rays');
});

test('what is not Level II is named so', () => {
  expect(() => openContainer(Buffer.from('<Error>NoSuchKey</Error>'))).toThrow(
    'not NEXRAD Level II',
  );
  expect(() => openContainer(Buffer.alloc(0))).toThrow('not NEXRAD Level II');
});

test('damage to uncompressed messages never stops the rest from becoming sweeps', () => {
  const length = cutOf(1).length;
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(length - 1), fc.nat(255)), { maxLength: 12 }),
      (changes) => {
        const damaged = cutOf(2);
        for (const [at, byte] of changes) damaged[at] = byte;
        const { runs } = readMessages(Buffer.concat([cutOf(40), damaged]));
        const sweeps = gatherCuts(runs, []).map((cut) => buildSweep({ volumeStart: TIME, cut }));
        expect(sweeps.map(({ cut }) => cut)).toContain(40);
      },
    ),
  );
});
