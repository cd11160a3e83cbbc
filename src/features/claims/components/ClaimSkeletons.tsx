import {StyleSheet, View} from 'react-native';
import {Skeleton, SkeletonGroup, SkeletonRow} from '../../../components';
import {radii, spacing} from '../../../theme';
import {LARGE_CODE_HEIGHT} from './CopyableCode';

export function ClaimFormSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <SkeletonRow artworkWidth={60} />
      <Skeleton width="88%" />
      <Skeleton height={132} radius={radii.card} />
      <Skeleton height={LARGE_CODE_HEIGHT} radius={radii.card} />
      <Skeleton height={52} radius={radii.card} />
    </SkeletonGroup>
  );
}

export function ClaimStatusSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <View style={styles.summary}>
        <Skeleton width={100} height={100} radius={radii.full} />
        <Skeleton width={190} height={34} />
        <Skeleton width={250} />
      </View>
      <SkeletonRow artworkWidth={28} />
      <SkeletonRow artworkWidth={28} />
      <SkeletonRow artworkWidth={28} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.lg, paddingTop: spacing.sm},
  summary: {alignItems: 'center', gap: spacing.lg, marginBottom: spacing.md},
});
