import type {EventCard} from '../../../api/generated';
import {EventRow} from '../../../components/events/EventRow';
import {hasEventEnded} from '../../../components/events/eventText';
import {NightAndVenue} from '../../../components/events/NightAndVenue';
import {useNow} from '../../../utils';

/** For tonight's event, it shows the DJ's set time in place of the start time. */
export function DjEventRow({djId, event}: {djId: string; event: EventCard}) {
  const now = useNow();
  const setStart = event.lineup.find(slot => slot.djId === djId)?.setStart;
  return (
    <EventRow
      event={event}
      size="medium"
      detail={<NightAndVenue event={event} setStart={setStart} />}
      trailing={hasEventEnded(event, now) ? null : undefined}
    />
  );
}
