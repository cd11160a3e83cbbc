import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  buildEventCard,
  buildPage,
  failToConnect,
  FakeWebSocket,
  renderScreen,
  TEST_TIME,
} from '../../dev/testing';
import type {EnvironmentOptions} from '../../dev/testing/environment';
import {SaveButton} from '../components/events/SaveButton';
import {NotificationSwitches} from '../components/notifications/NotificationSwitches';
import {PermissionBanner} from '../components/notifications/PermissionBanner';
import {NotificationsScreen} from '../features/notifications/NotificationsScreen';
import {useSession} from '../session/useSession';
import {BackgroundSync} from './BackgroundSync';

const EVENT = buildEventCard();
const TEXT = 'Hollow Frequencies has been cancelled.';
const INBOX_ITEM = {
  id: 'notification-1',
  kind: 'event_cancelled',
  segments: [{text: TEXT, style: 'plain'}],
  createdAt: TEST_TIME,
  isRead: false,
  event: EVENT,
  dj: null,
  brand: null,
  claimId: null,
};
const PUSH = {
  type: 'update',
  topic: 'events',
  notification: {
    id: INBOX_ITEM.id,
    kind: INBOX_ITEM.kind,
    title: 'Cancelled',
    body: TEXT,
    eventId: EVENT.id,
    claimId: null,
  },
};

function SyncedScreen() {
  return (
    useSession().status === 'signedIn' && (
      <>
        <NotificationsScreen />
        <NotificationSwitches />
        <PermissionBanner message="No reminders." />
        <SaveButton event={EVENT} />
        <BackgroundSync />
      </>
    )
  );
}

async function renderSyncedScreen({routes, device}: EnvironmentOptions = {}) {
  const environment = await renderScreen(SyncedScreen, {
    device: {notificationPermission: 'granted', ...device},
    routes: {
      'GET /notifications': buildPage([]),
      'GET /notifications/unread-count': {count: 0},
      'GET /me/notification-settings': {newEvents: true},
      'POST /notifications/:id/read': null,
      ...routes,
    },
  });
  return {...environment, socket: await acceptSocket(0)};
}

async function acceptSocket(index: number) {
  await waitFor(() => expect(FakeWebSocket.instances[index]).toBeDefined());
  const socket = FakeWebSocket.instances[index];
  await act(() => {
    socket.accept();
    socket.receive({type: 'ready'});
  });
  return socket;
}

describe('socket', () => {
  test('sends the token as its first message, not in its URL', async () => {
    const {socket} = await renderSyncedScreen();

    expect(socket.url).toBe('wss://api.example.com/socket');
    expect(JSON.parse(socket.sentMessages[0]).token).toBe('test-token');
  });

  test('refetches after reconnecting what it may have missed', async () => {
    const {api, socket} = await renderSyncedScreen();
    await screen.findByText('Nothing yet');
    await act(() => socket.close(1006));
    api.setRoutes({'GET /notifications': buildPage([INBOX_ITEM])});

    await acceptSocket(1);

    expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  });

  test('signs out when the server closes it as unauthorized', async () => {
    const {services, socket} = await renderSyncedScreen();

    await act(() => socket.close(4401));

    expect(await services.secureStorage.getItem('session')).toBeNull();
  });

  test('displays a notification that opens its event', async () => {
    const {device, navigations, socket} = await renderSyncedScreen();
    await act(() => socket.receive(PUSH));

    await act(() => device.pressNotification(INBOX_ITEM.id));

    expect(navigations).toMatchObject([
      {name: 'EventDetail', params: {eventId: EVENT.id}},
    ]);
  });
});

describe('inbox', () => {
  test('pressing an unread row marks it as read', async () => {
    const {api} = await renderSyncedScreen({
      routes: {'GET /notifications': buildPage([INBOX_ITEM])},
    });

    await fireEvent.press(await screen.findByRole('button', {name: /^Unread/}));

    await waitFor(() =>
      expect(api.listRequests('POST /notifications/:id/read')).toMatchObject([
        {params: {id: INBOX_ITEM.id}},
      ]),
    );
  });

  test('a switch that cannot be saved says so and switches back', async () => {
    await renderSyncedScreen({
      routes: {'PATCH /me/notification-settings': failToConnect},
    });
    const findCheckedSwitch = () =>
      screen.findByRole('switch', {checked: true});

    await fireEvent.press(await findCheckedSwitch());

    expect(await screen.findByText(/^Can’t reach Setlight/)).toBeOnTheScreen();
    expect(await findCheckedSwitch()).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  const SAVED_ROUTES = {
    'GET /saved': buildPage([EVENT]),
    'GET /me/library': {
      followedDjIds: [],
      followedBrandIds: [],
      savedEventIds: [EVENT.id],
    },
  };

  function waitForReminders(
    {device}: Awaited<ReturnType<typeof renderScreen>>,
    expectedTimes: string[],
  ) {
    return waitFor(() =>
      expect(
        device.listScheduledNotifications().map(({displayAt}) => displayAt),
      ).toEqual(expectedTimes),
    );
  }

  test('the first save asks for permission and schedules one, offline too', async () => {
    const app = await renderSyncedScreen({
      device: {notificationPermission: 'denied'},
    });
    await act(() => app.device.update({isAirplaneMode: true}));

    await fireEvent.press(screen.getByRole('button', {name: /^Save /}));

    await waitForReminders(app, ['2027-01-15T21:00:00.000Z']);
  });

  test('after a refused prompt the banner offers the system settings', async () => {
    await renderSyncedScreen({
      device: {
        notificationPermission: 'denied',
        notificationPromptResult: 'denied',
      },
    });

    await fireEvent.press(await screen.findByRole('button', {name: 'Turn on'}));

    expect(
      await screen.findByRole('button', {name: 'Settings'}),
    ).toBeOnTheScreen();
  });

  test('an event moved to within the hour loses its old reminder', async () => {
    const app = await renderSyncedScreen({routes: SAVED_ROUTES});
    await waitForReminders(app, ['2027-01-15T21:00:00.000Z']);
    app.api.setRoutes({
      'GET /saved': buildPage([{...EVENT, startsAt: '2027-01-15T19:30:00Z'}]),
    });

    await act(() => app.socket.receive({...PUSH, notification: null}));

    await waitForReminders(app, []);
  });

  test('a moved event reschedules its reminder', async () => {
    const app = await renderSyncedScreen({routes: SAVED_ROUTES});
    await waitForReminders(app, ['2027-01-15T21:00:00.000Z']);
    app.api.setRoutes({
      'GET /saved': buildPage([{...EVENT, startsAt: '2027-01-15T23:00:00Z'}]),
    });

    await act(() => app.socket.receive({...PUSH, notification: null}));

    await waitForReminders(app, ['2027-01-15T22:00:00.000Z']);
  });

  test('unsaving removes the reminder', async () => {
    const app = await renderSyncedScreen({
      routes: {...SAVED_ROUTES, 'DELETE /saved/:id': failToConnect},
    });
    await waitForReminders(app, ['2027-01-15T21:00:00.000Z']);

    await fireEvent.press(await screen.findByRole('button', {name: /^Saved /}));

    await waitForReminders(app, []);
  });
});
