import {fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import {buildManagedEvent} from '../../../dev/testing/promoterBuilders';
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
