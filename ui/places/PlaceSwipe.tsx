import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Place } from '../../core/api/places';
import { modulo } from '../../core/numbers';
import { haptics } from '../../state/haptics';
import { setActivePlace, ShownPlaceContext, useActivePlace, usePlaces } from '../../state/places';
import { MOTION } from '../../theme/metrics';

const COMMIT_SHARE = 0.25;
const COMMIT_SPEED = 500;

interface PaneProps {
  place: Place;
  /** Where the pane lies before any drag. */
  home: number;
  drag: SharedValue<number>;
  children: ReactNode;
}

function Pane({ place, home, drag, children }: PaneProps) {
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: home + drag.get() }] }));
  return (
    <Animated.View aria-hidden={home !== 0} style={[StyleSheet.absoluteFill, position]}>
      <ShownPlaceContext value={place}>{children}</ShownPlaceContext>
    </Animated.View>
  );
}

/** Lets a sideways drag move to the next place, whose page it reveals on the way. */
export function PlaceSwipe({ children }: { children: ReactNode }) {
  const { width } = useWindowDimensions();
  const { data: places = [] } = usePlaces();
  const active = useActivePlace();
  const drag = useSharedValue(0);
  /** 1 while the next place shows, -1 the one before, 0 at rest. */
  const [side, setSide] = useState(0);

  const index = places.findIndex((place) => place.id === active?.id);
  const placeAt = (step: number) => places[modulo(index + step, places.length)];
  const neighbour = side && places.length > 1 ? placeAt(side) : undefined;

  useLayoutEffect(() => drag.set(0), [active?.id, drag]);

  function arrive(step: number) {
    const place = placeAt(step);
    if (place) setActivePlace(place.id);
    setSide(0);
    haptics.tick();
  }

  const swipe = Gesture.Pan()
    .enabled(places.length > 1)
    .activeOffsetX([-24, 24])
    .failOffsetY([-14, 14])
    .onUpdate(({ translationX }) => {
      const step = -Math.sign(translationX);
      if (step !== -Math.sign(drag.get())) scheduleOnRN(setSide, step);
      drag.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, lifted) => {
      const step = -Math.sign(translationX);
      const far = Math.abs(translationX) > width * COMMIT_SHARE;
      if (lifted && (far || -step * velocityX > COMMIT_SPEED)) {
        drag.set(
          withTiming(-step * width, { duration: MOTION.panelMs }, (finished) => {
            if (finished) scheduleOnRN(arrive, step);
          }),
        );
      } else {
        drag.set(
          withSpring(0, MOTION.spring, (finished) => {
            if (finished) scheduleOnRN(setSide, 0);
          }),
        );
      }
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} className="flex-1 overflow-hidden">
        {[active, neighbour].map(
          (place, slot) =>
            place && (
              <Pane key={place.id} place={place} home={slot * side * width} drag={drag}>
                {children}
              </Pane>
            ),
        )}
      </View>
    </GestureDetector>
  );
}
