import {StyleSheet, useWindowDimensions} from 'react-native';
import {Skeleton, SkeletonGroup, SkeletonRow} from '../../../components';
import {FLYER_ASPECT_RATIO, spacing} from '../../../theme';

export function EventDetailSkeleton() {
  const {width} = useWindowDimensions();
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton
        width={width}
        height={width / FLYER_ASPECT_RATIO}
        radius={0}
        style={styles.flyer}
      />
      <Skeleton width="44%" />
      <Skeleton width="80%" height={32} style={styles.title} />
      <SkeletonRow artworkWidth={40} />
      <SkeletonRow artworkWidth={40} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.md},
  flyer: {marginLeft: -spacing.gutter, marginBottom: spacing.sm},
  title: {marginBottom: spacing.sm},
});
