import { useMemo, useState, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../../state/theme';
import { MOTION, ROOMY_HEIGHT, SHADOWS } from '../../theme/metrics';
import { IconButton } from '../Button';
import { Slider } from '../Slider';
import { Text } from '../Text';
import { Fill } from './slots';

/** The bars, the time row and a strip of map. Controls that would take more than the rest scroll. */
const OUTSIDE_CONTROLS = 460;
const TWO_ROWS = 120;

interface Props {
  /** Names the slider, such as "Radar time". */
  label: string;
  count: number;
  index: number;
  onIndex(index: number): void;
  isPlaying: boolean;
  onPlaying(isPlaying: boolean): void;
  isLoading?: boolean;
  times: { start: string; current: string; end: string };
  /** Steps to mark under the track, such as outages or the present. */
  ticks?: readonly number[];
  /** One quiet line on the source, kept when the panel is folded. */
  caption?: string;
  /** Only the panel with the lowest order shows. */
  order?: number;
  /** Controls that fold away. */
  children?: ReactNode;
}

function Grabber({ isOpen, onOpen }: { isOpen: boolean; onOpen(isOpen: boolean): void }) {
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY([-12, 12])
        .onEnd(({ translationY }) => onOpen(translationY < 0)),
    [onOpen],
  );
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} className="absolute inset-x-16 top-0">
        <Pressable
          role="button"
          aria-label={isOpen ? 'Fold the controls' : 'Unfold the controls'}
          aria-expanded={isOpen}
          onPress={() => onOpen(!isOpen)}
          className="h-11 items-center justify-end pb-2 active:opacity-60"
        >
          <View className="h-1 w-[38px] rounded-full bg-outline" />
        </Pressable>
      </View>
    </GestureDetector>
  );
}

/** With less room, the first and last times would cut the current one short. */
const LEAST_WIDTH_FOR_ENDS = 300;

function Panel(props: Props) {
  const { label, count, index, onIndex, isPlaying, onPlaying, times, ticks = [], children } = props;
  const { colors } = useTheme();
  const { width, height, fontScale } = useWindowDimensions();
  const showsEnds = width / fontScale >= LEAST_WIDTH_FOR_ENDS;
  const [isOpen, setOpen] = useState(height >= ROOMY_HEIGHT);
  const last = Math.max(1, count - 1);
  return (
    <View pointerEvents="box-none" className="-mt-4 pt-6">
      <View className="rounded-card bg-card px-3.5 pb-2.5 pt-5" style={SHADOWS.floating}>
        <View className="flex-row items-center gap-3">
          <IconButton
            kind="primary"
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play'}
            disabled={count < 2}
            onPress={() => onPlaying(!isPlaying)}
          />
          <View className="-mb-2 flex-1">
            <View className="-mb-2 flex-row items-center justify-between gap-2">
              <Text variant="tiny">{showsEnds && times.start}</Text>
              <View className="shrink justify-center">
                <Text role="timer" variant="value" numberOfLines={1}>
                  {times.current}
                </Text>
                {props.isLoading && (
                  <View className="absolute -right-5">
                    <ActivityIndicator
                      aria-label="Loading frame"
                      size={14}
                      color={colors.control}
                    />
                  </View>
                )}
              </View>
              <Text variant="tiny">{showsEnds && times.end}</Text>
            </View>
            <View pointerEvents="none" className="absolute inset-x-2.5 bottom-4">
              {count > 1 &&
                ticks.map((tick) => (
                  <View
                    key={tick}
                    className="absolute -ml-px h-1.5 w-0.5 rounded-full bg-outline"
                    style={{ left: `${(100 * tick) / last}%` }}
                  />
                ))}
            </View>
            <Slider
              label={label}
              valueText={times.current}
              value={index}
              min={0}
              max={last}
              disabled={count < 2}
              onChange={(to) => to !== index && onIndex(to)}
            />
          </View>
        </View>
        {isOpen && children ? (
          <Animated.View entering={FadeIn.duration(MOTION.panelMs)} style={{ marginTop: 8 }}>
            <ScrollView
              alwaysBounceVertical={false}
              style={{ maxHeight: Math.max(TWO_ROWS, height - OUTSIDE_CONTROLS) }}
              contentContainerStyle={{ gap: 8 }}
            >
              {children}
            </ScrollView>
          </Animated.View>
        ) : null}
        {props.caption ? (
          <Text variant="tiny" className="mt-2 text-center">
            {props.caption}
          </Text>
        ) : null}
      </View>
      {children ? <Grabber isOpen={isOpen} onOpen={setOpen} /> : null}
    </View>
  );
}

/** The card at the map's foot: play, a time slider, and a layer's own controls. */
export const PlaybackPanel = (props: Props) => (
  <Fill name="panel" order={props.order}>
    <Panel {...props} />
  </Fill>
);
