import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test.each([
  [true, true],
  [false, false],
  [null, true],
])('connectivity reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.calls[0][0]({isConnected});

  expect(listener).toHaveBeenCalledWith(expected);
});

test.each([
  ['active', 1],
  ['background', 0],
])('the app state %s refreshes the state %i times', (appState, count) => {
  createConnectivity();

  jest.mocked(AppState.addEventListener).mock.calls[0][1](appState);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(count);
});

test('the reachability check of NetInfo is off', () => {
  createConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
