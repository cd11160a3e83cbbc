import SystemGeolocation from '@react-native-community/geolocation';
import {PermissionsAndroid} from 'react-native';

import {geolocation} from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

describe('geolocation', () => {
  const ERROR_CODES = {
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
  };

  function failPositionRequests(code, message = 'No position') {
    jest
      .mocked(SystemGeolocation.getCurrentPosition)
      .mockImplementation((_onSuccess, onError) =>
        onError({...ERROR_CODES, code, message}),
      );
  }

  test.each([
    ['granted', 'granted', ERROR_CODES.POSITION_UNAVAILABLE],
    ['denied', 'denied', ERROR_CODES.TIMEOUT],
    ['blocked', 'never_ask_again', ERROR_CODES.PERMISSION_DENIED],
  ])('reports a %s permission', async (expected, androidResult, iosCode) => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(androidResult);
    failPositionRequests(iosCode);

    expect(await geolocation.requestPermission()).toBe(expected);
  });

  test('reports a restricted permission as blocked', async () => {
    jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue('never_ask_again');
    failPositionRequests(
      ERROR_CODES.POSITION_UNAVAILABLE,
      'This application is not authorized to use location services',
    );

    expect(await geolocation.requestPermission()).toBe('blocked');
  });

  test('a position request after a permission request shows no prompt', async () => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    jest
      .mocked(SystemGeolocation.getCurrentPosition)
      .mockImplementation(onSuccess => onSuccess({coords: {}}));
    await geolocation.requestPermission();

    await geolocation.getCurrentPosition();

    expect(SystemGeolocation.setRNConfiguration).toHaveBeenLastCalledWith(
      expect.objectContaining({skipPermissionRequests: true}),
    );
  });

  test('returns only the coordinates of a position', async () => {
    jest
      .mocked(SystemGeolocation.getCurrentPosition)
      .mockImplementation(onSuccess =>
        onSuccess({coords: {latitude: 1, longitude: 2, speed: 3}}),
      );

    expect(await geolocation.getCurrentPosition()).toEqual({
      latitude: 1,
      longitude: 2,
    });
  });

  test('rejects on a timeout', async () => {
    failPositionRequests(ERROR_CODES.TIMEOUT);

    await expect(geolocation.getCurrentPosition()).rejects.toThrow(
      'No position',
    );
  });
});
