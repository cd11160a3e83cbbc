import {StyleSheet, View} from 'react-native';

import {AppText, Banner, Button, StickyFooter} from '../../../components';
import {spacing} from '../../../theme';
import type {EditorStep} from '../draft/eventDraft';

const NEXT_LABELS = {
  details: 'Next: venue and time',
  schedule: 'Next: lineup',
  lineup: 'Next: review',
};

type EditorFooterProps = {
  step: EditorStep;
  /** The label of the last step's button. */
  saveLabel: string;
  hasFieldErrors: boolean;
  saveError?: string;
  isSaving: boolean;
  onBack?: () => void;
  onSubmit: () => void;
  /** Repeats the failed save, which may have been a draft's. */
  onRetry: () => void;
};

export function EditorFooter({
  step,
  saveLabel,
  hasFieldErrors,
  saveError,
  isSaving,
  onBack,
  onSubmit,
  onRetry,
}: EditorFooterProps) {
  return (
    <StickyFooter>
      {saveError && (
        <Banner
          tone="danger"
          title="Not saved yet"
          message={saveError}
          action={{label: 'Retry', onPress: onRetry}}
        />
      )}
      {hasFieldErrors && (
        <AppText variant="caption" color="dangerText" align="center">
          Fix the errors above to continue.
        </AppText>
      )}
      <View style={styles.buttons}>
        {onBack && (
          <Button
            label="Back"
            variant="neutral"
            isDisabled={isSaving}
            onPress={() => onBack()}
            style={styles.backButton}
          />
        )}
        <Button
          label={step === 'review' ? saveLabel : NEXT_LABELS[step]}
          isLoading={isSaving}
          onPress={() => onSubmit()}
          style={styles.submitButton}
        />
      </View>
    </StickyFooter>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: spacing.buttonGap},
  backButton: {minWidth: 104},
  submitButton: {flex: 1},
});
