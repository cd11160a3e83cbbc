import {useEffect, type ReactNode} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {motion, spacing} from '../../theme';
import {FadeIn} from '../basics/FadeIn';

/** Fades `children` in while they move up into position. */
export function SpringIn({children}: {children: ReactNode}) {
  const offset = useSharedValue<number>(spacing.xxl);
  useEffect(() => {
    offset.set(withSpring(0, motion.sheetSpring));
  }, [offset]);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  return (
    <Animated.View style={offsetStyle}>
      <FadeIn>{children}</FadeIn>
    </Animated.View>
  );
}
