import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {isRefusal} from '../../api/apiError';
import {useModeratorCommand} from '../../api/moderation';
import {Chip, ConfirmSheet, showToast, TextField} from '../../components';
import {MAX_REASON_LENGTH} from '../../components/safety/safetyText';
import {usePersistedState} from '../../offline/usePersistedState';
import {spacing} from '../../theme';
import {
  ACTION_LABELS,
  type ModeratorAction,
  type StartAction,
} from './moderatorActions';

type ModeratorSheet = {startAction: StartAction; sheet: ReactNode};

/**
 * One sheet per screen, which confirms an action and asks for its reason. The
 * reason stays on the device until its command has succeeded.
 */
export function useModeratorSheet(): ModeratorSheet {
  const sendCommand = useModeratorCommand();
  const [action, setAction] = useState<ModeratorAction>();
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason, clearReason] = usePersistedState(
    `draft/moderatorReason/${JSON.stringify(action?.command)}`,
    '',
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isReasonMissing = Boolean(action?.reasonPresets) && !reason.trim();

  function startAction(nextAction: ModeratorAction) {
    sendCommand.reset();
    setWasSubmitted(false);
    setAction(nextAction);
    setIsOpen(true);
  }

  function confirmAction({command}: ModeratorAction) {
    setWasSubmitted(true);
    if (isReasonMissing) {
      return;
    }
    sendCommand.mutate(
      {command, reason},
      {
        onSuccess: () => {
          setIsOpen(false);
          clearReason();
          showToast(ACTION_LABELS[command.kind], {tone: 'success'});
        },
      },
    );
  }

  const sheet = action && (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title={action.title}
      message={action.message}
      confirmLabel={
        sendCommand.isError && !isRefusal(sendCommand.error)
          ? 'Retry'
          : action.confirmLabel
      }
      isDestructive={action.isDestructive}
      isLoading={sendCommand.isPending}
      error={sendCommand.error}
      onConfirm={() => confirmAction(action)}>
      {action.reasonPresets && (
        <>
          <View style={styles.presets}>
            {Object.entries(action.reasonPresets).map(([label, text]) => (
              <Chip
                key={label}
                label={label}
                isSelected={reason === text}
                onPress={() => setReason(text)}
              />
            ))}
          </View>
          <TextField
            label="Reason"
            value={reason}
            onChangeText={setReason}
            maxLength={MAX_REASON_LENGTH}
            multiline
            error={
              wasSubmitted && isReasonMissing ? 'Give a reason.' : undefined
            }
          />
        </>
      )}
    </ConfirmSheet>
  );

  return {startAction, sheet};
}

const styles = StyleSheet.create({
  presets: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
