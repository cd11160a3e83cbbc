import {StickyFooter} from '../../components';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {UploadProgress} from '../../components/uploads/UploadProgress';
import type {FileUpload} from '../../components/uploads/useFileUpload';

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
  return (
    <SubmitFooter
      label={label}
      isDisabled={!upload.file}
      errorMessage={upload.canRetry ? upload.errorMessage : null}
      onPress={onPress}
    />
  );
}
