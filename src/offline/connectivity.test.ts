import {onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

import {buildEventCard} from '../../dev/testing/builders';
import {startSession, waitForTasks} from '../../dev/testing/startSession';

const EVENT = buildEventCard();

function setAppState(appState: string): void {
  jest.mocked(AppState.addEventListener).mock.lastCall[1](appState);
}

test('an unanswered request means offline although the network is up', async () => {
  const app = await startSession();
  app.server.mode = 'down';

  await app.setSaved(EVENT);

  expect(onlineManager.isOnline()).toBe(false);
});

test('an error response still means online', async () => {
  const app = await startSession();
  app.server.mode = 500;

  await app.setSaved(EVENT);

  expect(onlineManager.isOnline()).toBe(true);
});

test('an answer to the health check in the foreground means online again', async () => {
  const app = await startSession();
  app.server.mode = 'down';
  await app.setSaved(EVENT);
  app.server.mode = 'up';

  const isOnline = await new Promise(resolve => {
    onlineManager.subscribe(resolve);
    setAppState('active');
  });

  expect(isOnline).toBe(true);
});

test('no health check is sent in the background', async () => {
  const app = await startSession();
  app.server.mode = 'down';
  await app.setSaved(EVENT);

  setAppState('background');
  await waitForTasks();

  expect(app.api.listRequests('GET /health')).toEqual([]);
});
