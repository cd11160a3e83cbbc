import type {Unsubscribe} from '../services/subscription';

interface Emitter<Payload> {
  emit(payload: Payload): void;
  subscribe(listener: (payload: Payload) => void): Unsubscribe;
}

export function createEmitter<Payload = void>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit: payload => [...listeners].forEach(listener => listener(payload)),
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
