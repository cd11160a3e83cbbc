import {StyleSheet} from 'react-native';
import {getHitSlop, radii, sizes, type ColorName} from '../../theme';
import {Icon, type IconName} from '../basics/Icon';
import {Touchable, type TouchableProps} from '../basics/Touchable';
import {BUTTON_PALETTES, type ButtonVariant} from './Button';

export type RoundButtonProps = Omit<TouchableProps, 'disabled'> & {
  icon: IconName;
  accessibilityLabel: string;
  variant?: ButtonVariant;
  size?: number;
  iconSize?: number;
  iconColor?: ColorName;
  isDisabled?: boolean;
};

export function RoundButton({
  icon,
  variant = 'surface',
  size = sizes.roundButton,
  iconSize,
  iconColor,
  isDisabled = false,
  style,
  children,
  ...touchableProps
}: RoundButtonProps) {
  const palette = BUTTON_PALETTES[variant];
  return (
    <Touchable
      disabled={isDisabled}
      hitSlop={getHitSlop(size)}
      {...touchableProps}
      style={[
        styles.button,
        {
          width: size,
          height: size,
          backgroundColor: palette.fill,
          borderColor: palette.border,
        },
        style,
      ]}>
      <Icon
        name={icon}
        size={iconSize}
        color={isDisabled ? 'controlOutline' : (iconColor ?? palette.text)}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
  },
});
