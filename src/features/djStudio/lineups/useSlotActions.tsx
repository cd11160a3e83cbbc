import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import type {DjSlot, SlotState} from '../../../api/generated';
import {useDeclineLineupSlot} from '../../../api/lineups';
import {ActionSheet, type SheetAction} from '../../../components';
import {DeletionSheet} from '../DeletionSheet';

const STATE_DESCRIPTIONS: Record<SlotState, string> = {
  confirmed: 'You’re on the lineup, and it shows on your page.',
  requested: 'The promoter hasn’t answered your request yet.',
  rejected: 'The promoter turned down your request.',
  declined: 'You took yourself off this lineup.',
};

const DECLINE_TEXT = {
  actionLabel: 'Decline this gig',
  title: 'Come off this lineup?',
  message:
    'It leaves your page and the promoter is told. They can’t add you again unless you ask to join.',
  confirmLabel: 'Decline',
};

const WITHDRAW_TEXT = {
  actionLabel: 'Withdraw request',
  title: 'Withdraw your request?',
  message: 'You can ask to join again later.',
  confirmLabel: 'Withdraw',
};

/** Returns a function that opens a slot's actions, and the sheets to render. */
export function useSlotActions() {
  const navigation = useNavigation();
  const declineSlot = useDeclineLineupSlot();
  const [slot, setSlot] = useState<DjSlot>();
  const [openSheet, setOpenSheet] = useState<'actions' | 'decline'>();
  const {actionLabel, ...confirmationText} =
    slot?.state === 'requested' ? WITHDRAW_TEXT : DECLINE_TEXT;

  function listActions({eventId, state}: DjSlot): SheetAction[] {
    const viewAction: SheetAction = {
      label: 'View event',
      icon: 'calendar-blank-outline',
      onPress: () => navigation.navigate('EventDetail', {eventId}),
    };
    const declineAction: SheetAction = {
      label: actionLabel,
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('decline'),
    };
    const isOpenSlot = state === 'confirmed' || state === 'requested';
    return isOpenSlot ? [viewAction, declineAction] : [viewAction];
  }

  function openActions(pressedSlot: DjSlot) {
    setSlot(pressedSlot);
    setOpenSheet('actions');
  }

  const sheets = slot && (
    <>
      <ActionSheet
        isOpen={openSheet === 'actions'}
        title={slot.event.title}
        message={STATE_DESCRIPTIONS[slot.state]}
        actions={listActions(slot)}
        onClose={() => setOpenSheet(undefined)}
      />
      <DeletionSheet
        {...confirmationText}
        targetId={openSheet === 'decline' ? slot.id : null}
        mutation={declineSlot}
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  );
  return {openActions, sheets};
}
