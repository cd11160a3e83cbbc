import {fireEvent, screen} from '@testing-library/react-native';
import {buildEventCard, buildPage, renderScreen} from '../../../dev/testing';
import {VenueProfileScreen} from './VenueProfileScreen';

const EVENT = buildEventCard();

function renderVenue(overrides = {}) {
  return renderScreen(VenueProfileScreen, {
    params: {venueId: EVENT.venue.id},
    routes: {
      'GET /venues/:id': {...EVENT.venue, ...overrides},
      'GET /events': ({query}) =>
        buildPage(query.venueId === EVENT.venue.id ? [EVENT] : []),
    },
  });
}

test('the page lists the events at the venue', async () => {
  await renderVenue();

  expect(await screen.findByText(EVENT.title)).toBeOnTheScreen();
});

test('Directions to a venue without coordinates use its address', async () => {
  const {device} = await renderVenue({lat: null, lng: null});

  await fireEvent.press(
    await screen.findByRole('button', {name: 'Directions'}),
  );

  expect(device.state.openedDirections).toMatchObject([
    {address: EVENT.venue.address, coordinates: null},
  ]);
});
