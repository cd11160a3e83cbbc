import {useQuery} from '@tanstack/react-query';

import {getDj, listDjEvents, listSimilarDjs, type Period} from './generated';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

const SIMILAR_DJ_COUNT = 5;

/** `data.id` differs from `djId` when that page was merged into another. */
export function useDjProfile(djId: string) {
  return useQuery({
    queryKey: queryKeys.djs.detail(djId),
    queryFn: ({signal}) => getDj(djId, {signal}),
  });
}

export function useDjEvents(djId: string, period: Period, enabled = true) {
  return usePagedQuery({
    queryKey: queryKeys.djs.part(djId, 'events', {period}),
    fetchPage: (cursor, signal) =>
      listDjEvents(djId, {period, cursor}, {signal}),
    enabled,
  });
}

export function useSimilarDjs(djId: string) {
  return useQuery({
    queryKey: queryKeys.djs.part(djId, 'similar'),
    queryFn: async ({signal}) =>
      (await listSimilarDjs(djId, {limit: SIMILAR_DJ_COUNT}, {signal})).items,
  });
}
