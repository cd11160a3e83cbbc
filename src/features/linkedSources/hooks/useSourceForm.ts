import {useEffect} from 'react';

import {applyFieldErrors} from '../../../api/apiError';
import {
  useLinkSourceUrl,
  useUploadCalendarFile,
  type LinkedSource,
} from '../../../api/imports';
import {usePersistedForm} from '../../../components/forms/usePersistedForm';
import {createAccountFiles} from '../../../offline/accountFiles';
import {useAccountStore} from '../../../offline/accountStoreContext';
import {useServices} from '../../../services/ServicesProvider';
import {
  EMPTY_SOURCE_FORM,
  sourceFormSchema,
  type SourceFormValues,
} from '../sourceForm';

type FormOptions = ReactNavigation.RootParamList['AddLinkedSource'];

/** The input, file included, stays on the device until the server accepts it. */
export function useSourceForm(
  {djId, kind, replacedFile}: FormOptions,
  onSaved: (source: LinkedSource) => void,
) {
  const services = useServices();
  const files = createAccountFiles(services.files, useAccountStore());
  const linkUrl = useLinkSourceUrl();
  const uploadFile = useUploadCalendarFile();
  const {form, discardDraft} = usePersistedForm({
    name: `linkedSource/${replacedFile?.name ?? ''}`,
    initialValues: {
      ...EMPTY_SOURCE_FORM,
      isOwnSchedule: replacedFile?.isOwnSchedule ?? false,
    },
    schema: sourceFormSchema,
  });

  // The route's `kind` takes precedence over the draft's.
  useEffect(() => {
    if (kind) {
      form.setValue('kind', kind);
    }
  }, [form, kind]);

  async function pickFile() {
    try {
      const pickedFile = await services.documentPicker.pickDocument('calendar');
      if (pickedFile) {
        const previousFile = form.getValues('file');
        const file = await files.moveToAppStorage(pickedFile);
        form.setValue('file', file, {shouldValidate: true});
        if (previousFile) {
          await files.delete(previousFile);
        }
      }
    } catch {
      form.setError('file', {
        message: 'We couldn’t open that file. Try again.',
      });
    }
  }

  function sendSource({url, file, isOwnSchedule, ...values}: SourceFormValues) {
    if (values.kind === 'url' || file === null) {
      return linkUrl.mutateAsync({djId, url, isOwnSchedule});
    }
    const fileName = replacedFile?.name ?? file.name;
    return uploadFile.mutateAsync({djId, file, fileName, isOwnSchedule});
  }

  const submitForm = form.handleSubmit(async values => {
    try {
      const source = await sendSource(values);
      discardDraft();
      onSaved(source);
      if (values.file) {
        await files.delete(values.file);
      }
    } catch (error) {
      applyFieldErrors(error, form.setError);
      if (form.getFieldState(values.kind).invalid) {
        form.clearErrors('root');
      }
    }
  });

  return {form, pickFile, submitForm};
}
