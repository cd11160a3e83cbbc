import xor from 'lodash/xor';
import {useState} from 'react';

import {useMe, useUpdateMe} from '../../api/me';
import {AppText} from '../../components';
import {GenreChips, MAX_GENRE_COUNT} from '../../components/genres/GenreChips';
import {MeEditor} from './components/MeEditor';

export function EditGenresScreen() {
  const savedGenreIds = useMe().data?.genreIds ?? [];
  const updateMe = useUpdateMe();
  const [genreIds, setGenreIds] = useState(savedGenreIds);

  return (
    <MeEditor
      title={`Genres ${genreIds.length}/${MAX_GENRE_COUNT}`}
      updateMe={updateMe}
      hasChanges={xor(genreIds, savedGenreIds).length > 0}
      isValid={genreIds.length > 0}
      onSave={() => updateMe.mutate({genreIds})}>
      <AppText color="textSecondary">
        Pick at least one. They shape For You and the DJs we suggest.
      </AppText>
      <GenreChips size="large" selectedIds={genreIds} onChange={setGenreIds} />
    </MeEditor>
  );
}
