import times from 'lodash/times';
import {StyleSheet, View} from 'react-native';
import {Card, Skeleton, SkeletonGroup, SkeletonRow} from '../../../components';
import {spacing} from '../../../theme';

const CARD_COUNT = 2;

export function ReviewSkeleton() {
  return (
    <SkeletonGroup>
      {times(CARD_COUNT, index => (
        <View key={index} style={styles.entry}>
          <Skeleton width={64} height={12} />
          <Card style={styles.card}>
            <SkeletonRow />
            <View style={styles.facts}>
              <Skeleton height={12} />
              <Skeleton height={12} />
              <Skeleton width="60%" height={12} />
            </View>
          </Card>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  entry: {gap: spacing.md, paddingTop: spacing.xl},
  card: {padding: 14},
  facts: {gap: spacing.xxl, paddingVertical: spacing.md},
});
