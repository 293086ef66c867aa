import { Pressable, View } from 'react-native';
import {
  arrivalOf,
  hailSizeOf,
  SEVERITY_WORDS,
  titleOf,
  whereaboutsOf,
} from '../../core/alerts/wording';
import type { StormAlert } from '../../core/api/alerts';
import { ALERT_CHECK_PERIOD, useDismissAlert } from '../../state/alerts/alerts';
import { useFormat } from '../../state/preferences';
import { useNow } from '../../state/useNow';
import { Badge } from '../Badge';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { openOnMap } from './openOnMap';
import { SEVERITY_TONES } from './severity';

export function AlertRow({ alert }: { alert: StormAlert }) {
  const { units, times } = useFormat();
  const now = useNow(ALERT_CHECK_PERIOD);
  const dismiss = useDismissAlert();
  const isActive = alert.state === 'active';
  const tone = isActive ? SEVERITY_TONES[alert.severity] : 'quiet';
  const size = hailSizeOf(alert, units);
  const ending = alert.state === 'expired' ? 'Expired' : 'Dismissed';
  return (
    <View className="justify-center">
      <Pressable
        role="button"
        accessibilityHint="Shows the storm on the map"
        onPress={() => openOnMap(alert)}
        className={`flex-row gap-3 py-3.5 pl-4 active:bg-line ${isActive ? 'pr-12' : 'pr-4'}`}
      >
        <Icon name={alert.type} size={24} tone={tone} filled={isActive} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="label">{titleOf(alert)}</Text>
            <Badge label={SEVERITY_WORDS[alert.severity]} tone={tone} />
          </View>
          <Text>{whereaboutsOf(alert, units)}</Text>
          {isActive && <Text variant="control">{arrivalOf(alert, now)}</Text>}
          {size && <Text variant="note">{size}</Text>}
          <Text variant="note">
            {isActive
              ? `On radar at ${times.clock(alert.lastSeenAt)}`
              : `${ending} · last seen ${times.dateClock(alert.lastSeenAt)}`}
          </Text>
        </View>
      </Pressable>
      {isActive && (
        <IconButton
          kind="plain"
          icon="close"
          tone="quiet"
          label={`Dismiss ${titleOf(alert).toLowerCase()}`}
          onPress={() => dismiss(alert)}
          className="absolute right-1 top-1"
        />
      )}
    </View>
  );
}
