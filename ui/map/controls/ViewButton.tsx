import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../state/theme';
import { SHADOWS } from '../../../theme/metrics';
import { Text } from '../../Text';
import { useMap, useMapState } from '../useMap';

export const TILTED_PITCH_DEG = 62;

/** Goes back to north-up 2D, or from there into 3D. Its rim points north. */
export function ViewButton() {
  const map = useMap();
  const { sharedView } = map;
  const { colors } = useTheme();
  const isFlat = useMapState(({ view: { camera } }) => !camera.pitchDeg && !camera.bearingDeg);
  const needle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-sharedView.get().camera.bearingDeg}deg` }],
  }));
  const tilt = () =>
    map.flyTo({ pitchDeg: TILTED_PITCH_DEG, spanKm: Math.min(map.view.spanKm, 600) });
  return (
    <Pressable
      role="button"
      aria-label={isFlat ? 'Tilt into 3D' : 'North-up 2D'}
      onPress={isFlat ? tilt : () => map.flyTo({ pitchDeg: 0, bearingDeg: 0 })}
      className="h-11 w-11 items-center justify-center rounded-full bg-floating active:opacity-60"
      style={SHADOWS.floating}
    >
      <Animated.View style={[StyleSheet.absoluteFill, needle]}>
        <Svg aria-hidden width={44} height={44}>
          <Path d="M22 2.5l4 7h-8z" fill={colors.danger} />
        </Svg>
      </Animated.View>
      <Text variant="control" tone="strong" className="font-bold" maxFontSizeMultiplier={1}>
        {isFlat ? '3D' : '2D'}
      </Text>
    </Pressable>
  );
}
