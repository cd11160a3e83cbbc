import {StyleSheet} from 'react-native';
import {Card, Skeleton, SkeletonGroup, SkeletonRow} from '../../../components';
import {spacing} from '../../../theme';

export function FeedSkeleton() {
  return (
    <SkeletonGroup style={styles.page}>
      <SkeletonRow artworkWidth={44} />
      <Skeleton width="72%" />
      <Skeleton height={3} />
      <Card style={styles.card}>
        <SkeletonRow artwork="flyer" artworkWidth={88} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, justifyContent: 'flex-end', gap: spacing.md},
  card: {marginHorizontal: -spacing.sm, paddingBottom: 0},
});
