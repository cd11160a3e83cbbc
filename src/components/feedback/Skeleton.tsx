import times from 'lodash/times';
import {useEffect} from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type ViewProps,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {colors, FLYER_ASPECT_RATIO, motion, radii, spacing} from '../../theme';

type SkeletonProps = Pick<ViewProps, 'style'> & {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
};

/** One placeholder shape. Put shapes in a `SkeletonGroup`. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.badge,
  style,
}: SkeletonProps) {
  return (
    <View
      style={[styles.shape, {width, height, borderRadius: radius}, style]}
    />
  );
}

/** Pulses its shapes together and announces them as one loading indicator. */
export function SkeletonGroup({style, ...viewProps}: ViewProps) {
  const opacity = useSharedValue(1);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(0.65, motion.skeletonLoop), -1, true));
    }
  }, [isMotionReduced, opacity]);

  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel="Loading"
      {...viewProps}
      style={[style, pulseStyle]}
    />
  );
}

type SkeletonRowProps = {artwork?: 'flyer' | 'avatar'; artworkWidth?: number};

export function SkeletonRow({
  artwork = 'avatar',
  artworkWidth = artwork === 'flyer' ? 72 : 48,
}: SkeletonRowProps) {
  const isFlyer = artwork === 'flyer';
  return (
    <View style={styles.row}>
      <Skeleton
        width={artworkWidth}
        height={isFlyer ? artworkWidth / FLYER_ASPECT_RATIO : artworkWidth}
        radius={isFlyer ? radii.thumbnail : radii.full}
      />
      <View style={styles.lines}>
        <Skeleton width="64%" height={16} />
        <Skeleton width="42%" height={12} />
        {isFlyer && <Skeleton width="54%" height={12} />}
      </View>
    </View>
  );
}

export function SkeletonRows({
  count = 6,
  style,
  ...rowProps
}: SkeletonRowProps & Pick<ViewProps, 'style'> & {count?: number}) {
  return (
    <SkeletonGroup style={[styles.rows, style]}>
      {times(count, index => (
        <SkeletonRow key={index} {...rowProps} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  shape: {backgroundColor: colors.surfaceRaised},
  rows: {paddingTop: spacing.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.flyerGap,
    paddingBottom: spacing.md,
  },
  lines: {flex: 1, gap: 9},
});
