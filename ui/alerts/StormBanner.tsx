import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  adviceFor,
  arrivalOf,
  hailSizeOf,
  SEVERITY_WORDS,
  titleOf,
  whereaboutsOf,
} from '../../core/alerts/wording';
import type { StormAlert } from '../../core/api/alerts';
import { ALERT_CHECK_PERIOD } from '../../state/alerts/alerts';
import { useFormat } from '../../state/preferences';
import { useTheme } from '../../state/theme';
import { useNow } from '../../state/useNow';
import { NIGHT, PALETTES } from '../../theme/colors';
import { SHADOWS } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { BearingDial } from './BearingDial';
import { openOnMap } from './openOnMap';
import { SEVERITY_TONES } from './severity';

const ON_NIGHT = PALETTES.dark;
const LEAST_WIDTH_FOR_DIAL = 350;

export function StormBanner({ alert }: { alert: StormAlert }) {
  const { units } = useFormat();
  const { scheme } = useTheme();
  const now = useNow(ALERT_CHECK_PERIOD);
  const { width, fontScale } = useWindowDimensions();
  const accent = alert.severity === 'low' ? NIGHT.accent : ON_NIGHT[SEVERITY_TONES[alert.severity]];
  return (
    <Pressable
      role="button"
      accessibilityHint="Shows the storm on the map"
      onPress={() => openOnMap(alert)}
      className="gap-2.5 overflow-hidden rounded-card border p-5 active:opacity-80"
      style={[SHADOWS.card, { borderColor: scheme === 'dark' ? `${accent}80` : NIGHT.gradient[0] }]}
    >
      <LinearGradient
        colors={NIGHT.gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row items-center gap-2">
        <Icon name={alert.type} size={18} color={NIGHT.accent} filled />
        <Text variant="overline" className="flex-1" style={{ color: NIGHT.accent }}>
          Storm alert
        </Text>
        <Text variant="control" style={{ color: accent }}>
          {SEVERITY_WORDS[alert.severity]}
        </Text>
        <Icon name="chevron-forward" size={15} color={ON_NIGHT.quiet} />
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="banner" style={{ color: ON_NIGHT.strong }}>
            {titleOf(alert)}
          </Text>
          <Text variant="label" style={{ color: ON_NIGHT.strong }}>
            {whereaboutsOf(alert, units)}
          </Text>
          <Text variant="label" style={{ color: accent }}>
            {arrivalOf(alert, now)}
          </Text>
        </View>
        {width / fontScale >= LEAST_WIDTH_FOR_DIAL && <BearingDial alert={alert} color={accent} />}
      </View>
      <Text style={{ color: ON_NIGHT.ink }}>
        {[hailSizeOf(alert, units), adviceFor(alert)].filter(Boolean).join('. ')}
      </Text>
    </Pressable>
  );
}
