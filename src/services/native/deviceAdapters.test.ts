import {appleAuth} from '@invertase/react-native-apple-authentication';
import NetInfo from '@react-native-community/netinfo';
import SystemGeolocation from '@react-native-community/geolocation';
import * as firebaseApp from '@react-native-firebase/app';
import * as crashlytics from '@react-native-firebase/crashlytics';
import {
  Linking,
  PermissionsAndroid,
  Platform,
  Share,
  TurboModuleRegistry,
} from 'react-native';
import * as keychain from 'react-native-keychain';

import {resolveApiBaseUrl} from './apiBaseUrl';
import {appleSignIn} from './appleSignIn';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {createGeolocation} from './geolocation';
import {links} from './links';
import {secureStorage} from './secureStorage';
import {sharing} from './sharing';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Operation: {LOGIN: 1},
    Scope: {EMAIL: 0, FULL_NAME: 1},
    Error: {CANCELED: '1001'},
  },
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

afterEach(() => {
  jest.clearAllMocks();
});

describe('resolveApiBaseUrl', () => {
  test.each([
    ['simulator', 'localhost'],
    ['emulator', '10.0.2.2'],
    ['phone on the same network', '192.168.1.20'],
    ['phone on an IPv6 network', '[fd00::2]'],
  ])("uses Metro's host on a %s", (_device, host) => {
    const bundleUrl = `http://${host}:8081/index.bundle?dev=true`;

    expect(resolveApiBaseUrl('', bundleUrl)).toBe(`http://${host}:8000`);
  });

  test('prefers the configured URL, without its trailing slash', () => {
    expect(
      resolveApiBaseUrl('https://api.example/', 'http://localhost:8081/'),
    ).toBe('https://api.example');
  });

  test('names the setting when an embedded bundle has no URL', () => {
    expect(() => resolveApiBaseUrl('', 'assets://index.bundle')).toThrow(
      'SETLIGHT_API_URL',
    );
  });
});

describe('secureStorage', () => {
  test('returns null for a missing key', async () => {
    jest.mocked(keychain.getGenericPassword).mockResolvedValue(false);

    expect(await secureStorage.getItem('token')).toBeNull();
  });

  test('rejects when the keychain does not store the value', async () => {
    jest.mocked(keychain.setGenericPassword).mockResolvedValue(false);

    await expect(secureStorage.setItem('token', 'a')).rejects.toThrow('token');
  });
});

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

test('shared content holds the URL exactly once', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const url = 'https://setlight.example/e/1';

  await sharing.shareLink({title: 'Dawn', message: 'Dawn, Friday', url});

  expect(share.mock.calls[0][0]).toEqual(
    Platform.select({
      ios: {message: 'Dawn, Friday', url},
      android: {title: 'Dawn', message: `Dawn, Friday\n${url}`},
    }),
  );
});

test.each([
  [{latitude: 52.5, longitude: -13.4}, '52.5,-13.4'],
  [null, 'A%20%26%20B%2C%20Dock%20%231'],
])('directions to coordinates %j query %s', async (coordinates, query) => {
  await links.openDirections({name: 'A & B', address: 'Dock #1', coordinates});

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${query}`,
      android: `geo:0,0?q=${query}`,
    }),
  );
});

describe('geolocation', () => {
  const ERROR_CODES = {
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
  };

  function failPositionRequests(code) {
    jest
      .mocked(SystemGeolocation.getCurrentPosition)
      .mockImplementation((_onSuccess, onError) =>
        onError({...ERROR_CODES, code, message: 'No position'}),
      );
  }

  test.each([
    ['granted', 'granted', ERROR_CODES.POSITION_UNAVAILABLE],
    ['denied', 'denied', ERROR_CODES.TIMEOUT],
    ['blocked', 'never_ask_again', ERROR_CODES.PERMISSION_DENIED],
  ])('reports a %s permission', async (expected, androidResult, iosCode) => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(androidResult);
    failPositionRequests(iosCode);

    expect(await createGeolocation().requestPermission()).toBe(expected);
  });

  test('returns only the coordinates of a position', async () => {
    jest
      .mocked(SystemGeolocation.getCurrentPosition)
      .mockImplementation(onSuccess =>
        onSuccess({coords: {latitude: 1, longitude: 2, speed: 3}}),
      );

    expect(await createGeolocation().getCurrentPosition()).toEqual({
      latitude: 1,
      longitude: 2,
    });
  });

  test('rejects on a timeout', async () => {
    failPositionRequests(ERROR_CODES.TIMEOUT);

    await expect(createGeolocation().getCurrentPosition()).rejects.toThrow(
      'No position',
    );
  });
});

describe('appleSignIn', () => {
  const tokens = {identityToken: 'jwt', authorizationCode: 'code', nonce: 'n'};
  const performRequest = jest.mocked(appleAuth.performRequest);

  test.each([
    [{givenName: 'Pia', familyName: 'Halden'}, 'Pia Halden'],
    [{givenName: null, familyName: null}, null],
  ])('converts the name %j to %s', async (fullName, expected) => {
    performRequest.mockResolvedValue({...tokens, fullName});

    expect(await appleSignIn.requestCredential()).toEqual({
      ...tokens,
      fullName: expected,
    });
  });

  test('returns null on cancellation', async () => {
    performRequest.mockRejectedValue({code: '1001'});

    expect(await appleSignIn.requestCredential()).toBeNull();
  });

  test('rejects a response without an identity token', async () => {
    performRequest.mockResolvedValue({...tokens, identityToken: null});

    await expect(appleSignIn.requestCredential()).rejects.toThrow(
      'identityToken',
    );
  });
});

describe('createCrashReporter', () => {
  const error = new Error('Render failed');

  function setUpFirebase({isLinked, apps}) {
    jest
      .spyOn(TurboModuleRegistry, 'get')
      .mockReturnValueOnce(isLinked ? {} : null);
    jest.mocked(firebaseApp.getApps).mockReturnValue(apps);
  }

  test('sends an error to Crashlytics', () => {
    setUpFirebase({isLinked: true, apps: [{}]});

    createCrashReporter().recordError(error);

    expect(crashlytics.recordError).toHaveBeenCalledWith('instance', error);
  });

  test.each([
    ['not linked', {isLinked: false, apps: [{}]}],
    ['not configured', {isLinked: true, apps: []}],
  ])('drops an error when Firebase is %s', (_state, firebase) => {
    setUpFirebase(firebase);

    createCrashReporter().recordError(error);

    expect(crashlytics.recordError).not.toHaveBeenCalled();
  });
});
