import {useState, type ComponentRef, type ReactNode, type Ref} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {colors, fonts, MAX_FONT_SCALE, radii, spacing} from '../../theme';
import {Icon, type IconName} from '../basics/Icon';

export type InputBoxProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
};

/** The bordered input that `TextField` and `SearchField` share. */
export function InputBox({
  icon,
  trailing,
  hasError = false,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}>
      {icon && <Icon name={icon} color="textMuted" />}
      <TextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputStyle,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  // The padding compensates for the wider border, so the text does not move.
  focused: {
    paddingHorizontal: spacing.lg - 0.5,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  invalid: {borderColor: colors.dangerText},
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.textPrimary,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: {minHeight: 108, textAlignVertical: 'top'},
});
