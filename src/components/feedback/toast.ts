import {getErrorMessage} from '../../api/apiError';
import type {Tone} from '../../theme';
import {createStore} from '../../utils';

type ToastOptions = {
  tone?: Tone;
  action?: {label: string; onPress: () => void};
};

type Toast = ToastOptions & {message: string};

export const toastStore = createStore<Toast | null>(null);

/** Replaces the current toast. Callable outside React. */
export function showToast(message: string, options: ToastOptions = {}): void {
  toastStore.setState({message, ...options});
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), {tone: 'danger'});
}

export function hideToast(): void {
  toastStore.setState(null);
}
