/** React Native's `AbortSignal` has neither `reason` nor `throwIfAborted`. */
export class AbortError extends Error {
  override name = 'AbortError';

  constructor() {
    super('signal was aborted');
  }
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AbortError();
}

/** Rejects as soon as `signal` aborts. The work behind `promise` is not cancelled. */
export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new AbortError());
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
