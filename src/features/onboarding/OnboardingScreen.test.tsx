import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import times from 'lodash/times';

import {APP_SETTINGS_URL} from '../../../dev/fakes/FakeDevice';
import {
  BERLIN,
  buildDjSummary,
  buildPage,
  buildUser,
  failToConnect,
  GENRES,
  renderScreen,
} from '../../../dev/testing';
import {OnboardingScreen} from './OnboardingScreen';

const DJ = buildDjSummary();
const NEW_USER = buildUser({
  genreIds: [],
  homeCityId: null,
  homeCity: null,
  isOnboarded: false,
});

type Options = NonNullable<Parameters<typeof renderScreen>[1]>;

function renderOnboarding({routes, ...options}: Options = {}) {
  const followedDjIds: string[] = [];
  return renderScreen(OnboardingScreen, {
    user: NEW_USER,
    routes: {
      'PATCH /me': {...NEW_USER, genreIds: [GENRES[0].id]},
      'GET /djs/suggestions': buildPage([DJ]),
      'GET /follows/djs': buildPage([]),
      'GET /cities/nearest': BERLIN,
      'POST /follows': () => {
        followedDjIds.push(DJ.id);
        return null;
      },
      'GET /me/library': () => ({
        followedDjIds,
        followedBrandIds: [],
        savedEventIds: [],
      }),
      ...routes,
    },
    ...options,
  });
}

async function pressControl(role: 'button' | 'checkbox', name: string) {
  await fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

async function completeGenreStep() {
  await pressControl('checkbox', 'Techno');
  await pressControl('button', 'Continue');
}

async function reachCityStep() {
  await completeGenreStep();
  await pressControl('checkbox', 'Follow Madra Vey');
  await pressControl('button', 'Continue with 1');
}

test('at least one genre is required', async () => {
  await renderOnboarding();

  await screen.findByRole('checkbox', {name: 'Techno'});

  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
});

test('an eleventh genre cannot be selected', async () => {
  const genres = times(11, index => ({id: `${index}`, name: `Genre ${index}`}));
  await renderOnboarding({routes: {'GET /genres': buildPage(genres)}});

  for (const {name} of genres.slice(0, 10)) {
    await pressControl('checkbox', name);
  }

  expect(screen.getByRole('checkbox', {name: 'Genre 10'})).toBeDisabled();
});

test('a failed save keeps the genres and shows the error', async () => {
  await renderOnboarding({routes: {'PATCH /me': failToConnect}});

  await completeGenreStep();

  expect(await screen.findByText(/Can’t reach Setlight/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', {name: 'Techno'})).toBeChecked();
});

test('the follow step cannot be skipped before the first follow', async () => {
  await renderOnboarding();

  await completeGenreStep();

  await screen.findByRole('checkbox', {name: 'Follow Madra Vey'});
  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
});

test.each([
  ['is empty', buildPage([]), 'No DJs to suggest yet'],
  ['fails to load', failToConnect, 'You’re offline'],
])(
  'the follow step can be skipped when the list %s',
  async (_, response, message) => {
    await renderOnboarding({routes: {'GET /djs/suggestions': response}});

    await completeGenreStep();

    await screen.findByText(message);
    expect(screen.getByRole('button', {name: 'Continue'})).toBeEnabled();
  },
);

test('the device position is sent rounded to two decimals', async () => {
  const {api} = await renderOnboarding({
    device: {position: {latitude: 52.50149, longitude: 13.41921}},
  });
  await reachCityStep();

  await pressControl('button', 'Use my location');
  await pressControl('button', 'Show me Berlin');

  await waitFor(() =>
    expect(api.listRequests('PATCH /me').at(-1)?.body).toEqual({
      homeCityId: BERLIN.id,
      position: {lat: 52.5, lng: 13.42},
    }),
  );
});

test('after a denied permission the city is chosen by name', async () => {
  const {api} = await renderOnboarding({
    device: {locationPermission: 'denied'},
  });
  await reachCityStep();

  await pressControl('button', 'Use my location');
  await screen.findByText('Location is off');
  await fireEvent.press(await screen.findByRole('radio', {name: /Berlin/}));
  await pressControl('button', 'Show me Berlin');

  await waitFor(() =>
    expect(api.listRequests('PATCH /me').at(-1)?.body).toEqual({
      homeCityId: BERLIN.id,
      position: null,
    }),
  );
});

test('a blocked permission offers the system settings', async () => {
  const {device} = await renderOnboarding({
    device: {locationPermission: 'blocked'},
  });
  await reachCityStep();

  await pressControl('button', 'Use my location');
  await pressControl('button', 'Settings');

  expect(device.state.openedUrls).toEqual([APP_SETTINGS_URL]);
});
