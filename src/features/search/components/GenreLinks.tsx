import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import type {GenreSummary} from '../../../api/generated';
import {Chip} from '../../../components';
import {spacing} from '../../../theme';
import {HighlightedName} from './HighlightedName';

type GenreLinksProps = {genres: GenreSummary[]; query?: string};

export function GenreLinks({genres, query = ''}: GenreLinksProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.chips}>
      {genres.map(({id, name}) => (
        <Chip
          key={id}
          label={name}
          icon="music-note"
          onPress={() => navigation.navigate('GenreDetail', {genreId: id})}>
          <HighlightedName name={name} query={query} />
        </Chip>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
