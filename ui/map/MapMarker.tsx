import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { toWorld } from '../../core/mercator';
import type { MapPoint } from './mapController';
import { MarkerRoom, usePin } from './pins';
import { useMap, useMapState } from './useMap';
import { project } from './view';

/** Android passes no touch to a child outside its parent, so the frame is larger than any marker. */
const FRAME = 260;
const OFF_SCREEN = { x: -1e4, y: -1e4 };

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: -FRAME / 2,
    top: -FRAME / 2,
    width: FRAME,
    height: FRAME,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/** A point's own height, or else that of the ground under it. */
export function useHeightKm(at: MapPoint): number {
  const map = useMap();
  return useMapState(() => at.heightKm ?? (map.groundHeightM(at) ?? 0) / 1000);
}

/** Keeps its child centred on a point of the map, with no React render as the camera moves. */
export function MapMarker({ at, children }: { at: MapPoint; children: ReactNode }) {
  const { sharedView } = useMap();
  const { x, y } = toWorld(at);
  const heightKm = useHeightKm(at);
  const room = use(MarkerRoom);
  usePin(at, room);
  const isHidden = useMapState(({ isWalledOff }) => room && isWalledOff?.(at));
  const placement = useAnimatedStyle(() => {
    const point = project(sharedView.get(), { x, y }, heightKm) ?? OFF_SCREEN;
    return { transform: [{ translateX: point.x }, { translateY: point.y }] };
  });
  if (isHidden) return null;
  return (
    <Animated.View pointerEvents="box-none" style={[styles.frame, placement]}>
      {children}
    </Animated.View>
  );
}
