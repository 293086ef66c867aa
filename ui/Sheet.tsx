import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION } from '../theme/metrics';
import { IconButton } from './Button';
import { Heading, type HeadingProps } from './Heading';
import { goBack } from './navigation';
import { ScrollColumn } from './ScrollColumn';

const RISE = 80;
const CLOSING_DRAG = 120;
const CLOSING_SPEED = 800;

interface Props extends HeadingProps {
  /** Shown before the title, such as a weather icon. */
  leading?: ReactNode;
  /** Opens at full height, so that it does not jump when its content arrives. */
  tall?: boolean;
  children: ReactNode;
}

/** The frame of a route that is presented as a sheet. `action` replaces its close button. */
export function Sheet({ children, action, tall, ...heading }: Props) {
  const safe = useSafeAreaInsets();
  const drop = useSharedValue(RISE);
  useEffect(() => drop.set(withTiming(0, { duration: MOTION.panelMs })), [drop]);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, drop.get()) }],
  }));
  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(translationY))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) scheduleOnRN(goBack);
      drop.set(withSpring(0, MOTION.spring));
    });

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end overflow-hidden">
      <Pressable aria-hidden tabIndex={-1} onPress={goBack} className="absolute inset-0 bg-scrim" />
      <Animated.View style={[{ maxHeight: '88%', flexGrow: tall ? 1 : 0 }, position]}>
        <View
          role="dialog"
          aria-modal
          aria-label={heading.title}
          onAccessibilityEscape={goBack}
          className="column shrink grow overflow-hidden rounded-t-card bg-page"
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="gap-2 px-4 pb-1 pt-2">
              <View className="h-1 w-[38px] self-center rounded-full bg-outline opacity-50" />
              <Heading
                action={action ?? <IconButton icon="close" label="Close" onPress={goBack} />}
                {...heading}
              />
            </View>
          </GestureDetector>
          <ScrollColumn bottom={safe.bottom}>{children}</ScrollColumn>
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
