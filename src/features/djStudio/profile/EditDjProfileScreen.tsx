import {useController} from 'react-hook-form';

import {useUpdateDj} from '../../../api/djStudio';
import {Field, FormTextField} from '../../../components';
import {
  GenreChips,
  MAX_GENRE_COUNT,
} from '../../../components/genres/GenreChips';
import {ImageUploadField} from '../../../components/uploads/ImageUploadField';
import {useFileUpload} from '../../../components/uploads/useFileUpload';
import type {RootScreenProps} from '../../../utils';
import {DraftFormScreen} from '../DraftFormScreen';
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

  return (
    <DraftFormScreen
      title="Edit profile"
      submitLabel="Save"
      editor={editor}
      imageUpload={photoUpload}>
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
    </DraftFormScreen>
  );
}
