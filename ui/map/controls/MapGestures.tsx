import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { toDegrees } from '../../../core/geo';
import { dragged, orbited, pivoted } from '../cameraMoves';
import type { MapController } from '../mapController';
import { useMap } from '../useMap';
import type { ScreenPoint } from '../view';
import { watchMouse } from './mouse';

/** A fling carries on for as far as this many seconds at its speed. */
const FLING_SECONDS = 0.22;
const SLOWEST_FLING = 250;

function gesturesFor(map: MapController) {
  let start: ScreenPoint = { x: 0, y: 0 };
  const draw = (to: ScreenPoint, isDone: boolean) => {
    const { onDraw } = map.store.getState();
    onDraw?.(map.groundUnder(start), map.groundUnder(to), isDone);
    return onDraw !== null;
  };

  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(({ x, y }) => (start = { x, y }))
    .onChange((event) => {
      if (!draw(event, false)) map.moveTo(dragged(map.view, event, event.changeX, event.changeY));
    })
    .onEnd((event, wasLifted) => {
      const { velocityX, velocityY } = event;
      if (draw(event, true) || !wasLifted || map.isMotionReduced) return;
      if (Math.hypot(velocityX, velocityY) < SLOWEST_FLING) return;
      map.glideTo(dragged(map.view, event, velocityX * FLING_SECONDS, velocityY * FLING_SECONDS));
    });
  const tilt = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .activeOffsetY([-16, 16])
    .onChange(({ changeY }) => map.moveTo(orbited(map.view, 0, changeY)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ focalX: x, focalY: y, scaleChange }) =>
      map.moveTo(pivoted(map.view, { x, y }, scaleChange)),
    );
  const turn = Gesture.Rotation()
    .runOnJS(true)
    .onChange(({ anchorX: x, anchorY: y, rotationChange }) =>
      map.moveTo(pivoted(map.view, { x, y }, 1, toDegrees(rotationChange))),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(220)
    .maxDistance(24)
    .onStart((event) => map.glideTo(pivoted(map.view, event, 2)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart((event) => map.tap(event));

  return Gesture.Simultaneous(pan, tilt, pinch, turn, Gesture.Exclusive(doubleTap, tap));
}

const ZOOM_ACTIONS = [
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
];

/** One finger pans. Two pinch, turn, and tilt by sliding up or down together. */
export function MapGestures() {
  const map = useMap();
  const surface = useRef<View>(null);
  const gesture = useMemo(() => gesturesFor(map), [map]);
  useEffect(() => (surface.current ? watchMouse(surface.current, map) : undefined), [map]);
  return (
    <View ref={surface} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Map"
          collapsable={false}
          style={StyleSheet.absoluteFill}
          accessibilityActions={ZOOM_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            map.flyTo({ spanKm: map.view.spanKm * (actionName === 'zoomIn' ? 0.5 : 2) })
          }
        />
      </GestureDetector>
    </View>
  );
}
