import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {colors, motion, radii} from '../../theme';

const THUMB_TRAVEL = 20;

/** Only draws the state. `SwitchRow` makes its whole row the control. */
export function Switch({isOn}: {isOn: boolean}) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, motion.selection)},
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.controlOutline,
  },
  activeTrack: {backgroundColor: colors.accentFill},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
});
