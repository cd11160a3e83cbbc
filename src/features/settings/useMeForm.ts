import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import type {MeUpdate} from '../../api/generated';
import {useUpdateMe} from '../../api/me';
import {
  usePersistedForm,
  type PersistedFormOptions,
} from '../../components/forms/usePersistedForm';

export type MeEditorState = {
  hasChanges: boolean;
  isSaving: boolean;
  error: Error | null;
  saveChanges: () => void;
  discardChanges: () => void;
};

/** A persisted form over fields of the account. Its screen closes after a save. */
export function useMeForm<Values extends MeUpdate>(
  options: PersistedFormOptions<Values, MeUpdate>,
) {
  const navigation = useNavigation();
  const {form, hasDraft, discardDraft} = usePersistedForm(options);
  const updateMe = useUpdateMe();
  const isSaved = updateMe.isSuccess;

  // An effect, so that `hasChanges` is false by the time the screen closes.
  useEffect(() => {
    if (isSaved) {
      discardDraft();
      navigation.goBack();
    }
  }, [discardDraft, isSaved, navigation]);

  const editorState: MeEditorState = {
    hasChanges: hasDraft && !isSaved,
    isSaving: updateMe.isPending,
    error: updateMe.error,
    saveChanges: form.handleSubmit(values => updateMe.mutate(values)),
    discardChanges: discardDraft,
  };
  return {control: form.control, editorState};
}
