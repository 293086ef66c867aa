import { Pressable, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { PALETTES } from '../../theme/colors';

const BOTTOM = Math.max(1, (initialWindowMetrics?.insets.bottom ?? 0) - 16);

/** Says on every screen that the weather is not live. It fits in the gap below the tab bar. */
export function WeatherLabel({ label, onLongPress }: { label: string; onLongPress(): void }) {
  return (
    <View
      pointerEvents="box-none"
      style={{ position: 'absolute', left: 0, right: 0, bottom: BOTTOM, alignItems: 'center' }}
    >
      <Pressable
        onLongPress={onLongPress}
        style={{ borderRadius: 7, paddingHorizontal: 8, backgroundColor: PALETTES.dark.caution }}
      >
        <Text
          allowFontScaling={false}
          style={{ fontSize: 11, lineHeight: 14, fontWeight: '600', color: PALETTES.dark.page }}
        >
          {label}
        </Text>
      </Pressable>
    </View>
  );
}
