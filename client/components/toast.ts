export interface Toast {
  message: string;
  tone: 'success' | 'error';
}

const listeners = new Set<(toast: Toast) => void>();

/** Callable outside React; `ToastHost` displays and announces the message. */
export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  listeners.forEach((listener) => listener({ message, tone }));
}

/** Returns the unsubscriber. */
export function subscribeToToasts(listener: (toast: Toast) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
