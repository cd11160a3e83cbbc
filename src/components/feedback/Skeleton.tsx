import times from 'lodash/times';
import {createContext, useContext} from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type ViewProps,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {
  applyOpacity,
  colors,
  FLYER_ASPECT_RATIO,
  motion,
  radii,
  spacing,
} from '../../theme';
import {Gradient} from '../native/Gradient';
import {useLoopProgress} from './useLoopProgress';

type SkeletonProps = Pick<ViewProps, 'style'> & {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
};

const HIGHLIGHT_COLORS = [0, 0.07, 0].map(opacity =>
  applyOpacity(colors.white, opacity),
);

/** The highlight's progress from 0 to 1; null outside a `SkeletonGroup`. */
const SweepContext = createContext<SharedValue<number> | null>(null);

function Highlight({progress}: {progress: SharedValue<number>}) {
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{translateX: `${progress.get() * 200 - 100}%`}],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, sweepStyle]}>
      <Gradient
        colors={HIGHLIGHT_COLORS}
        angle={90}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

/** One placeholder shape. Put shapes in a `SkeletonGroup`. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.badge,
  style,
}: SkeletonProps) {
  const progress = useContext(SweepContext);
  return (
    <View style={[styles.shape, {width, height, borderRadius: radius}, style]}>
      {progress && <Highlight progress={progress} />}
    </View>
  );
}

/** Sweeps a highlight across its shapes and announces them as one loading indicator. */
export function SkeletonGroup(viewProps: ViewProps) {
  const progress = useLoopProgress(motion.skeletonLoop);
  return (
    <SweepContext value={progress}>
      <View
        accessible
        role="progressbar"
        accessibilityLabel="Loading"
        {...viewProps}
      />
    </SweepContext>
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
  shape: {backgroundColor: colors.skeleton, overflow: 'hidden'},
  rows: {paddingTop: spacing.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.flyerGap,
    paddingBottom: spacing.md,
  },
  lines: {flex: 1, gap: 9},
});
