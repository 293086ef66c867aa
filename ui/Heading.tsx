import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface HeadingProps {
  title: string;
  subtitle?: string;
  /** A link or button at the right. */
  action?: ReactNode;
}

/** The title row of a screen, page or sheet. */
export function Heading(props: HeadingProps & { leading?: ReactNode }) {
  return (
    <View className="flex-row items-center gap-3">
      {props.leading}
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {props.title}
        </Text>
        {props.subtitle ? <Text variant="note">{props.subtitle}</Text> : null}
      </View>
      {props.action}
    </View>
  );
}
