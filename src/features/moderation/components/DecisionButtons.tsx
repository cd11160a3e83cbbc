import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../../components';
import {spacing} from '../../../theme';

type DecisionButtonsProps = {
  buttons: ButtonProps[];
  size?: ButtonProps['size'];
};

/** Buttons of equal width in one row. */
export function DecisionButtons({
  buttons,
  size = 'medium',
}: DecisionButtonsProps) {
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button
          key={button.label}
          {...button}
          size={size}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.buttonGap},
  button: {flex: 1, paddingHorizontal: spacing.sm},
});
