import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import type {ManagedEvent} from '../../../api/generated';
import {EmptyState, SectionHeader, TextButton} from '../../../components';
import {useServices} from '../../../services/ServicesProvider';
import {spacing} from '../../../theme';
import {LineupRequests} from '../components/LineupRequests';
import {
  createSlot,
  groupSets,
  moveDj,
  type DraftDj,
  type DraftSlot,
} from '../draft/draftSlots';
import {sortSlots, distributeSetTimes} from '../draft/setTimes';
import {DjSearch} from './DjSearch';
import {SlotList} from './SlotList';
import {SlotSheet} from './SlotSheet';
import type {StepProps} from './stepProps';

type LineupStepProps = StepProps & {event?: ManagedEvent; onPaste: () => void};

export function LineupStep({
  draft,
  errors,
  onChange,
  event,
  onPaste,
}: LineupStepProps) {
  const {generateId} = useServices();
  const [editedKey, setEditedKey] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {slots, schedule, venue} = draft;
  const editedSlot = slots.find(slot => slot.key === editedKey);
  const canDistributeTimes =
    groupSets(slots).length > 1 && slots.every(slot => slot.startTime === '');

  const setSlots = (nextSlots: DraftSlot[]) => onChange({slots: nextSlots});
  const addDj = (dj: DraftDj) =>
    setSlots([...slots, createSlot(generateId(), dj)]);

  function openSlot(slot: DraftSlot) {
    setEditedKey(slot.key);
    setIsSheetOpen(true);
  }

  function closeSheet(finalSlots: DraftSlot[]) {
    Keyboard.dismiss();
    setIsSheetOpen(false);
    setSlots(sortSlots(finalSlots, schedule));
  }

  return (
    <View>
      <DjSearch slots={slots} onAdd={addDj} onPaste={onPaste} />
      <SectionHeader title={`On the bill · ${slots.length}`} />
      {slots.length === 0 ? (
        <EmptyState
          isCompact
          icon="account-music-outline"
          title="Nobody on the bill yet"
          message="Each DJ you add puts this night in front of their followers."
        />
      ) : (
        <SlotList
          slots={slots}
          errors={errors}
          onOpen={openSlot}
          onMove={(fromIndex, toIndex) =>
            setSlots(moveDj(slots, fromIndex, toIndex))
          }
        />
      )}
      {canDistributeTimes && (
        <TextButton
          label="Split the night evenly"
          icon="clock-fast"
          onPress={() => setSlots(distributeSetTimes(slots, schedule))}
          style={styles.distributeButton}
        />
      )}
      {event && <LineupRequests event={event} />}
      {editedSlot && venue && (
        <SlotSheet
          isOpen={isSheetOpen}
          slot={editedSlot}
          slots={slots}
          schedule={schedule}
          timeZone={venue.timeZone}
          onChange={setSlots}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  distributeButton: {alignSelf: 'center', marginTop: spacing.lg},
});
