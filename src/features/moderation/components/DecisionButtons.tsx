import {StyleSheet} from 'react-native';
import {Button, type ButtonProps} from '../../../components';
import {EqualColumns} from '../../../components/layout/EqualColumns';
import {spacing} from '../../../theme';

type DecisionButtonsProps = {
  buttons: ButtonProps[];
  size?: ButtonProps['size'];
};

export function DecisionButtons({
  buttons,
  size = 'medium',
}: DecisionButtonsProps) {
  return (
    <EqualColumns>
      {buttons.map(button => (
        <Button
          key={button.label}
          {...button}
          size={size}
          style={styles.button}
        />
      ))}
    </EqualColumns>
  );
}

const styles = StyleSheet.create({
  button: {paddingHorizontal: spacing.sm},
});
