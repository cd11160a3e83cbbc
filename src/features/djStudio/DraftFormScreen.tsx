import type {ReactNode} from 'react';

import {FormScreen, StackHeader} from '../../components';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import type {FileUpload} from '../../components/uploads/useFileUpload';
import type {useDraftForm} from './useDraftForm';

type DraftFormScreenProps = {
  title: string;
  submitLabel: string;
  editor: Omit<ReturnType<typeof useDraftForm>, 'form'>;
  /** The form cannot be submitted while this holds an unsent file. */
  imageUpload?: FileUpload;
  children: ReactNode;
};

export function DraftFormScreen({
  title,
  submitLabel,
  editor,
  imageUpload,
  children,
}: DraftFormScreenProps) {
  const hasUnsentImage = Boolean(imageUpload?.file);

  function discardChanges() {
    editor.discardDraft();
    imageUpload?.discardFile();
  }

  return (
    <FormScreen
      header={<StackHeader title={title} backIcon="close" />}
      hasUnsavedChanges={editor.hasUnsavedChanges || hasUnsentImage}
      onDiscard={discardChanges}
      footer={
        <SubmitFooter
          label={hasUnsentImage ? 'Waiting for your image' : submitLabel}
          isDisabled={hasUnsentImage}
          isLoading={editor.isSubmitting}
          errorMessage={hasUnsentImage ? null : editor.errorMessage}
          onPress={editor.submitForm}
        />
      }>
      {children}
    </FormScreen>
  );
}
