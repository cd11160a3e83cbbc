import type {FieldErrors} from '../../../utils/fieldErrors';
import type {DraftUpdater, EventDraft} from '../draft/eventDraft';

export interface StepProps {
  draft: EventDraft;
  errors: FieldErrors;
  onChange: DraftUpdater;
}
