import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../Button';

interface Props {
  /** What is stepped through, such as "day". */
  unit: string;
  onStep(by: number): void;
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

export function Stepper({ unit, onStep, isFirst, isLast, children }: Props) {
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        disabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <View className="flex-1 flex-row items-center justify-center gap-2">{children}</View>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
