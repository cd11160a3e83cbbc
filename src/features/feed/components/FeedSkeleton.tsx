import {StyleSheet} from 'react-native';
import {Skeleton, SkeletonGroup, SkeletonRow} from '../../../components';
import {radii, spacing} from '../../../theme';

export function FeedSkeleton() {
  return (
    <SkeletonGroup style={styles.page}>
      <SkeletonRow artworkWidth={44} />
      <Skeleton width="72%" />
      <Skeleton height={3} />
      <Skeleton height={126} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, justifyContent: 'flex-end', gap: spacing.md},
});
