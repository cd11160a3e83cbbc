import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {listSuggestedDjs, type ListSuggestedDjsParams} from './generated';
import {queryKeys} from './queryKeys';

/**
 * Without `genreIds`, the ranking uses the account's genres. Each follow
 * changes the ranking, so it loads once per visit and then keeps its order.
 */
export function useSuggestedDjs(params: ListSuggestedDjsParams = {}) {
  return useQuery({
    queryKey: queryKeys.suggestions.list(params),
    queryFn: ({signal}) => listSuggestedDjs(params, {signal}),
    placeholderData: keepPreviousData,
    gcTime: 0,
    refetchOnReconnect: query => query.state.data === undefined,
    refetchOnWindowFocus: query => query.state.data === undefined,
  });
}
