import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

import {ApiError} from '../../../api/apiError';
import type {FieldErrors} from '../../../utils/fieldErrors';
import type {DraftSlot} from './draftSlots';
import type {ErrorsByStep} from './draftValidation';

/** Assigns the field errors of a refused save of `slots` to the editor's fields. */
export function getServerErrors(
  error: unknown,
  slots: DraftSlot[],
): ErrorsByStep {
  const messages = error instanceof ApiError ? error.fieldErrors : {};
  const pickErrors = (pathsByField: Record<string, string>): FieldErrors =>
    pickBy(mapValues(pathsByField, path => messages[path]));

  const lineup: FieldErrors = {};
  for (const [path, message] of Object.entries(messages)) {
    const [fieldName, index] = path.split('.');
    const slot = slots[Number(index)];
    if (fieldName === 'lineup' && slot) {
      lineup[slot.key] = message;
    }
  }
  return {
    details: pickErrors({
      title: 'title',
      flyer: 'flyerMediaId',
      brand: 'brandId',
      ticketUrl: 'ticketUrl',
      minimumAge: 'minimumAge',
    }),
    schedule: pickErrors({
      venue: 'venueId',
      startTime: 'startsAt',
      endTime: 'endsAt',
    }),
    lineup,
    review: {},
  };
}
