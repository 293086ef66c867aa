import { expect, test } from 'vitest';
import { warmthColor } from '../../ui/forecast/warmth';

const redOverBlue = (celsius) => {
  const [red, , blue] = warmthColor(celsius).match(/\d+/g).map(Number);
  return red - blue;
};

test('a freezing high is never drawn warm, nor a hot low cold', () => {
  for (const celsius of [-60, -12, 0]) expect(redOverBlue(celsius)).toBeLessThan(0);
  for (const celsius of [20, 31, 55]) expect(redOverBlue(celsius)).toBeGreaterThan(0);
});
