import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { toWorld } from '../../../core/mercator';
import { useFormat } from '../../../state/preferences';
import { SHADOWS } from '../../../theme/metrics';
import { useFrameInsets } from '../../frameInsets';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import type { MapPoint } from '../mapController';
import { MapMarker, useHeightKm } from '../MapMarker';
import { Reading } from '../Reading';
import { Slot } from '../slots';
import { useMap, useTappedPoint } from '../useMap';
import { project } from '../view';

const WIDTH = 212;
const GAP = 14;

const positionText = ({ lat, lon }: MapPoint) =>
  `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(2)}° ${lon < 0 ? 'W' : 'E'}`;

function Bubble({ at }: { at: MapPoint }) {
  const map = useMap();
  const { sharedView } = map;
  const { units } = useFormat();
  const { top } = useFrameInsets();
  const [height, setHeight] = useState(0);
  const { x, y } = toWorld(at);
  const heightKm = useHeightKm(at);

  const placement = useAnimatedStyle(() => {
    const view = sharedView.get();
    const point = project(view, { x, y }, heightKm);
    if (!point || point.x < 0 || point.x > view.width) {
      return { transform: [{ translateX: -2 * WIDTH }, { translateY: 0 }] };
    }
    const left = Math.max(GAP, Math.min(view.width - WIDTH - GAP, point.x - WIDTH / 2));
    const above = point.y - GAP - height;
    return {
      transform: [{ translateX: left }, { translateY: above < top ? point.y + GAP : above }],
    };
  });

  return (
    <>
      <Reading
        order={100}
        label="Ground height"
        value={units.text('height', map.groundHeightM(at))}
      />
      <MapMarker at={at}>
        <View
          pointerEvents="none"
          className="h-3 w-3 rounded-full border-2 border-card bg-strong"
        />
      </MapMarker>
      <Animated.View
        style={[
          { position: 'absolute', left: 0, top: 0, width: WIDTH, opacity: height ? 1 : 0 },
          placement,
        ]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <View
          role="status"
          aria-label="Values here"
          className="gap-1 rounded-map bg-card px-3.5 py-3"
          style={SHADOWS.floating}
        >
          <Text variant="unit" className="pr-6">
            {positionText(at)}
          </Text>
          <Slot name="reading" />
          <Pressable
            role="button"
            aria-label="Close values"
            onPress={() => map.store.setState({ tapped: null })}
            className="absolute -top-0.5 right-0 h-11 w-11 items-center justify-center active:opacity-60"
          >
            <Icon name="close" size={16} />
          </Pressable>
        </View>
      </Animated.View>
    </>
  );
}

export function TapBubble() {
  const at = useTappedPoint();
  return at && <Bubble at={at} />;
}
