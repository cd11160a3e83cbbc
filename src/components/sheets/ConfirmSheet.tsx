import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getErrorMessage} from '../../api/apiError';
import {spacing} from '../../theme';
import {Banner} from '../feedback/Banner';
import {Button} from '../controls/Button';
import {Sheet, type SheetProps} from './Sheet';

type ConfirmSheetProps = Omit<SheetProps, 'children'> & {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet, so that it can show `isLoading` and `error`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: Error | null;
  children?: ReactNode;
};

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      {error ? <Banner tone="danger" title={getErrorMessage(error)} /> : null}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={() => onConfirm()}
        />
        <Button
          label={cancelLabel}
          variant="surface"
          onPress={() => sheetProps.onClose()}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: spacing.buttonGap, marginTop: spacing.sm},
});
