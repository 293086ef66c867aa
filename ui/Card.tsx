import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { SHADOWS } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Card({ className = '', style, ...rest }: ViewProps) {
  return <View className={`surface ${className}`} style={[SHADOWS.card, style]} {...rest} />;
}

interface CardTitleProps {
  title: string;
  icon?: IconName;
  link?: { label: string; onPress(): void };
  /** Shown at the right, such as a badge. */
  children?: ReactNode;
}

export function CardTitle({ title, icon, link, children }: CardTitleProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="max-w-full grow flex-row items-center gap-2">
        {icon && <Icon name={icon} size={16} />}
        <Text role="heading" variant="overline" className="shrink grow">
          {title}
        </Text>
      </View>
      {children}
      {link && (
        <Pressable
          role="button"
          onPress={() => link.onPress()}
          className="-my-3.5 min-h-11 flex-row items-center gap-0.5 active:opacity-60"
        >
          <Text variant="control" tone="link">
            {link.label}
          </Text>
          <Icon name="chevron-forward" size={15} tone="link" />
        </Pressable>
      )}
    </View>
  );
}

export function Divider({ upright, className = '' }: { upright?: boolean; className?: string }) {
  return <View className={`bg-divider ${upright ? 'w-px self-stretch' : 'h-px'} ${className}`} />;
}

/** The fainter line between the rows of a list. */
export function RowLine() {
  return <View className="h-px bg-line" />;
}
