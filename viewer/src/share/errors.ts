import { ManifestVersionError } from '@core/manifest/errors';

export type FailureReason =
  'gone' | 'incompleteLink' | 'network' | 'insecureContext' | 'newerVersion' | 'unreadable';

export class ShareError extends Error {
  override name = 'ShareError';

  constructor(
    readonly reason: FailureReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof ShareError) return error.reason;
  return error instanceof ManifestVersionError ? 'newerVersion' : 'unreadable';
}
