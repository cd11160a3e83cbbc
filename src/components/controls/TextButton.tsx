import {StyleSheet} from 'react-native';
import {getHitSlop, spacing, type ColorName} from '../../theme';
import {AppText} from '../basics/AppText';
import {Icon, type IconName} from '../basics/Icon';
import {Touchable, type TouchableProps} from '../basics/Touchable';

type TextButtonProps = Omit<TouchableProps, 'disabled' | 'children'> & {
  label: string;
  icon?: IconName;
  color?: ColorName;
  size?: 'medium' | 'small';
  isDisabled?: boolean;
};

export function TextButton({
  label,
  icon,
  color = 'accentText',
  size = 'medium',
  isDisabled = false,
  style,
  ...touchableProps
}: TextButtonProps) {
  const textColor = isDisabled ? 'textMuted' : color;
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      hitSlop={getHitSlop(18)}
      {...touchableProps}
      style={[styles.button, style]}>
      {icon && <Icon name={icon} color={textColor} />}
      <AppText
        variant={size === 'small' ? 'caption' : 'label'}
        color={textColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
