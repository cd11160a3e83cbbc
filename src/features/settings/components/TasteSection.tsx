import {useNavigation} from '@react-navigation/native';

import type {Me} from '../../../api/generated';
import {useGenreNames} from '../../../api/genres';
import {useLibrary} from '../../../api/library';
import {ListGroup, ListRow, SectionHeader} from '../../../components';

const NAMED_GENRE_COUNT = 2;

/** "Techno, Acid +2" */
function summarizeGenres(names: string[]): string {
  const text = names.slice(0, NAMED_GENRE_COUNT).join(', ');
  const otherCount = names.length - NAMED_GENRE_COUNT;
  return otherCount > 0 ? `${text} +${otherCount}` : text;
}

export function TasteSection({me}: {me: Me}) {
  const navigation = useNavigation();
  const genreNames = useGenreNames(me.genreIds);
  const {followedDjIds, followedBrandIds} = useLibrary();
  const followCount = followedDjIds.length + followedBrandIds.length;
  return (
    <>
      <SectionHeader title="Your taste" />
      <ListGroup>
        <ListRow
          icon="music-note-outline"
          title="Genres"
          value={summarizeGenres(genreNames)}
          onPress={() => navigation.navigate('EditGenres')}
        />
        <ListRow
          icon="map-marker-outline"
          title="Home city"
          value={me.homeCity?.name}
          onPress={() => navigation.navigate('CityPicker', {isHomeCity: true})}
        />
        <ListRow
          icon="account-multiple-outline"
          title="Following"
          value={followCount > 0 ? String(followCount) : undefined}
          onPress={() => navigation.navigate('Following')}
        />
      </ListGroup>
    </>
  );
}
