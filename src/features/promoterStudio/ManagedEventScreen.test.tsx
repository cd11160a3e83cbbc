import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {renderScreen} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import {buildManagedEvent} from '../../../dev/testing/promoterBuilders';
import {EventEditorScreen} from './EventEditorScreen';
import {ManagedEventScreen} from './ManagedEventScreen';

test('an event is cancelled after a confirmation', async () => {
  const event = buildManagedEvent();
  const {api} = await renderScreen(ManagedEventScreen, {
    params: {eventId: event.id},
    routes: {
      'GET /me/events/:id': event,
      'PATCH /events/:id': {...event, status: 'cancelled'},
    },
  });
  await pressButton(/Cancel event/);
  await screen.findByText('Cancel this event?');

  await fireEvent.press(screen.getByLabelText('Cancel event'));

  expect(await screen.findByText('Reinstate event')).toBeOnTheScreen();
  expect(api.listRequests('PATCH /events/:id')[0].body).toEqual({
    status: 'cancelled',
  });
});

test('the lineup row opens the editor at its lineup step', async () => {
  const event = buildManagedEvent();
  await renderScreen(ManagedEventScreen, {
    params: {eventId: event.id},
    routes: {'GET /me/events/:id': event},
    screens: {EventEditor: EventEditorScreen},
  });

  await pressButton(/Lineup and set times/);

  expect(
    await screen.findByRole('heading', {name: 'Lineup'}),
  ).toBeOnTheScreen();
});

test('a count of one has a singular label', async () => {
  const event = buildManagedEvent({ticketClickCount: 1});

  await renderScreen(ManagedEventScreen, {
    params: {eventId: event.id},
    routes: {'GET /me/events/:id': event},
  });

  expect(await screen.findByText('Ticket click')).toBeOnTheScreen();
});

test('a published event asks for the notification permission', async () => {
  const event = buildManagedEvent();

  const {device} = await renderScreen(ManagedEventScreen, {
    params: {eventId: event.id},
    routes: {'GET /me/events/:id': event},
    device: {notificationPermission: 'denied'},
  });

  await waitFor(() =>
    expect(device.state.notificationPermission).toBe('granted'),
  );
});
