import type {EventCard} from '../../api/generated';
import {useSelectedCity} from '../../offline/preferences';
import {formatTime, joinDetails, useNow} from '../../utils';
import {AppText} from '../basics/AppText';
import {
  formatEventNight,
  formatEventVenue,
  formatTonightStart,
} from './eventText';

type NightAndVenueProps = {
  event: EventCard;
  /** Replaces the start time of tonight's event. */
  setStart?: string | null;
};

/** "Sat 22 May · Kesselwerk". Render it inside an `AppText`. */
export function NightAndVenue({event, setStart}: NightAndVenueProps) {
  const now = useNow();
  const venue = formatEventVenue(event, useSelectedCity().city?.id);
  const tonightStart = formatTonightStart(event, now);
  if (!tonightStart) {
    return joinDetails(formatEventNight(event, now), venue);
  }
  return (
    <>
      <AppText variant="caption" color="secondaryAccentText">
        {setStart
          ? `Tonight, ${formatTime(setStart, event.timeZone)}`
          : tonightStart}
      </AppText>
      {` · ${venue}`}
    </>
  );
}
