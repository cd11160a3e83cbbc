import type {
  LocalNotification,
  LocalNotifications,
} from '../../src/services/localNotifications';
import type {FakeDevice} from './FakeDevice';

export function createFakeNotifications(
  device: FakeDevice,
): LocalNotifications {
  function storeNotification(notification: LocalNotification, displayAt: Date) {
    device.removeNotification(notification.id);
    device.update({
      notifications: [
        ...device.state.notifications,
        {...notification, displayAt: displayAt.toISOString()},
      ],
    });
  }

  return {
    getPermission: async () => device.state.notificationPermission,
    async requestPermission() {
      const {notificationPermission, notificationPromptResult} = device.state;
      if (notificationPermission === 'denied') {
        device.update({notificationPermission: notificationPromptResult});
      }
      return device.state.notificationPermission;
    },
    async display(notification) {
      if (device.state.notificationPermission === 'granted') {
        storeNotification(notification, device.getNow());
      }
    },
    async schedule(notification, displayAt) {
      if (displayAt <= device.getNow()) {
        throw new Error(
          `displayAt must be in the future; got ${displayAt.toISOString()}.`,
        );
      }
      storeNotification(notification, displayAt);
    },
    cancel: async id => device.removeNotification(id),
    listScheduledIds: async () =>
      device.listScheduledNotifications().map(notification => notification.id),
    subscribeToPresses: listener =>
      device.notificationPresses.subscribe(listener),
  };
}
