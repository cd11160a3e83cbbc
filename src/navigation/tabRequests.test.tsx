import {fireEvent, screen} from '@testing-library/react-native';
import type {ComponentType} from 'react';

import {
  buildDjSummary,
  buildEventCard,
  buildPage,
  buildVenuePin,
  neverRespond,
  renderScreen,
} from '../../dev/testing';
import type {FakeApi, Routes} from '../../dev/testing/FakeApi';
import {useMe} from '../api/me';
import {EventsScreen} from '../features/events/EventsScreen';
import {FeedScreen} from '../features/feed/FeedScreen';
import {MapScreen} from '../features/map/MapScreen';
import {SavedScreen} from '../features/saved/SavedScreen';
import {SearchScreen} from '../features/search/SearchScreen';

const EVENT = buildEventCard();
const DJ = buildDjSummary();

/** Queries that all tabs share. They stay pending, so no tab can depend on them. */
const SHARED_ROUTES = {
  'GET /me/library': neverRespond,
  'GET /notifications/unread-count': neverRespond,
};

function renderTab(Screen: ComponentType, routes: Routes) {
  // `SessionNavigator` also mounts the tabs only after `GET /me`.
  function SignedInTab() {
    return useMe().data ? <Screen /> : null;
  }
  return renderScreen(SignedInTab, {routes: {...SHARED_ROUTES, ...routes}});
}

/** Omits `GET /me`, which the session sends, and `SHARED_ROUTES`. */
function listTabRequests(api: FakeApi): string[] {
  return api
    .listRequests('.*')
    .map(({method, path}) => `${method} ${path}`)
    .filter(route => route !== 'GET /me' && !(route in SHARED_ROUTES));
}

test('Feed renders from one request', async () => {
  const item = {id: 'item-1', dj: DJ, clip: null, upcomingEvent: EVENT};
  const {api} = await renderTab(FeedScreen, {'GET /feed': buildPage([item])});

  await fireEvent(await screen.findByTestId('feed-pager'), 'layout', {
    nativeEvent: {layout: {height: 700}},
  });

  expect(await screen.findByText(EVENT.title)).toBeOnTheScreen();
  expect(listTabRequests(api)).toEqual(['GET /feed']);
});

test('Events renders from one request', async () => {
  const {api} = await renderTab(EventsScreen, {
    'GET /events': buildPage([EVENT]),
  });

  expect(await screen.findByText(EVENT.title)).toBeOnTheScreen();
  expect(listTabRequests(api)).toEqual(['GET /events']);
});

test('Map renders from one request', async () => {
  const {api} = await renderTab(MapScreen, {
    'GET /events/pins': buildPage([buildVenuePin()]),
  });

  expect(await screen.findByLabelText(/at Kesselwerk/)).toBeOnTheScreen();
  expect(listTabRequests(api)).toEqual(['GET /events/pins']);
});

test('Search renders from one request, without waiting for the genres', async () => {
  const {api} = await renderTab(SearchScreen, {
    'GET /djs/suggestions': buildPage([DJ]),
    'GET /genres': neverRespond,
  });

  expect(await screen.findByText(DJ.name)).toBeOnTheScreen();
  expect(listTabRequests(api)).toEqual(['GET /djs/suggestions', 'GET /genres']);
});

test('Saved renders from one request', async () => {
  const {api} = await renderTab(SavedScreen, {
    'GET /saved': buildPage([EVENT]),
  });

  expect(await screen.findByText(EVENT.title)).toBeOnTheScreen();
  expect(listTabRequests(api)).toEqual(['GET /saved']);
});
