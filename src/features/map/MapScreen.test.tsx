import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {range, sumBy} from 'lodash';

import {APP_SETTINGS_URL} from '../../../dev/fakes/FakeDevice';
import {
  BERLIN,
  buildEventCard,
  buildPage,
  renderScreen,
  respondWithError,
} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import type {VenuePin} from '../../api/generated';
import {createPinIndex, listVisibleItems} from './clustering';
import {MapScreen} from './MapScreen';

const EVENT = buildEventCard();

function buildPin(overrides: Partial<VenuePin> = {}): VenuePin {
  return {
    venueId: EVENT.venue.id,
    venueName: EVENT.venue.name,
    lat: BERLIN.lat,
    lng: BERLIN.lng,
    eventCount: 1,
    eventId: EVENT.id,
    title: EVENT.title,
    nightDate: EVENT.nightDate,
    flyerThumbUrl: null,
    ...overrides,
  };
}

function renderMap(pins: VenuePin[], routes = {}, device = {}) {
  return renderScreen(MapScreen, {
    device,
    routes: {
      'GET /events/pins': buildPage(pins),
      [`GET /events/${EVENT.id}`]: EVENT,
      ...routes,
    },
  });
}

test('5,000 events become few markers that count all of them', () => {
  const pins = range(2500).map(index =>
    buildPin({
      lat: BERLIN.lat + (index % 50) / 500,
      lng: BERLIN.lng + Math.floor(index / 50) / 500,
      eventCount: 2,
    }),
  );
  const region = {
    latitude: BERLIN.lat,
    longitude: BERLIN.lng,
    latitudeDelta: 0.2,
    longitudeDelta: 0.14,
  };

  const items = listVisibleItems(createPinIndex(pins), region, 390);

  const markers = [...items.pins, ...items.clusters];
  expect(markers.length).toBeLessThan(100);
  expect(sumBy(markers, 'eventCount')).toBe(5000);
});

test('a pin opens the sheet, which leads to the event', async () => {
  const {navigations} = await renderMap([buildPin()]);

  await pressButton('Hollow Frequencies at Kesselwerk');
  await pressButton('View event');

  expect(navigations).toMatchObject([
    {name: 'EventDetail', params: {eventId: EVENT.id}},
  ]);
});

test('a selected pin grows from 36 to 52 points', async () => {
  await renderMap([buildPin()]);

  await pressButton('Hollow Frequencies at Kesselwerk');

  const expectedStyle = {transform: [{scale: 52 / 36}]};
  await waitFor(() =>
    expect(screen.getByTestId('flyer-pin')).toHaveAnimatedStyle(expectedStyle),
  );
});

test('the sheet names the pin’s event when its details do not load', async () => {
  await renderMap([buildPin({eventId: 'uncached', title: 'Low Tide'})], {
    'GET /events/uncached': respondWithError(429),
  });

  await pressButton('Low Tide at Kesselwerk');

  await screen.findByRole('button', {name: /Try again/});
  expect(screen.getByRole('heading', {name: 'Low Tide'})).toBeOnTheScreen();
});

test('the pin of a venue with three events lists all three', async () => {
  const events = range(3).map(() => buildEventCard());
  await renderMap([buildPin({eventCount: 3})], {
    'GET /events': buildPage(events),
  });

  await pressButton('3 events at Kesselwerk');

  expect(await screen.findAllByTestId('event-row')).toHaveLength(3);
});

test('a cluster zooms in until its pins separate', async () => {
  const neighbour = {
    venueId: 'b',
    venueName: 'Glashof',
    lng: BERLIN.lng + 0.002,
  };
  await renderMap([buildPin(), buildPin(neighbour)]);

  await pressButton('2 events, zoom in');

  expect(screen.getByRole('button', {name: /at Glashof/})).toBeOnTheScreen();
});

test('venues at one position open together', async () => {
  const pins = [buildPin(), buildPin({venueId: 'b', venueName: 'Glashof'})];
  await renderMap(pins, {'GET /events': buildPage([EVENT])});

  await pressButton('2 events, zoom in');

  expect(await screen.findAllByTestId('event-row')).toHaveLength(2);
});

test('a picked range is requested in the city’s time zone', async () => {
  const {api} = await renderMap([]);
  await fireEvent.press(await screen.findByLabelText('Pick dates'));

  await pressButton(/ 20 January/);
  await pressButton(/ 22 January/);
  await pressButton('Show 20–22 Jan');

  await screen.findByText('Nothing on these nights');
  expect(api.listRequests('GET /events/pins').at(-1)?.query).toMatchObject({
    from: '2027-01-20T05:00:00.000Z',
    to: '2027-01-23T05:00:00.000Z',
  });
});

test('a last night past 90 nights starts a new range', async () => {
  await renderMap([]);
  await fireEvent.press(await screen.findByLabelText('Pick dates'));
  await pressButton(/ 20 January/);
  for (let month = 1; month <= 3; month++) {
    await pressButton('Next month');
  }

  await pressButton(/ 20 April/);

  expect(screen.getByRole('button', {name: 'Show 20 Apr'})).toBeOnTheScreen();
});

test('the recentre button moves the map to the device', async () => {
  const position = {latitude: 52.48, longitude: 13.44};
  await renderMap([], {}, {position});

  await pressButton('Centre on my location');

  expect(screen.getByTestId('map').props.region).toMatchObject(position);
});

test('with location blocked, the recentre button links to the settings', async () => {
  const {device} = await renderMap([], {}, {locationPermission: 'blocked'});
  await pressButton('Centre on my location');

  await pressButton('Settings');

  expect(device.state.openedUrls).toEqual([APP_SETTINGS_URL]);
});

test('the map says when it is offline', async () => {
  const {device} = await renderMap([]);
  await screen.findByText('Nothing on today');

  await act(() => device.update({isAirplaneMode: true}));

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('a refused request shows the server’s message', async () => {
  const error = {code: 'invalid_input', message: 'Choose another range.'};
  await renderMap([], {'GET /events/pins': respondWithError(422, error)});

  expect(await screen.findByText(error.message)).toBeOnTheScreen();
});
