import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface PointProps {
  icon: IconName;
  title: string;
  children: string;
}

/** One reason or promise: an icon beside a title and its explanation. */
export function Point({ icon, title, children }: PointProps) {
  return (
    <View className="flex-row gap-3.5">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-info-wash">
        <Icon name={icon} tone="link" />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text tone="quiet">{children}</Text>
      </View>
    </View>
  );
}
