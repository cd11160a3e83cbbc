import {StyleSheet} from 'react-native';
import {Skeleton, SkeletonGroup} from '../../../components';
import {radii, spacing} from '../../../theme';

export function ClaimSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width={96} height={96} radius={radii.full} />
      <Skeleton width={190} height={34} />
      <Skeleton width={250} height={16} />
      <Skeleton width="100%" height={132} radius={radii.card} />
      <Skeleton width="100%" height={68} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {alignItems: 'center', gap: spacing.lg, paddingTop: spacing.md},
});
