import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import {
  createLocalNotifications,
  handleNotificationEvent,
} from './localNotifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

function createNotification(id) {
  return {id, channel: 'updates', title: 'A <b>', body: 'B', data: {id}};
}

function pressNotification(notification) {
  return handleNotificationEvent({
    type: EventType.PRESS,
    detail: {notification},
  });
}

function createAdapter() {
  return createLocalNotifications(jest.fn());
}

afterEach(() => {
  jest.resetAllMocks();
});

describe('presses', () => {
  const listener = jest.fn();
  let unsubscribe;

  afterEach(() => unsubscribe());

  test('a press before the first listener is delivered to it', async () => {
    await pressNotification(createNotification('early'));

    unsubscribe = createAdapter().subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([[{id: 'early'}]]);
  });

  test('the launching press is delivered', async () => {
    const notification = createNotification('launch');
    notifee.getInitialNotification.mockResolvedValue({notification});
    const adapter = createAdapter();

    const data = await new Promise(resolve => {
      unsubscribe = adapter.subscribeToPresses(resolve);
    });

    expect(data).toEqual({id: 'launch'});
  });

  test('a press that is reported twice is delivered once', async () => {
    const notification = createNotification('duplicate');
    notifee.getInitialNotification.mockResolvedValue({notification});
    unsubscribe = createAdapter().subscribeToPresses(listener);

    await pressNotification(notification);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a notification that is displayed again can be pressed again', async () => {
    const notification = createNotification('repeated');
    const adapter = createAdapter();
    unsubscribe = adapter.subscribeToPresses(listener);

    await pressNotification(notification);
    await adapter.display(notification);
    await pressNotification(notification);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('a dismissal is not a press', async () => {
    unsubscribe = createAdapter().subscribeToPresses(listener);

    await handleNotificationEvent({
      type: EventType.DISMISSED,
      detail: {notification: createNotification('dismissed')},
    });

    expect(listener).not.toHaveBeenCalled();
  });
});

test('markup in a title is displayed as text', async () => {
  await createAdapter().display(createNotification('markup'));

  expect(notifee.displayNotification.mock.calls[0][0].title).toBe(
    Platform.select({ios: 'A <b>', android: 'A &lt;b&gt;'}),
  );
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s, the alarm type is %s', async (setting, type) => {
  const displayAt = new Date('2027-01-15T22:00:00Z');
  notifee.getNotificationSettings.mockResolvedValue({
    android: {alarm: AndroidNotificationSetting[setting]},
  });

  await createAdapter().schedule(createNotification('reminder'), displayAt);

  expect(notifee.createTriggerNotification.mock.calls[0][1]).toMatchObject({
    timestamp: displayAt.getTime(),
    alarmManager: {type: AlarmType[type]},
  });
});

test.each([
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
  ['NOT_DETERMINED', 'denied'],
  ['DENIED', Platform.select({ios: 'blocked', android: 'denied'})],
])('the authorization status %s reads as %s', async (status, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await createAdapter().getPermission()).toBe(expected);
});

test('a refused permission request reads as blocked', async () => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  expect(await createAdapter().requestPermission()).toBe('blocked');
});
