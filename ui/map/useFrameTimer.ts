import { useEffect, useEffectEvent } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION } from '../../theme/metrics';

/**
 * Calls `onElapsed` once `frame` has been on screen for its time. Pass null while paused or still
 * loading, so that a slow frame holds the timelapse and none is skipped.
 */
export function useFrameTimer(
  frame: number | null,
  onElapsed: () => void,
  duration: number = MOTION.radarFrameMs,
): void {
  const progress = useSharedValue(0);
  const elapse = useEffectEvent(onElapsed);
  useEffect(() => {
    if (frame === null) return;
    let isCurrent = true;
    const finish = () => isCurrent && elapse();
    // Playback that the user asked for keeps its pace under Reduce Motion.
    const timing = { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    progress.set(0);
    progress.set(
      withTiming(1, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(finish);
      }),
    );
    return () => {
      isCurrent = false;
      cancelAnimation(progress);
    };
  }, [frame, duration, progress]);
}
