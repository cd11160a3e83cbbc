import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../../api/apiError';
import {useReadFlyerLineup} from '../../../api/flyerReadings';
import {useParseLineup} from '../../../api/lineups';
import {
  Banner,
  Button,
  Chip,
  Field,
  FormScreen,
  ScreenTitle,
  StackHeader,
  StickyFooter,
  TextField,
} from '../../../components';
import {useServices} from '../../../services/ServicesProvider';
import {spacing} from '../../../theme';
import {useAndroidBack} from '../../../utils';
import {mergeSlots} from '../draft/draftSlots';
import type {DraftUpdater, EventDraft} from '../draft/eventDraft';
import {
  convertPastedSlots,
  createPastedSlot,
  type PastedSlot,
} from '../draft/pastedLineup';
import {sortSlots} from '../draft/setTimes';
import {PasteConfirmation} from './PasteConfirmation';

const EXAMPLE_TEXT =
  '23:00 First DJ\n01:00 Second DJ b2b Third DJ\n03:00 Fourth DJ (live)';
const NO_NAMES_MESSAGE = 'We found no names. Put each DJ on their own line.';

type PasteLineupProps = {
  draft: EventDraft;
  onChange: DraftUpdater;
  onClose: () => void;
};

/** Takes a lineup as text or from the flyer, then has its DJs confirmed. */
export function PasteLineup({draft, onChange, onClose}: PasteLineupProps) {
  const {generateId} = useServices();
  const parsing = useParseLineup();
  const flyerReading = useReadFlyerLineup();
  const [pastedSlots, setPastedSlots] = useState<PastedSlot[]>([]);
  const {pastedText, flyer, schedule} = draft;
  const lines = pastedText.split('\n').filter(line => line.trim() !== '');
  const flyerLineup = flyerReading.data;
  const otherNames =
    flyerLineup?.otherNames.filter(name => !lines.includes(name)) ?? [];
  const isFlyerBlank =
    flyerLineup?.lineupText === '' && flyerLineup.otherNames.length === 0;
  const parseError = parsing.error ? getErrorMessage(parsing.error) : undefined;
  useAndroidBack(pastedSlots.length === 0, onClose);

  function appendLines(newLines: string[]) {
    const missingLines = newLines.filter(line => line && !lines.includes(line));
    onChange({pastedText: [...lines, ...missingLines].join('\n')});
  }

  function matchDjs() {
    Keyboard.dismiss();
    parsing.mutate(pastedText, {
      onSuccess: matches =>
        setPastedSlots(
          matches.map(match => createPastedSlot(generateId(), match)),
        ),
    });
  }

  function addSlots() {
    const newSlots = convertPastedSlots(pastedSlots, schedule);
    const slots = sortSlots(mergeSlots(draft.slots, newSlots), schedule);
    onChange({slots, pastedText: ''});
    onClose();
  }

  if (pastedSlots.length > 0) {
    return (
      <PasteConfirmation
        slots={pastedSlots}
        schedule={schedule}
        onChange={setPastedSlots}
        onBack={() => setPastedSlots([])}
        onConfirm={addSlots}
      />
    );
  }

  return (
    <FormScreen
      header={<StackHeader onBack={onClose} />}
      footer={
        <StickyFooter>
          <Button
            label="Find these DJs"
            isDisabled={lines.length === 0}
            isLoading={parsing.isPending}
            onPress={matchDjs}
          />
        </StickyFooter>
      }>
      <ScreenTitle
        title="Paste a lineup"
        subtitle="Write it as you’d post it. We pick out names, times, rooms and b2b sets."
      />
      <TextField
        label="Lineup"
        isLabelHidden
        placeholder={EXAMPLE_TEXT}
        value={pastedText}
        error={parsing.data?.length === 0 ? NO_NAMES_MESSAGE : parseError}
        maxLength={10_000}
        multiline
        autoCorrect={false}
        editable={!flyerReading.isPending}
        inputStyle={styles.input}
        onChangeText={text => onChange({pastedText: text})}
      />
      {flyer && !flyerReading.isSuccess && (
        <Button
          label="Read lineup from flyer"
          icon="text-recognition"
          variant="neutral"
          size="medium"
          isLoading={flyerReading.isPending}
          onPress={() =>
            flyerReading.mutate(flyer.id, {
              onSuccess: ({lineupText}) => appendLines(lineupText.split('\n')),
            })
          }
        />
      )}
      {flyerReading.error && (
        <Banner tone="danger" title={getErrorMessage(flyerReading.error)} />
      )}
      {isFlyerBlank && (
        <Banner
          tone="warning"
          title="We couldn’t read any names"
          message="Type or paste the lineup instead."
        />
      )}
      {otherNames.length > 0 && (
        <Field label="Also on the flyer. Tap the ones that are DJs.">
          <View style={styles.names}>
            {otherNames.map(name => (
              <Chip
                key={name}
                label={name}
                icon="plus"
                onPress={() => appendLines([name])}
              />
            ))}
          </View>
        </Field>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 200},
  names: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
