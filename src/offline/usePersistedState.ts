import {
  useCallback,
  useState,
  useSyncExternalStore,
  type SetStateAction,
} from 'react';

import {useAccountStore} from './accountStoreContext';

type PersistedState<Value> = [
  value: Value,
  setValue: (action: SetStateAction<Value>) => void,
  clearValue: () => void,
];

/**
 * Like `useState`, but the value belongs to the signed-in account, is shared
 * by all callers with the same `name`, and survives a restart. It must be
 * JSON-serializable. `defaultValue` is read on the first render only.
 */
export function usePersistedState<Value>(
  name: string,
  defaultValue: Value,
): PersistedState<Value> {
  const store = useAccountStore();
  const [initialValue] = useState(defaultValue);

  const getValue = useCallback(() => {
    const storedValue = store.get<Value>(name);
    return storedValue === undefined ? initialValue : storedValue;
  }, [store, name, initialValue]);

  const setValue = useCallback(
    (action: SetStateAction<Value>) => {
      store.set(name, action instanceof Function ? action(getValue()) : action);
    },
    [store, name, getValue],
  );

  const clearValue = useCallback(() => {
    store.set(name, undefined);
  }, [store, name]);

  return [
    useSyncExternalStore(store.subscribe, getValue),
    setValue,
    clearValue,
  ];
}
