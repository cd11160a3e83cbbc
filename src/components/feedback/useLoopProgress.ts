import {useEffect} from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

type Loop = {duration: number; isAlternating: boolean};

/** Runs from 0 to 1 repeatedly. With Reduce Motion it stays at 0. */
export function useLoopProgress({
  duration,
  isAlternating,
}: Loop): SharedValue<number> {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isMotionReduced) {
      progress.set(withRepeat(withTiming(1, {duration}), -1, isAlternating));
    }
  }, [duration, isAlternating, isMotionReduced, progress]);

  return progress;
}
