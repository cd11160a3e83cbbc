import {StyleSheet} from 'react-native';

import {Banner, Button, StickyFooter} from '../../components';
import {UploadProgress} from '../../components/uploads/UploadProgress';
import type {FileUpload} from '../../components/uploads/useFileUpload';
import {spacing} from '../../theme';

type SubmitFooterProps = {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
  isDisabled?: boolean;
  errorMessage?: string | null;
};

/** A form's main button, under the reason why its last attempt failed. */
export function SubmitFooter({
  errorMessage,
  ...buttonProps
}: SubmitFooterProps) {
  return (
    <StickyFooter style={styles.footer}>
      {errorMessage ? (
        <Banner tone="danger" title="Not saved yet" message={errorMessage} />
      ) : null}
      <Button {...buttonProps} />
    </StickyFooter>
  );
}

type UploadFooterProps = {
  upload: FileUpload;
  label: string;
  onPress: () => void;
};

/** The footer of a form that uploads a file: its button, or the progress. */
export function UploadFooter({upload, label, onPress}: UploadFooterProps) {
  if (upload.isBusy) {
    return (
      <StickyFooter>
        <UploadProgress upload={upload} />
      </StickyFooter>
    );
  }
  const errorMessage = upload.canRetry ? upload.errorMessage : null;
  return (
    <SubmitFooter
      label={errorMessage ? 'Retry' : label}
      isDisabled={!upload.file}
      errorMessage={errorMessage}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  footer: {gap: spacing.buttonGap},
});
