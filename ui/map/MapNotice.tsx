import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../state/theme';
import { SHADOWS } from '../../theme/metrics';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Fill } from './slots';

export interface MapNoticeProps {
  title: string;
  detail?: string;
  kind?: 'info' | 'caution' | 'loading';
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function NoticePill({ title, detail, kind = 'info', icon, action }: MapNoticeProps) {
  const { colors } = useTheme();
  const isCaution = kind === 'caution';
  return (
    <View
      role="status"
      className={`max-w-full flex-row gap-2 rounded-map px-3 py-2 ${isCaution ? 'bg-caution-wash' : 'bg-floating'}`}
      style={SHADOWS.floating}
    >
      {kind === 'loading' ? (
        <ActivityIndicator aria-hidden size={18} color={colors.control} />
      ) : (
        <Icon
          name={icon ?? (isCaution ? 'alert-circle' : 'information-circle')}
          size={17}
          tone={isCaution ? 'caution' : 'link'}
        />
      )}
      <View className="shrink">
        <Text variant="control" tone={isCaution ? 'caution' : 'strong'}>
          {title}
        </Text>
        {detail ? <Text variant="note">{detail}</Text> : null}
        {action && <Button kind="link" {...action} className="-my-2 -ml-1 self-start" />}
      </View>
    </View>
  );
}

/** A line at the top of the map: loading, a failure, old data, no coverage. */
export const MapNotice = (props: MapNoticeProps) => (
  <Fill name="notice" order={props.kind === 'caution' ? 0 : 1}>
    <NoticePill {...props} />
  </Fill>
);
