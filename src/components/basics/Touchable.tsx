import {useState, type ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';
import {motion} from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

export type TouchableProps = Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> & {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming while the control is pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/**
 * The base of every control. Do not nest one in another: a screen reader
 * cannot reach the inner one.
 */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const scale = isPressed && !isMotionReduced ? PRESSED_SCALE : 1;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: withTiming(scale, motion.press)}],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && pressedStyle, scaleStyle]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.75},
});
