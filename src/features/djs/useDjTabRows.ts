import chunk from 'lodash/chunk';
import {useDjEvents} from '../../api/djs';
import {useMixes} from '../../api/djStudio';
import {useDjClips} from '../../api/feed';
import type {DjMix, EventCard, FeedItem} from '../../api/generated';
import type {PagedQueryState} from '../../components';

export const CLIP_COLUMN_COUNT = 3;

export type DjTab = 'overview' | 'events' | 'clips' | 'mixes';

export type DjTabRow = {key: string} & (
  | {type: 'overview'}
  | {type: 'heading'; title: string}
  | {type: 'event'; event: EventCard}
  | {type: 'clips'; items: FeedItem[]}
  | {type: 'mix'; mix: DjMix}
);

type DjTabRows = {
  rows: DjTabRow[];
  /** The query that supplies the last rows. The overview has none. */
  query?: PagedQueryState;
};

/** All tabs share one list, so that a change of tab keeps the scroll position. */
export function useDjTabRows(djId: string, tab: DjTab): DjTabRows {
  const upcomingQuery = useDjEvents(djId, 'upcoming');
  const hasAllUpcoming =
    upcomingQuery.data !== undefined && !upcomingQuery.hasNextPage;
  const pastQuery = useDjEvents(
    djId,
    'past',
    tab === 'events' && hasAllUpcoming,
  );
  const clipsQuery = useDjClips(djId);
  const mixesQuery = useMixes(djId);

  switch (tab) {
    case 'overview':
      return {rows: [{key: 'overview', type: 'overview'}]};
    case 'events':
      return {
        query: hasAllUpcoming ? pastQuery : upcomingQuery,
        rows: [
          ...createEventRows('Upcoming', upcomingQuery.items),
          ...createEventRows('Past', hasAllUpcoming ? pastQuery.items : []),
        ],
      };
    case 'clips':
      return {
        query: clipsQuery,
        rows: chunk(clipsQuery.items, CLIP_COLUMN_COUNT).map(items => ({
          key: items[0].id,
          type: 'clips',
          items,
        })),
      };
    case 'mixes':
      return {
        query: mixesQuery,
        rows: (mixesQuery.data ?? []).map(mix => ({
          key: mix.id,
          type: 'mix',
          mix,
        })),
      };
  }
}

function createEventRows(title: string, events: EventCard[]): DjTabRow[] {
  if (events.length === 0) {
    return [];
  }
  return [
    {key: title, type: 'heading', title},
    ...events.map(event => ({
      key: `${title}/${event.id}`,
      type: 'event' as const,
      event,
    })),
  ];
}
