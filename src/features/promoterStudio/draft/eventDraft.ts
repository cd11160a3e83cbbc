import type {
  CardBrand,
  ManagedEvent,
  ManagedSlot,
  UploadedMedia,
  VenueDetail,
} from '../../../api/generated';
import {formatTime} from '../../../utils';
import {DEFAULT_SCHEDULE, type Schedule} from '../../../utils/eventSchedule';
import {parseTimeInput, toLocalDate} from '../../../utils/wallClock';
import {mergeSlots, toDraftDj, type DraftSlot} from './draftSlots';
import {shiftSetTimes} from './setTimes';

export const EDITOR_STEPS = [
  'details',
  'schedule',
  'lineup',
  'review',
] as const;

export type EditorStep = (typeof EDITOR_STEPS)[number];

/** The editor's whole state, as typed. It is stored on the device as JSON. */
export interface EventDraft {
  id: string;
  step: EditorStep;
  /** True once a request to create the event may have reached the server. */
  hasBeenSent: boolean;
  title: string;
  brand: CardBrand | null;
  flyer: UploadedMedia | null;
  ticketUrl: string;
  priceText: string;
  minimumAge: string;
  description: string;
  venue: VenueDetail | null;
  schedule: Schedule;
  slots: DraftSlot[];
  /** The event's start time to which the times in `slots` belong. */
  lineupStartTime: string;
  /** The server's confirmed slots that `slots` already takes into account. */
  knownSlotIds: string[];
  pastedText: string;
  /** Null while the genres follow the lineup. */
  genreIds: string[] | null;
  repeatCount: number;
}

export type DraftUpdater = (changes: Partial<EventDraft>) => void;

/** The storage name of the draft of `eventId`, or of the new event. */
export function getDraftName(eventId?: string): string {
  return `eventDraft/${eventId ?? 'new'}`;
}

export function createEmptyDraft(id: string): EventDraft {
  return {
    id,
    step: 'details',
    hasBeenSent: false,
    title: '',
    brand: null,
    flyer: null,
    ticketUrl: '',
    priceText: '',
    minimumAge: '',
    description: '',
    venue: null,
    schedule: DEFAULT_SCHEDULE,
    slots: [],
    lineupStartTime: DEFAULT_SCHEDULE.startTime,
    knownSlotIds: [],
    pastedText: '',
    genreIds: null,
    repeatCount: 0,
  };
}

export function createDraftFromEvent(event: ManagedEvent): EventDraft {
  const {timeZone, flyerMediaId} = event;
  const startTime = formatTime(event.startsAt, timeZone);
  const slots = listConfirmedSlots(event);
  return {
    ...createEmptyDraft(event.id),
    title: event.title,
    brand: event.brand,
    flyer: flyerMediaId ? {id: flyerMediaId, url: event.flyerUrl} : null,
    ticketUrl: event.ticketUrl ?? '',
    priceText: event.priceText ?? '',
    minimumAge: String(event.minimumAge ?? ''),
    description: event.description,
    venue: {...event.venue, timeZone},
    schedule: {
      date: toLocalDate(event.startsAt, timeZone),
      startTime,
      endTime: formatTime(event.endsAt, timeZone),
    },
    slots: toDraftSlots(slots, timeZone),
    lineupStartTime: startTime,
    knownSlotIds: slots.map(slot => slot.id),
    genreIds:
      event.status === 'draft' && event.genreIds.length === 0
        ? null
        : event.genreIds,
  };
}

/** Adds the DJs confirmed since `draft` began, so that a save keeps them. */
export function includeConfirmedSlots(
  draft: EventDraft,
  event: ManagedEvent,
): EventDraft {
  const newSlots = listConfirmedSlots(event).filter(
    slot => !draft.knownSlotIds.includes(slot.id),
  );
  if (newSlots.length === 0) {
    return draft;
  }
  return {
    ...draft,
    slots: mergeSlots(draft.slots, toDraftSlots(newSlots, event.timeZone)),
    knownSlotIds: [...draft.knownSlotIds, ...newSlots.map(slot => slot.id)],
  };
}

/** Formats the typed event times, and moves the sets with a changed start. */
export function alignSetTimes(draft: EventDraft): EventDraft {
  const startTime = parseTimeInput(draft.schedule.startTime);
  const endTime = parseTimeInput(draft.schedule.endTime);
  if (startTime === null || endTime === null) {
    return draft;
  }
  return {
    ...draft,
    schedule: {...draft.schedule, startTime, endTime},
    slots: shiftSetTimes(draft.slots, draft.lineupStartTime, startTime),
    lineupStartTime: startTime,
  };
}

function listConfirmedSlots(event: ManagedEvent): ManagedSlot[] {
  return event.slots.filter(slot => slot.state === 'confirmed');
}

function toDraftSlots(slots: ManagedSlot[], timeZone: string): DraftSlot[] {
  return slots.map((slot, index) => ({
    key: slot.id,
    dj: toDraftDj(slot.dj, slot.isNewPage),
    startTime: slot.setStart ? formatTime(slot.setStart, timeZone) : '',
    endTime: slot.setEnd ? formatTime(slot.setEnd, timeZone) : '',
    room: slot.room ?? '',
    isB2b:
      slot.b2bGroup !== null && slot.b2bGroup === slots[index - 1]?.b2bGroup,
  }));
}
