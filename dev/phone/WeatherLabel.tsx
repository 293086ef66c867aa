import { Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { PALETTES } from '../../theme/colors';

/** Says on every screen that the weather is not live. It fits in the gap below the tab bar. */
export function WeatherLabel({ label }: { label: string }) {
  return (
    <View
      style={{
        position: 'absolute',
        alignSelf: 'center',
        bottom: Math.max(1, (initialWindowMetrics?.insets.bottom ?? 0) - 16),
        pointerEvents: 'none',
        borderRadius: 7,
        paddingHorizontal: 8,
        backgroundColor: PALETTES.dark.caution,
      }}
    >
      <Text
        allowFontScaling={false}
        style={{ fontSize: 11, lineHeight: 14, fontWeight: '600', color: PALETTES.dark.page }}
      >
        {label}
      </Text>
    </View>
  );
}
