import type {ComponentProps} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {
  colors,
  getHitSlop,
  getScrimColor,
  radii,
  spacing,
  type ColorName,
} from '../../theme';
import {AppText} from '../basics/AppText';
import {Icon, type IconName} from '../basics/Icon';
import {Touchable, type TouchableProps} from '../basics/Touchable';
import {useIsLargeText} from '../layout/useIsLargeText';

type Palette = {fill: string; border: string; text: ColorName};

export const BUTTON_PALETTES = {
  primary: {fill: colors.accentFill, border: colors.accentFill, text: 'white'},
  neutral: {
    fill: colors.surfaceRaised,
    border: colors.borderStrong,
    text: 'textPrimary',
  },
  surface: {
    fill: colors.surface,
    border: colors.borderStrong,
    text: 'textPrimary',
  },
  tinted: {
    fill: colors.accentTint,
    border: colors.accentBorder,
    text: 'accentText',
  },
  danger: {
    fill: colors.surfaceRaised,
    border: colors.borderStrong,
    text: 'dangerText',
  },
  overlay: {
    fill: getScrimColor(0.72),
    border: colors.borderStrong,
    text: 'textPrimary',
  },
  light: {fill: colors.white, border: colors.white, text: 'black'},
  plain: {
    fill: colors.transparent,
    border: colors.transparent,
    text: 'textSecondary',
  },
} satisfies Record<string, Palette>;

export type ButtonVariant = keyof typeof BUTTON_PALETTES;

const DISABLED_PALETTE: Palette = {
  fill: colors.surface,
  border: colors.border,
  text: 'textMuted',
};

const SIZES = {
  large: {minHeight: 52, borderRadius: radii.card, text: 'button', icon: 21},
  medium: {minHeight: 44, borderRadius: 14, text: 'buttonMedium', icon: 19},
  small: {
    minHeight: 36,
    borderRadius: radii.full,
    text: 'buttonSmall',
    icon: 17,
  },
} as const;

export type ButtonSize = keyof typeof SIZES;

export type ButtonProps = Omit<TouchableProps, 'disabled'> & {
  label: string;
  variant?: ButtonVariant;
  size?: ButtonSize;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Animates the icons and the label inside the button's frame. */
  contentStyle?: ComponentProps<typeof Animated.View>['style'];
};

/** `children` are rendered before the label. */
export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  style,
  contentStyle,
  children,
  ...touchableProps
}: ButtonProps) {
  const palette = isDisabled ? DISABLED_PALETTE : BUTTON_PALETTES[variant];
  const {minHeight, borderRadius, text, icon: iconSize} = SIZES[size];
  // Large text needs the width of the icons, or it breaks inside a word.
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={getHitSlop(minHeight)}
      pressedStyle={variant === 'primary' ? styles.primaryPressed : undefined}
      {...touchableProps}
      style={[
        styles.button,
        size === 'small' && styles.small,
        isLargeText && styles.largeText,
        {
          minHeight,
          borderRadius,
          backgroundColor: palette.fill,
          borderColor: palette.border,
        },
        style,
      ]}>
      <Animated.View
        style={[
          styles.content,
          size === 'small' && styles.smallContent,
          contentStyle,
        ]}>
        {children}
        {isLoading && <ActivityIndicator color={colors[palette.text]} />}
        {icon && !isLoading && !isLargeText && (
          <Icon name={icon} size={iconSize} color={palette.text} />
        )}
        <AppText
          variant={text}
          color={palette.text}
          align="center"
          style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && !isLargeText && (
          <Icon name={trailingIcon} size={iconSize - 3} color={palette.text} />
        )}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
  },
  small: {paddingHorizontal: 14},
  largeText: {paddingHorizontal: spacing.md},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  smallContent: {gap: 5},
  primaryPressed: {
    backgroundColor: colors.accentFillPressed,
    borderColor: colors.accentFillPressed,
  },
  label: {flexShrink: 1},
});
