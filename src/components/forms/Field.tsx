import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '../basics/AppText';
import {useIosAnnouncement} from '../feedback/useIosAnnouncement';

export type FieldProps = {
  label: string;
  /** Leaves `label` to screen readers, where the screen explains the field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

/** The label above any form control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  children,
}: FieldProps & {children: ReactNode}) {
  useIosAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="dangerText">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
});
