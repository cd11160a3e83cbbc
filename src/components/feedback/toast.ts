import {createStore} from '../../utils/createStore';
import type {Tone} from '../../theme';

type ToastOptions = {
  tone?: Tone;
  action?: {label: string; onPress: () => void};
};

export type Toast = ToastOptions & {message: string};

export const toastStore = createStore<Toast | null>(null);

/** Replaces the current toast. Callable outside React. */
export function showToast(message: string, options: ToastOptions = {}): void {
  toastStore.setState({message, ...options});
}

export function hideToast(): void {
  toastStore.setState(null);
}
