import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {colors, motion, radii} from '../../theme';

/** The tinted background that fades in behind a selected chip or segment. */
export function SelectionFill({isSelected}: {isSelected: boolean}) {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, motion.selection),
  }));
  return <Animated.View style={[styles.fill, opacityStyle]} />;
}

const styles = StyleSheet.create({
  fill: {
    position: 'absolute',
    inset: -1,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
});
