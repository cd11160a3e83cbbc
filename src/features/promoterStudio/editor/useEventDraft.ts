import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import {useState} from 'react';

import {useOwnedBrands} from '../../../api/brands';
import type {ManagedEvent} from '../../../api/generated';
import {useFileUpload} from '../../../components/uploads/useFileUpload';
import {usePersistedState} from '../../../offline/usePersistedState';
import {useServices} from '../../../services/ServicesProvider';
import {
  alignSetTimes,
  createDraftFromEvent,
  createEmptyDraft,
  getDraftName,
  includeConfirmedSlots,
  type EditorStep,
  type EventDraft,
} from '../draft/eventDraft';

const METADATA_FIELDS = ['id', 'step', 'knownSlotIds'];

/** The draft of `event`, or of a new event. It survives a restart. */
export function useEventDraft(event?: ManagedEvent) {
  const {generateId} = useServices();
  const [newEventId] = useState(generateId);
  const {data: brands} = useOwnedBrands();
  const draftName = getDraftName(event?.id);
  const [storedDraft, setStoredDraft, clearStoredDraft] =
    usePersistedState<EventDraft | null>(draftName, null);
  const flyerUpload = useFileUpload('flyer', draftName);

  const initialDraft: EventDraft = event
    ? createDraftFromEvent(event)
    : {
        ...createEmptyDraft(newEventId),
        brand: brands?.length === 1 ? brands[0] : null,
      };

  function restoreDraft(stored: EventDraft | null): EventDraft {
    const draft = stored ?? initialDraft;
    return event ? includeConfirmedSlots(draft, event) : draft;
  }

  function updateDraft(changes: Partial<EventDraft>) {
    setStoredDraft(stored => ({...restoreDraft(stored), ...changes}));
  }

  function setStep(step: EditorStep) {
    setStoredDraft(stored => ({...alignSetTimes(restoreDraft(stored)), step}));
  }

  function discardDraft() {
    clearStoredDraft();
    flyerUpload.discardFile();
  }

  const draft = restoreDraft(storedDraft);
  const hasChanges =
    flyerUpload.file !== null ||
    !isEqual(omit(draft, METADATA_FIELDS), omit(initialDraft, METADATA_FIELDS));
  return {
    draft,
    draftName,
    hasChanges,
    flyerUpload,
    updateDraft,
    setStep,
    discardDraft,
  };
}
