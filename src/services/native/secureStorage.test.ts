import * as keychain from 'react-native-keychain';

import {secureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

describe('secureStorage', () => {
  test('returns null for a missing key', async () => {
    jest.mocked(keychain.getGenericPassword).mockResolvedValue(false);

    expect(await secureStorage.getItem('token')).toBeNull();
  });

  test('reads the password of the service that the key names', async () => {
    jest
      .mocked(keychain.getGenericPassword)
      .mockImplementation(async ({service}) => ({
        password: `${service} value`,
      }));

    expect(await secureStorage.getItem('session')).toBe('session value');
  });

  test('removes the service that the key names', async () => {
    await secureStorage.removeItem('session');

    expect(keychain.resetGenericPassword).toHaveBeenCalledWith({
      service: 'session',
    });
  });

  test('rejects when the keychain does not store the value', async () => {
    jest.mocked(keychain.setGenericPassword).mockResolvedValue(false);

    await expect(secureStorage.setItem('token', 'a')).rejects.toThrow('token');
  });
});
