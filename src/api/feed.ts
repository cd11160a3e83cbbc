import {useMemo} from 'react';
import {useSelectedCity} from '../offline/preferences';
import {getFeed, listDjClips, type FeedItem} from './generated';
import {useLibrary} from './library';
import {queryKeys} from './queryKeys';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';

/** `items` omits an unfollowed DJ at once, before the feed is fetched again. */
export function useFeed(): PagedQuery<FeedItem> {
  const cityId = useSelectedCity().city?.id;
  const {followedDjIds, isLoaded} = useLibrary();
  const query = usePagedQuery({
    queryKey: queryKeys.feed.list({cityId}),
    fetchPage: (cursor, signal) => getFeed({cityId, cursor}, {signal}),
    keepsPreviousItems: true,
  });
  const items = useMemo(
    () =>
      isLoaded
        ? query.items.filter(item => followedDjIds.includes(item.dj.id))
        : query.items,
    [followedDjIds, isLoaded, query.items],
  );
  return {...query, items};
}

/** A DJ's live clips, newest first, each with the DJ's next event. */
export function useDjClips(djId: string): PagedQuery<FeedItem> {
  const cityId = useSelectedCity().city?.id;
  return usePagedQuery({
    queryKey: queryKeys.djs.part(djId, 'clips', {cityId}),
    fetchPage: (cursor, signal) =>
      listDjClips(djId, {cityId, cursor}, {signal}),
  });
}
