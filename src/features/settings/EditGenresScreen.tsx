import {useController} from 'react-hook-form';
import {z} from 'zod';

import {useMe} from '../../api/me';
import {AppText} from '../../components';
import {GenreChips, MAX_GENRE_COUNT} from '../../components/genres/GenreChips';
import {MeEditor} from './components/MeEditor';
import {useMeForm} from './useMeForm';

const genresFormSchema = z.object({genreIds: z.array(z.string())});

export function EditGenresScreen() {
  const {data: me} = useMe();
  const {control, editorState} = useMeForm({
    name: 'me/genres',
    initialValues: {genreIds: me?.genreIds ?? []},
    schema: genresFormSchema,
  });
  const {field} = useController({control, name: 'genreIds'});

  return (
    <MeEditor
      title={`Genres ${field.value.length}/${MAX_GENRE_COUNT}`}
      state={editorState}
      isValid={field.value.length > 0}>
      <AppText color="textSecondary">
        Pick at least one. They shape For You and the DJs we suggest.
      </AppText>
      <GenreChips
        size="large"
        selectedIds={field.value}
        onChange={field.onChange}
      />
    </MeEditor>
  );
}
