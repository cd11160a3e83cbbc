import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {motion} from '../../theme';

const PEAK_SCALE = 1.2;

/** The scale animation of Save and Follow. Call `startBounce` on press. */
export function useToggleBounce() {
  const scale = useSharedValue(1);
  const bounceStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  function startBounce() {
    scale.set(
      withSequence(
        withTiming(PEAK_SCALE, motion.press),
        withSpring(1, motion.toggleSpring),
      ),
    );
  }

  return {bounceStyle, startBounce};
}
