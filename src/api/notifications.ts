import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import {
  getNotificationSettings,
  getUnreadCount,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  updateNotificationSettings,
  type InboxItem,
  type NotificationSettings,
} from './generated';
import {invalidateResources, replaceQueryData} from './queryClient';
import {queryKeys} from './queryKeys';
import {usePagedQuery, type Page} from './usePagedQuery';

const INBOX_KEY = queryKeys.notifications.list();

export function useInbox() {
  return usePagedQuery({
    queryKey: INBOX_KEY,
    fetchPage: (cursor, signal) => listNotifications({cursor}, {signal}),
  });
}

export function useUnreadNotificationCount(): number {
  const {data} = useQuery({
    queryKey: [...queryKeys.notifications.all, 'unreadCount'],
    queryFn: ({signal}) => getUnreadCount({signal}),
  });
  return data?.count ?? 0;
}

/** The mutation takes a notification's id, or `'all'`. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      id === 'all' ? markAllNotificationsRead() : markNotificationRead(id),
    onSuccess: (_, id) => {
      queryClient.setQueryData<InfiniteData<Page<InboxItem>>>(
        INBOX_KEY,
        inbox =>
          inbox && {
            ...inbox,
            pages: inbox.pages.map(page => ({
              ...page,
              items: page.items.map(item =>
                id === 'all' || id === item.id ? {...item, isRead: true} : item,
              ),
            })),
          },
      );
      invalidateResources(queryClient, ['notifications']);
    },
  });
}

export function useNotificationSettings() {
  return useQuery({
    queryKey: queryKeys.notificationSettings.all,
    queryFn: ({signal}) => getNotificationSettings({signal}),
  });
}

export function useUpdateNotificationSetting(name: keyof NotificationSettings) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.notificationSettings.all;
  return useMutation({
    // Updates run in order, so the last response holds every change.
    scope: {id: 'notificationSettings'},
    mutationFn: (isOn: boolean) => updateNotificationSettings({[name]: isOn}),
    onSuccess: settings => replaceQueryData(queryClient, queryKey, settings),
  });
}
