import clamp from 'lodash/clamp';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii, type ColorName} from '../../theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  height?: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({
  progress,
  accessibilityLabel,
  height = 4,
  color = 'accent',
  style,
}: ProgressBarProps) {
  const percent = clamp(progress * 100, 0, 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, style]}>
      <View
        style={{width: `${percent}%`, height, backgroundColor: colors[color]}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
    overflow: 'hidden',
  },
});
