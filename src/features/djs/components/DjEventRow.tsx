import type {EventCard} from '../../../api/generated';
import {AppText} from '../../../components';
import {EventRow} from '../../../components/events/EventRow';
import {
  hasEventEnded,
  isEventTonight,
} from '../../../components/events/eventText';
import {formatTime, useNow} from '../../../utils';

/** For tonight's event, it shows the DJ's set time in place of the start time. */
export function DjEventRow({djId, event}: {djId: string; event: EventCard}) {
  const now = useNow();
  const setStart = event.lineup.find(slot => slot.djId === djId)?.setStart;
  return (
    <EventRow
      event={event}
      size="medium"
      detail={
        setStart && isEventTonight(event, now) ? (
          <>
            <AppText variant="caption" color="secondaryAccentText">
              {`Tonight, ${formatTime(setStart, event.timeZone)}`}
            </AppText>
            {` · ${event.venue.name}`}
          </>
        ) : undefined
      }
      trailing={hasEventEnded(event, now) ? null : undefined}
    />
  );
}
