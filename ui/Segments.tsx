import { Pressable, View } from 'react-native';
import { haptics } from '../state/haptics';
import { SHADOWS } from '../theme/metrics';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Text } from './Text';

/** Two or three options side by side. */
export function Segments<Value extends string | number>(props: ChoiceProps<Value>) {
  const { label, options, value, onChange, className = '' } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-full border border-divider bg-well ${className}`}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'link' : 'quiet';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => {
              haptics.tick();
              onChange(option.value);
            }}
            className="min-h-11 min-w-11 shrink grow p-[3px] active:opacity-70"
          >
            <View
              style={chosen ? SHADOWS.raised : undefined}
              className={`grow flex-row items-center justify-center gap-1.5 rounded-full px-3 ${chosen ? 'bg-raised' : ''}`}
            >
              {option.icon && <Icon name={option.icon} size={15} tone={tone} filled={chosen} />}
              <Text
                variant="control"
                tone={tone}
                maxFontSizeMultiplier={1.3}
                className="shrink text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
