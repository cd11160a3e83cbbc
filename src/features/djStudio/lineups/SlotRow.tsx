import type {DjSlot} from '../../../api/generated';
import {EventRow} from '../../../components/events/EventRow';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {SlotStateBadge} from './SlotStateBadge';

type SlotRowProps = {slot: DjSlot; onPress: (slot: DjSlot) => void};

export function SlotRow({slot, onPress}: SlotRowProps) {
  const isNarrow = useIsNarrowLayout();
  const badge = slot.event.status !== 'cancelled' && (
    <SlotStateBadge state={slot.state} />
  );
  return (
    <EventRow
      event={slot.event}
      size="small"
      trailing={isNarrow ? null : badge}
      onPress={() => onPress(slot)}>
      {isNarrow && badge}
    </EventRow>
  );
}
