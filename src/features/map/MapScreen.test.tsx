import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {range} from 'lodash';

import {APP_SETTINGS_URL} from '../../../dev/fakes/FakeDevice';
import {
  BERLIN,
  buildEventCard,
  buildPage,
  buildVenuePin,
  renderScreen,
  respondWithError,
} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import type {VenuePin} from '../../api/generated';
import {MapScreen} from './MapScreen';

const EVENT = buildEventCard({id: buildVenuePin().eventId});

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

test('a pin opens the sheet, which leads to the event', async () => {
  const {navigations} = await renderMap([buildVenuePin()]);

  await pressButton('Hollow Frequencies at Kesselwerk');
  await pressButton('View event');

  expect(navigations).toMatchObject([
    {name: 'EventDetail', params: {eventId: EVENT.id}},
  ]);
});

test('a selected pin grows from 36 to 52 points', async () => {
  await renderMap([buildVenuePin()]);

  await pressButton('Hollow Frequencies at Kesselwerk');

  const expectedStyle = {transform: [{scale: 52 / 36}]};
  await waitFor(() =>
    expect(screen.getByTestId('flyer-pin')).toHaveAnimatedStyle(expectedStyle),
  );
});

test('the sheet is a live region, because focus stays on the pin', async () => {
  await renderMap([buildVenuePin()]);

  await pressButton('Hollow Frequencies at Kesselwerk');

  expect(screen.getByTestId('pin-sheet')).toHaveProp('aria-live', 'polite');
});

test('the sheet names the pin’s event when its details do not load', async () => {
  await renderMap([buildVenuePin({eventId: 'uncached', title: 'Low Tide'})], {
    'GET /events/uncached': respondWithError(429),
  });

  await pressButton('Low Tide at Kesselwerk');

  await screen.findByRole('button', {name: /Try again/});
  expect(screen.getByRole('heading', {name: 'Low Tide'})).toBeOnTheScreen();
});

test('the pin of a venue with three events lists all three', async () => {
  const events = range(3).map(() => buildEventCard());
  await renderMap([buildVenuePin({eventCount: 3})], {
    'GET /events': buildPage(events),
  });

  await pressButton('3 events at Kesselwerk');

  expect(await screen.findAllByTestId('event-row')).toHaveLength(3);
});

test('a cluster zooms in until its pins separate', async () => {
  const nearbyPin = {
    venueId: 'b',
    venueName: 'Glashof',
    lng: BERLIN.lng + 0.002,
  };
  await renderMap([buildVenuePin(), buildVenuePin(nearbyPin)]);

  await pressButton('2 events, zoom in');

  expect(screen.getByRole('button', {name: /at Glashof/})).toBeOnTheScreen();
});

test('Show all moves the map to pins outside its region', async () => {
  await renderMap([buildVenuePin({lng: BERLIN.lng + 0.3})]);

  await pressButton('Show all');

  expect(screen.getByRole('button', {name: /at Kesselwerk/})).toBeOnTheScreen();
  expect(screen.queryByText('Nothing in this area')).toBeNull();
});

test('venues at one position open together', async () => {
  const pins = [
    buildVenuePin(),
    buildVenuePin({venueId: 'b', venueName: 'Glashof'}),
  ];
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

test('the recenter button moves the map to the device', async () => {
  const position = {latitude: 52.48, longitude: 13.44};
  await renderMap([], {}, {position});

  await pressButton('Centre on my location');

  expect(screen.getByTestId('map').props.region).toMatchObject(position);
});

test('with location blocked, the recenter button links to the settings', async () => {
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
