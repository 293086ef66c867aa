import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

interface Props extends PressableProps {
  /** The figure as a sentence, for a screen reader. */
  label: string;
  /** Lays out the figure's parts. `className` is the button's. */
  figureClassName?: string;
  children: ReactNode;
}

/** A button whose face is a chart, or numbers on a bar, which make no sense read one by one. */
export function FigureButton({ label, figureClassName, children, ...button }: Props) {
  return (
    <Pressable role="button" {...button}>
      <View role="img" aria-label={label} collapsable={false} className={figureClassName}>
        {children}
      </View>
    </Pressable>
  );
}
