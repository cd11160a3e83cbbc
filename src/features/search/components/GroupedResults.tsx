import {useNavigation} from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy';
import {StyleSheet} from 'react-native';

import {useSearchResults} from '../../../api/search';
import {EmptyState, QueryContent, SectionHeader} from '../../../components';
import {OfflineBanner} from '../../../components/shell/OfflineBanner';
import {spacing} from '../../../theme';
import {GenreLinks} from './GenreLinks';
import {
  createResultRows,
  GROUP_TITLES,
  type RowGroup,
  type TextResults,
} from './resultRows';

/** All four groups fit on one screen. */
const VISIBLE_ROW_COUNTS = {djs: 3, events: 2, brands: 3};
/** More than the visible rows, which tells whether "See all" has any to show. */
const RESULT_LIMIT = 6;

export function GroupedResults({text}: {text: string}) {
  const query = useSearchResults(text, RESULT_LIMIT);
  return (
    <QueryContent query={query}>
      {results => (
        <>
          <OfflineBanner query={query} style={styles.banner} />
          <ResultGroups results={results} />
        </>
      )}
    </QueryContent>
  );
}

function ResultGroups({results}: {results: TextResults}) {
  const {djs, events, genres, brands, text} = results;
  if ([...djs, ...events, ...genres, ...brands].length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title="No matches"
        message={`Nothing is called “${text}”. Check the spelling or try fewer letters.`}
      />
    );
  }
  return (
    <>
      <ResultGroup results={results} group="djs" />
      <ResultGroup results={results} group="events" />
      {genres.length > 0 && (
        <>
          <SectionHeader title="Genres" style={styles.header} />
          <GenreLinks genres={genres} query={text} />
        </>
      )}
      <ResultGroup results={results} group="brands" />
    </>
  );
}

type ResultGroupProps = {results: TextResults; group: RowGroup};

function ResultGroup({results, group}: ResultGroupProps) {
  const navigation = useNavigation();
  // The later dates of a recurring event are behind "See all".
  const events = uniqBy(
    results.events,
    ({title, venue}) => `${venue.id}/${title}`,
  );
  const rows = createResultRows({...results, events}, group).slice(
    0,
    VISIBLE_ROW_COUNTS[group],
  );
  if (rows.length === 0) {
    return null;
  }
  const seeAllAction = {
    label: 'See all',
    onPress: () =>
      navigation.navigate('SearchGroup', {group, text: results.text}),
  };
  return (
    <>
      <SectionHeader
        title={GROUP_TITLES[group]}
        action={results[group].length > rows.length ? seeAllAction : undefined}
        style={styles.header}
      />
      {rows}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {marginTop: spacing.md},
  header: {paddingTop: spacing.md, paddingBottom: 6},
});
