import { expect, test } from 'vitest';
import { arrangeCards } from '../../core/cardOrder';

const CARDS = ['now', 'hourly', 'radar', 'daily'].map((id) => ({ id }));
const shown = (cardOrder, hiddenCards) =>
  arrangeCards(CARDS, { cardOrder, hiddenCards }).flatMap(({ id, hidden }) => (hidden ? [] : id));

test('unknown ids are skipped, and cards never placed come last', () => {
  expect(shown(['daily', 'pollen', 'now'], ['radar'])).toEqual(['daily', 'now', 'hourly']);
});

test('the screen is never left without a card', () => {
  expect(shown([], ['now', 'hourly', 'radar', 'daily'])).toHaveLength(4);
});
