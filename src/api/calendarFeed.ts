import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {
  enableCalendarFeed,
  getCalendarFeed,
  revokeCalendarFeed,
} from './generated';
import {replaceQueryData} from './queryClient';
import {queryKeys} from './queryKeys';

export function useCalendarFeed() {
  return useQuery({
    queryKey: queryKeys.calendarFeed.all,
    queryFn: ({signal}) => getCalendarFeed({signal}),
  });
}

export function useSetCalendarFeedEnabled() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isEnabled: boolean) =>
      isEnabled ? enableCalendarFeed() : revokeCalendarFeed(),
    onSuccess: feed =>
      replaceQueryData(queryClient, queryKeys.calendarFeed.all, feed),
  });
}
