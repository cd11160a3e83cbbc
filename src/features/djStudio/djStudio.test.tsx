import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  BERLIN,
  buildDjSummary,
  buildEventCard,
  buildPage,
  failToConnect,
  renderScreen,
  respondWithError,
} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import {DjStudioScreen} from './DjStudioScreen';
import {AddDjEventScreen} from './lineups/AddDjEventScreen';
import {StudioLineupsScreen} from './lineups/StudioLineupsScreen';
import {AddTrackScreen} from './music/AddTrackScreen';
import {MixEditorScreen} from './music/MixEditorScreen';
import {EditDjProfileScreen} from './profile/EditDjProfileScreen';
import {FlagDuplicateDjScreen} from './profile/FlagDuplicateDjScreen';

const DJ = {
  ...buildDjSummary({id: 'dj-1', followerCount: 24_800}),
  bio: '',
  aliases: [],
  photoMediaId: null,
  isRemoved: false,
  liveClipCount: 12,
  trackCount: 0,
  mixCount: 0,
};
const params = {djId: DJ.id};

function buildFile(name, sizeBytes = 1000) {
  return {uri: `file:///tmp/${name}`, name, mimeType: 'any/any', sizeBytes};
}

function buildMatch(overrides) {
  const match = {genreNames: ['Techno'], lastEvent: null, isExactMatch: false};
  return {...buildDjSummary({isClaimed: false}), ...match, ...overrides};
}

async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function waitForRequestBody(api, route) {
  await waitFor(() => expect(api.listRequests(route)).not.toHaveLength(0));
  return api.listRequests(route)[0].body;
}

describe('the studio', () => {
  function renderStudio(dj, routes = {}, services = {}) {
    return renderScreen(DjStudioScreen, {
      services,
      routes: {'GET /me/dj': {dj}, 'GET /claims': buildPage([]), ...routes},
    });
  }

  test('shows the follower and clip counts', async () => {
    await renderStudio(DJ);

    expect(
      await screen.findByText('24.8k followers · 12 clips'),
    ).toBeOnTheScreen();
  });

  test('has no controls for a removed page', async () => {
    await renderStudio({...DJ, isRemoved: true});

    await screen.findByText('Your page is hidden');
    expect(screen.queryByRole('button', {name: 'Post a clip'})).toBeNull();
  });

  test('offers only a claim for a name that has a page', async () => {
    const match = buildMatch({id: 'dj-2', name: 'Nova', isExactMatch: true});
    const {navigations} = await renderStudio(null, {
      'GET /djs': buildPage([match]),
    });

    await typeText('Your DJ name', 'nova');
    await pressButton('Claim Nova');

    expect(screen.queryByRole('button', {name: 'Create my page'})).toBeNull();
    expect(navigations).toMatchObject([
      {name: 'ClaimDj', params: {djId: 'dj-2'}},
    ]);
  });

  test('keeps the name of a failed page creation across a restart', async () => {
    const routes = {'GET /djs': buildPage([]), 'POST /me/dj': failToConnect};
    const {services} = await renderStudio(null, routes);
    await typeText('Your DJ name', 'Wren Aldous');
    await pressButton('Create my page');
    await pressButton('Create page');
    await screen.findByRole('alert');
    await screen.unmount();

    await renderStudio(null, routes, services);

    expect(await screen.findByDisplayValue('Wren Aldous')).toBeOnTheScreen();
  });

  test('lists a pending claim', async () => {
    const claim = {
      id: 'claim-1',
      dj: buildDjSummary({name: 'Selva Marr'}),
      state: 'pending',
      createdAt: '2027-01-14T10:00:00Z',
    };
    await renderStudio(null, {'GET /claims': buildPage([claim])});

    expect(
      await screen.findByRole('button', {name: /Selva Marr.*Pending/}),
    ).toBeOnTheScreen();
  });
});

describe('editing the profile', () => {
  function renderEditor({routes = {}, ...options} = {}) {
    return renderScreen(EditDjProfileScreen, {
      params: {dj: DJ},
      device: {pickedFile: buildFile('me.heic')},
      routes: {
        'PATCH /djs/:id': {dj: DJ},
        'POST /media': {id: 'media-1', url: 'https://example.com/full.jpg'},
        ...routes,
      },
      ...options,
    });
  }

  test('saves the photo, bio, aliases and genres', async () => {
    const {api, getCurrentRouteName} = await renderEditor();
    await pressButton('Choose photo');
    await screen.findByRole('button', {name: 'Replace photo'});
    await typeText('Bio', 'Resident.');
    await typeText('Other names', ' M. Vey\n\nVey, Madra ');
    await fireEvent.press(await screen.findByRole('checkbox', {name: 'House'}));

    await pressButton('Save');

    await waitFor(() => expect(getCurrentRouteName()).toBe('Previous'));
    expect(api.listRequests('PATCH /djs/dj-1')[0].body).toEqual({
      photoMediaId: 'media-1',
      bio: 'Resident.',
      aliases: ['M. Vey', 'Vey, Madra'],
      genreIds: ['genre-techno', 'genre-house'],
    });
  });

  test('keeps the text of a failed save across a restart', async () => {
    const {services} = await renderEditor({
      routes: {'PATCH /djs/:id': failToConnect},
    });
    await typeText('Bio', 'Resident.');
    await pressButton('Save');
    await screen.findByText(/Can’t reach Setlight/);
    await screen.unmount();

    await renderEditor({services});

    expect(await screen.findByLabelText('Bio')).toHaveDisplayValue('Resident.');
  });

  test('forgets discarded text', async () => {
    const {services} = await renderEditor();
    await typeText('Bio', 'Resident.');
    await pressButton('Close');
    await pressButton('Discard');
    await screen.unmount();

    await renderEditor({services});

    expect(await screen.findByLabelText('Bio')).toHaveDisplayValue('');
  });

  test('refuses a photo over 10 MB without uploading it', async () => {
    const pickedFile = buildFile('me.png', 10 * 1024 * 1024 + 1);
    const {api} = await renderEditor({device: {pickedFile}});

    await pressButton('Choose photo');

    await screen.findByText(/Images can be up to 10 MB/);
    expect(api.listRequests('POST /media')).toEqual([]);
  });

  test('cannot be saved until a failed photo upload is retried', async () => {
    const {api} = await renderEditor({routes: {'POST /media': failToConnect}});
    await pressButton('Choose photo');
    await screen.findByText(/Can’t reach Setlight/);
    expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
    api.setRoutes({'POST /media': {id: 'media-1', url: null}});

    await pressButton('Retry photo upload');

    expect(await screen.findByRole('button', {name: 'Save'})).toBeEnabled();
  });
});

