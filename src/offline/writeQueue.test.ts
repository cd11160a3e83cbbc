import * as fc from 'fast-check';
import times from 'lodash/times';

import {buildEventCard} from '../../dev/testing/builders';
import {respondWithError} from '../../dev/testing/FakeApi';
import {
  startSession,
  waitForTasks,
  type ServerMode,
} from '../../dev/testing/startSession';
import {toastStore} from '../components/feedback/toast';
import {getQueuedWrites} from './writeQueue';

const EVENTS = times(3, index => buildEventCard({id: `event-${index}`}));
const [EVENT, OTHER_EVENT] = EVENTS;

const stepArbitrary = fc.oneof(
  fc.record({event: fc.constantFrom(...EVENTS), isActive: fc.boolean()}),
  fc.record({
    mode: fc.constantFrom<ServerMode>('up', 'down', 'responseLost', 401, 500),
  }),
  fc.constantFrom('restart' as const, 'wait' as const),
);

test('the server ends equal to the last intent after any sequence', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, {maxLength: 25, size: 'max'}),
    async steps => {
      const app = await startSession();
      const intents = new Map<string, boolean>();
      async function signInIfSignedOut() {
        while (app.getManager().getState().status === 'signedOut') {
          await app.signIn();
        }
      }

      for (const step of steps) {
        await signInIfSignedOut();
        if (step === 'restart') {
          await app.restart();
        } else if (step === 'wait') {
          await app.flush();
        } else if ('mode' in step) {
          app.server.mode = step.mode;
        } else {
          // Not awaited, so that later steps overlap the request.
          app.setSaved(step.event, step.isActive);
          intents.set(step.event.id, step.isActive);
        }
      }
      app.server.mode = 'up';
      await waitForTasks();
      await signInIfSignedOut();
      await app.flush();

      const expectedIds = [...intents.keys()].filter(id => intents.get(id));
      expect(app.server.savedIds).toEqual(new Set(expectedIds));
      expect(app.getQueueLength()).toBe(0);
    },
  );
  await fc.assert(property, {numRuns: 60, seed: 1});
});

test('writes from airplane mode are sent once, in order, on reconnection', async () => {
  const app = await startSession();
  app.device.update({isAirplaneMode: true});
  await app.setSaved(OTHER_EVENT);
  await app.setSaved(EVENT);
  await app.restart();

  app.device.update({isAirplaneMode: false});
  while (app.getQueueLength() > 0) {
    await waitForTasks();
  }

  expect(app.api.listRequests('POST /saved').map(({body}) => body)).toEqual([
    {eventId: OTHER_EVENT.id},
    {eventId: EVENT.id},
  ]);
});

test('a later write replaces the queued one for the same target', async () => {
  const app = await startSession();
  app.server.mode = 'down';

  await app.setSaved(EVENT);
  await app.setSaved(EVENT, false);

  expect(getQueuedWrites(app.getAccount().store)).toMatchObject([
    {targetId: EVENT.id, isActive: false},
  ]);
});

test.each([408, 429, 500, 503])('a %i keeps the write', async status => {
  const app = await startSession();
  app.server.mode = status;

  await app.setSaved(EVENT);

  expect(app.getQueueLength()).toBe(1);
});

test('a write that keeps getting a 500 lets later writes through', async () => {
  const app = await startSession();
  app.api.setRoutes({
    'POST /saved': ({body}) =>
      body.eventId === EVENT.id ? respondWithError(500) : null,
  });
  await app.setSaved(EVENT);
  await app.setSaved(OTHER_EVENT);

  await app.flush();

  expect(getQueuedWrites(app.getAccount().store)).toMatchObject([
    {targetId: EVENT.id},
  ]);
});

test('a refusal drops the write', async () => {
  const app = await startSession();
  app.server.mode = 404;

  await app.setSaved(EVENT);

  expect(app.getQueueLength()).toBe(0);
});

test('a refusal shows the server’s message', async () => {
  const app = await startSession();
  app.server.mode = 404;

  await app.setSaved(EVENT);

  expect(toastStore.getState()?.message).toBe(
    'Couldn’t save Hollow Frequencies. It was removed.',
  );
});
