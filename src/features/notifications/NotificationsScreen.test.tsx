import {screen, waitFor} from '@testing-library/react-native';

import {buildPage, renderScreen, respondWithError} from '../../../dev/testing';
import type {Routes} from '../../../dev/testing/FakeApi';
import type {InboxItem} from '../../api/generated';
import {NotificationsScreen} from './NotificationsScreen';

const UNREAD_ITEM: InboxItem = {
  id: 'notification-1',
  kind: 'new_event',
  segments: [],
  createdAt: '2027-01-14T12:00:00Z',
  isRead: false,
  event: null,
  dj: null,
  brand: null,
  claimId: null,
};

async function renderInbox(response: Routes[string]) {
  const {api} = await renderScreen(NotificationsScreen, {
    routes: {
      'GET /notifications': response,
      'GET /notifications/unread-count': {count: 1},
    },
  });
  await waitFor(() =>
    expect(api.listRequests('GET /notifications/unread-count')).toHaveLength(1),
  );
}

test('an inbox with an unread item offers Mark all read', async () => {
  await renderInbox(buildPage([UNREAD_ITEM]));

  expect(await screen.findByText('Mark all read')).toBeOnTheScreen();
});

test('an inbox that failed to load hides Mark all read', async () => {
  await renderInbox(respondWithError(429));

  await screen.findByRole('button', {name: 'Try again'});

  expect(screen.queryByText('Mark all read')).toBeNull();
});
