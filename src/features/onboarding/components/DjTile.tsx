import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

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
import {colors, radii, spacing} from '../../../theme';
import {getInitials} from '../../../utils';

export const DJ_TILE_ASPECT_RATIO = 169 / 196;

/** The whole tile toggles the follow. */
export function DjTile({dj}: {dj: DjSummary}) {
  const {isActive: isFollowed, toggle} = useFollowState('dj', dj.id);
  const [genreName] = useGenreNames(dj.genreIds);
  const {bounceStyle, startBounce} = useToggleBounce();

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
      <View style={styles.caption}>
        <View style={styles.text}>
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
          style={[styles.mark, isFollowed && styles.followedMark, bounceStyle]}>
          <Icon name={isFollowed ? 'check-bold' : 'plus'} color="white" />
        </Animated.View>
      </View>
      <View style={[styles.outline, isFollowed && styles.followedOutline]} />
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
  caption: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    padding: spacing.md,
  },
  text: {flex: 1},
  mark: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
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
