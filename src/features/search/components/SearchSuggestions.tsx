import {StyleSheet, View} from 'react-native';

import {useGenres} from '../../../api/genres';
import {useSuggestedDjs} from '../../../api/suggestions';
import {
  Chip,
  QueryContent,
  SectionHeader,
  SkeletonRows,
} from '../../../components';
import {DjRow} from '../../../components/follows/DjRow';
import {OfflineBanner} from '../../../components/shell/OfflineBanner';
import {spacing} from '../../../theme';
import {useRefetchOnFocus} from '../../../utils/useRefetchOnFocus';
import {useRecentSearches} from '../useRecentSearches';
import {GenreLinks} from './GenreLinks';

const SUGGESTED_DJ_COUNT = 5;

/** What Search shows before anything is typed. */
export function SearchSuggestions({
  onSearch,
}: {
  onSearch: (text: string) => void;
}) {
  const {recentSearches, clearRecentSearches} = useRecentSearches();
  const suggestionsQuery = useSuggestedDjs({limit: SUGGESTED_DJ_COUNT});
  const {data: genres} = useGenres();
  // New follows change the ranking.
  useRefetchOnFocus(suggestionsQuery);

  return (
    <>
      {suggestionsQuery.data && (
        <OfflineBanner query={suggestionsQuery} style={styles.banner} />
      )}
      {recentSearches.length > 0 && (
        <>
          <SectionHeader
            title="Recent"
            action={{label: 'Clear', onPress: clearRecentSearches}}
          />
          <View style={styles.recentSearches}>
            {recentSearches.map(text => (
              <Chip
                key={text}
                label={text}
                icon="history"
                onPress={() => onSearch(text)}
              />
            ))}
          </View>
        </>
      )}
      {suggestionsQuery.data?.items.length !== 0 && (
        <SectionHeader title="DJs you might like" />
      )}
      <QueryContent
        query={suggestionsQuery}
        isCompact
        skeleton={<SkeletonRows count={SUGGESTED_DJ_COUNT} />}>
        {({items}) => items.map(dj => <DjRow key={dj.id} dj={dj} />)}
      </QueryContent>
      {genres && (
        <>
          <SectionHeader title="Browse by sound" />
          <GenreLinks genres={genres} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {marginTop: spacing.md},
  recentSearches: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
