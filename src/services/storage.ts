/** Unencrypted string storage that survives a restart. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Encrypted string storage for credentials. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;
