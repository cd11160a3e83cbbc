import {listFollowedBrands, listFollowedDjs} from './generated';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

export function useFollowedDjs() {
  return usePagedQuery({
    queryKey: queryKeys.follows.list({targetType: 'dj'}),
    fetchPage: (cursor, signal) => listFollowedDjs({cursor}, {signal}),
  });
}

export function useFollowedBrands() {
  return usePagedQuery({
    queryKey: queryKeys.follows.list({targetType: 'brand'}),
    fetchPage: (cursor, signal) => listFollowedBrands({cursor}, {signal}),
  });
}
