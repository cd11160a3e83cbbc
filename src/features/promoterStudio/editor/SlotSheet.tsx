import uniq from 'lodash/uniq';
import {StyleSheet, View} from 'react-native';

import {
  Button,
  Chip,
  ListGroup,
  RoundButton,
  Sheet,
  SwitchRow,
  TextField,
} from '../../../components';
import {EqualColumns} from '../../../components/layout/EqualColumns';
import {TimeField} from '../../../components/schedule/TimeField';
import {spacing} from '../../../theme';
import type {Schedule} from '../../../utils/eventSchedule';
import {
  moveDj,
  removeSlots,
  setB2b,
  updateSet,
  type DraftSlot,
  type SetDetails,
} from '../draft/draftSlots';
import {resolveSet} from '../draft/setTimes';

type SlotSheetProps = {
  isOpen: boolean;
  slot: DraftSlot;
  slots: DraftSlot[];
  schedule: Schedule;
  timeZone: string;
  onChange: (slots: DraftSlot[]) => void;
  onClose: (slots: DraftSlot[]) => void;
};

export function SlotSheet({
  isOpen,
  slot,
  slots,
  schedule,
  timeZone,
  onChange,
  onClose,
}: SlotSheetProps) {
  const index = slots.indexOf(slot);
  const {errors} = resolveSet(slot, schedule, timeZone);
  const otherRooms = uniq(slots.map(({room}) => room)).filter(
    room => room !== '' && room !== slot.room,
  );
  const changeSet = (changes: Partial<SetDetails>) =>
    onChange(updateSet(slots, slot.key, changes));

  return (
    <Sheet isOpen={isOpen} title={slot.dj.name} onClose={() => onClose(slots)}>
      <EqualColumns>
        <TimeField
          label="Set starts"
          value={slot.startTime}
          error={errors.startTime}
          onChange={startTime => changeSet({startTime})}
        />
        <TimeField
          label="Set ends"
          value={slot.endTime}
          error={errors.endTime}
          onChange={endTime => changeSet({endTime})}
        />
      </EqualColumns>
      <TextField
        label="Room"
        placeholder="If there are several"
        value={slot.room}
        maxLength={40}
        autoCapitalize="words"
        onChangeText={room => changeSet({room})}
      />
      {otherRooms.length > 0 && (
        <View style={styles.rooms}>
          {otherRooms.map(room => (
            <Chip key={room} label={room} onPress={() => changeSet({room})} />
          ))}
        </View>
      )}
      {index > 0 && (
        <ListGroup>
          <SwitchRow
            icon="account-multiple-outline"
            title={`b2b with ${slots[index - 1].dj.name}`}
            value={slot.isB2b}
            onValueChange={isB2b => onChange(setB2b(slots, slot.key, isB2b))}
          />
        </ListGroup>
      )}
      <View style={styles.actions}>
        <RoundButton
          icon="arrow-up"
          accessibilityLabel="Move up"
          variant="neutral"
          size={44}
          isDisabled={index === 0}
          onPress={() => onClose(moveDj(slots, index, index - 1))}
        />
        <RoundButton
          icon="arrow-down"
          accessibilityLabel="Move down"
          variant="neutral"
          size={44}
          isDisabled={index === slots.length - 1}
          onPress={() => onClose(moveDj(slots, index, index + 1))}
        />
        <Button
          label="Remove"
          icon="trash-can-outline"
          variant="danger"
          size="medium"
          onPress={() => onClose(removeSlots(slots, other => other === slot))}
          style={styles.removeButton}
        />
      </View>
      <Button label="Done" onPress={() => onClose(slots)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  removeButton: {flex: 1},
  rooms: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.buttonGap},
});
