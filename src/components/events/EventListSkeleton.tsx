import {StyleSheet, View} from 'react-native';
import {FLYER_ASPECT_RATIO, radii, spacing} from '../../theme';
import {Card} from '../basics/Card';
import {Divider} from '../basics/Divider';
import {Skeleton, SkeletonGroup, SkeletonRow} from '../feedback/Skeleton';
import {useFeaturedFlyerWidth} from './FeaturedEventCard';

export function EventListSkeleton() {
  const flyerWidth = useFeaturedFlyerWidth();
  return (
    <SkeletonGroup>
      <SeparatorSkeleton />
      <Card style={styles.card}>
        <Skeleton
          width={flyerWidth}
          height={flyerWidth / FLYER_ASPECT_RATIO}
          radius={radii.tile}
        />
        <View style={styles.lines}>
          <Skeleton width="62%" height={20} />
          <Skeleton width="88%" height={20} />
          <Skeleton width="68%" height={12} />
          <View style={styles.actions}>
            <Skeleton width={74} height={28} radius={radii.full} />
            <Skeleton width={40} height={40} radius={radii.full} />
          </View>
        </View>
      </Card>
      <SkeletonRow artwork="flyer" />
      <SeparatorSkeleton />
      <SkeletonRow artwork="flyer" />
      <SkeletonRow artwork="flyer" />
    </SkeletonGroup>
  );
}

function SeparatorSkeleton() {
  return (
    <View style={styles.separator}>
      <Skeleton width={140} height={11} />
      <Divider style={styles.divider} />
    </View>
  );
}

const styles = StyleSheet.create({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: 21,
    paddingBottom: 14,
  },
  divider: {flex: 1},
  card: {flexDirection: 'row', gap: spacing.flyerGap, marginBottom: spacing.md},
  lines: {flex: 1, gap: 9, paddingTop: spacing.xs},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 'auto',
  },
});
