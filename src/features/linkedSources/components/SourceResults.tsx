import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Period} from '../../../api/generated';
import {useLinkedSourceEvents, type LinkedSource} from '../../../api/imports';
import {
  AppText,
  EmptyState,
  ListRow,
  PagedList,
  SkeletonRows,
  UnderlineTabs,
} from '../../../components';
import {EventRow} from '../../../components/events/EventRow';
import {spacing} from '../../../theme';

type Tab = Period | 'skipped';
type SkippedListing = LinkedSource['skippedItems'][number];

type SourceResultsProps = {
  source: LinkedSource;
  header: ReactElement;
  onRefresh: () => Promise<unknown>;
};

/** The events that a source has imported, and what its last sync skipped. */
export function SourceResults({source, header, onRefresh}: SourceResultsProps) {
  const [chosenTab, setChosenTab] = useState<Tab | null>(null);
  const hasOnlySkipped = source.eventCount === 0 && source.skippedCount > 0;
  const tab = chosenTab ?? (hasOnlySkipped ? 'skipped' : 'upcoming');
  const events = useLinkedSourceEvents(
    source,
    tab === 'past' ? 'past' : 'upcoming',
  );
  const isSkippedTab = tab === 'skipped';
  const items = isSkippedTab ? source.skippedItems : events.items;
  const refetch = () => Promise.all([onRefresh(), events.refetch()]);
  const hasResults = source.lastSyncAt !== null;
  const unlistedCount = source.skippedCount - source.skippedItems.length;
  const skeleton = <SkeletonRows artwork="flyer" artworkWidth={64} />;

  function renderEmptyState() {
    if (hasResults) {
      return <EmptyState isCompact {...EMPTY_STATES[tab]} />;
    }
    return source.isSyncing ? skeleton : undefined;
  }

  return (
    <PagedList<(typeof events.items)[number] | SkippedListing>
      query={
        isSkippedTab || !hasResults
          ? {data: source, error: null, refetch}
          : {...events, refetch}
      }
      items={hasResults ? items : []}
      keyExtractor={(item, index) => ('id' in item ? item.id : `${index}`)}
      getItemType={item => ('id' in item ? 'event' : 'skipped')}
      renderItem={({item}) =>
        'id' in item ? (
          <EventRow event={item} size="medium" trailing={null} />
        ) : (
          <ListRow
            isFlush
            icon="minus-circle-outline"
            title={item.label}
            subtitle={item.reason}
          />
        )
      }
      isCompact
      skeleton={skeleton}
      empty={renderEmptyState()}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {hasResults && (
            <UnderlineTabs<Tab>
              options={[
                {value: 'upcoming', label: 'Upcoming'},
                {value: 'past', label: 'Past'},
                {value: 'skipped', label: `Skipped ${source.skippedCount}`},
              ]}
              value={tab}
              onChange={setChosenTab}
            />
          )}
        </View>
      }
      ListFooterComponent={
        isSkippedTab && unlistedCount > 0 ? (
          <AppText variant="caption" color="textSecondary" align="center">
            And {unlistedCount} more
          </AppText>
        ) : undefined
      }
    />
  );
}

const EMPTY_STATES = {
  upcoming: {
    icon: 'calendar-search',
    title: 'No upcoming gigs',
    message: 'A gig needs a date, a venue with its city, and your name.',
  },
  past: {
    icon: 'history',
    title: 'No past gigs',
    message: 'Gigs move here once you’ve played them.',
  },
  skipped: {
    icon: 'check-bold',
    tone: 'success',
    title: 'Nothing skipped',
    message: 'Anything we can’t import shows here with the reason.',
  },
} as const;

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md},
});
