import isEmpty from 'lodash/isEmpty';
import {z} from 'zod';

import type {
  EventCard,
  EventCreate,
  ManagedEvent,
  SlotInput,
} from '../../../api/generated';
import {getNightDate} from '../../../utils';
import {resolveSchedule} from '../../../utils/eventSchedule';
import {getFieldErrors, type FieldErrors} from '../../../utils/fieldErrors';
import {httpsUrlSchema} from '../../../utils/httpsUrlSchema';
import {groupSets, suggestGenreIds} from './draftSlots';
import {
  alignSetTimes,
  EDITOR_STEPS,
  type EditorStep,
  type EventDraft,
} from './eventDraft';
import {resolveSet} from './setTimes';

const detailsSchema = z.object({
  title: z.string().trim().min(1, 'Give the event a title.'),
  ticketUrl: z
    .string()
    .trim()
    .transform(url => url || null)
    .pipe(httpsUrlSchema.nullable()),
  priceText: z
    .string()
    .trim()
    .transform(text => text || null),
  minimumAge: z
    .string()
    .trim()
    .regex(/^([1-9]\d?)?$/, 'Enter an age such as 18.')
    .transform(age => Number(age) || null),
  description: z.string().trim(),
});

export type EventBody = Required<Omit<EventCreate, 'status' | 'source'>> & {
  id: string;
};

/** By step, then by field name. The lineup's errors are by slot key. */
export type ErrorsByStep = Record<EditorStep, FieldErrors>;

export function findInvalidStep(errors: ErrorsByStep): EditorStep | undefined {
  return EDITOR_STEPS.find(step => !isEmpty(errors[step]));
}

interface DraftValidation {
  errors: ErrorsByStep;
  firstInvalidStep?: EditorStep;
  /** Present when no step has an error. */
  body?: EventBody;
}

/** `event` is the saved event that `typedDraft` edits, if any. */
export function validateDraft(
  typedDraft: EventDraft,
  now: Date,
  event?: ManagedEvent,
): DraftValidation {
  const draft = alignSetTimes(typedDraft);
  const {venue} = draft;
  const details = detailsSchema.safeParse(draft);
  const timeZone = venue?.timeZone ?? 'UTC';
  const {interval, ...schedule} = resolveSchedule(draft.schedule, timeZone);
  const lineup = interval && resolveLineup(draft, timeZone, event);
  const isUnpublished = !event || event.status === 'draft';
  const hasEnded = venue && interval && interval.endsAt <= now;
  const errors = {
    details: getFieldErrors(details.error),
    schedule: {
      ...schedule.errors,
      ...(!venue && {venue: 'Choose a venue, or add one.'}),
      ...(hasEnded && isUnpublished && {date: 'That night is already over.'}),
    },
    lineup: lineup?.errors ?? {},
    review: {},
  };
  const firstInvalidStep = findInvalidStep(errors);
  if (firstInvalidStep || !details.data || !venue || !interval || !lineup) {
    return {errors, firstInvalidStep};
  }
  return {
    errors,
    body: {
      ...details.data,
      id: draft.id,
      brandId: draft.brand?.id ?? null,
      flyerMediaId: draft.flyer?.id ?? null,
      venueId: venue.id,
      startsAt: interval.startsAt.toISOString(),
      endsAt: interval.endsAt.toISOString(),
      genreIds: draft.genreIds ?? suggestGenreIds(draft.slots),
      lineup: lineup.slots,
    },
  };
}

function resolveLineup(
  draft: EventDraft,
  timeZone: string,
  event?: ManagedEvent,
): {slots: SlotInput[]; errors: FieldErrors} {
  const declinedSlots = event?.slots.filter(slot => slot.state === 'declined');
  const errors: FieldErrors = {};
  const slots = groupSets(draft.slots).flatMap((set, setIndex) => {
    const times = resolveSet(set[0], draft.schedule, timeZone);
    return set.map(({key, dj, room}) => {
      const error = declinedSlots?.some(slot => slot.djId === dj.id)
        ? 'Declined this event. Remove them to continue.'
        : (times.errors.startTime ?? times.errors.endTime);
      if (error) {
        errors[key] = error;
      }
      return {
        djId: dj.id,
        ...(dj.id === null && {name: dj.name}),
        setStart: times.setStart?.toISOString() ?? null,
        setEnd: times.setEnd?.toISOString() ?? null,
        room: room.trim() || null,
        b2bGroup: set.length > 1 ? setIndex : null,
      };
    });
  });
  return {slots, errors};
}

/** The card that the server will return for `body`, which came from `draft`. */
export function buildPreviewCard(
  draft: EventDraft,
  body: EventBody,
): EventCard | undefined {
  if (!draft.venue) {
    return undefined;
  }
  const {timeZone} = draft.venue;
  return {
    ...body,
    status: 'published',
    nightDate: getNightDate(body.startsAt, timeZone),
    timeZone,
    isStartTimeKnown: true,
    isEndEstimated: false,
    flyerUrl: draft.flyer?.url ?? null,
    flyerThumbUrl: draft.flyer?.url ?? null,
    venue: draft.venue,
    brand: draft.brand,
    lineup: draft.slots.map(({key, dj}, index) => ({
      id: key,
      djId: dj.id ?? key,
      name: dj.name,
      photoThumbUrl: dj.photoThumbUrl,
      setStart: body.lineup[index].setStart ?? null,
      setEnd: body.lineup[index].setEnd ?? null,
      room: body.lineup[index].room ?? null,
      b2bGroup: body.lineup[index].b2bGroup ?? null,
    })),
  };
}
