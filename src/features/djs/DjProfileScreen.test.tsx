import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildCardSlot,
  buildDjSummary,
  buildEventCard,
  buildPage,
  failToConnect,
  renderScreen,
  respondWithError,
} from '../../../dev/testing';
import type {Routes} from '../../../dev/testing/FakeApi';
import type {DjProfile} from '../../api/generated';
import {DjProfileScreen} from './DjProfileScreen';

const DJ: DjProfile = {
  ...buildDjSummary({id: 'dj-madra'}),
  bio: 'Hypnotic techno from Berlin.',
  aliases: [],
  status: 'claimed',
  isOwner: false,
  isBlocked: false,
  myPendingClaimId: null,
  upcomingEventCount: 0,
};
const MIX = {id: 'mix-1', title: 'Closing set', url: 'https://example.com/1'};

function renderProfile(
  overrides: Partial<DjProfile> = {},
  routes: Routes = {},
) {
  return renderScreen(DjProfileScreen, {
    params: {djId: DJ.id},
    routes: {
      'GET /djs/:id': {...DJ, ...overrides},
      'GET /djs/:id/events': buildPage([]),
      'GET /djs/:id/clips': buildPage([]),
      'GET /djs/:id/mixes': buildPage([]),
      'GET /djs/:id/previews': buildPage([]),
      'GET /djs/:id/similar': buildPage([]),
      ...routes,
    },
  });
}

async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, {name}));
}

test('a claimed page is verified and cannot be claimed', async () => {
  await renderProfile();

  expect(await screen.findByLabelText('Verified')).toBeOnTheScreen();
  expect(screen.queryByText('Claim this page')).toBeNull();
});

test.each([
  ['Claim this page', {isClaimed: false}, 'ClaimDj'],
  ['View claim', {isClaimed: false, myPendingClaimId: 'c1'}, 'ClaimStatus'],
  ['Edit page', {isOwner: true}, 'DjStudio'],
])('%s opens its screen', async (label, overrides, routeName) => {
  const {navigations} = await renderProfile(overrides);

  await pressControl(label);

  expect(navigations).toMatchObject([{name: routeName}]);
});

test('a collapsed bio has no full stop before its ellipsis', async () => {
  await renderProfile({bio: 'Techno. '.repeat(40)});

  expect(await screen.findByText(/Techno…$/)).toBeOnTheScreen();
});

test('Follow on a merged page targets the returned id', async () => {
  const {api} = await renderProfile({id: 'dj-kept'}, {'POST /follows': null});

  await pressControl('Follow Madra Vey');

  await waitFor(() =>
    expect(api.listRequests('POST /follows')).toMatchObject([
      {body: {targetId: 'dj-kept'}},
    ]),
  );
});

test('Gigs pages through the upcoming events, then lists the past ones', async () => {
  const pages: Record<string, object> = {
    upcoming: buildPage([buildEventCard({title: 'First'})], 'second'),
    second: buildPage([buildEventCard({title: 'Second'})]),
    past: buildPage([buildEventCard({title: 'Ended'})]),
  };
  await renderProfile(
    {upcomingEventCount: 2},
    {'GET /djs/:id/events': ({query}) => pages[query.cursor ?? query.period]},
  );
  await screen.findByText('First');

  await pressControl('Gigs', 'tab');
  await fireEvent(screen.getByTestId('profile-list'), 'endReached');

  await screen.findByText('Ended');
  expect(
    screen.getAllByText(/^(First|Second|Ended)$/).map(text => text.children[0]),
  ).toEqual(['First', 'Second', 'Ended']);
});

test('the owner’s empty Gigs tab opens the form for a new gig', async () => {
  const {navigations} = await renderProfile({isOwner: true});

  await pressControl('Gigs', 'tab');
  await pressControl('Add a gig');

  expect(navigations).toMatchObject([{name: 'AddDjEvent'}]);
});

test('a clip tile opens the clip viewer', async () => {
  const clip = {id: 'clip-1', thumbUrl: '', durationSec: 45, caption: 'Peak'};
  const {navigations} = await renderProfile(
    {},
    {'GET /djs/:id/clips': buildPage([{id: clip.id, dj: DJ, clip}])},
  );

  await pressControl('Watch clip: Peak');

  expect(navigations).toMatchObject([
    {name: 'ClipViewer', params: {djId: DJ.id, clipId: clip.id}},
  ]);
});

test('a mix with a page URL opens outside the app', async () => {
  const {device} = await renderProfile(
    {},
    {'GET /djs/:id/mixes': buildPage([{...MIX, isPlayable: false}])},
  );

  await pressControl('Latest mix');

  expect(device.state.openedUrls).toEqual([MIX.url]);
});

test('a mix with an audio URL plays in the app', async () => {
  await renderProfile(
    {},
    {'GET /djs/:id/mixes': buildPage([{...MIX, isPlayable: true}])},
  );

  await pressControl('Latest mix');

  expect(screen.getByTestId('audio-output')).toHaveProp('uri', MIX.url);
});

test('a playing mix seeks forward by 30 s', async () => {
  await renderProfile(
    {},
    {'GET /djs/:id/mixes': buildPage([{...MIX, isPlayable: true}])},
  );
  await pressControl('Latest mix');
  const output = screen.getByTestId('audio-output');
  await fireEvent(output, 'progress', {
    positionSeconds: 5,
    durationSeconds: 3600,
  });

  await pressControl('Forward 30 seconds');

  expect(output).toHaveProp('positionSeconds', 35);
});

test('Unblock restores a blocked page', async () => {
  const {api} = await renderProfile({isBlocked: true});
  await screen.findByText('You blocked this page');
  api.setRoutes({'DELETE /blocks/:type/:id': null, 'GET /djs/:id': DJ});

  await pressControl('Unblock');

  expect(await screen.findByText(DJ.bio)).toBeOnTheScreen();
});

test.each([
  [
    'This DJ isn’t listed',
    respondWithError(404, {code: 'not_found', message: 'Not found'}),
  ],
  ['You’re offline', failToConnect],
])('a failed request shows "%s"', async (title, response) => {
  await renderProfile({}, {'GET /djs/:id': response});

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('tonight’s gig in another city shows that city and the local set time', async () => {
  const event = buildEventCard({
    timeZone: 'Europe/London',
    venue: {...buildEventCard().venue, cityId: 'london', cityName: 'London'},
    lineup: [buildCardSlot({djId: DJ.id, setStart: '2027-01-15T23:30:00Z'})],
  });

  await renderProfile(
    {upcomingEventCount: 1},
    {'GET /djs/:id/events': buildPage([event])},
  );

  expect(
    await screen.findByText('Tonight, 23:30 · Kesselwerk, London'),
  ).toBeOnTheScreen();
});
