import { useLayoutEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { haptics } from '../state/haptics';
import { MOTION } from '../theme/metrics';
import { Card } from './Card';
import { Icon } from './Icon';

const ROW_HEIGHT = 62;
const HOLD_MS = 220;

export interface ReorderItem {
  id: string;
  /** Names the row's grip for a screen reader. */
  name: string;
  /** Holding this drags the row too. */
  content: ReactNode;
  controls?: ReactNode;
}

function moved(ids: string[], id: string, to: number): string[] {
  'worklet';
  const rest = ids.filter((other) => other !== id);
  rest.splice(Math.max(0, to), 0, id);
  return rest;
}

interface RowProps {
  item: ReorderItem;
  height: number;
  /** The order on screen, which runs ahead of the saved one during a drag. */
  order: SharedValue<string[]>;
  onDrop(ids: string[]): void;
}

function DraggableRow({ item: { id, name, content, controls }, height, order, onDrop }: RowProps) {
  const startTop = useSharedValue(0);
  const heldTop = useSharedValue<number | null>(null);
  const position = useAnimatedStyle(() => {
    const held = heldTop.get();
    const top = held ?? withSpring(order.get().indexOf(id) * height, MOTION.spring);
    return { zIndex: held === null ? 0 : 1, transform: [{ translateY: top }] };
  });

  const drag = () =>
    Gesture.Pan()
      .onStart(() => {
        startTop.set(order.get().indexOf(id) * height);
        scheduleOnRN(haptics.tick);
      })
      .onUpdate(({ translationY }) => {
        const ids = order.get();
        const top = Math.min(Math.max(0, startTop.get() + translationY), (ids.length - 1) * height);
        const slot = Math.round(top / height);
        heldTop.set(top);
        if (ids[slot] !== id) order.set(moved(ids, id, slot));
      })
      .onEnd(() => {
        heldTop.set(null);
        scheduleOnRN(onDrop, order.get());
      });

  return (
    <Animated.View style={[{ position: 'absolute', left: 0, right: 0, height }, position]}>
      <View className="flex-1 flex-row border-b border-line bg-card pr-2">
        <GestureDetector gesture={drag().minDistance(2)}>
          <View
            accessible
            role="button"
            collapsable={false}
            aria-label={`Move ${name}`}
            accessibilityActions={[
              { name: 'up', label: 'Move up' },
              { name: 'down', label: 'Move down' },
            ]}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              onDrop(
                moved(order.get(), id, order.get().indexOf(id) + (actionName === 'up' ? -1 : 1)),
              )
            }
            className="w-[52px] items-center justify-center"
          >
            <Icon name="reorder-three" size={24} tone="outline" />
          </View>
        </GestureDetector>
        <GestureDetector gesture={drag().activateAfterLongPress(HOLD_MS)} touchAction="pan-y">
          <View collapsable={false} className="flex-1 flex-row items-center gap-3">
            {content}
          </View>
        </GestureDetector>
        <View className="flex-row items-center">{controls}</View>
      </View>
    </Animated.View>
  );
}

interface Props {
  items: ReorderItem[];
  onReorder(ids: string[]): void;
}

/** A card of rows that the user drags into order. */
export function ReorderList({ items, onReorder }: Props) {
  const height = ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale * 0.75);
  const order = useSharedValue(items.map(({ id }) => id));
  const savedOrder = items.map(({ id }) => id).join();
  useLayoutEffect(() => order.set(savedOrder.split(',')), [order, savedOrder]);

  function drop(ids: string[]) {
    haptics.drop();
    if (ids.join() !== savedOrder) onReorder(ids);
  }

  return (
    <Card className="p-0">
      <View className="overflow-hidden rounded-card" style={{ height: items.length * height - 1 }}>
        {items.map((item) => (
          <DraggableRow key={item.id} item={item} height={height} order={order} onDrop={drop} />
        ))}
      </View>
    </Card>
  );
}
