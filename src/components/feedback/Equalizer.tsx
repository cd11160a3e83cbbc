import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {colors, motion} from '../../theme';
import {useLoopProgress} from './useLoopProgress';

/** The height of each bar at the start, middle and end of the loop. */
const BAR_HEIGHTS = [
  [7, 13, 5],
  [14, 6, 12],
  [9, 5, 14],
];

/** Animated bars that mark what is playing now. */
export function Equalizer() {
  const phase = useLoopProgress(motion.equalizerLoop);
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((heights, index) => (
        <Bar key={index} phase={phase} heights={heights} />
      ))}
    </View>
  );
}

function Bar({
  phase,
  heights,
}: {
  phase: SharedValue<number>;
  heights: number[];
}) {
  const heightStyle = useAnimatedStyle(() => ({
    height: interpolate(phase.get(), [0, 0.5, 1], heights),
  }));
  return <Animated.View style={[styles.bar, heightStyle]} />;
}

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: 14},
  bar: {width: 3, borderRadius: 1.5, backgroundColor: colors.accentText},
});
