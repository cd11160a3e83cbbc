import {useNavigation} from '@react-navigation/native';

import {useSearchResults} from '../../../api/search';
import {EmptyState, QueryContent, SectionHeader} from '../../../components';
import {GenreLinks} from './GenreLinks';
import {createResultRows, GROUP_TITLES, type RowGroup} from './resultRows';

/** All four groups fit on one screen. */
const VISIBLE_ROW_COUNTS = {djs: 3, events: 2, brands: 3};
/** More than the visible rows, which tells whether "See all" has any to show. */
const RESULT_LIMIT = 6;

export function GroupedResults({text}: {text: string}) {
  const navigation = useNavigation();
  const query = useSearchResults(text, RESULT_LIMIT);

  return (
    <QueryContent query={query}>
      {results => {
        function renderGroup(group: RowGroup) {
          const rows = createResultRows(results, group);
          const visibleRows = rows.slice(0, VISIBLE_ROW_COUNTS[group]);
          const seeAll = {
            label: 'See all',
            onPress: () =>
              navigation.navigate('SearchGroup', {group, text: results.text}),
          };
          return (
            rows.length > 0 && (
              <>
                <SectionHeader
                  title={GROUP_TITLES[group]}
                  action={rows.length > visibleRows.length ? seeAll : undefined}
                />
                {visibleRows}
              </>
            )
          );
        }

        const {djs, events, genres, brands} = results;
        if ([...djs, ...events, ...genres, ...brands].length === 0) {
          return (
            <EmptyState
              icon="magnify"
              title="No matches"
              message={`Nothing is called “${results.text}”. Check the spelling or try fewer letters.`}
            />
          );
        }
        return (
          <>
            {renderGroup('djs')}
            {renderGroup('events')}
            {genres.length > 0 && (
              <>
                <SectionHeader title="Genres" />
                <GenreLinks genres={genres} query={results.text} />
              </>
            )}
            {renderGroup('brands')}
          </>
        );
      }}
    </QueryContent>
  );
}
