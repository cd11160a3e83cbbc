import type {CrashReporter} from '../services/crashReporter';
import type {KeyValueStorage} from '../services/storage';
import type {Unsubscribe} from '../services/subscription';
import {createEmitter} from '../utils/emitter';

/** One account's JSON values, read from memory and written through to storage. */
export interface AccountStore {
  get<Value>(name: string): Value | undefined;
  /** Resolves once `value` is in storage; `undefined` removes the entry. */
  set(name: string, value: unknown): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
  /** Removes every entry from storage and ignores all later writes. */
  erase(): Promise<void>;
}

export async function loadAccountStore(
  userId: string,
  storage: KeyValueStorage,
  crashReporter: CrashReporter,
): Promise<AccountStore> {
  const keyPrefix = `account/${userId}/`;
  const values = new Map<string, unknown>();
  const changes = createEmitter();
  let lastWrite = Promise.resolve();
  let isErased = false;

  async function listKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(keyPrefix));
  }

  async function loadEntry(key: string): Promise<void> {
    const json = await storage.getItem(key);
    if (json !== null) {
      values.set(key.slice(keyPrefix.length), JSON.parse(json));
    }
  }

  /** Serializes writes, so that the last value set is the one stored. */
  function appendWrite(write: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite
      .then(write)
      .catch(error => crashReporter.recordError(error));
    return lastWrite;
  }

  // An unreadable entry is reported and skipped; the others still load.
  await Promise.all(
    (await listKeys()).map(key =>
      loadEntry(key).catch(error => crashReporter.recordError(error)),
    ),
  );

  return {
    get: <Value>(name: string) => values.get(name) as Value | undefined,
    set: async (name, value) => {
      if (isErased) {
        return;
      }
      values.set(name, value);
      changes.emit();
      await appendWrite(() =>
        value === undefined
          ? storage.removeItem(keyPrefix + name)
          : storage.setItem(keyPrefix + name, JSON.stringify(value)),
      );
    },
    subscribe: changes.subscribe,
    erase: () => {
      isErased = true;
      return appendWrite(async () => {
        const keys = await listKeys();
        await Promise.all(keys.map(key => storage.removeItem(key)));
      });
    },
  };
}
