import times from 'lodash/times';
import {StyleSheet, TextInput, View} from 'react-native';

import {AppText, Field} from '../../../components';
import {colors, radii, spacing} from '../../../theme';

export const CODE_LENGTH = 6;

const LABEL = 'Six-digit code';

type CodeFieldProps = {
  code: string;
  error?: string;
  onChange: (code: string) => void;
};

/** One invisible input over the digit cells, so paste and autofill work. */
export function CodeField({code, error, onChange}: CodeFieldProps) {
  return (
    <Field label={LABEL} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {times(CODE_LENGTH, index => (
            <View
              key={index}
              style={[
                styles.cell,
                error ? styles.invalidCell : null,
                index === code.length && styles.activeCell,
              ]}>
              <AppText variant="title" isTabular>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          accessibilityLabel={LABEL}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          value={code}
          onChangeText={text =>
            onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
          }
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: {flexDirection: 'row', gap: spacing.sm},
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  activeCell: {borderWidth: 1.5, borderColor: colors.accent},
  invalidCell: {borderColor: colors.dangerText},
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: {opacity: 0.02, color: colors.transparent},
});
