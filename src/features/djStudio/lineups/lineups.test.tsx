import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  BERLIN,
  buildEventCard,
  buildPage,
  renderScreen,
} from '../../../../dev/testing';
import {buildOwnDj} from '../../../../dev/testing/djStudioBuilders';
import {fillField, pressButton} from '../../../../dev/testing/interactions';
import {AddDjEventScreen} from './AddDjEventScreen';
import {LineupsSection} from './LineupsSection';
import {StudioLineupsScreen} from './StudioLineupsScreen';

const DJ = buildOwnDj();

test('a declined slot is labelled as declined', async () => {
  const slot = {id: 'slot-1', state: 'confirmed', event: buildEventCard()};
  const {api} = await renderScreen(StudioLineupsScreen, {
    params: {djId: DJ.id},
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

test('a confirmed slot shows its set time and room', async () => {
  const slot = {
    id: 'slot-1',
    state: 'confirmed',
    setStart: '2027-01-16T01:00:00Z',
    room: 'Garden',
    event: buildEventCard(),
  };

  await renderScreen(StudioLineupsScreen, {
    params: {djId: DJ.id},
    routes: {'GET /djs/:id/lineup-slots': buildPage([slot])},
  });

  expect(await screen.findByText('Your set 02:00 · Garden')).toBeOnTheScreen();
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
  await fillField('Event name', 'Basement Hours');
  await pressButton(/Kesselwerk/);
  await fireEvent.press(screen.getByRole('radio', {name: 'Tonight'}));

  await pressButton('Publish gig');

  await waitFor(() =>
    expect(api.listRequests('POST /events')[0]?.body).toMatchObject({
      title: 'Basement Hours',
      venueId: venue.id,
      startsAt: '2027-01-15T23:00:00.000Z',
      endsAt: '2027-01-16T06:00:00.000Z',
      genreIds: DJ.genreIds,
      source: 'dj',
      status: 'published',
    }),
  );
});

test('an upcoming slot asks for the notification permission', async () => {
  const slot = {id: 'slot-1', state: 'requested', event: buildEventCard()};

  const {device} = await renderScreen(() => <LineupsSection djId={DJ.id} />, {
    routes: {'GET /djs/:id/lineup-slots': buildPage([slot])},
    device: {notificationPermission: 'denied'},
  });

  await waitFor(() =>
    expect(device.state.notificationPermission).toBe('granted'),
  );
});
