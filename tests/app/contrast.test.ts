import { expect, test } from 'vitest';
import { PALETTES } from '../../theme/colors';

/** WCAG 2.2's relative luminance. */
function luminance(hex: string) {
  const [r, g, b] = [...Buffer.from(hex.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const TEXT = 'strong ink quiet link caution danger high low temp precip dry observed violet';
const PAIRS = [
  ...TEXT.split(' ').flatMap((text) => ['page', 'card', 'well'].map((ground) => [text, ground])),
  ['on-action', 'action-start'],
  ['on-action', 'action-end'],
  ['link', 'raised'],
  ['link', 'info-wash'],
  ['caution', 'caution-wash'],
  ['danger', 'caution-wash'],
];

test.for(['light', 'dark'])(
  '%s text has a contrast of 4.5 on every ground it is used on',
  (scheme) => {
    const weak = PAIRS.filter((pair) => {
      const [a, b] = pair.map((role) => luminance(PALETTES[scheme][role]) + 0.05);
      return Math.max(a / b, b / a) < 4.5;
    });
    expect(weak).toEqual([]);
  },
);
