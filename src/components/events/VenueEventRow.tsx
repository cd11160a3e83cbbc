import type {EventCard} from '../../api/generated';
import {useNow} from '../../utils';
import {AppText} from '../basics/AppText';
import {EventRow} from './EventRow';
import {formatEventStart, formatTonightStart} from './eventText';
import {SyncBadge} from './SyncBadge';

type VenueEventRowProps = {event: EventCard; size?: 'large' | 'medium'};

/** Shows the start time and the lineup in place of the venue. */
export function VenueEventRow({event, size}: VenueEventRowProps) {
  const tonightStart = formatTonightStart(event, useNow());
  return (
    <EventRow
      event={event}
      size={size}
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
      <SyncBadge event={event} />
    </EventRow>
  );
}
