import {memo, useCallback, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {EventCard} from '../../api/generated';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils';
import {DateSeparator} from '../lists/DateSeparator';
import {PagedList, type PagedListProps} from '../lists/PagedList';
import {EventListSkeleton} from './EventListSkeleton';
import {EventRow} from './EventRow';
import {formatEventTime} from './eventText';
import {FeaturedEventCard} from './FeaturedEventCard';
import type {Reason} from './ReasonLine';

type Entry<Event> = {event: Event; isFeatured: boolean; startsNight: boolean};

type EventListProps<Event> = Pick<
  PagedListProps<Entry<Event>>,
  'query' | 'empty' | 'ListHeaderComponent' | 'ref'
> & {
  /** Sorted by `nightDate`. */
  events: readonly Event[];
  /** Must keep its identity between renders, or every row renders again. */
  getReason?: (event: Event) => Reason | undefined;
};

/** Upcoming events grouped by night, with the first one featured. */
export function EventList<Event extends EventCard>({
  events,
  getReason,
  ...listProps
}: EventListProps<Event>) {
  const entries = useMemo(
    () =>
      events.map((event, index) => ({
        event,
        isFeatured: index === 0 && event.status !== 'cancelled',
        startsNight: event.nightDate !== events[index - 1]?.nightDate,
      })),
    [events],
  );
  const renderEntry = useCallback(
    ({item}: {item: Entry<Event>}) => (
      <EventListEntry {...item} reason={getReason?.(item.event)} />
    ),
    [getReason],
  );

  return (
    <PagedList
      {...listProps}
      items={entries}
      renderItem={renderEntry}
      keyExtractor={entry => entry.event.id}
      getItemType={entry => (entry.isFeatured ? 'featured' : 'row')}
      skeleton={<EventListSkeleton />}
    />
  );
}

const EventListEntry = memo(function EventListEntryContent({
  event,
  isFeatured,
  startsNight,
  reason,
}: Entry<EventCard> & {reason?: Reason}) {
  return (
    <>
      {startsNight && (
        <View style={!isFeatured && styles.separatorAfterRow}>
          <DateSeparator
            nightDate={event.nightDate}
            timeZone={event.timeZone}
          />
        </View>
      )}
      {isFeatured ? (
        <FeaturedEventCard event={event} reason={reason} />
      ) : (
        <EventRow
          event={event}
          reason={reason}
          detail={joinDetails(formatEventTime(event), event.venue.name)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // The previous row already includes part of the gap.
  separatorAfterRow: {marginTop: -spacing.md},
});
