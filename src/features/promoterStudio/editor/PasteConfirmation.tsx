import {StyleSheet, View} from 'react-native';

import {
  AppText,
  Avatar,
  Button,
  FormScreen,
  Icon,
  ListGroup,
  ListRow,
  RadioMark,
  ScreenTitle,
  StackHeader,
  StickyFooter,
} from '../../../components';
import {describeDjMatch} from '../../../components/djs/DjMatchRow';
import {colors, radii, spacing} from '../../../theme';
import {formatCount, joinDetails, useAndroidBack} from '../../../utils';
import type {Schedule} from '../../../utils/eventSchedule';
import {createUnlistedDj, toDraftDj} from '../draft/draftSlots';
import type {PastedSlot} from '../draft/pastedLineup';
import {fitPastedTime} from '../draft/setTimes';

type PasteConfirmationProps = {
  slots: PastedSlot[];
  schedule: Schedule;
  onChange: (slots: PastedSlot[]) => void;
  onBack: () => void;
  onConfirm: () => void;
};

export function PasteConfirmation({
  slots,
  schedule,
  onChange,
  onBack,
  onConfirm,
}: PasteConfirmationProps) {
  const includedSlots = slots.filter(slot => slot.isIncluded);
  const undecidedSlot = includedSlots.find(slot => slot.dj === null);
  useAndroidBack(true, onBack);

  return (
    <FormScreen
      header={<StackHeader onBack={onBack} />}
      footer={
        <StickyFooter>
          {undecidedSlot && (
            <AppText variant="caption" color="warningText" align="center">
              {`Pick the right ${undecidedSlot.match.name} to continue.`}
            </AppText>
          )}
          <Button
            label={`Add ${formatCount(includedSlots.length, 'DJ')}`}
            isDisabled={includedSlots.length === 0 || Boolean(undecidedSlot)}
            onPress={() => onConfirm()}
          />
        </StickyFooter>
      }>
      <ScreenTitle
        title="Check the DJs"
        subtitle="Untick anything that isn’t a DJ."
      />
      <ListGroup dividerInset={66}>
        {slots.map(slot => (
          <PastedSlotRow
            key={slot.key}
            slot={slot}
            startTime={fitPastedTime(slot.match.startTime, schedule)}
            onChange={changes =>
              onChange(
                slots.map(other =>
                  other === slot ? {...slot, ...changes} : other,
                ),
              )
            }
          />
        ))}
      </ListGroup>
    </FormScreen>
  );
}

type PastedSlotRowProps = {
  slot: PastedSlot;
  startTime: string;
  onChange: (changes: Partial<PastedSlot>) => void;
};

function PastedSlotRow({slot, startTime, onChange}: PastedSlotRowProps) {
  const {match, dj, isIncluded} = slot;
  const name = dj?.name ?? match.name;
  const chosenMatch = match.candidates.find(({id}) => id === dj?.id);
  const hasChoices = match.djId === null && match.candidates.length > 0;
  const unmatchedStatus = dj ? 'New, unclaimed page' : 'Which one?';

  return (
    <View>
      <ListRow
        role="checkbox"
        aria-checked={isIncluded}
        leading={
          <Avatar
            id={dj?.id ?? slot.key}
            name={name}
            url={dj?.photoThumbUrl}
            size={40}
            style={!isIncluded && styles.excluded}
          />
        }
        title={name}
        subtitle={joinDetails(
          startTime,
          match.b2bGroup !== null && 'b2b',
          match.room,
          chosenMatch ? describeDjMatch(chosenMatch) : unmatchedStatus,
        )}
        subtitleColor={chosenMatch ? 'textSecondary' : 'warningText'}
        accessory={
          <Icon
            name={isIncluded ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isIncluded ? 'accentText' : 'controlOutline'}
          />
        }
        onPress={() => onChange({isIncluded: !isIncluded})}
      />
      {isIncluded && hasChoices && (
        <View role="radiogroup" style={styles.choices}>
          {match.candidates.map(candidate => (
            <ListRow
              key={candidate.id}
              role="radio"
              aria-checked={candidate === chosenMatch}
              leading={<RadioMark isSelected={candidate === chosenMatch} />}
              title={candidate.name}
              subtitle={describeDjMatch(candidate)}
              hasChevron={false}
              onPress={() => onChange({dj: toDraftDj(candidate)})}
            />
          ))}
          <ListRow
            role="radio"
            aria-checked={dj?.id === null}
            leading={<RadioMark isSelected={dj?.id === null} />}
            title={`New page for “${match.name}”`}
            hasChevron={false}
            onPress={() => onChange({dj: createUnlistedDj(match.name)})}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  excluded: {opacity: 0.4},
  choices: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
});
