import type {UseMutationResult} from '@tanstack/react-query';

import {ConfirmSheet} from '../../components';

type DeletionSheetProps = {
  /** The argument of `mutation`; null closes the sheet. */
  targetId: string | null;
  mutation: UseMutationResult<unknown, Error, string>;
  title: string;
  message: string;
  confirmLabel: string;
  onClose: () => void;
};

/** Confirms a destructive mutation, and stays open with its error if it fails. */
export function DeletionSheet({
  targetId,
  mutation,
  onClose,
  ...sheetProps
}: DeletionSheetProps) {
  function closeSheet() {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen={targetId !== null}
      isDestructive
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={() =>
        targetId && mutation.mutate(targetId, {onSuccess: closeSheet})
      }
      onClose={closeSheet}
    />
  );
}
