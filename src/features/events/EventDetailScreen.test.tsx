import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  buildCardSlot,
  buildEventCard,
  renderScreen,
  respondWithError,
} from '../../../dev/testing';
import {createDeferredResponse} from '../../../dev/testing/deferredResponse';
import {pressButton} from '../../../dev/testing/interactions';
import type {EventDetail} from '../../api/generated';
import {EventDetailScreen} from './EventDetailScreen';

async function renderEvent(overrides: Partial<EventDetail> = {}) {
  const event: EventDetail = {
    ...buildEventCard({id: 'event-1'}),
    description: '',
    priceText: null,
    minimumAge: null,
    source: 'promoter',
    isOwner: false,
    lineupDjs: [],
    ...overrides,
  };
  const environment = await renderScreen(EventDetailScreen, {
    params: {eventId: event.id},
    routes: {
      'GET /events/:id': event,
    },
  });
  await screen.findByText('Lineup');
  return environment;
}

test('Tickets opens the URL without waiting for the click to be recorded', async () => {
  const {api, device} = await renderEvent({
    ticketUrl: 'https://seller.example/1',
  });
  const {handler, respond} = createDeferredResponse({});
  api.setRoutes({'POST /events/:id/ticket-clicks': handler});

  await pressButton('Tickets');

  expect(device.state.openedUrls).toEqual(['https://seller.example/1']);
  await waitFor(() =>
    expect(api.listRequests('POST /events/event-1/ticket-clicks')).toHaveLength(
      1,
    ),
  );
  // A pending mutation would keep a timer running after the test.
  await act(respond);
});

test('without a URL the button reads "Tickets not listed"', async () => {
  await renderEvent({ticketUrl: null});

  expect(
    screen.getByRole('button', {name: 'Tickets not listed'}),
  ).toBeDisabled();
});

test('a cancelled event shows the banner in place of Tickets', async () => {
  await renderEvent({status: 'cancelled'});

  expect(screen.getByText('This event is cancelled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Tickets'})).toBeNull();
});

test('times are in the venue’s zone', async () => {
  await renderEvent({
    timeZone: 'Europe/London',
    startsAt: '2027-01-15T23:30:00Z',
    endsAt: '2027-01-16T04:00:00Z',
  });

  expect(screen.getByText('Friday 15 January')).toBeOnTheScreen();
  expect(screen.getByText('23:30–04:00')).toBeOnTheScreen();
});

test.each([
  [{isStartTimeKnown: false}, 'Time to be announced'],
  [{isEndEstimated: true}, 'From 23:00'],
])('an imported event with %o shows "%s"', async (overrides, expected) => {
  await renderEvent(overrides);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a lineup row shows its set time, room and b2b partner', async () => {
  await renderEvent({
    lineup: [
      buildCardSlot({
        setStart: '2027-01-16T00:00:00Z',
        room: 'Cellar',
        b2bGroup: 1,
      }),
      buildCardSlot({name: 'Nomad Ilse', b2bGroup: 1}),
    ],
  });

  expect(screen.getByText('01:00')).toBeOnTheScreen();
  expect(screen.getByText(/^Cellar · b2b Nomad Ilse/)).toBeOnTheScreen();
});

test('the price and the minimum age are shown', async () => {
  await renderEvent({priceText: '€18', minimumAge: 21});

  expect(screen.getByText('€18')).toBeOnTheScreen();
  expect(screen.getByText('Ages 21 and over')).toBeOnTheScreen();
});

test('a minimum age without a price is shown once', async () => {
  await renderEvent({minimumAge: 21});

  expect(screen.getAllByText('Ages 21 and over')).toHaveLength(1);
});

test('Share sends the link to the public page', async () => {
  const {device} = await renderEvent();

  await pressButton('Share');

  expect(device.state.sharedLinks).toMatchObject([
    {url: 'https://api.example.com/e/event-1'},
  ]);
});

test('the owner opens the editor from the menu', async () => {
  const {navigations} = await renderEvent({isOwner: true});

  await pressButton('More options');
  await fireEvent.press(await screen.findByText('Edit event'));

  expect(navigations).toMatchObject([
    {name: 'EventEditor', params: {eventId: 'event-1'}},
  ]);
});

test('a removed event says that it is not listed', async () => {
  await renderScreen(EventDetailScreen, {
    params: {eventId: 'removed'},
    routes: {'GET /events/:id': respondWithError(404)},
  });

  expect(await screen.findByText('This event isn’t listed')).toBeOnTheScreen();
});
