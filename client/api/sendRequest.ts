import { AbortError, rejectOnAbort } from './abort';
import { ApiConnectionError, ApiTimeoutError } from './errors';

export interface RequestControls {
  /** Aborts on a timeout and when the caller's signal aborts. */
  signal: AbortSignal;
  /** Call it on progress, so that only a stalled transfer times out. */
  restartTimeout(): void;
}

/** @throws AbortError, ApiTimeoutError, or ApiConnectionError for any rejection of `send` */
export async function sendRequest<Result>(
  { timeoutMs, signal }: { timeoutMs: number; signal?: AbortSignal },
  send: (controls: RequestControls) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) throw new AbortError();
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);

  function restartTimeout(): void {
    // An aborted transfer can still report progress.
    if (controller.signal.aborted) return;
    clearTimeout(timer);
    timer = setTimeout(abortRequest, timeoutMs);
  }

  try {
    return await rejectOnAbort(
      send({ signal: controller.signal, restartTimeout }),
      controller.signal,
    );
  } catch (error) {
    if (signal?.aborted) throw new AbortError();
    if (controller.signal.aborted)
      throw new ApiTimeoutError(`request exceeded timeoutMs=${timeoutMs}`);
    throw new ApiConnectionError('request received no valid response', { cause: error });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
