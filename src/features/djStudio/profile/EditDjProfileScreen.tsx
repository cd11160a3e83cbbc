import {useController} from 'react-hook-form';

import {useUpdateDj} from '../../../api/djStudio';
import {
  Field,
  FormScreen,
  FormTextField,
  StackHeader,
} from '../../../components';
import {
  GenreChips,
  MAX_GENRE_COUNT,
} from '../../../components/genres/GenreChips';
import {ImageUploadField} from '../../../components/uploads/ImageUploadField';
import {useFileUpload} from '../../../components/uploads/useFileUpload';
import type {RootScreenProps} from '../../../utils';
import {SubmitFooter} from '../SubmitFooter';
import {useDraftForm} from '../useDraftForm';
import {getProfileValues, MAX_BIO_LENGTH, profileSchema} from './profileForm';

export function EditDjProfileScreen({route}: RootScreenProps<'EditDjProfile'>) {
  const {dj} = route.params;
  const formName = `dj/${dj.id}`;
  const updateDj = useUpdateDj(dj.id);
  const photoUpload = useFileUpload('photo', formName);
  const editor = useDraftForm({
    name: formName,
    initialValues: getProfileValues(dj),
    schema: profileSchema,
    save: updateDj.mutateAsync,
    successMessage: 'Profile saved',
  });
  const {control} = editor.form;
  const {field: photo} = useController({control, name: 'photo'});
  const {field: genreIds} = useController({control, name: 'genreIds'});
  const hasUnsentPhoto = photoUpload.file !== null;

  function discardChanges() {
    editor.discardDraft();
    photoUpload.discardFile();
  }

  return (
    <FormScreen
      header={<StackHeader title="Edit profile" backIcon="close" />}
      hasUnsavedChanges={editor.hasUnsavedChanges || hasUnsentPhoto}
      onDiscard={discardChanges}
      footer={
        <SubmitFooter
          label={hasUnsentPhoto ? 'Waiting for your photo' : 'Save'}
          isDisabled={hasUnsentPhoto}
          isLoading={editor.isSubmitting}
          errorMessage={editor.errorMessage}
          onPress={editor.submit}
        />
      }>
      <ImageUploadField
        label="Photo"
        kind="photo"
        name={formName}
        value={photo.value}
        onChange={photo.onChange}
      />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        placeholder="Your sound, your residencies, your labels"
        multiline
        maxLength={MAX_BIO_LENGTH}
      />
      <FormTextField
        control={control}
        name="aliases"
        label="Other names"
        hint="One per line. Fans find you under these too."
        multiline
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field label={`Genres · ${genreIds.value.length} of ${MAX_GENRE_COUNT}`}>
        <GenreChips selectedIds={genreIds.value} onChange={genreIds.onChange} />
      </Field>
    </FormScreen>
  );
}
