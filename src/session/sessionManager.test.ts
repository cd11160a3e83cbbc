import {onlineManager} from '@tanstack/react-query';
import * as fc from 'fast-check';
import times from 'lodash/times';

import {buildEventCard, buildPage, buildUser} from '../../dev/testing/builders';
import {createTestEnvironment} from '../../dev/testing/environment';
import {failToConnect, respondWithError} from '../../dev/testing/FakeApi';
import type {EventCard} from '../api/generated';
import {upcomingSavedEventsQuery} from '../api/libraryQueries';
import {queryKeys} from '../api/queryKeys';
import {toastStore} from '../components/feedback/toast';
import {createAccountFiles} from '../offline/accountFiles';
import {MAX_QUERIES_PER_GROUP} from '../offline/queryPersistence';
import {getQueuedWrites} from '../offline/writeQueue';
import type {Account} from './account';
import {createSessionManager, type SessionManager} from './sessionManager';

const EVENTS = times(3, index => buildEventCard({id: `event-${index}`}));
const [EVENT, OTHER_EVENT] = EVENTS;

/** `responseLost`: the server applies the write, but its answer never arrives. */
type ServerMode = 'up' | 'down' | 'responseLost' | number;

const waitForTasks = () => new Promise(resolve => setImmediate(resolve));

let stopApp = () => {};
afterEach(() => stopApp());

/** Starts the session layer against a server that keeps a set of saved ids. */
async function startApp() {
  const server = {mode: 'up' as ServerMode, savedIds: new Set<string>()};

  function handleWrite(applyWrite: () => void) {
    if (typeof server.mode === 'number') {
      return respondWithError(server.mode, {message: 'It was removed.'});
    }
    if (server.mode !== 'down') {
      applyWrite();
    }
    return server.mode === 'up' ? null : failToConnect();
  }

  const environment = await createTestEnvironment({
    routes: {
      'POST /saved': ({body}) =>
        handleWrite(() =>
          server.savedIds.add((body as {eventId: string}).eventId),
        ),
      'DELETE /saved/:id': ({params}) =>
        handleWrite(() => server.savedIds.delete(params.id)),
      'DELETE /auth/session': null,
    },
  });
  let manager: SessionManager;

  async function restart() {
    stopApp();
    await waitForTasks();
    manager = createSessionManager(environment.services);
    stopApp = manager.start();
    await waitForTasks();
  }

  const getAccount = () => (manager.getState() as {account: Account}).account;
  await restart();

  return {
    ...environment,
    server,
    restart,
    getAccount,
    getManager: () => manager,
    signIn: (user = buildUser()) => manager.signIn({token: 'new-token', user}),
    flush: () => getAccount().writeQueue.flush(),
    getQueueLength: () => getQueuedWrites(getAccount().store).length,
    setSaved: (event: EventCard, isActive = true) =>
      getAccount().writeQueue.enqueue({
        targetType: 'event',
        targetId: event.id,
        event,
        isActive,
      }),
  };
}

describe('write queue', () => {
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
        const app = await startApp();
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
    const app = await startApp();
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
    const app = await startApp();
    app.server.mode = 'down';

    await app.setSaved(EVENT);
    await app.setSaved(EVENT, false);

    expect(getQueuedWrites(app.getAccount().store)).toMatchObject([
      {targetId: EVENT.id, isActive: false},
    ]);
  });

  test.each([408, 429, 500, 503])('a %i keeps the write', async status => {
    const app = await startApp();
    app.server.mode = status;

    await app.setSaved(EVENT);

    expect(app.getQueueLength()).toBe(1);
  });

  test('a write that keeps getting a 500 lets later writes through', async () => {
    const app = await startApp();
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

  test('a refusal drops the write and shows the server’s message', async () => {
    const app = await startApp();
    app.server.mode = 404;

    await app.setSaved(EVENT);

    expect(app.getQueueLength()).toBe(0);
    expect(toastStore.getState()?.message).toBe(
      'Couldn’t save Hollow Frequencies. It was removed.',
    );
  });
});

describe('connectivity', () => {
  test('an unanswered request means offline although the network is up', async () => {
    const app = await startApp();
    app.server.mode = 'down';

    await app.setSaved(EVENT);

    expect(onlineManager.isOnline()).toBe(false);
  });

  test('an error response still means online', async () => {
    const app = await startApp();
    app.server.mode = 500;

    await app.setSaved(EVENT);

    expect(onlineManager.isOnline()).toBe(true);
  });
});

