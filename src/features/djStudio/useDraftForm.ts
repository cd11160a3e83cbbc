import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {useEffect, useState} from 'react';
import {useForm, type DefaultValues, type FieldValues} from 'react-hook-form';
import type {z} from 'zod';

import {applyFieldErrors} from '../../api/apiError';
import {showToast} from '../../components';
import {usePersistedState} from '../../offline/usePersistedState';

interface DraftFormOptions<Values extends FieldValues, Output> {
  /** Names the stored draft. */
  name: string;
  /** Read on the first render only. */
  initialValues: NoInfer<Values>;
  schema: z.ZodType<Output, Values>;
  save: (output: NoInfer<Output>) => Promise<unknown>;
  successMessage: string;
}

/** A form whose changes survive a restart, and whose screen closes on success. */
export function useDraftForm<Values extends FieldValues, Output>(
  options: DraftFormOptions<Values, Output>,
) {
  const navigation = useNavigation();
  const [initialValues] = useState(options.initialValues);
  const [isSaved, setIsSaved] = useState(false);
  const [draft, setDraft, discardDraft] = usePersistedState<Values | null>(
    `draft/${options.name}`,
    null,
  );
  const form = useForm<Values, unknown, Output>({
    defaultValues: (draft ?? initialValues) as DefaultValues<Values>,
    resolver: zodResolver(options.schema),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({name, values}) => {
          // `name` is absent when only the submission state has changed.
          if (name && !isSaved) {
            setDraft(isEqual(values, initialValues) ? null : {...values});
          }
        },
      }),
    [form, initialValues, isSaved, setDraft],
  );

  // The discard question must be unmounted before the screen is removed.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const submit = form.handleSubmit(async output => {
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
    submit: () => submit(),
    isSubmitting: form.formState.isSubmitting,
    errorMessage: form.formState.errors.root?.server?.message,
    hasUnsavedChanges: draft !== null,
    discardDraft,
  };
}
