import times from 'lodash/times';
import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonGroup} from '../../../components';
import {radii, spacing} from '../../../theme';

const FIELD_COUNT = 3;

/** A title above labelled fields. */
export function FormSkeleton() {
  return (
    <SkeletonGroup style={styles.form}>
      <Skeleton width="56%" height={38} />
      {times(FIELD_COUNT, index => (
        <View key={index} style={styles.field}>
          <Skeleton width="24%" />
          <Skeleton height={52} radius={radii.card} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  form: {gap: spacing.xl, paddingTop: spacing.sm},
  field: {gap: spacing.sm},
});
