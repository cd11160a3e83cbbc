import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {
  BERLIN,
  buildDjSummary,
  buildPage,
  buildUser,
  failToConnect,
  GENRES,
  renderScreen,
} from '../../../dev/testing';
import {createDeferredResponse} from '../../../dev/testing/deferredResponse';
import {pressButton} from '../../../dev/testing/interactions';
import {tokenRejectionEvents} from '../../api/httpClient';
import {Button} from '../../components';
import {readStoredSession} from '../../session/storedSession';
import {useSession} from '../../session/useSession';
import type {RootScreenProps} from '../../utils';
import {CalendarFeedScreen} from './CalendarFeedScreen';
import {CityPickerScreen} from './CityPickerScreen';
import {EditGenresScreen} from './EditGenresScreen';
import {EditNameScreen} from './EditNameScreen';
import {FollowingScreen} from './FollowingScreen';
import {ProfileScreen} from './ProfileScreen';
import {RolesScreen} from './RolesScreen';

const LONDON = {...BERLIN, id: 'city-london', name: 'London'};
const FEED_URL = 'https://api.example.com/calendar/feeds/secret.ics';

describe('Profile', () => {
  test('opening DJ Studio adds the role', async () => {
    const {api} = await renderScreen(ProfileScreen, {
      routes: {'PATCH /me': buildUser({roles: ['fan', 'dj']})},
    });

    await pressButton('DJ Studio');

    await screen.findByText('Active');
    expect(api.listRequests('PATCH /me')[0].body).toEqual({
      roles: ['fan', 'dj'],
    });
  });

  test('DJ Studio opens even when adding the role fails', async () => {
    const {navigations} = await renderScreen(ProfileScreen, {
      routes: {'PATCH /me': failToConnect},
    });

    await pressButton('DJ Studio');

    expect(navigations).toMatchObject([{name: 'DjStudio'}]);
  });

  test.each([
    [['fan'] as const, 0],
    [['fan', 'moderator'] as const, 1],
  ])('the roles %p show %d moderator queue rows', async (roles, rowCount) => {
    await renderScreen(ProfileScreen, {user: buildUser({roles: [...roles]})});

    await screen.findByText('Lena Kraus');

    expect(screen.queryAllByText('Moderator queue')).toHaveLength(rowCount);
  });

  test('notification switches are hidden when their settings fail to load', async () => {
    await renderScreen(ProfileScreen, {
      routes: {'GET /me/notification-settings': failToConnect},
    });

    await screen.findByText('Reminders and emails');

    await waitFor(() =>
      expect(screen.queryByText('Gigs from DJs I follow')).toBeNull(),
    );
  });

  test('a saved name shows after going back', async () => {
    await renderScreen(ProfileScreen, {
      screens: {EditName: EditNameScreen},
      routes: {'PATCH /me': buildUser({displayName: 'Lena K'})},
    });
    await screen.findByText('Lena Kraus');
    await pressButton('Edit');

    await fireEvent.changeText(await screen.findByLabelText('Name'), 'Lena K');
    await pressButton('Save');

    expect(await screen.findByText('Lena K')).toBeOnTheScreen();
  });

  test('a failed deletion keeps the session and shows the error', async () => {
    const {services} = await renderScreen(ProfileScreen, {
      routes: {'DELETE /me': failToConnect},
    });

    await pressButton(/Delete account/);
    await pressButton('Delete my account');

    expect(await screen.findByText(/Can’t reach Setlight/)).toBeOnTheScreen();
    expect(await readStoredSession(services.secureStorage)).not.toBeNull();
  });

  test('a deletion completes when a 401 ends the session before its response', async () => {
    const {handler, respond} = createDeferredResponse({
      needsManualAppleRevocation: false,
    });
    function SignedInProfile(props: RootScreenProps<'Profile'>) {
      return useSession().status === 'signedIn' && <ProfileScreen {...props} />;
    }
    await renderScreen(SignedInProfile, {
      routes: {'DELETE /me': handler},
    });
    await pressButton(/Delete account/);
    await pressButton('Delete my account');

    await act(() => tokenRejectionEvents.emit());
    respond();

    expect(
      await screen.findByText('Your account is deleted.'),
    ).toBeOnTheScreen();
  });
});

