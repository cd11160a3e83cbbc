import {useQuery, useQueryClient} from '@tanstack/react-query';

import {queryKeys} from '../../api/queryKeys';
import {useServices} from '../../services/ServicesProvider';

/** `status` is read again on each return from the system settings. */
export function useNotificationPermission() {
  const {notifications} = useServices();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.notificationPermission.all;
  const {data: status} = useQuery({
    queryKey,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(queryKey, await notifications.requestPermission());
  }

  return {status, requestPermission};
}
