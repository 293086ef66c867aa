import { View } from 'react-native';
import { useTheme } from '../state/theme';
import type { ColorRole } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: ColorRole;
  icon?: IconName;
}

export function Badge({ label, tone = 'link', icon }: Props) {
  const { colors } = useTheme();
  return (
    <View
      className="flex-row items-center gap-1 rounded-full border bg-well px-2.5 py-0.5"
      style={{ borderColor: `${colors[tone]}66` }}
    >
      {icon && <Icon name={icon} size={13} tone={tone} filled />}
      <Text variant="unit" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
