import {useMutation} from '@tanstack/react-query';

import type {ManagedEvent} from '../../../api/generated';
import {
  useCreateEvent,
  useRepeatEvent,
  useUpdateEvent,
} from '../../../api/promoterEvents';
import {findInvalidStep, type EventBody} from '../draft/draftValidation';
import type {DraftUpdater, EventDraft} from '../draft/eventDraft';
import {getServerErrors} from '../draft/serverErrors';

export interface SaveRequest {
  body: EventBody;
  isPublishing: boolean;
}

interface SaveEventOptions {
  draft: EventDraft;
  updateDraft: DraftUpdater;
  /** The saved event that `draft` edits, if any. */
  event?: ManagedEvent;
  /** Called even when the caller has unmounted. */
  onSaved: (savedEvent: ManagedEvent, request: SaveRequest) => void;
}

/**
 * Saves `draft`, then creates its repeats. Every request is safe to retry. A
 * refusal of a field opens that field's step.
 */
export function useSaveEvent({
  draft,
  updateDraft,
  event,
  onSaved,
}: SaveEventOptions) {
  const creation = useCreateEvent();
  const update = useUpdateEvent(draft.id);
  const repetition = useRepeatEvent(draft.id);

  function sendEvent({body, isPublishing}: SaveRequest) {
    const status = isPublishing ? 'published' : undefined;
    if (event) {
      return update.mutateAsync({...body, status});
    }
    updateDraft({hasBeenSent: true});
    return creation.mutateAsync({
      event: {...body, status},
      isRetry: draft.hasBeenSent,
    });
  }

  return useMutation({
    mutationFn: async (request: SaveRequest) => {
      const savedEvent = await sendEvent(request);
      if (savedEvent.status === 'published' && draft.repeatCount > 0) {
        await repetition.mutateAsync(draft.repeatCount);
      }
      return savedEvent;
    },
    onSuccess: onSaved,
    onError: error => {
      const step = findInvalidStep(getServerErrors(error, draft.slots));
      if (step) {
        updateDraft({step});
      }
    },
  });
}
