import {StyleSheet} from 'react-native';

import {useSearchResults} from '../../api/search';
import {EmptyState, PagedList, Screen, StackHeader} from '../../components';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {spacing} from '../../theme';
import type {RootScreenProps} from '../../utils';
import {createResultRows, GROUP_TITLES} from './components/resultRows';

const RESULT_LIMIT = 100;

/** The results of one group, behind its "See all". */
export function SearchGroupScreen({
  route,
  navigation,
}: RootScreenProps<'SearchGroup'>) {
  const {group, text} = route.params;
  const query = useSearchResults(text, RESULT_LIMIT);
  return (
    <Screen
      header={<StackHeader title={`${GROUP_TITLES[group]}: “${text}”`} />}>
      <PagedList
        query={query}
        items={query.data && createResultRows(query.data, group)}
        keyExtractor={row => String(row.key)}
        renderItem={({item: row}) => row}
        ListHeaderComponent={
          query.data && <OfflineBanner query={query} style={styles.banner} />
        }
        empty={
          <EmptyState
            icon="magnify"
            title="No matches"
            message="These results are no longer listed."
            action={{label: 'Search again', onPress: () => navigation.goBack()}}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {marginVertical: spacing.sm},
});
