import type {ComponentProps} from 'react';

import type {EventCard, SlotState} from '../../../api/generated';
import {AppText, Badge} from '../../../components';
import {EventRow} from '../../../components/events/EventRow';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {formatTime, joinDetails} from '../../../utils';

const BADGES: Record<SlotState, ComponentProps<typeof Badge>> = {
  confirmed: {label: 'Confirmed', tone: 'success', icon: 'check'},
  requested: {label: 'Requested', tone: 'warning', icon: 'clock-outline'},
  rejected: {label: 'Turned down', tone: 'danger', icon: 'close'},
  declined: {label: 'Declined', tone: 'neutral', icon: 'minus'},
};

type SlotRowProps = {
  event: EventCard;
  state: SlotState;
  setStart?: string | null;
  room?: string | null;
  /** Replaces opening the event. */
  onPress?: () => void;
};

/** An event with the state of the DJ's slot on it. */
export function SlotRow({event, state, setStart, room, onPress}: SlotRowProps) {
  const isNarrow = useIsNarrowLayout();
  const badge = event.status !== 'cancelled' && <Badge {...BADGES[state]} />;
  const isPlaying = state === 'confirmed' && event.status !== 'cancelled';
  return (
    <EventRow
      event={event}
      size="small"
      trailing={isNarrow ? null : badge}
      onPress={onPress}>
      {isPlaying && setStart ? (
        <AppText variant="caption" color="accentText">
          {joinDetails(
            `Your set ${formatTime(setStart, event.timeZone)}`,
            room,
          )}
        </AppText>
      ) : null}
      {isNarrow && badge}
    </EventRow>
  );
}
