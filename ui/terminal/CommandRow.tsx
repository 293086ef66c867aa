import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Command } from '../../state/terminal/entries';
import { Text } from '../Text';
import { CommandText } from './CommandText';

interface Props {
  command: Command;
  title?: string;
  note?: string;
  onPress(): void;
  /** A control at the right. */
  children?: ReactNode;
}

/** A command in a list: an example, an earlier entry or a preset. */
export function CommandRow({ command: { text, mode }, title, note, onPress, children }: Props) {
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-[54px] flex-1 justify-center gap-0.5 px-4 py-3 active:bg-line"
      >
        {title ? <Text variant="label">{title}</Text> : null}
        {mode === 'dsl' ? (
          <CommandText text={text} numberOfLines={3} />
        ) : (
          <Text numberOfLines={3}>{text}</Text>
        )}
        {note ? <Text variant="note">{note}</Text> : null}
      </Pressable>
      {children}
    </View>
  );
}
