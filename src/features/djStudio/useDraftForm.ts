import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {FieldValues} from 'react-hook-form';

import {applyFieldErrors} from '../../api/apiError';
import {showToast} from '../../components';
import {
  usePersistedForm,
  type PersistedFormOptions,
} from '../../components/forms/usePersistedForm';

interface DraftFormOptions<
  Values extends FieldValues,
  Output,
> extends PersistedFormOptions<Values, Output> {
  save: (output: NoInfer<Output>) => Promise<unknown>;
  successMessage: string;
}

/** A persisted form whose screen closes once `save` has succeeded. */
export function useDraftForm<Values extends FieldValues, Output>(
  options: DraftFormOptions<Values, Output>,
) {
  const navigation = useNavigation();
  const {form, hasDraft, discardDraft} = usePersistedForm(options);
  const [isSaved, setIsSaved] = useState(false);

  // `usePreventRemove` must see the discarded draft before the screen is removed.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const submitForm = form.handleSubmit(async output => {
    try {
      await options.save(output);
      discardDraft();
      setIsSaved(true);
      showToast(options.successMessage, {tone: 'success'});
    } catch (error) {
      applyFieldErrors(error, form.setError);
    }
  });

  return {
    form,
    submitForm: () => submitForm(),
    isSubmitting: form.formState.isSubmitting,
    errorMessage: form.formState.errors.root?.server?.message,
    hasUnsavedChanges: hasDraft,
    discardDraft,
  };
}
