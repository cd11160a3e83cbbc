import sortBy from 'lodash/sortBy';

import type {EventCard, FollowTargetType, Library} from './generated';

/** The user's latest intent for one follow or save. */
export type LibraryWrite = {targetId: string; isActive: boolean} & (
  | {targetType: FollowTargetType}
  // The card lets Saved and the event's screens render before the write is sent.
  | {targetType: 'event'; event: EventCard}
);

export const LIBRARY_FIELDS = {
  dj: 'followedDjIds',
  brand: 'followedBrandIds',
  event: 'savedEventIds',
} as const satisfies Record<LibraryWrite['targetType'], keyof Library>;

export function applyWriteToLibrary(
  storedLibrary: Library,
  {targetType, targetId, isActive}: LibraryWrite,
): Library {
  const field = LIBRARY_FIELDS[targetType];
  const otherIds = storedLibrary[field].filter(id => id !== targetId);
  return {
    ...storedLibrary,
    [field]: isActive ? [...otherIds, targetId] : otherIds,
  };
}

/** Returns `events` with the write's event added or removed, soonest first. */
export function applyWriteToEvents(
  events: EventCard[],
  write: LibraryWrite,
): EventCard[] {
  if (write.targetType !== 'event') {
    return events;
  }
  const otherEvents = events.filter(event => event.id !== write.targetId);
  return write.isActive
    ? sortBy([...otherEvents, write.event], event => Date.parse(event.startsAt))
    : otherEvents;
}
