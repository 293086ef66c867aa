import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../state/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  caution: { wash: 'bg-caution-wash', tone: 'caution', icon: 'alert-circle' },
  danger: { wash: 'bg-caution-wash', tone: 'danger', icon: 'warning' },
  info: { wash: 'bg-info-wash', tone: 'link', icon: 'information-circle' },
} as const;

interface Props {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  title?: string;
  action?: { label: string; onPress(): void };
  className?: string;
  /** The sentence. */
  children: ReactNode;
}

export function Notice({ kind = 'caution', icon, title, action, className = '', children }: Props) {
  const { colors } = useTheme();
  const { wash, tone, icon: usualIcon } = KINDS[kind];
  return (
    <View
      role={kind === 'danger' ? 'alert' : 'status'}
      className={`flex-row gap-2.5 rounded-panel border px-3.5 py-3 ${wash} ${className}`}
      style={{ borderColor: `${colors[tone]}38` }}
    >
      <Icon name={icon ?? usualIcon} size={18} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="control" tone={tone} className="font-bold leading-5">
            {title}
          </Text>
        ) : null}
        <Text variant="control" tone={tone} className="font-normal leading-5">
          {children}
        </Text>
        {action && <Button kind="link" {...action} className="-mb-2.5 -ml-1 -mt-1.5 self-start" />}
      </View>
    </View>
  );
}
