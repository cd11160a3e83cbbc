import type {Me} from '../../src/api/generated';
import type {Services} from '../../src/services/types';
import {writeStoredSession} from '../../src/session/storedSession';
import {FakeDevice, type DeviceState} from '../fakes/FakeDevice';
import {BERLIN, buildPage, buildUser, GENRES, TEST_TIME} from './builders';
import {FakeApi, type Routes} from './FakeApi';
import {createFakeServices} from './fakeServices';
import {FakeWebSocket} from './FakeWebSocket';

export interface EnvironmentOptions {
  /** The signed-in user, an onboarded fan by default. Null is signed out. */
  user?: Me | null;
  /** Added to the default routes, which describe an account without activity. */
  routes?: Routes;
  /** The clock is frozen at `TEST_TIME` unless this sets `frozenTime`. */
  device?: Partial<DeviceState>;
  /** Replaces single fakes. Pass an earlier render's `services` to restart the app. */
  services?: Partial<Services>;
  /** The deep link that launches the app. */
  initialUrl?: string;
}

export interface TestEnvironment {
  api: FakeApi;
  device: FakeDevice;
  services: Services;
}

function createDefaultRoutes(user: Me | null): Routes {
  return {
    'GET /health': {isRedisAvailable: true},
    'GET /me': user,
    'GET /me/library': {
      followedDjIds: [],
      followedBrandIds: [],
      savedEventIds: [],
    },
    'GET /genres': buildPage(GENRES),
    'GET /cities': buildPage([
      {...BERLIN, upcomingEventCount: 0, imageUrl: null},
    ]),
    'GET /feed': buildPage([]),
    'GET /saved': buildPage([]),
  };
}

/** Creates the fake phone and server of one test, and points the network globals at them. */
export async function createTestEnvironment({
  user = buildUser(),
  ...options
}: EnvironmentOptions = {}): Promise<TestEnvironment> {
  const device = new FakeDevice({frozenTime: TEST_TIME, ...options.device});
  const services = {
    ...createFakeServices(device, options.initialUrl),
    ...options.services,
  };
  const api = new FakeApi(device);
  api.setRoutes({...createDefaultRoutes(user), ...options.routes});

  FakeWebSocket.instances = [];
  Object.assign(globalThis, {
    fetch: (request: Request) => api.fetch(request),
    WebSocket: FakeWebSocket,
  });

  if (user) {
    await writeStoredSession(services.secureStorage, {
      token: 'test-token',
      userId: user.id,
    });
  }
  return {api, device, services};
}
