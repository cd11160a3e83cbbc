import {useServices} from '../../services/ServicesProvider';
import {useOpenUrl} from '../basics/useOpenUrl';

/** Opens an event's iCalendar file, which the phone offers to its calendar. */
export function useAddToCalendar(): (eventId: string) => void {
  const {apiBaseUrl} = useServices();
  const openUrl = useOpenUrl();
  return eventId => openUrl(`${apiBaseUrl}/calendar/events/${eventId}.ics`);
}