test('a mix with an http link is not sent', async () => {
  const {api} = await renderScreen(MixEditorScreen, {params});
  await typeText('Title', 'Closing set');
  await typeText('Link', 'http://example.com/set');

  await pressButton('Save mix');

  await screen.findByText(/starts with https/);
  expect(api.listRequests('POST /djs/:id/mixes')).toEqual([]);
});

test('a retried mix is sent with the same id', async () => {
  const {api} = await renderScreen(MixEditorScreen, {
    params,
    routes: {'POST /djs/:id/mixes': respondWithError(503)},
  });
  await typeText('Title', 'Closing set');
  await typeText('Link', 'https://example.com/set');
  await pressButton('Save mix');
  await screen.findByText('Not saved yet');

  await pressButton('Retry');

  const listIds = () =>
    api.listRequests('POST /djs/:id/mixes').map(({body}) => body.id);
  await waitFor(() => expect(listIds()).toHaveLength(2));
  expect(new Set(listIds()).size).toBe(1);
});

test('a track takes its title from the file name', async () => {
  const {api} = await renderScreen(AddTrackScreen, {
    params,
    device: {pickedFile: buildFile('Harbour_Fog.wav')},
    routes: {'POST /media': {id: 'media-1'}, 'POST /djs/:id/tracks': {}},
  });
  await pressButton('Choose a track');
  await screen.findByText('Harbour_Fog.wav');

  await pressButton('Add track');

  expect(await waitForRequestBody(api, 'POST /djs/dj-1/tracks')).toEqual({
    mediaId: 'media-1',
    title: 'Harbour Fog',
  });
});

test('a declined slot is labelled as declined', async () => {
  const slot = {id: 'slot-1', state: 'confirmed', event: buildEventCard()};
  const {api} = await renderScreen(StudioLineupsScreen, {
    params,
    routes: {
      'GET /djs/:id/lineup-slots': buildPage([slot]),
      'POST /lineup-slots/slot-1/decline': null,
    },
  });
  await pressButton(/Hollow Frequencies/);
  await pressButton(/Decline this gig/);
  api.setRoutes({
    'GET /djs/:id/lineup-slots': buildPage([{...slot, state: 'declined'}]),
  });

  await pressButton('Decline');

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});

test('an own event is published in the time zone of its venue', async () => {
  const venue = {
    ...buildEventCard().venue,
    cityId: BERLIN.id,
    timeZone: 'Europe/London',
  };
  const {api} = await renderScreen(AddDjEventScreen, {
    routes: {
      'GET /me/dj': {dj: DJ},
      'GET /venues': buildPage([venue]),
      'POST /events': {id: 'event-1'},
    },
  });
  await typeText('Event name', 'Basement Hours');
  await pressButton(/Kesselwerk/);
  await fireEvent.press(screen.getByRole('radio', {name: 'Tonight'}));

  await pressButton('Publish gig');

  expect(await waitForRequestBody(api, 'POST /events')).toMatchObject({
    title: 'Basement Hours',
    venueId: venue.id,
    startsAt: '2027-01-15T23:00:00.000Z',
    endsAt: '2027-01-16T06:00:00.000Z',
    genreIds: DJ.genreIds,
    source: 'dj',
    status: 'published',
  });
});

test('flagging a page reports it as a duplicate', async () => {
  const {api} = await renderScreen(FlagDuplicateDjScreen, {
    params: {...params, name: DJ.name},
    routes: {
      'GET /djs': buildPage([
        buildMatch({id: DJ.id}),
        buildMatch({id: 'dj-2', name: 'Madra Vay'}),
      ]),
      'POST /reports': null,
    },
  });

  await pressButton(/^Flag Madra/);
  await pressButton('Flag as duplicate');

  expect(await waitForRequestBody(api, 'POST /reports')).toEqual({
    targetType: 'dj',
    targetId: 'dj-2',
    reason: 'duplicate',
  });
});