describe('Roles', () => {
  const user = buildUser({roles: ['fan', 'dj', 'promoter']});

  test('turning a role off keeps the others', async () => {
    const {api} = await renderScreen(RolesScreen, {
      user,
      routes: {'PATCH /me': {...user, roles: ['fan', 'promoter']}},
    });

    await fireEvent.press(
      await screen.findByRole('switch', {name: 'DJ', checked: true}),
    );

    await waitFor(() =>
      expect(api.listRequests('PATCH /me')).toMatchObject([
        {body: {roles: ['fan', 'promoter']}},
      ]),
    );
  });

  test('a failed change shows the error and switches back', async () => {
    await renderScreen(RolesScreen, {
      user,
      routes: {'PATCH /me': failToConnect},
    });

    await fireEvent.press(
      await screen.findByRole('switch', {name: 'DJ', checked: true}),
    );

    await screen.findByText(/Can’t reach Setlight/);
    expect(screen.getByRole('switch', {name: 'DJ'})).toBeChecked();
  });
});

test('Following lists a DJ who was followed in Discover', async () => {
  function DiscoverStub({navigation}: RootScreenProps<'DiscoverDjs'>) {
    return <Button label="Done" onPress={() => navigation.goBack()} />;
  }
  const {api} = await renderScreen(FollowingScreen, {
    screens: {DiscoverDjs: DiscoverStub},
    routes: {'GET /follows/djs': buildPage([])},
  });
  await pressButton('Discover');
  api.setRoutes({'GET /follows/djs': buildPage([buildDjSummary()])});

  await pressButton('Done');

  expect(await screen.findByText('Madra Vey')).toBeOnTheScreen();
});

test('saved genres are sent and close the editor', async () => {
  const {api, getCurrentRouteName} = await renderScreen(ProfileScreen, {
    screens: {EditGenres: EditGenresScreen},
    routes: {'PATCH /me': buildUser()},
  });
  await pressButton(/Genres/);

  await fireEvent.press(await screen.findByRole('checkbox', {name: 'House'}));
  await pressButton('Save');

  await waitFor(() => expect(getCurrentRouteName()).toBe('Subject'));
  expect(api.listRequests('PATCH /me')[0].body).toEqual({
    genreIds: [GENRES[0].id, GENRES[1].id],
  });
});

describe('a failed save', () => {
  const routes = {'PATCH /me': failToConnect};

  test('keeps the name across a restart', async () => {
    const {services} = await renderScreen(EditNameScreen, {routes});
    await fireEvent.changeText(await screen.findByLabelText('Name'), 'Lena K');
    await pressButton('Save');
    await screen.findByRole('button', {name: 'Retry'});
    await screen.unmount();

    await renderScreen(EditNameScreen, {services});

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Lena K');
  });

  test('keeps the genres across a restart', async () => {
    const {services} = await renderScreen(EditGenresScreen, {routes});
    await fireEvent.press(await screen.findByRole('checkbox', {name: 'House'}));
    await pressButton('Save');
    await screen.findByRole('button', {name: 'Retry'});
    await screen.unmount();

    await renderScreen(EditGenresScreen, {services});

    expect(await screen.findByRole('checkbox', {name: 'House'})).toBeChecked();
  });
});

test.each([
  [false, []],
  [true, [{body: {homeCityId: LONDON.id, position: null}}]],
])(
  'with isHomeCity %p the city picker sends %j',
  async (isHomeCity, expectedUpdates) => {
    const {api, getCurrentRouteName} = await renderScreen(CityPickerScreen, {
      params: {isHomeCity},
      routes: {'GET /cities': buildPage([LONDON]), 'PATCH /me': buildUser()},
    });

    await fireEvent.press(await screen.findByRole('radio', {name: /London/}));

    await waitFor(() => expect(getCurrentRouteName()).toBe('Previous'));
    expect(api.listRequests('PATCH /me')).toMatchObject(expectedUpdates);
  },
);

describe('calendar subscription', () => {
  test('the link can be copied once it is on', async () => {
    const {device} = await renderScreen(CalendarFeedScreen, {
      routes: {
        'GET /me/calendar-feed': {url: null},
        'PUT /me/calendar-feed': {url: FEED_URL},
      },
    });

    await fireEvent.press(await screen.findByRole('switch'));
    await pressButton('Copy link');

    expect(device.state.clipboardText).toBe(FEED_URL);
  });

  test('only iOS offers to subscribe', async () => {
    await renderScreen(CalendarFeedScreen, {
      routes: {'GET /me/calendar-feed': {url: FEED_URL}},
    });

    await screen.findByText('Copy link');

    expect(screen.queryByText('Subscribe in Calendar') !== null).toBe(
      Platform.OS === 'ios',
    );
  });
});
