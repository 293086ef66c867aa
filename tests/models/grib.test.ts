import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readMessages } from '../../server/formats/grib2/messages';
import { GribError } from '../../server/formats/grib2/octets';
import { decodeValues } from '../../server/formats/grib2/values';
import { packCcsds, packComplex, packSimple } from './gribPackers';

const decode = async (bytes) => [...(await decodeValues(readMessages(bytes)[0]))];
const asFloats = (values) => values.map((value) => Math.fround(value ?? NaN));

/** Stretches that are flat, calm or wild, so that every coding option gets used. */
const walk = (width) =>
  fc
    .array(
      fc.tuple(
        fc.constantFrom(0, 0.6, 1, 20, 2 ** (width - 3), 2 ** width),
        fc.array(fc.integer({ min: -1000, max: 1000 }), {
          minLength: 3,
          maxLength: 90,
          size: 'max',
        }),
      ),
      { minLength: 1, maxLength: 6 },
    )
    .map((stretches) => {
      let value = 2 ** (width - 1);
      const move = (by) => (value = Math.max(0, Math.min(2 ** width - 1, value + Math.round(by))));
      return stretches.flatMap(([size, steps]) => steps.map((step) => move((size * step) / 1000)));
    });
const fields = (max) =>
  fc.integer({ min: 1, max }).chain((width) => fc.tuple(fc.constant(width), walk(width)));
const withHoles = (values, every) =>
  values.map((value, i) => (i > 1 && (i * i) % 97 < every ? null : value));

describe('decoding gives back what was packed', () => {
  it('simply, at any width, around a bitmap', () =>
    fc.assert(
      fc.asyncProperty(fields(32), fc.nat(97), async ([width, field], holes) => {
        const values = withHoles(field, holes);
        expect(await decode(packSimple(values, width))).toEqual(asFloats(values));
      }),
    ));

  it('in groups, at each order of differencing, with missing values', () =>
    fc.assert(
      fc.asyncProperty(
        fields(27),
        fc.nat(97),
        fc.nat(2),
        fc.nat(20),
        fc.boolean(),
        async ([, field], holes, order, size, startsMissing) => {
          const values = [...(startsMissing ? [null] : []), ...withHoles(field, holes)];
          expect(await decode(packComplex(values, order, size + 1))).toEqual(asFloats(values));
        },
      ),
      { numRuns: 300 },
    ));

  it('with CCSDS, at any width and block size', () =>
    fc.assert(
      fc.asyncProperty(
        fields(28),
        fc.constantFrom(8, 16, 32),
        fc.nat(30),
        async ([width, values], block, blocks) => {
          expect(await decode(packCcsds(values, width, block, blocks + 1))).toEqual(
            asFloats(values),
          );
        },
      ),
      { numRuns: 200 },
    ));
});

describe('a bad file', () => {
  const ramp = Array.from({ length: 200 }, (_, i) => (i * 37) % 500);
  const files = [packSimple(ramp, 9), packComplex(ramp, 2, 16), packCcsds(ramp, 9, 32, 4)];
  const changed = (at, value) => Object.assign(Buffer.from(files[0]), { [at]: value });
  const [GRID, PRODUCT, PACKING] = [37, 72, 106];

  it.each([
    [Buffer.alloc(0), 'it is empty'],
    [Buffer.from('<!DOCTYPE html><title>Busy</title>'), 'HTML'],
    [files[0].subarray(0, 300), `cut short: 300 of ${files[0].length} bytes`],
    [changed(7, 1), 'edition 1'],
    [changed(files[0].length - 1, 0), '7777'],
    [changed(GRID + 13, 20), 'grid template 3.20'],
    [changed(PRODUCT + 8, 31), 'product template 4.31'],
    [changed(PACKING + 10, 41), 'packing template 5.41'],
    [changed(PACKING + 19, 16), 'ends before its last value'],
  ])('names its fault (%#)', (bytes, cause) => expect(decode(bytes)).rejects.toThrow(cause));

  it('fails in no other way, whichever bytes change', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...files),
        fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 3 }),
        async (file, edits) => {
          const bytes = Buffer.from(file);
          for (const [at, value] of edits) bytes[at % bytes.length] = value;
          await decode(bytes).then(
            (values) => expect(values.length).toBeLessThanOrEqual(200),
            (error) => expect(error).toBeInstanceOf(GribError),
          );
        },
      ),
      { numRuns: 2000 },
    ));
});
