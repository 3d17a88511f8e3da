/** The server answered with a status outside 2xx. */
export class ApiStatusError extends Error {
  override name = 'ApiStatusError';

  constructor(readonly status: number) {
    super(`request failed with status=${status}`);
  }
}

/** No response arrived, or its body was not the API's, as behind a captive portal. */
export class ApiConnectionError extends Error {
  override name = 'ApiConnectionError';
}

export class ApiTimeoutError extends Error {
  override name = 'ApiTimeoutError';
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiStatusError && error.status === status;
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiStatusError)
    return error.status >= 500 || [408, 429].includes(error.status);
  return error instanceof ApiConnectionError || error instanceof ApiTimeoutError;
}
