import {screen} from '@testing-library/react-native';

import {
  buildDjSummary,
  buildPage,
  failToConnect,
  renderScreen,
} from '../../../dev/testing';
import {
  buildDjNameMatch,
  buildOwnDj,
} from '../../../dev/testing/djStudioBuilders';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {DjStudioScreen} from './DjStudioScreen';

function renderStudio(dj, routes = {}, services = {}) {
  return renderScreen(DjStudioScreen, {
    services,
    routes: {'GET /me/dj': {dj}, 'GET /claims': buildPage([]), ...routes},
  });
}

test('shows the follower and clip counts', async () => {
  await renderStudio(buildOwnDj({followerCount: 24_800, liveClipCount: 12}));

  expect(
    await screen.findByText('24.8k followers · 12 clips'),
  ).toBeOnTheScreen();
});

test('has no controls for a removed page', async () => {
  await renderStudio(buildOwnDj({isRemoved: true}));

  await screen.findByText('Your page is hidden');
  expect(screen.queryByRole('button', {name: 'Post a clip'})).toBeNull();
});

test('links a removed page to the terms', async () => {
  const {device} = await renderStudio(buildOwnDj({isRemoved: true}));

  await pressButton('Read the Terms');

  expect(device.state.openedUrls).toEqual([expect.stringMatching(/\/terms$/)]);
});

test('offers only a claim for a name that has a page', async () => {
  const match = buildDjNameMatch({
    id: 'dj-2',
    name: 'Nova',
    isExactMatch: true,
  });
  const {navigations} = await renderStudio(null, {
    'GET /djs': buildPage([match]),
  });

  await fillField('Your DJ name', 'nova');
  await pressButton('Claim Nova');

  expect(screen.queryByRole('button', {name: 'Create my page'})).toBeNull();
  expect(navigations).toMatchObject([
    {name: 'ClaimDj', params: {djId: 'dj-2'}},
  ]);
});

test('keeps the name of a failed page creation across a restart', async () => {
  const routes = {'GET /djs': buildPage([]), 'POST /me/dj': failToConnect};
  const {services} = await renderStudio(null, routes);
  await fillField('Your DJ name', 'Wren Aldous');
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

test('links a page with a pending claim to that claim', async () => {
  const match = buildDjNameMatch({name: 'Nova'});
  const claim = {
    id: 'claim-1',
    dj: buildDjSummary({id: match.id}),
    state: 'pending',
    createdAt: '2027-01-14T10:00:00Z',
  };
  const {navigations} = await renderStudio(null, {
    'GET /djs': buildPage([match]),
    'GET /claims': buildPage([claim]),
  });
  await fillField('Your DJ name', 'nova');

  await pressButton('Pending claim for Nova');

  expect(navigations).toMatchObject([
    {name: 'ClaimStatus', params: {claimId: 'claim-1'}},
  ]);
});
