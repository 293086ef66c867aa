import { gribParts, section } from '../../dev/sample/models/gribWriter';

const bits = (value, width) => (width ? value.toString(2).padStart(width, '0') : '');
const toByte = (text) => text.padEnd(Math.ceil(text.length / 8) * 8, '0');
const unary = (value) => `${'0'.repeat(value)}1`;
const widthOf = (value) => (value ? value.toString(2).length : 0);
const bytesOf = (text) =>
  Buffer.from((toByte(text).match(/.{8}/g) ?? []).map((byte) => parseInt(byte, 2)));
const chunks = (list, size) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, i) =>
    list.slice(i * size, (i + 1) * size),
  );

function withPayload(number, header, payload, entries = []) {
  const bytes = section(number, header + payload.length, entries);
  payload.copy(bytes, header);
  return bytes;
}

function message(count, template, entries, data, present?) {
  const sections = [
    section(5, 49, [[6, 4, count], [10, 2, template], ...entries]),
    present
      ? withPayload(6, 6, bytesOf(present.map(Number).join('')))
      : section(6, 6, [[6, 1, 255]]),
    withPayload(7, 5, bytesOf(data)),
  ];
  const field = {
    parameter: '0/0/0',
    runTime: 0,
    step: 0,
    grid: { kind: 'unstructured', uuid: '00' },
  };
  return Buffer.concat(gribParts(field, { count: present?.length ?? count, sections }));
}

/** Nulls go into a bitmap. */
export function packSimple(values, width) {
  const present = values.filter((value) => value !== null);
  const data = present.map((value) => bits(value, width)).join('');
  return message(
    present.length,
    0,
    [[20, 1, width]],
    data,
    values.map((value) => value !== null),
  );
}

/** Nulls become missing codes inside the groups. */
export function packComplex(values, order, groupSize) {
  const real = values.filter((value) => value !== null);
  const differences = real.map((value, i) =>
    i < order ? null : [value, value - real[i - 1], value - 2 * real[i - 1] + real[i - 2]][order],
  );
  const least = order ? Math.min(0, ...differences) : 0;
  const stored = differences.map((difference) => (difference === null ? 0 : difference - least));
  const groups = chunks(
    values.map((value) => (value === null ? null : stored.shift())),
    groupSize,
  ).map((group) => {
    const known = group.filter((value) => value !== null);
    if (!known.length) return { reference: 2 ** 30 - 1, width: 0, text: '' };
    const reference = Math.min(...known);
    const width = group.every((value) => value === reference)
      ? 0
      : widthOf(Math.max(...known) - reference + 1);
    const codes = group.map((value) => (value === null ? 2 ** width - 1 : value - reference));
    return { reference, width, text: codes.map((code) => bits(code, width)).join('') };
  });
  const start = order ? [...real.slice(0, order), least ? 2 ** 31 - least : 0] : [];
  const data = [
    start.map((value) => bits(value, 32)),
    groups.map(({ reference }) => bits(reference, 30)),
    groups.map(({ width }) => bits(width, 5)),
    groups.map(({ text }) => text),
  ].map((list) => toByte(list.join('')));
  const entries = [
    [20, 1, 30],
    [23, 1, 1],
    [32, 4, groups.length],
    [37, 1, 5],
    [38, 4, groupSize],
    [43, 4, values.length % groupSize || groupSize],
    [48, 1, order],
    [49, 1, 4],
  ];
  return message(values.length, order ? 3 : 2, entries, data.join(''));
}

function fold(value, before, highest) {
  const [step, room] = [value - before, Math.min(before, highest - before)];
  if (Math.abs(step) > room) return room + Math.abs(step);
  return step < 0 ? -2 * step - 1 : 2 * step;
}

/** Each block in the shortest of the standard's options, as a real encoder chooses. */
export function packCcsds(values, width, blockSize, blocksPerInterval) {
  const idWidth = width > 16 ? 5 : width > 8 ? 4 : 3;
  let data = '';
  for (const interval of chunks(values, blockSize * blocksPerInterval)) {
    while (interval.length % blockSize) interval.push(interval.at(-1));
    const blocks = chunks(
      interval.map((value, i) => (i ? fold(value, interval[i - 1], 2 ** width - 1) : 0)),
      blockSize,
    );
    for (let b = 0; b < blocks.length; b++) {
      const reference = b ? '' : bits(interval[0], width);
      const codes = blocks[b].slice(b ? 0 : 1);
      let zeros = 0;
      while (blocks[b + zeros]?.every((code) => code === 0)) zeros++;
      if (zeros) {
        b += zeros - 1;
        const code = zeros < 5 ? zeros - 1 : b === blocks.length - 1 ? 4 : zeros;
        data += bits(0, idWidth + 1) + reference + unary(code);
        continue;
      }
      const options = [
        '1'.repeat(idWidth) + reference + codes.map((code) => bits(code, width)).join(''),
      ];
      const largest = Math.max(...codes);
      for (let k = Math.max(0, widthOf(largest) - 7); k < Math.min(width, 2 ** idWidth - 2); k++) {
        const parts = [
          ...codes.map((code) => unary(code >> k)),
          ...codes.map((code) => bits(code % 2 ** k, k)),
        ];
        options.push(bits(k + 1, idWidth) + reference + parts.join(''));
      }
      if (largest < 4) {
        const pairs = chunks(blocks[b], 2).map(([x, y]) => unary(((x + y) * (x + y + 1)) / 2 + y));
        options.push(bits(1, idWidth + 1) + reference + pairs.join(''));
      }
      data += options.sort((x, y) => x.length - y.length)[0];
    }
  }
  return message(
    values.length,
    42,
    [
      [20, 1, width],
      [22, 1, 14],
      [23, 1, blockSize],
      [24, 2, blocksPerInterval],
    ],
    data,
  );
}
