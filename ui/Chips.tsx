import { useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { haptics } from '../state/haptics';
import { GUTTER } from '../theme/metrics';
import { ActionFill } from './ActionFill';
import type { ChoiceProps } from './choice';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** How much of the chips before the chosen one stays in view. */
const LEAD_IN = 96;

interface ChipProps extends Pick<PressableProps, 'onLayout'> {
  label: string;
  icon?: IconName;
  /** Left out, the chip is a plain button. */
  chosen?: boolean;
  mono?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, chosen, mono, onPress, onLayout }: ChipProps) {
  const tone = chosen ? 'on-action' : 'ink';
  return (
    <Pressable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      onLayout={onLayout}
      onPress={() => {
        haptics.tick();
        onPress();
      }}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={`min-w-11 flex-row items-center justify-center gap-1.5 overflow-hidden rounded-full ${chosen ? 'px-[15px] py-[9px]' : 'border border-divider bg-well px-3.5 py-2'}`}
      >
        {chosen && <ActionFill />}
        {icon && <Icon name={icon} size={15} tone={tone} filled={chosen} />}
        <Text variant="control" tone={tone} className={mono ? 'font-mono' : ''}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Scrolls sideways, out to the edges of the card or page that holds it. */
export function ChipRow({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={{ marginHorizontal: -GUTTER, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, gap: 8 }}
    >
      {children}
    </ScrollView>
  );
}

export function Chips<Value extends string | number>(props: ChoiceProps<Value>) {
  const { label, options, value, onChange, className } = props;
  const row = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Partial<Record<Value, number>>>({});
  const start = starts[value];
  useEffect(() => {
    if (start !== undefined) row.current?.scrollTo({ x: Math.max(0, start - LEAD_IN) });
  }, [start]);

  return (
    <View role="radiogroup" aria-label={label} className={className}>
      <ChipRow ref={row}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setStarts((known) => ({ ...known, [option.value]: layout.x }))
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}
