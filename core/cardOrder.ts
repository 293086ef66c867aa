import type { Preferences } from './api/preferences';

/** The app's cards in the user's order. Cards that the user has never placed come last. */
export function arrangeCards<Card extends { id: string }>(
  cards: readonly Card[],
  { cardOrder, hiddenCards }: Pick<Preferences, 'cardOrder' | 'hiddenCards'>,
): (Card & { hidden: boolean })[] {
  const rank = ({ id }: Card) =>
    cardOrder.includes(id) ? cardOrder.indexOf(id) : cardOrder.length;
  // Settings from another version of the app could hide every card that this one has.
  const anyShown = cards.some(({ id }) => !hiddenCards.includes(id));
  return [...cards]
    .sort((a, b) => rank(a) - rank(b))
    .map((card) => ({ ...card, hidden: anyShown && hiddenCards.includes(card.id) }));
}
