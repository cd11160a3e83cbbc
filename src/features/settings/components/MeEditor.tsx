import type {ReactNode} from 'react';

import {getErrorMessage} from '../../../api/apiError';
import {FormScreen, StackHeader} from '../../../components';
import {SubmitFooter} from '../../../components/forms/SubmitFooter';
import type {MeEditorState} from '../useMeForm';

type MeEditorProps = {
  title: string;
  state: MeEditorState;
  isValid?: boolean;
  children: ReactNode;
};

export function MeEditor({
  title,
  state,
  isValid = true,
  children,
}: MeEditorProps) {
  return (
    <FormScreen
      header={<StackHeader title={title} />}
      hasUnsavedChanges={state.hasChanges}
      onDiscard={state.discardChanges}
      footer={
        <SubmitFooter
          label="Save"
          errorMessage={state.error && getErrorMessage(state.error)}
          isDisabled={!state.hasChanges || !isValid}
          isLoading={state.isSaving}
          onPress={state.saveChanges}
        />
      }>
      {children}
    </FormScreen>
  );
}
