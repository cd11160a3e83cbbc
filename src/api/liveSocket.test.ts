import {FakeWebSocket} from '../../dev/testing/FakeWebSocket';
import {openLiveSocket} from './liveSocket';

const SILENCE_TIMEOUT_MS = 60_000;

function openSocket() {
  const onUpdate = jest.fn();
  const liveSocket = openLiveSocket({
    apiBaseUrl: 'https://api.example',
    token: 'token',
    installationId: 'installation',
    onReady: jest.fn(),
    onUpdate,
  });
  return {liveSocket, connection: FakeWebSocket.instances[0], onUpdate};
}

/** Closes the newest connection and returns the delay until the next one. */
function measureReconnectDelayMs(): number {
  const closedAtMs = Date.now();
  FakeWebSocket.instances.at(-1).close(1006);
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  // The jitter's upper bound leaves each delay unchanged.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  FakeWebSocket.instances = [];
  Object.assign(globalThis, {WebSocket: FakeWebSocket});
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a connection that opens after close is closed without the token', () => {
  const {liveSocket, connection} = openSocket();
  liveSocket.close();

  connection.accept();

  expect(connection).toMatchObject({
    readyState: FakeWebSocket.CLOSED,
    sentMessages: [],
  });
});

test('close stops the reconnection', () => {
  const {liveSocket, connection} = openSocket();
  connection.close(1006);

  liveSocket.close();
  jest.runAllTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('the reconnection delay doubles up to 30 s', () => {
  openSocket();

  const delaysMs = Array.from({length: 7}, measureReconnectDelayMs);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a ready message resets the reconnection delay', () => {
  openSocket();
  measureReconnectDelayMs();

  FakeWebSocket.instances[1].receive({type: 'ready'});

  expect(measureReconnectDelayMs()).toBe(1000);
});

test('a connection without messages for 60 s is replaced', () => {
  openSocket().connection.accept();

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS + 1000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('a heartbeat keeps the connection open', () => {
  const {connection} = openSocket();
  connection.accept();
  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);

  connection.receive({type: 'heartbeat'});
  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);

  expect(connection.readyState).toBe(FakeWebSocket.OPEN);
});

test('an update with an unknown topic is ignored', () => {
  const {connection, onUpdate} = openSocket();

  connection.receive({type: 'update', topic: 'tickets', notification: null});

  expect(onUpdate).not.toHaveBeenCalled();
});

test('an update on a replaced connection is ignored', () => {
  const {liveSocket, connection, onUpdate} = openSocket();
  liveSocket.reconnect();

  connection.receive({type: 'update', topic: 'events', notification: null});

  expect(onUpdate).not.toHaveBeenCalled();
});
