import { describeError } from '../api/describeError';
import type { Tone } from '../tokens/colors';

export type Toast = { tone: Tone; message: string };

const listeners = new Set<(toast: Toast) => void>();

export function subscribeToToasts(listener: (toast: Toast) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Shows a message at the top of the screen, replacing the current one. */
export function showToast(message: string, tone: Tone = 'success'): void {
  listeners.forEach((listener) => listener({ tone, message }));
}

export function showErrorToast(error: Error): void {
  showToast(describeError(error), 'danger');
}
