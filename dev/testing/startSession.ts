import type {EventCard} from '../../src/api/generated';
import {getQueuedWrites} from '../../src/offline/writeQueue';
import {
  createSessionManager,
  type SessionManager,
} from '../../src/session/sessionManager';
import {buildUser} from './builders';
import {createTestEnvironment} from './environment';
import {failToConnect, respondWithError} from './FakeApi';

/** `responseLost`: the server applies the write, but its answer never arrives. */
export type ServerMode = 'up' | 'down' | 'responseLost' | number;

export const waitForTasks = () => new Promise(resolve => setImmediate(resolve));

let stopSession = () => {};
afterEach(() => stopSession());

/** Starts the session layer against a server that keeps a set of saved ids. */
export async function startSession() {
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
    stopSession();
    await waitForTasks();
    manager = createSessionManager(environment.services);
    stopSession = manager.start();
    await waitForTasks();
  }

  function getAccount() {
    const state = manager.getState();
    if (state.status !== 'signedIn') {
      throw new Error(
        `The session status is "${state.status}", not "signedIn".`,
      );
    }
    return state.account;
  }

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
