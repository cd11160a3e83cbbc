import {StyleSheet} from 'react-native';
import {Skeleton, SkeletonGroup, SkeletonRow} from '../../../components';
import {radii, spacing} from '../../../theme';

export function EventDetailSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={380} radius={radii.card} />
      <Skeleton width="44%" />
      <Skeleton width="80%" height={32} style={styles.title} />
      <SkeletonRow artworkWidth={40} />
      <SkeletonRow artworkWidth={40} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.md, paddingTop: spacing.sm},
  title: {marginBottom: spacing.sm},
});
