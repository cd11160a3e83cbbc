import type {ComponentProps} from 'react';

import type {EventCard, SlotState} from '../../../api/generated';
import {Badge} from '../../../components';
import {EventRow} from '../../../components/events/EventRow';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';

const BADGES: Record<SlotState, ComponentProps<typeof Badge>> = {
  confirmed: {label: 'Confirmed', tone: 'success', icon: 'check'},
  requested: {label: 'Requested', tone: 'warning', icon: 'clock-outline'},
  rejected: {label: 'Turned down', tone: 'danger', icon: 'close'},
  declined: {label: 'Declined', tone: 'neutral', icon: 'minus'},
};

type SlotRowProps = {
  event: EventCard;
  state: SlotState;
  /** Replaces opening the event. */
  onPress?: () => void;
};

/** An event with the state of the DJ's slot on it. */
export function SlotRow({event, state, onPress}: SlotRowProps) {
  const isNarrow = useIsNarrowLayout();
  const badge = event.status !== 'cancelled' && <Badge {...BADGES[state]} />;
  return (
    <EventRow
      event={event}
      size="small"
      trailing={isNarrow ? null : badge}
      onPress={onPress}>
      {isNarrow && badge}
    </EventRow>
  );
}
