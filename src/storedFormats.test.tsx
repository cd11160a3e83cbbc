// The fixture holds what version 1.0.0 stored on a phone. It must never change:
// a new format needs a migration, and a fixture of its own.
import {renderHook, screen, waitFor} from '@testing-library/react-native';

import {
  buildDjSummary,
  buildPage,
  createFakeServices,
  createTestEnvironment,
  failToConnect,
  neverRespond,
  renderScreen,
} from '../dev/testing';
import fixture from '../dev/testing/storage-1.0.0.json';
import {useLibrary} from './api/library';
import {useMe} from './api/me';
import {ClaimDjScreen} from './features/claims/ClaimDjScreen';
import {DjStudioScreen} from './features/djStudio/DjStudioScreen';
import {PostClipScreen} from './features/djStudio/clips/PostClipScreen';
import {AddDjEventScreen} from './features/djStudio/lineups/AddDjEventScreen';
import {AddTrackScreen} from './features/djStudio/music/AddTrackScreen';
import {MixEditorScreen} from './features/djStudio/music/MixEditorScreen';
import {EditDjProfileScreen} from './features/djStudio/profile/EditDjProfileScreen';
import {EventsScreen} from './features/events/EventsScreen';
import {AddLinkedSourceScreen} from './features/linkedSources/AddLinkedSourceScreen';
import {BrandEditorScreen} from './features/promoterStudio/BrandEditorScreen';
import {EventEditorScreen} from './features/promoterStudio/EventEditorScreen';
import {SavedScreen} from './features/saved/SavedScreen';
import {SearchScreen} from './features/search/SearchScreen';
import {
  useDataSaver,
  useRemindersSetting,
  useSelectedCity,
} from './offline/preferences';
import {ServicesProvider} from './services/ServicesProvider';
import {SessionProvider} from './session/SessionProvider';
import {useSession} from './session/useSession';

const DJ = {
  ...buildDjSummary({id: 'dj-1', isClaimed: false}),
  bio: '',
  aliases: [],
  photoMediaId: null,
};
const AIRPLANE_MODE = {isAirplaneMode: true};

/** Returns environment options for a phone that holds the fixture. */
async function restorePhone(omittedKey = '') {
  const {storage, secureStorage} = createFakeServices();
  for (const [key, value] of Object.entries(fixture.storage)) {
    await storage.setItem(key, JSON.stringify(value));
  }
  for (const [key, value] of Object.entries(fixture.secureStorage)) {
    await secureStorage.setItem(key, JSON.stringify(value));
  }
  await storage.removeItem(omittedKey);
  // A `user` would make the environment overwrite the stored session.
  return {user: null, services: {storage, secureStorage}};
}

async function renderRestoredHook(useHook, options = {device: AIRPLANE_MODE}) {
  const {api, services} = await createTestEnvironment({
    ...(await restorePhone()),
    ...options,
  });
  const {result} = await renderHook(useHook, {
    wrapper: ({children}) => (
      <ServicesProvider services={services}>
        <SessionProvider>{children}</SessionProvider>
      </ServicesProvider>
    ),
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  return {api, value: result.current};
}

test('the stored session signs in', async () => {
  const {value} = await renderRestoredHook(useSession);

  expect(value).toMatchObject({status: 'signedIn', token: 'stored-token'});
});

test('the queued writes are sent', async () => {
  const {api} = await renderRestoredHook(useSession, {
    routes: {
      'POST /saved': null,
      'POST /follows': null,
      'DELETE /follows/:type/:id': null,
    },
  });

  await waitFor(() =>
    expect(api.listRequests('(POST|DELETE) .*')).toMatchObject([
      {path: '/saved', body: {eventId: 'event-queued'}},
      {path: '/follows', body: {targetType: 'dj', targetId: 'dj-selva'}},
      {method: 'DELETE', path: '/follows/brand/brand-tide'},
    ]),
  );
});

describe('offline, the cache provides', () => {
  test('the account', async () => {
    const {value} = await renderRestoredHook(() => ({me: useMe().data}));

    expect(value.me).toMatchObject({displayName: 'Lena Kraus'});
  });

  test('the follows and saves, with the queued writes applied', async () => {
    const {value} = await renderRestoredHook(useLibrary);

    expect(value).toMatchObject({
      followedDjIds: ['dj-madra', 'dj-selva'],
      followedBrandIds: [],
      savedEventIds: ['event-saved', 'event-queued'],
    });
  });

  test.each([
    ['a saved event', SavedScreen, 'Hollow Frequencies'],
    ['the event of a queued save', SavedScreen, 'Acid Orchard'],
    ['the first page of a list', EventsScreen, 'Null Signal'],
  ])('%s', async (_name, Screen, title) => {
    await renderScreen(Screen, {
      ...(await restorePhone('account/user-lena/selectedCity')),
      device: AIRPLANE_MODE,
    });

    expect(await screen.findAllByText(title)).not.toHaveLength(0);
  });
});

test.each([
  ['selected city', useSelectedCity, {city: {name: 'London'}}],
  ['data saver', useDataSaver, {isDataSaverOn: true}],
  ['reminders', useRemindersSetting, {areRemindersOn: false}],
])('the %s preference is restored', async (_name, useHook, expected) => {
  const {value} = await renderRestoredHook(useHook);

  expect(value).toMatchObject(expected);
});

test('the recent searches are listed', async () => {
  await renderScreen(SearchScreen, {
    ...(await restorePhone()),
    device: AIRPLANE_MODE,
  });

  expect(await screen.findByText('kesselwerk')).toBeOnTheScreen();
});

describe('drafts', () => {
  async function renderEditor(Screen) {
    await renderScreen(Screen, {
      ...(await restorePhone()),
      params: {djId: DJ.id, dj: DJ},
      routes: {
        'GET /me': failToConnect,
        'POST /saved': failToConnect,
        'GET /djs': neverRespond,
        'GET /djs/:id': DJ,
        'GET /me/dj': {dj: null},
        'GET /claims': buildPage([]),
        'POST /claims/code': {code: 'SET-7K4Q-92'},
      },
    });
  }

  test.each([
    ['AddDjEvent', AddDjEventScreen, 'Rooftop Session'],
    ['AddLinkedSource', AddLinkedSourceScreen, 'https://giglist.example/dates'],
    ['AddTrack', AddTrackScreen, 'Undertow (Dub)'],
    ['BrandEditor', BrandEditorScreen, 'Low Tide'],
    ['ClaimDj', ClaimDjScreen, 'giglist.example/madravey'],
    ['DjStudio', DjStudioScreen, 'Selva Marr'],
    ['EditDjProfile', EditDjProfileScreen, 'Resident at Kesselwerk.'],
    ['MixEditor', MixEditorScreen, 'Winter Mix'],
    ['PostClip', PostClipScreen, 'Closing track'],
  ])('%s restores the typed text', async (_name, Screen, text) => {
    await renderEditor(Screen);

    expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();
  });

  test('EventEditor restores the step and its lineup', async () => {
    await renderEditor(EventEditorScreen);

    expect(await screen.findByText('Wren Aldous')).toBeOnTheScreen();
  });

  test('AddTrack restores the unsent file', async () => {
    await renderEditor(AddTrackScreen);

    expect(await screen.findByText('Undertow.mp3')).toBeOnTheScreen();
  });
});
