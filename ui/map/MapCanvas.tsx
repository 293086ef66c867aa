import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Aim, Size } from './camera';
import { BaseMap } from './ground/BaseMap';
import { MapController } from './mapController';
import { MapSurface } from './MapSurface';
import { MapActiveContext, MapContext } from './useMap';

interface Props {
  /** Where the camera starts. */
  aim: Aim;
  /** How far down the map the camera's target appears, from 0 to 1. */
  targetShare?: number;
  /** Layers, markers and controls. */
  children: ReactNode;
}

const watchForeground = (listener: () => void) => focusManager.subscribe(listener);

function SizedMap({ aim, width, height, targetShare = 0.5, children }: Props & Size) {
  const isMotionReduced = useReducedMotion();
  const targetY = height * targetShare;
  const [map] = useState(() => new MapController(aim, { width, height, targetY }, isMotionReduced));
  const isForeground = useSyncExternalStore(watchForeground, () => focusManager.isFocused());
  const isFocused = useIsFocused();
  useEffect(() => map.resize({ width, height, targetY }), [map, width, height, targetY]);
  return (
    <MapContext value={map}>
      <MapActiveContext value={isFocused && isForeground}>
        <MapSurface />
        <BaseMap />
        {children}
      </MapActiveContext>
    </MapContext>
  );
}

/** The 3D map. It fills its parent. */
export function MapCanvas(props: Props) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      className="flex-1 overflow-hidden bg-well"
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab measures nothing, and must keep its camera.
        if (layout.width && layout.height) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <SizedMap {...props} {...size} />}
    </View>
  );
}
