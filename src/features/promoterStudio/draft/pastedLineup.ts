import groupBy from 'lodash/groupBy';

import type {MatchedSlot} from '../../../api/generated';
import type {Schedule} from '../../../utils/eventSchedule';
import {
  createUnlistedDj,
  flattenSets,
  toDraftDj,
  type DraftDj,
  type DraftSlot,
} from './draftSlots';
import {fitPastedTime} from './setTimes';

/** One name of a pasted lineup, with the promoter's decision on it. */
export interface PastedSlot {
  key: string;
  match: MatchedSlot;
  /** Null until the promoter picks between DJs of the same name. */
  dj: DraftDj | null;
  isIncluded: boolean;
}

export function createPastedSlot(key: string, match: MatchedSlot): PastedSlot {
  const matchedDj = match.candidates.find(({id}) => id === match.djId);
  const fallbackDj = match.hasExactMatch ? null : createUnlistedDj(match.name);
  const dj = matchedDj ? toDraftDj(matchedDj) : fallbackDj;
  return {key, match, dj, isIncluded: true};
}

/** Returns the slots of the included DJs. */
export function convertPastedSlots(
  pastedSlots: PastedSlot[],
  schedule: Schedule,
): DraftSlot[] {
  const sets = groupBy(
    pastedSlots,
    ({key, match}) => `set-${match.b2bGroup ?? `solo-${key}`}`,
  );
  return flattenSets(
    Object.values(sets).map(set =>
      set.flatMap(({key, match, dj, isIncluded}) =>
        isIncluded && dj
          ? {
              key,
              dj,
              startTime: fitPastedTime(match.startTime, schedule),
              endTime: fitPastedTime(match.endTime, schedule),
              room: match.room ?? '',
              isB2b: false,
            }
          : [],
      ),
    ),
  );
}
