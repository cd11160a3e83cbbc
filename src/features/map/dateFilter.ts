import {TZDate} from '@date-fns/tz';
import {endOfISOWeek} from 'date-fns/endOfISOWeek';

import {
  addNights,
  formatNightDate,
  getNightDate,
  getNightStart,
} from '../../utils';

export const MAX_NIGHT_COUNT = 90;

/** Calendar dates such as "2027-05-14", both included. */
export type NightRange = {firstNight: string; lastNight: string};

export type DateFilter = 'today' | 'thisWeek' | NightRange;

/**
 * The instants that `filter` spans in `timeZone`. Today and This week start
 * with the current night rather than at `now`, which keeps the query key
 * stable; the server omits the events that have ended.
 */
export function getTimeRange(
  filter: DateFilter,
  now: Date,
  timeZone: string,
): {from: string; to: string} {
  const tonight = getNightDate(now, timeZone);
  const {firstNight, lastNight} =
    typeof filter === 'string'
      ? {firstNight: tonight, lastNight: tonight}
      : filter;
  const end =
    filter === 'thisWeek'
      ? new Date(endOfISOWeek(new TZDate(now, timeZone)).getTime())
      : getNightStart(addNights(lastNight, 1), timeZone);
  return {
    from: getNightStart(firstNight, timeZone).toISOString(),
    to: end.toISOString(),
  };
}

/** "14 May", "14–20 May" or "28 May – 3 Jun" */
export function formatNightRange({firstNight, lastNight}: NightRange): string {
  const lastText = formatNightDate(lastNight, 'd MMM');
  if (firstNight === lastNight) {
    return lastText;
  }
  return firstNight.slice(0, 7) === lastNight.slice(0, 7)
    ? `${formatNightDate(firstNight, 'd')}–${lastText}`
    : `${formatNightDate(firstNight, 'd MMM')} – ${lastText}`;
}
