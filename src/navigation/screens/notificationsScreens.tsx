import {NotificationSettingsScreen} from '../../features/notifications/NotificationSettingsScreen';
import {NotificationsScreen} from '../../features/notifications/NotificationsScreen';
import {TonightScreen} from '../../features/tonight/TonightScreen';
import {RootStack} from '../navigators';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Notifications: undefined;
      NotificationSettings: undefined;
      Tonight: {eventId: string};
    }
  }
}

export const notificationsScreens = (
  <>
    <RootStack.Screen name="Notifications" component={NotificationsScreen} />
    <RootStack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
    <RootStack.Screen name="Tonight" component={TonightScreen} />
  </>
);
