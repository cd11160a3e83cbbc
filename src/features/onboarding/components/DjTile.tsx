import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import type {DjSummary} from '../../../api/generated';
import {useGenreNames} from '../../../api/genres';
import {useFollowState} from '../../../api/library';
import {
  AppText,
  FallbackGradient,
  Icon,
  RemoteImage,
  Scrim,
  Touchable,
  useToggleBounce,
} from '../../../components';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {colors, motion, radii, spacing} from '../../../theme';
import {getInitials} from '../../../utils';

export const DJ_TILE_ASPECT_RATIO = 169 / 196;

const MARK_SIZE = 36;

/** The whole tile toggles the follow. */
export function DjTile({dj}: {dj: DjSummary}) {
  const {isActive: isFollowed, toggle} = useFollowState('dj', dj.id);
  const [genreName] = useGenreNames(dj.genreIds);
  const {bounceStyle, startBounce} = useToggleBounce();
  const isNarrow = useIsNarrowLayout();
  const selectionStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isFollowed ? 1 : 0, motion.selection),
  }));

  return (
    <Touchable
      role="checkbox"
      aria-checked={isFollowed}
      accessibilityLabel={`Follow ${dj.name}`}
      accessibilityHint={genreName}
      onPress={() => {
        startBounce();
        toggle();
      }}
      style={styles.tile}>
      <RemoteImage
        url={dj.photoUrl}
        fallback={
          <View style={[StyleSheet.absoluteFill, styles.fallback]}>
            <FallbackGradient id={dj.id} />
            <AppText variant="displayLarge" color="white">
              {getInitials(dj.name)}
            </AppText>
          </View>
        }
      />
      <Scrim opacities={[0, 0.8, 0.94]} locations={[0.42, 0.76, 1]} />
      <View style={[styles.caption, !isNarrow && styles.captionBesideMark]}>
        <AppText variant="buttonMedium" numberOfLines={2}>
          {dj.name}
        </AppText>
        {genreName ? (
          <AppText variant="micro" color="textSecondary" numberOfLines={1}>
            {genreName}
          </AppText>
        ) : null}
      </View>
      <Animated.View
        style={[
          styles.mark,
          isNarrow ? styles.topMark : styles.bottomMark,
          isFollowed && styles.followedMark,
          bounceStyle,
        ]}>
        <Icon name={isFollowed ? 'check-bold' : 'plus'} color="white" />
      </Animated.View>
      <View style={styles.outline} />
      <Animated.View
        style={[styles.outline, styles.followedOutline, selectionStyle]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: DJ_TILE_ASPECT_RATIO,
    justifyContent: 'flex-end',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  fallback: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xxl,
  },
  caption: {padding: spacing.md},
  captionBesideMark: {marginRight: MARK_SIZE + spacing.xs},
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  topMark: {top: spacing.sm, right: spacing.sm},
  bottomMark: {bottom: spacing.md, right: spacing.md},
  followedMark: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.artworkBorder,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  followedOutline: {borderWidth: 2, borderColor: colors.accent},
});
