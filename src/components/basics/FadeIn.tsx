import {useEffect} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {motion} from '../../theme';

type FadeInProps = ViewProps & {
  /** The content stays transparent until this is true. */
  isVisible?: boolean;
  /** The vertical offset, in points, from which the content slides in. */
  slideDistance?: number;
};

export function FadeIn({
  isVisible = true,
  slideDistance = 0,
  style,
  ...viewProps
}: FadeInProps) {
  const progress = useSharedValue(0);
  const distance = useReducedMotion() ? 0 : slideDistance;

  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, motion.fade));
  }, [isVisible, progress]);

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * distance}],
  }));

  return <Animated.View {...viewProps} style={[style, fadeStyle]} />;
}
