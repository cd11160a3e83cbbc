import {useEffect, type ReactNode} from 'react';

import {
  AppText,
  Banner,
  FormScreen,
  StackHeader,
  StickyFooter,
} from '../../components';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {UploadProgress} from '../../components/uploads/UploadProgress';
import type {FileUpload} from '../../components/uploads/useFileUpload';

type UploadFormScreenProps = {
  title: string;
  headerAction?: ReactNode;
  upload: FileUpload;
  /** The title of the banner that shows `upload.fileError`. */
  fileErrorTitle: string;
  submitLabel: string;
  onSubmit: () => void;
  children: ReactNode;
};

/** A form that uploads one file. Its footer shows the button or the progress. */
export function UploadFormScreen({
  title,
  headerAction,
  upload,
  fileErrorTitle,
  submitLabel,
  onSubmit,
  children,
}: UploadFormScreenProps) {
  const {fileError, clearFileError} = upload;
  // An error that this form has shown must not reappear in `UnsentFileBanner`.
  useEffect(() => clearFileError, [clearFileError]);

  return (
    <FormScreen
      header={
        <StackHeader title={title} backIcon="close" trailing={headerAction} />
      }
      footer={
        upload.isBusy ? (
          <StickyFooter>
            <UploadProgress upload={upload} />
            <AppText variant="caption" color="textSecondary">
              Keep Setlight open until it’s done.
            </AppText>
          </StickyFooter>
        ) : (
          <SubmitFooter
            label={submitLabel}
            isDisabled={!upload.file}
            errorMessage={upload.canRetry ? upload.errorMessage : null}
            onPress={onSubmit}
          />
        )
      }>
      {fileError ? (
        <Banner tone="danger" title={fileErrorTitle} message={fileError} />
      ) : null}
      {children}
    </FormScreen>
  );
}
