import {useState} from 'react';

import type {ManagedEvent} from '../../../api/generated';
import {useRepeatEvent} from '../../../api/promoterEvents';
import {ConfirmSheet, showToast} from '../../../components';
import {formatCount} from '../../../utils';
import {RepeatStepper} from './RepeatStepper';

const DEFAULT_REPEAT_COUNT = 4;

type RepeatSheetProps = {
  event: ManagedEvent;
  isOpen: boolean;
  onClose: () => void;
};

export function RepeatSheet({event, ...sheetProps}: RepeatSheetProps) {
  const [weekCount, setWeekCount] = useState(DEFAULT_REPEAT_COUNT);
  const repetition = useRepeatEvent(event.id);

  function repeatEvent() {
    repetition.mutate(weekCount, {
      onSuccess: ({createdEventIds}) => {
        sheetProps.onClose();
        showToast(
          createdEventIds.length > 0
            ? `${formatCount(createdEventIds.length, 'more date')} published`
            : 'Those dates are already listed',
          {tone: 'success'},
        );
      },
    });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Repeat weekly"
      message="Each date is its own event, so you can change its lineup and ticket link afterwards."
      confirmLabel={`Publish ${formatCount(weekCount, 'date')}`}
      isLoading={repetition.isPending}
      error={repetition.error}
      onConfirm={repeatEvent}>
      <RepeatStepper
        nightDate={event.nightDate}
        value={weekCount}
        minValue={1}
        onChange={setWeekCount}
      />
    </ConfirmSheet>
  );
}
