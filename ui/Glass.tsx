import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from '../state/theme';

function useGlassAllowed(): boolean {
  const [allowed, setAllowed] = useState(false);
  useEffect(() => {
    if (!isLiquidGlassAvailable() || !isGlassEffectAPIAvailable()) return;
    const follow = (reduced: boolean) => setAllowed(!reduced);
    void AccessibilityInfo.isReduceTransparencyEnabled().then(follow);
    const listener = AccessibilityInfo.addEventListener('reduceTransparencyChanged', follow);
    return () => listener.remove();
  }, []);
  return allowed;
}

/** Fills its parent with the system's glass, or with a nearly opaque tint where there is none. */
export function Glass({ radius = 0 }: { radius?: number }) {
  const { scheme } = useTheme();
  const style = [StyleSheet.absoluteFill, { borderRadius: radius }];
  return useGlassAllowed() ? (
    <GlassView colorScheme={scheme} style={style} />
  ) : (
    <View className="bg-glass web:backdrop-blur-md" style={style} />
  );
}
