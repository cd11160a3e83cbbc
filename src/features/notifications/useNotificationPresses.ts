import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {useMarkRead} from '../../api/notifications';
import {useServices} from '../../services/ServicesProvider';
import {createOpenAction} from './notificationTargets';

/** Opens the screen of each pressed notification, and marks it as read. */
export function useNotificationPresses(): void {
  const {notifications} = useServices();
  const navigation = useNavigation();
  const {mutate: markRead} = useMarkRead();

  useEffect(
    () =>
      notifications.subscribeToPresses(data => {
        if (data.notificationId) {
          markRead(data.notificationId);
        }
        navigation.dispatch(createOpenAction(data));
      }),
    [markRead, navigation, notifications],
  );
}
