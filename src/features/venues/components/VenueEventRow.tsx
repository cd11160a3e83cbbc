import type {EventCard} from '../../../api/generated';
import {AppText} from '../../../components';
import {EventRow} from '../../../components/events/EventRow';
import {
  formatEventStart,
  formatTonightStart,
} from '../../../components/events/eventText';
import {useNow} from '../../../utils';

/** Shows the start time and the lineup in place of the venue. */
export function VenueEventRow({event}: {event: EventCard}) {
  const tonightStart = formatTonightStart(event, useNow());
  return (
    <EventRow
      event={event}
      detail={
        <AppText
          variant="caption"
          color={tonightStart ? 'secondaryAccentText' : 'textSecondary'}>
          {tonightStart ?? formatEventStart(event)}
        </AppText>
      }>
      {event.lineup.length > 0 && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {event.lineup.map(slot => slot.name).join(', ')}
        </AppText>
      )}
    </EventRow>
  );
}
