import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing} from '../../theme';
import {Scrim} from '../artwork/Scrim';
import {Skeleton, SkeletonGroup, SkeletonRow} from '../feedback/Skeleton';
import {Screen} from '../layout/Screen';
import {StackHeader} from '../layout/StackHeader';

const COVER_HEIGHT = 270;

/** The loading screen of a `ProfileList`. */
export function ProfileSkeleton() {
  return (
    <Screen isEdgeToEdge header={<StackHeader isOverArtwork />}>
      <SkeletonGroup>
        <View>
          <Skeleton height={COVER_HEIGHT} radius={0} />
          <Scrim opacities={[0, 1]} locations={[0.4, 1]} />
        </View>
        <View style={styles.summary}>
          <Skeleton width="64%" height={38} />
          <Skeleton width="48%" />
          <Skeleton width="88%" />
          <Skeleton
            height={sizes.touchTarget}
            radius={radii.tile}
            style={styles.actions}
          />
          <SkeletonRow artwork="flyer" artworkWidth={56} />
          <SkeletonRow artwork="flyer" artworkWidth={56} />
        </View>
      </SkeletonGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.md, paddingHorizontal: spacing.gutter},
  actions: {marginBottom: spacing.xl},
});
