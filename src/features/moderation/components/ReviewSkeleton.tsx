import {StyleSheet} from 'react-native';
import {Skeleton, SkeletonGroup} from '../../../components';
import {radii, spacing} from '../../../theme';

export function ReviewSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width={64} height={12} />
      <Skeleton height={208} radius={radii.card} />
      <Skeleton width={120} height={12} />
      <Skeleton height={208} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.lg, paddingTop: spacing.xl},
});
