import {StyleSheet} from 'react-native';
import {colors, getHitSlop, radii, spacing, type ColorName} from '../../theme';
import {AppText} from '../basics/AppText';
import {Icon, type IconName} from '../basics/Icon';
import {Touchable, type TouchableProps} from '../basics/Touchable';
import {SelectionFill} from './SelectionFill';

const HEIGHT = 36;

type ChipProps = Omit<TouchableProps, 'disabled'> & {
  label: string;
  icon?: IconName;
  /** With a value, the chip has the checkbox role; without one, button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  size?: 'medium' | 'large';
};

/** `children` replace the displayed label, for example to highlight a match. */
export function Chip({
  label,
  icon,
  isSelected,
  isDisabled = false,
  size = 'medium',
  style,
  children,
  ...touchableProps
}: ChipProps) {
  const isLarge = size === 'large';
  const iconName = isLarge && isSelected ? 'check-bold' : icon;
  let color: ColorName = isLarge ? 'textPrimary' : 'textSecondary';
  if (isSelected) {
    color = 'accentText';
  } else if (isDisabled) {
    color = 'textMuted';
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityLabel={label}
      disabled={isDisabled}
      hitSlop={getHitSlop(HEIGHT)}
      {...touchableProps}
      style={[styles.chip, isLarge && styles.large, style]}>
      <SelectionFill isSelected={isSelected === true} />
      {iconName && <Icon name={iconName} size={17} color={color} />}
      <AppText
        variant={isLarge ? 'button' : 'buttonSmall'}
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {children ?? label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: HEIGHT,
    paddingVertical: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  large: {minHeight: 48, paddingHorizontal: 17},
  label: {flexShrink: 1},
});
