import type {Unsubscribe} from './subscription';

/** The state of the network interface; the server may still be unreachable. */
export interface Connectivity {
  /** Calls `listener` with the current state, then after each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
