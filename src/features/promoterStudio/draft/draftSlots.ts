import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';

import type {DjSummary} from '../../../api/generated';

const SUGGESTED_GENRE_COUNT = 3;

export interface DraftDj extends Pick<
  DjSummary,
  'name' | 'photoThumbUrl' | 'genreIds'
> {
  /** Null for an unlisted DJ, whose page is created when the event is saved. */
  id: string | null;
  isNewPage: boolean;
}

/** Wall-clock times as typed; a value is empty when it is not set. */
export interface SetDetails {
  startTime: string;
  endTime: string;
  room: string;
}

export interface DraftSlot extends SetDetails {
  key: string;
  dj: DraftDj;
  /** The slot shares the set, and so the `SetDetails`, of the slot before it. */
  isB2b: boolean;
}

/** The slots of the DJs who play one set together. */
type DraftSet = DraftSlot[];

export function toDraftDj(dj: DjSummary, isNewPage = false): DraftDj {
  const {id, name, photoThumbUrl, genreIds} = dj;
  return {id, name, photoThumbUrl, genreIds, isNewPage};
}

export function createUnlistedDj(name: string): DraftDj {
  return {id: null, name, photoThumbUrl: null, genreIds: [], isNewPage: true};
}

export function createSlot(key: string, dj: DraftDj): DraftSlot {
  return {key, dj, startTime: '', endTime: '', room: '', isB2b: false};
}

function isSameDj(dj: DraftDj, otherDj: DraftDj): boolean {
  return dj.id === null || otherDj.id === null
    ? dj.name.toLowerCase() === otherDj.name.toLowerCase()
    : dj.id === otherDj.id;
}

export function groupSets(slots: DraftSlot[]): DraftSet[] {
  const sets: DraftSet[] = [];
  for (const slot of slots) {
    if (slot.isB2b && sets.length > 0) {
      sets[sets.length - 1].push(slot);
    } else {
      sets.push([slot]);
    }
  }
  return sets;
}

/** The inverse of `groupSets`. Each set takes the details of its first slot. */
export function flattenSets(sets: DraftSet[]): DraftSlot[] {
  return sets.flatMap(set =>
    set.map((slot, index) => ({
      ...set[0],
      key: slot.key,
      dj: slot.dj,
      isB2b: index > 0,
    })),
  );
}

/** Applies `changes` to the whole set that contains the slot `key`. */
export function updateSet(
  slots: DraftSlot[],
  key: string,
  changes: Partial<SetDetails>,
): DraftSlot[] {
  return groupSets(slots).flatMap(set =>
    set.some(slot => slot.key === key)
      ? set.map(slot => ({...slot, ...changes}))
      : set,
  );
}

export function setB2b(
  slots: DraftSlot[],
  key: string,
  isB2b: boolean,
): DraftSlot[] {
  return flattenSets(
    groupSets(slots.map(slot => (slot.key === key ? {...slot, isB2b} : slot))),
  );
}

export function removeSlots(
  slots: DraftSlot[],
  isRemoved: (slot: DraftSlot) => boolean,
): DraftSlot[] {
  return flattenSets(
    groupSets(slots).map(set => set.filter(slot => !isRemoved(slot))),
  );
}

/** Reorders the DJs. Times, rooms and b2b pairings stay at their indexes. */
export function moveDj(
  slots: DraftSlot[],
  fromIndex: number,
  toIndex: number,
): DraftSlot[] {
  const reordered = [...slots];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered.map(({key, dj}, index) => ({...slots[index], key, dj}));
}

/** Appends `newSlots`. A new slot with a time replaces the same DJ's old slot. */
export function mergeSlots(
  slots: DraftSlot[],
  newSlots: DraftSlot[],
): DraftSlot[] {
  const keptSlots = removeSlots(slots, ({dj}) =>
    newSlots.some(slot => slot.startTime !== '' && isSameDj(slot.dj, dj)),
  );
  const addedSlots = removeSlots(newSlots, ({dj}) =>
    keptSlots.some(slot => isSameDj(slot.dj, dj)),
  );
  return [...keptSlots, ...addedSlots];
}

/** The genres that most DJs of the lineup play. */
export function suggestGenreIds(slots: DraftSlot[]): string[] {
  const djCounts = countBy(slots.flatMap(slot => slot.dj.genreIds));
  return sortBy(Object.keys(djCounts), genreId => -djCounts[genreId]).slice(
    0,
    SUGGESTED_GENRE_COUNT,
  );
}
