declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Notifications: undefined;
      NotificationSettings: undefined;
      Tonight: {eventId: string};
    }
  }
}

export const notificationsScreens = <></>;
