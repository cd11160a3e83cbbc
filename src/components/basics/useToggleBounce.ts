import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {motion} from '../../theme';

/** The scale animation of Save and Follow. Call `startBounce` on press. */
export function useToggleBounce(peakScale = 1.2) {
  const scale = useSharedValue(1);
  const bounceStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  function startBounce() {
    scale.set(
      withSequence(
        withTiming(peakScale, motion.press),
        withSpring(1, motion.toggleSpring),
      ),
    );
  }

  return {bounceStyle, startBounce};
}
