import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {
  BERLIN,
  buildPage,
  buildUser,
  failToConnect,
  GENRES,
  renderScreen,
} from '../../../dev/testing';
import {readStoredSession} from '../../session/storedSession';
import {CalendarFeedScreen} from './CalendarFeedScreen';
import {CityPickerScreen} from './CityPickerScreen';
import {EditGenresScreen} from './EditGenresScreen';
import {EditNameScreen} from './EditNameScreen';
import {ProfileScreen} from './ProfileScreen';

const LONDON = {...BERLIN, id: 'city-london', name: 'London'};
const FEED_URL = 'https://api.example.com/calendar/feeds/secret.ics';

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', {name}));
}

describe('Profile', () => {
  test('opening DJ Studio adds the role', async () => {
    const {api, navigations} = await renderScreen(ProfileScreen, {
      routes: {'PATCH /me': buildUser({roles: ['fan', 'dj']})},
    });

    await pressButton('DJ Studio');

    await screen.findByText('Active');
    expect(api.listRequests('PATCH /me')[0].body).toEqual({
      roles: ['fan', 'dj'],
    });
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
