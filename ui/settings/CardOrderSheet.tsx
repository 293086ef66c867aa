import { Pressable } from 'react-native';
import { arrangeCards } from '../../core/cardOrder';
import { haptics } from '../../state/haptics';
import { usePreferences, useUpdatePreferences } from '../../state/preferences';
import { showError } from '../../state/toast';
import { Button } from '../Button';
import { HOME_CARDS } from '../forecast/homeCards';
import { CheckMark } from '../Group';
import { Icon } from '../Icon';
import { goBack } from '../navigation';
import { ReorderList } from '../ReorderList';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

export function CardOrderSheet() {
  const preferences = usePreferences();
  const update = useUpdatePreferences();
  const cards = arrangeCards(HOME_CARDS, preferences);

  function toggle({ id, hidden }: { id: string; hidden: boolean }) {
    if (!hidden && cards.filter((card) => !card.hidden).length === 1) {
      return showError('One card has to stay on.');
    }
    const others = preferences.hiddenCards.filter((other) => other !== id);
    haptics.tick();
    update({ hiddenCards: hidden ? others : [...others, id] });
  }

  return (
    <Sheet
      title="Home cards"
      subtitle="Drag them into order, and tick those you want."
      action={<Button kind="link" small={false} label="Done" onPress={goBack} />}
    >
      <ReorderList
        onReorder={(cardOrder) => update({ cardOrder })}
        items={cards.map((card) => ({
          id: card.id,
          name: card.label,
          content: (
            <>
              <Icon name={card.icon} tone={card.hidden ? 'outline' : 'link'} />
              <Text
                variant="label"
                numberOfLines={1}
                className={`flex-1 ${card.hidden ? 'font-normal text-quiet' : ''}`}
              >
                {card.label}
              </Text>
            </>
          ),
          controls: (
            <Pressable
              role="checkbox"
              aria-label={`Show ${card.label}`}
              aria-checked={!card.hidden}
              onPress={() => toggle(card)}
              className="h-11 w-11 items-center justify-center active:opacity-60"
            >
              <CheckMark checked={!card.hidden} />
            </Pressable>
          ),
        }))}
      />
    </Sheet>
  );
}
