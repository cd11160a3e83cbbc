import {Fragment, useState, type ReactNode} from 'react';
import {useSetOwnerBlocked} from '../../api/safety';
import {showToast} from '../feedback/toast';
import type {SheetAction} from '../sheets/ActionSheet';
import {ConfirmSheet} from '../sheets/ConfirmSheet';
import {ReportSheet} from './ReportSheet';
import {CONTENT_TYPES, getOwnerName, type NamedContent} from './safetyText';

export type SafetyMenuOptions = NamedContent & {
  /** False for an unclaimed page or an imported event: nobody can be blocked. */
  hasOwner?: boolean;
  isBlocked?: boolean;
};

type SafetyMenu = {actions: SheetAction[]; sheets: ReactNode};

/** Add `actions` to an `ActionSheet`, and render `sheets` beside it. */
export function useSafetyMenu({
  hasOwner = true,
  isBlocked = false,
  ...content
}: SafetyMenuOptions): SafetyMenu {
  const {targetType, targetId, name} = content;
  const setOwnerBlocked = useSetOwnerBlocked();
  const [openSheet, setOpenSheet] = useState<'report' | 'block'>();
  const ownerName = getOwnerName(targetType, name);
  const closeSheet = () => setOpenSheet(undefined);

  function blockOwner() {
    setOwnerBlocked.mutate(
      {targetType, targetId, isBlocked: true},
      {
        onSuccess: () => {
          closeSheet();
          showToast(`Blocked ${ownerName}`);
        },
      },
    );
  }

  const reportAction: SheetAction = {
    label: `Report ${CONTENT_TYPES[targetType].noun}`,
    icon: 'flag-outline',
    onPress: () => setOpenSheet('report'),
  };
  const blockAction: SheetAction = {
    label: targetType === 'event' ? 'Block promoter' : `Block ${name}`,
    icon: 'cancel',
    isDestructive: true,
    onPress: () => {
      setOwnerBlocked.reset();
      setOpenSheet('block');
    },
  };

  return {
    actions:
      hasOwner && !isBlocked ? [reportAction, blockAction] : [reportAction],
    sheets: (
      // A recycled list cell must not carry an error over to other content.
      <Fragment key={targetId}>
        <ReportSheet
          content={content}
          isOpen={openSheet === 'report'}
          onClose={closeSheet}
        />
        <ConfirmSheet
          isOpen={openSheet === 'block'}
          onClose={closeSheet}
          title={`Block ${ownerName}?`}
          message="You’ll unfollow them, and their clips, events and brands leave your lists. They aren’t told. You can unblock them from your profile."
          confirmLabel="Block"
          isDestructive
          isLoading={setOwnerBlocked.isPending}
          error={setOwnerBlocked.error}
          onConfirm={blockOwner}
        />
      </Fragment>
    ),
  };
}
