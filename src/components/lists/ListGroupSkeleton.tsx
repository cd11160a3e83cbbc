import times from 'lodash/times';
import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../theme';
import {Skeleton, SkeletonGroup} from '../feedback/Skeleton';
import {ListGroup} from './ListGroup';

const ROW_COUNT = 2;
const TILE_SIZE = 36;

/** The placeholder of a `ListGroup` whose rows have a tile and two lines. */
export function ListGroupSkeleton() {
  return (
    <SkeletonGroup>
      <ListGroup dividerInset={62}>
        {times(ROW_COUNT, index => (
          <View key={index} style={styles.row}>
            <Skeleton
              width={TILE_SIZE}
              height={TILE_SIZE}
              radius={radii.tile}
            />
            <View style={styles.lines}>
              <Skeleton width="64%" />
              <Skeleton width="42%" height={12} />
            </View>
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
  },
  lines: {flex: 1, gap: spacing.sm},
});
