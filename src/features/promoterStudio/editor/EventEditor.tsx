import {StackActions, useNavigation} from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import {useState} from 'react';
import {Keyboard} from 'react-native';

import {getErrorMessage} from '../../../api/apiError';
import type {ManagedEvent} from '../../../api/generated';
import {
  ActionSheet,
  FormScreen,
  showToast,
  StackHeader,
  TextButton,
} from '../../../components';
import {useAndroidBack, useNow} from '../../../utils';
import {validateDraft} from '../draft/draftValidation';
import {
  EDITOR_STEPS,
  type EditorStep,
  type EventDraft,
} from '../draft/eventDraft';
import {getServerErrors} from '../draft/serverErrors';
import {DetailsStep} from './DetailsStep';
import {EditorFooter} from './EditorFooter';
import {LineupStep} from './LineupStep';
import {PasteLineup} from './PasteLineup';
import {ReviewStep} from './ReviewStep';
import {ScheduleStep} from './ScheduleStep';
import {StepHeading} from './StepHeading';
import {useEventDraft} from './useEventDraft';
import {useSaveEvent, type SaveRequest} from './useSaveEvent';

/** Edits `event`, or a new event, in the four `EDITOR_STEPS`. */
export function EventEditor({event}: {event?: ManagedEvent}) {
  const navigation = useNavigation();
  const {
    draft,
    draftName,
    hasChanges,
    flyerUpload,
    updateDraft,
    setStep,
    discardDraft,
  } = useEventDraft(event);
  const saving = useSaveEvent({
    draft,
    updateDraft,
    event,
    onSaved: finishEditing,
  });
  const [showsErrors, setShowsErrors] = useState(false);
  const [isPasting, setIsPasting] = useState(false);
  const [isExitSheetOpen, setIsExitSheetOpen] = useState(false);

  const {errors, firstInvalidStep, body} = validateDraft(
    draft,
    useNow(),
    event,
  );
  // A restored draft can have become invalid, for example when its date passed.
  const stepIndex = Math.min(
    EDITOR_STEPS.indexOf(draft.step),
    EDITOR_STEPS.indexOf(firstInvalidStep ?? 'review'),
  );
  const step = EDITOR_STEPS[stepIndex];
  const serverErrors = getServerErrors(saving.error, draft.slots)[step];
  const shownErrors = showsErrors || step !== draft.step ? errors[step] : {};
  const stepErrors = {...serverErrors, ...shownErrors};
  const isUnpublished = !event || event.status === 'draft';
  const stepProps = {
    draft,
    errors: stepErrors,
    onChange: (changes: Partial<EventDraft>) => changeDraft({step, ...changes}),
  };

  function changeDraft(changes: Partial<EventDraft>) {
    if (saving.isError) {
      saving.reset();
    }
    updateDraft(changes);
  }

  function openStep(nextStep: EditorStep, shouldShowErrors = false) {
    Keyboard.dismiss();
    saving.reset();
    setShowsErrors(shouldShowErrors);
    setStep(nextStep);
  }

  const openPreviousStep = () => openStep(EDITOR_STEPS[stepIndex - 1]);
  const requestExit = () =>
    hasChanges ? setIsExitSheetOpen(true) : discardAndClose();
  useAndroidBack(
    !isPasting,
    stepIndex > 0 && !saving.isPending ? openPreviousStep : requestExit,
  );

  function saveEvent(isPublishing: boolean) {
    if (!body) {
      openStep(firstInvalidStep ?? step, true);
    } else if (flyerUpload.isBusy) {
      showToast('The flyer is still uploading. Try again in a moment.');
    } else if (flyerUpload.file) {
      showToast('Retry or discard the flyer first.', {tone: 'warning'});
      openStep('details');
    } else {
      saving.mutate({body, isPublishing});
    }
  }

  function finishEditing(savedEvent: ManagedEvent, request: SaveRequest) {
    showToast(request.isPublishing ? 'Published' : 'Saved', {tone: 'success'});
    discardDraft();
    if (!navigation.isFocused()) {
      return;
    }
    navigation.dispatch(
      event
        ? StackActions.pop()
        : StackActions.replace('ManagedEvent', {eventId: savedEvent.id}),
    );
  }

  function submitStep() {
    if (step === 'review') {
      saveEvent(isUnpublished);
    } else if (isEmpty(errors[step])) {
      openStep(EDITOR_STEPS[stepIndex + 1]);
    } else {
      setShowsErrors(true);
    }
  }

  function discardAndClose() {
    discardDraft();
    navigation.goBack();
  }

  if (isPasting) {
    return (
      <PasteLineup
        draft={draft}
        onChange={updateDraft}
        onClose={() => setIsPasting(false)}
      />
    );
  }

  return (
    <FormScreen
      // Each step starts scrolled to its top.
      key={step}
      header={
        <StackHeader
          title={event ? 'Edit event' : 'New event'}
          backIcon="close"
          onBack={requestExit}
          trailing={
            <TextButton
              label={isUnpublished ? 'Save draft' : 'Save'}
              isDisabled={saving.isPending}
              onPress={() => saveEvent(false)}
            />
          }
        />
      }
      footer={
        <EditorFooter
          step={step}
          saveLabel={isUnpublished ? 'Publish' : 'Save changes'}
          hasFieldErrors={!isEmpty(stepErrors)}
          saveError={
            saving.error && isEmpty(serverErrors)
              ? getErrorMessage(saving.error)
              : undefined
          }
          onRetry={() => saveEvent(saving.variables?.isPublishing ?? false)}
          isSaving={saving.isPending}
          onBack={stepIndex > 0 ? openPreviousStep : undefined}
          onSubmit={submitStep}
        />
      }>
      <StepHeading step={step} draft={draft} />
      {step === 'details' && (
        <DetailsStep
          {...stepProps}
          uploadName={draftName}
          // The upload can finish during a later step, which must stay open.
          onFlyerChange={flyer => changeDraft({flyer})}
        />
      )}
      {step === 'schedule' && <ScheduleStep {...stepProps} />}
      {step === 'lineup' && (
        <LineupStep
          {...stepProps}
          errors={{...serverErrors, ...errors.lineup}}
          event={event}
          onPaste={() => setIsPasting(true)}
        />
      )}
      {step === 'review' && body && (
        <ReviewStep
          {...stepProps}
          body={body}
          canRepeat={isUnpublished}
          onOpenStep={openStep}
        />
      )}
      <ActionSheet
        isOpen={isExitSheetOpen}
        onClose={() => setIsExitSheetOpen(false)}
        title="Leave the editor?"
        actions={[
          {
            label: 'Finish later',
            description: 'What you’ve entered stays on this phone.',
            icon: 'clock-outline',
            onPress: () => navigation.goBack(),
          },
          {
            label: event ? 'Discard changes' : 'Discard event',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: discardAndClose,
          },
        ]}
      />
    </FormScreen>
  );
}
