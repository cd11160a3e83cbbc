import {useQuery} from '@tanstack/react-query';
import {getUnreadCount} from './generated';
import {queryKeys} from './queryKeys';

export function useUnreadNotificationCount(): number {
  const {data} = useQuery({
    queryKey: [...queryKeys.notifications.all, 'unreadCount'],
    queryFn: ({signal}) => getUnreadCount({signal}),
  });
  return data?.count ?? 0;
}