describe('accounts', () => {
  test('a 401 signs out as expired', async () => {
    const app = await startApp();
    app.server.mode = 401;

    await app.setSaved(EVENT);

    expect(app.getManager().getState()).toEqual({
      status: 'signedOut',
      hasExpired: true,
    });
  });

  test('another account gets neither the cache nor the queue', async () => {
    const app = await startApp();
    app.getAccount().queryClient.setQueryData(queryKeys.feed.list(), 'private');
    app.server.mode = 401;
    await app.setSaved(EVENT);
    app.server.mode = 'up';

    await app.signIn(buildUser({id: 'user-other'}));
    await app.flush();

    const {queryClient} = app.getAccount();
    expect(queryClient.getQueryData(queryKeys.feed.list())).toBeUndefined();
    expect(app.server.savedIds.size).toBe(0);
  });

  test('signing out cancels the scheduled reminders', async () => {
    const {services, device, getManager} = await startApp();
    await services.notifications.schedule(
      {id: 'doors', channel: 'reminders', title: '', body: '', data: {}},
      new Date(EVENT.startsAt),
    );

    await getManager().signOut();

    expect(device.state.notifications).toEqual([]);
  });

  test('erasing an account deletes its unsent files', async () => {
    const app = await startApp();
    const files = createAccountFiles(
      app.services.files,
      app.getAccount().store,
    );
    const file = await files.moveToAppStorage({
      uri: 'file:///clip.mp4',
      name: 'clip.mp4',
    });

    await app.getManager().eraseAccount();

    expect(await files.exists(file)).toBe(false);
  });

  test('erasing an account leaves nothing in storage', async () => {
    const app = await startApp();
    app.getAccount().queryClient.setQueryData(queryKeys.feed.list(), 'private');
    app.server.mode = 401;
    await app.setSaved(EVENT);

    await app.getManager().eraseAccount();

    expect(await app.services.storage.getAllKeys()).toEqual([]);
  });
});

describe('cache', () => {
  test('data survives a failed refetch and a restart', async () => {
    const app = await startApp();
    const {queryClient} = app.getAccount();
    const queryKey = queryKeys.events.detail(EVENT.id);
    queryClient.setQueryData(queryKey, EVENT);
    await queryClient.prefetchQuery({
      queryKey,
      queryFn: failToConnect,
      staleTime: 0,
    });
    queryClient.setQueryData(queryKeys.events.detail('other'), OTHER_EVENT);

    await app.restart();

    expect(app.getAccount().queryClient.getQueryState(queryKey)).toMatchObject({
      status: 'success',
      data: EVENT,
    });
  });

  test('viewed events are bounded, and upcoming saves are not evicted', async () => {
    const app = await startApp();
    const {queryClient} = app.getAccount();
    queryClient.setQueryData(upcomingSavedEventsQuery.queryKey, [EVENT]);
    times(MAX_QUERIES_PER_GROUP * 2, index => {
      queryClient.setQueryData(queryKeys.events.detail(`${index}`), EVENT);
      queryClient.setQueryData(queryKeys.saved.list({index}), []);
    });

    await app.restart();

    const restoredClient = app.getAccount().queryClient;
    expect(
      restoredClient.getQueriesData({queryKey: queryKeys.events.details}),
    ).toHaveLength(MAX_QUERIES_PER_GROUP);
    expect(
      restoredClient.getQueryData(upcomingSavedEventsQuery.queryKey),
    ).toEqual([EVENT]);
  });

  test('a cancellation in Saved reaches the cached detail', async () => {
    const app = await startApp();
    const {queryClient} = app.getAccount();
    const queryKey = queryKeys.events.detail(EVENT.id);
    queryClient.setQueryData(queryKey, {...EVENT, description: 'All night'});
    app.api.setRoutes({
      'GET /saved': buildPage([{...EVENT, status: 'cancelled'}]),
    });

    await queryClient.fetchQuery(upcomingSavedEventsQuery);

    expect(queryClient.getQueryData(queryKey)).toMatchObject({
      status: 'cancelled',
      description: 'All night',
    });
  });

  test('a corrupt entry is reported and the queue still loads', async () => {
    const app = await startApp();
    app.server.mode = 'down';
    await app.setSaved(EVENT);
    await app.services.storage.setItem('account/user-lena/queries/feed', '{');

    await app.restart();

    expect(app.getQueueLength()).toBe(1);
    expect(app.device.state.recordedErrors).toHaveLength(1);
  });
});
