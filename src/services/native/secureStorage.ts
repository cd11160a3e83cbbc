import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {SecureStorage} from '../storage';

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: key});
    return credentials === false ? null : credentials.password;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`The keychain did not store the key "${key}".`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({service: key});
  },
};
