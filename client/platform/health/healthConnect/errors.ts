import { getGrantedPermissions, type RecordType } from 'react-native-health-connect';

import { HealthQuotaError } from '../HealthSource';

/**
 * A quota error has no code of its own. Android 14 and later say "API call quota exceeded", and the
 * Health Connect app says "Rate limited request quota has been exceeded".
 */
const QUOTA_MESSAGE = /quota/i;
const ROUTE_REFUSAL_MESSAGE = /exercise route denied/;

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'PERMISSION_ERROR';
}

export function isRouteRefusal(error: unknown): boolean {
  return error instanceof Error && ROUTE_REFUSAL_MESSAGE.test(error.message);
}

/** Rejects with `HealthQuotaError` in place of the native quota error. */
export async function translateQuotaError<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof Error && QUOTA_MESSAGE.test(error.message)) {
      throw new HealthQuotaError(error.message, { cause: error });
    }
    throw error;
  }
}

/**
 * Returns null when the user has not granted `recordType`. A granted type is refused too while the
 * app is in the background; that read succeeds later, so it must not look like missing data.
 */
export async function readIfPermitted<Result>(
  recordType: RecordType,
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await translateQuotaError(request);
  } catch (error) {
    if (!isPermissionError(error)) throw error;
    const permissions = await translateQuotaError(getGrantedPermissions());
    if (!permissions.some((permission) => permission.recordType === recordType)) return null;
    throw new HealthQuotaError(`recordType=${recordType} cannot be read in the background`, {
      cause: error,
    });
  }
}
