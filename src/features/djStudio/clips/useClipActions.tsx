import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {useDeleteClip, useRetryClip} from '../../../api/clips';
import type {OwnClip} from '../../../api/generated';
import {
  ActionSheet,
  showErrorToast,
  type SheetAction,
} from '../../../components';
import {DeletionSheet} from '../DeletionSheet';
import {getClipTitle} from './OwnClipRow';

function describeClipStatus(clip: OwnClip): string | undefined {
  switch (clip.status) {
    case 'processing':
      return 'We’re preparing this clip. It goes live by itself.';
    case 'live':
      return clip.eventTitle ? clip.caption : undefined;
    case 'failed':
      return clip.failureReason ?? undefined;
    case 'removed':
      return 'A moderator took this clip down. Only you can see it here.';
  }
}

/** Returns a function that opens a clip's actions, and the sheets to render. */
export function useClipActions(clips: OwnClip[]) {
  const navigation = useNavigation();
  const retryClip = useRetryClip();
  const deleteClip = useDeleteClip();
  const [selectedId, setSelectedId] = useState<string>();
  const [openSheet, setOpenSheet] = useState<'actions' | 'deletion'>();
  // Looked up on each render, so that the open sheet follows the clip's status.
  const selectedClip = clips.find(clip => clip.id === selectedId);

  function listActions({id, djId, status}: OwnClip): SheetAction[] {
    const watchAction: SheetAction = {
      label: 'Watch',
      icon: 'play-outline',
      onPress: () => navigation.navigate('ClipViewer', {djId, clipId: id}),
    };
    const retryAction: SheetAction = {
      label: 'Try again',
      icon: 'refresh',
      onPress: () =>
        retryClip.mutate(id, {
          onError: showErrorToast,
        }),
    };
    return [
      ...(status === 'live' ? [watchAction] : []),
      ...(status === 'failed' ? [retryAction] : []),
      {
        label: 'Delete clip',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => setOpenSheet('deletion'),
      },
    ];
  }

  function openActions(clip: OwnClip) {
    setSelectedId(clip.id);
    setOpenSheet('actions');
  }

  const sheets = (
    <>
      <ActionSheet
        isOpen={openSheet === 'actions' && selectedClip !== undefined}
        title={selectedClip && getClipTitle(selectedClip)}
        message={selectedClip && describeClipStatus(selectedClip)}
        actions={selectedClip ? listActions(selectedClip) : []}
        onClose={() => setOpenSheet(undefined)}
      />
      <DeletionSheet
        targetId={openSheet === 'deletion' ? (selectedId ?? null) : null}
        mutation={deleteClip}
        title="Delete this clip?"
        message="It disappears from your page and your followers’ feeds. This can’t be undone."
        confirmLabel="Delete"
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  );
  return {openActions, sheets};
}
