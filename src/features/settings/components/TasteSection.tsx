import {useNavigation} from '@react-navigation/native';

import type {Me} from '../../../api/generated';
import {useGenreNames} from '../../../api/genres';
import {useLibrary} from '../../../api/library';
import {ListGroup, ListRow, SectionHeader} from '../../../components';

/** The longest pair of genre names that fits the row on a small phone. */
const MAX_PAIR_LENGTH = 12;

/** "Techno, Acid +2", or "Melodic techno +3" */
function summarizeGenres(names: string[]): string {
  const namedCount =
    names.slice(0, 2).join(', ').length > MAX_PAIR_LENGTH ? 1 : 2;
  const text = names.slice(0, namedCount).join(', ');
  const otherCount = names.length - namedCount;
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
