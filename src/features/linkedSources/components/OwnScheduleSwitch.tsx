import {StyleSheet} from 'react-native';

import {ListGroup, SwitchRow} from '../../../components';
import {spacing} from '../../../theme';

type OwnScheduleSwitchProps = {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

export function OwnScheduleSwitch(props: OwnScheduleSwitchProps) {
  return (
    <ListGroup style={styles.card}>
      <SwitchRow
        {...props}
        title="It lists only my gigs"
        subtitle={
          props.value
            ? 'Events without a lineup go on your public page too.'
            : 'While this is off, we skip events that don’t name you.'
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs},
});
