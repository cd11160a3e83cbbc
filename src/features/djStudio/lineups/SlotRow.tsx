import type {DjSlot} from '../../../api/generated';
import {EventRow} from '../../../components/events/EventRow';
import {SlotStateBadge} from './SlotStateBadge';

type SlotRowProps = {slot: DjSlot; onPress: (slot: DjSlot) => void};

export function SlotRow({slot, onPress}: SlotRowProps) {
  const isCancelled = slot.event.status === 'cancelled';
  return (
    <EventRow
      event={slot.event}
      size="small"
      trailing={isCancelled ? null : <SlotStateBadge state={slot.state} />}
      onPress={() => onPress(slot)}
    />
  );
}
