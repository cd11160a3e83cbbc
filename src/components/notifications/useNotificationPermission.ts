import {useQuery, useQueryClient} from '@tanstack/react-query';

import {queryKeys} from '../../api/queryKeys';
import {usePersistedState} from '../../offline/usePersistedState';
import {useServices} from '../../services/ServicesProvider';

/** `status` is read again on each return from the system settings. */
export function useNotificationPermission() {
  const {notifications} = useServices();
  const queryClient = useQueryClient();
  const [hasPrompted, setHasPrompted] = usePersistedState(
    'hasPromptedForNotifications',
    false,
  );
  const queryKey = queryKeys.notificationPermission.all;
  const {data: systemStatus} = useQuery({
    queryKey,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(queryKey, await notifications.requestPermission());
    setHasPrompted(true);
  }

  // Android reports `denied` both before the prompt and after its refusal.
  const isRefused = systemStatus === 'denied' && hasPrompted;
  return {status: isRefused ? 'blocked' : systemStatus, requestPermission};
}
