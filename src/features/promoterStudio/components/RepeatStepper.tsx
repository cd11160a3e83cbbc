import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {ListGroup, ListRow, RoundButton} from '../../../components';
import {spacing} from '../../../theme';
import {addNights, formatCount, formatNightDate} from '../../../utils';

export const MAX_REPEAT_COUNT = 12;

type RepeatStepperProps = {
  /** The night of the event that is repeated. */
  nightDate: string;
  /** The number of further weeks. */
  value: number;
  minValue: number;
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
};

export function RepeatStepper({
  nightDate,
  value,
  minValue,
  onChange,
  style,
}: RepeatStepperProps) {
  const weekday = formatNightDate(nightDate, 'EEEE');
  const lastDate = formatNightDate(addNights(nightDate, 7 * value), 'd MMM');
  return (
    <ListGroup style={style}>
      <ListRow
        icon="repeat"
        title={value > 0 ? formatCount(value, 'more week') : 'Repeat weekly'}
        subtitle={
          value > 0 ? `${weekday}s until ${lastDate}` : 'Just this once'
        }
        trailing={
          <View style={styles.buttons}>
            <RoundButton
              icon="minus"
              accessibilityLabel="One week fewer"
              variant="neutral"
              size={36}
              isDisabled={value <= minValue}
              onPress={() => onChange(value - 1)}
            />
            <RoundButton
              icon="plus"
              accessibilityLabel="One week more"
              variant="neutral"
              size={36}
              isDisabled={value >= MAX_REPEAT_COUNT}
              onPress={() => onChange(value + 1)}
            />
          </View>
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: spacing.sm},
});
