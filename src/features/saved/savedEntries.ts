import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import type {EventCard} from '../../api/generated';
import {isEventTonight} from '../../components/events/eventText';
import {formatCount} from '../../utils';

export type SavedEntry = {key: string} & (
  | {type: 'tonightHeader' | 'tonight' | 'row'; event: EventCard}
  | {type: 'upcomingHeader' | 'empty' | 'pastToggle'}
);

type SavedEntriesInput = {
  /** Sorted by start. */
  upcomingEvents: EventCard[];
  /** The rows below the toggle; empty while it is collapsed. */
  visiblePastEvents: EventCard[];
  hasPastEvents: boolean;
  now: Date;
};

/** The rows of Saved: tonight, later events, then the collapsible past. */
export function buildSavedEntries({
  upcomingEvents,
  visiblePastEvents,
  hasPastEvents,
  now,
}: SavedEntriesInput): SavedEntry[] {
  const [tonightEvents, laterEvents] = partition(upcomingEvents, event =>
    isEventTonight(event, now),
  );
  const entries: SavedEntry[] = [];

  // After 06:00, an event of the previous night can still be running.
  for (const events of Object.values(groupBy(tonightEvents, 'nightDate'))) {
    const [event] = events;
    entries.push(
      {type: 'tonightHeader', key: event.nightDate, event},
      ...createEventEntries('tonight', events),
    );
  }
  if (laterEvents.length > 0) {
    entries.push(
      {type: 'upcomingHeader', key: 'upcomingHeader'},
      ...createEventEntries('row', laterEvents),
    );
  }
  if (hasPastEvents) {
    if (upcomingEvents.length === 0) {
      entries.push({type: 'empty', key: 'empty'});
    }
    entries.push(
      {type: 'pastToggle', key: 'pastToggle'},
      ...createEventEntries('row', visiblePastEvents),
    );
  }
  return entries;
}

function createEventEntries(
  type: 'tonight' | 'row',
  events: EventCard[],
): SavedEntry[] {
  return events.map(event => ({type, key: event.id, event}));
}

/** "4 nights ahead". Cancelled events do not count. */
export function formatNightsAhead(events: EventCard[]): string {
  const nightCount = uniqBy(
    events.filter(event => event.status !== 'cancelled'),
    'nightDate',
  ).length;
  return nightCount > 0
    ? `${formatCount(nightCount, 'night')} ahead`
    : 'Your nights';
}
