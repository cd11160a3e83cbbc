import {useScrollToTop} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  DateSeparator,
  EmptyState,
  PagedList,
  QueryContent,
  Screen,
  SectionHeader,
  SkeletonRows,
} from '../../components';
import {EventListSkeleton} from '../../components/events/EventListSkeleton';
import {EventRow} from '../../components/events/EventRow';
import {SyncBadge} from '../../components/events/SyncBadge';
import {useBrowseEventsAction} from '../../components/events/useBrowseEventsAction';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {TabHeader} from '../../components/shell/TabHeader';
import {spacing} from '../../theme';
import {useNow} from '../../utils';
import {PastEventsToggle} from './components/PastEventsToggle';
import {TonightCard} from './components/TonightCard';
import {
  buildSavedEntries,
  formatNightsAhead,
  type SavedEntry,
} from './savedEntries';
import {useSavedEvents} from './useSavedEvents';

export function SavedScreen() {
  const now = useNow();
  const {upcomingQuery, pastQuery, pastEvents, pastCount, refetch} =
    useSavedEvents();
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const entries = buildSavedEntries({
    upcomingEvents: upcomingQuery.events,
    visiblePastEvents: isPastExpanded ? pastEvents : [],
    hasPastEvents: pastCount > 0,
    now,
  });
  const listQuery = {
    ...(isPastExpanded && pastQuery),
    data: upcomingQuery.data,
    error: upcomingQuery.error,
    refetch,
  };

  function renderEntry({item}: {item: SavedEntry}) {
    switch (item.type) {
      case 'tonightHeader':
        return (
          <DateSeparator
            nightDate={item.event.nightDate}
            timeZone={item.event.timeZone}
          />
        );
      case 'tonight':
        return <TonightCard event={item.event} />;
      case 'upcomingHeader':
        return (
          <SectionHeader
            title="Coming up"
            style={entries[0] !== item && styles.headerAfterCard}
          />
        );
      case 'row':
        return (
          <EventRow event={item.event} size="medium">
            <SyncBadge event={item.event} />
          </EventRow>
        );
      case 'empty':
        return <EmptySaved />;
      case 'pastToggle':
        return (
          <PastEventsToggle
            events={pastEvents}
            totalCount={pastCount}
            isExpanded={isPastExpanded}
            onToggle={() => setIsPastExpanded(!isPastExpanded)}
          />
        );
    }
  }

  return (
    <Screen
      header={
        <TabHeader
          title="Saved"
          overline={formatNightsAhead(upcomingQuery.events)}
        />
      }>
      {(upcomingQuery.data || entries.length > 0) && (
        <OfflineBanner query={upcomingQuery} style={styles.banner} />
      )}
      <PagedList
        ref={listRef}
        query={listQuery}
        items={entries}
        renderItem={renderEntry}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        skeleton={<EventListSkeleton />}
        empty={<EmptySaved />}
        ListFooterComponent={
          isPastExpanded && pastCount > 0 ? (
            <QueryContent
              query={pastQuery}
              isCompact
              skeleton={<SkeletonRows count={2} artwork="flyer" />}>
              {() => null}
            </QueryContent>
          ) : null
        }
      />
    </Screen>
  );
}

function EmptySaved() {
  const browseEventsAction = useBrowseEventsAction();
  return (
    <EmptyState
      icon="bookmark-outline"
      title="No nights lined up"
      message="Save an event to keep its address and set times here, even with no signal."
      action={browseEventsAction}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    marginHorizontal: spacing.gutter,
  },
  headerAfterCard: {paddingTop: spacing.sm},
});
