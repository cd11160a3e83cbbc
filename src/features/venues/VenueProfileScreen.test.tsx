import {screen} from '@testing-library/react-native';
import {buildEventCard, buildPage, renderScreen} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import {VenueProfileScreen} from './VenueProfileScreen';

const EVENT = buildEventCard();

function renderVenue(overrides = {}, event = EVENT) {
  return renderScreen(VenueProfileScreen, {
    params: {venueId: EVENT.venue.id},
    routes: {
      'GET /venues/:id': {...EVENT.venue, ...overrides},
      'GET /events': ({query}) =>
        buildPage(query.venueId === EVENT.venue.id ? [event] : []),
    },
  });
}

test('the page lists the events at the venue', async () => {
  await renderVenue();

  expect(await screen.findByText(EVENT.title)).toBeOnTheScreen();
});

test('a start at midnight is listed with its calendar date', async () => {
  await renderVenue(
    {},
    buildEventCard({
      startsAt: '2027-01-23T00:00:00+01:00',
      endsAt: '2027-01-23T06:00:00+01:00',
      nightDate: '2027-01-22',
    }),
  );

  expect(await screen.findByText('Sat 23 Jan, 00:00')).toBeOnTheScreen();
});

test('Directions to a venue without coordinates use its address', async () => {
  const {device} = await renderVenue({lat: null, lng: null});

  await pressButton('Directions');

  expect(device.state.openedDirections).toMatchObject([
    {address: EVENT.venue.address, coordinates: null},
  ]);
});
