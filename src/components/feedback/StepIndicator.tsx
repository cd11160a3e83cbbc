import times from 'lodash/times';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {AppText} from '../basics/AppText';

type StepIndicatorProps = {
  /** Counts from 1. */
  step: number;
  stepCount: number;
};

export function StepIndicator({step, stepCount}: StepIndicatorProps) {
  return (
    <View style={styles.indicator}>
      {times(stepCount, index => (
        <View
          key={index}
          style={[styles.segment, index < step && styles.reachedSegment]}
        />
      ))}
      <AppText variant="micro" color="textSecondary" style={styles.label}>
        {`Step ${step} of ${stepCount}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {flexDirection: 'row', alignItems: 'center', gap: 6},
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  reachedSegment: {backgroundColor: colors.accent},
  label: {marginLeft: spacing.buttonGap},
});
