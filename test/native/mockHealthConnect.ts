import type * as HealthConnect from 'react-native-health-connect';

/*
 * Replaces react-native-health-connect. The behavior and the result shapes follow the package's
 * HealthConnectManager.kt, PermissionUtils.kt, ExceptionsUtils.kt and records/*.kt, which differ
 * from its TypeScript declarations.
 */

const actual: typeof HealthConnect = jest.requireActual('react-native-health-connect');
export const { ExerciseSegmentType, ExerciseType, SdkAvailabilityStatus } = actual;

interface StoredRecord {
  startTime: string;
  endTime: string;
  metadata: { id: string; dataOrigin: string; lastModifiedTime: string };
}

export interface StoredSession extends StoredRecord {
  exerciseType: number;
  startZoneOffset: { id: string; totalSeconds: number } | null;
  segments: { startTime: string; endTime: string; segmentType: number; repetitions: number }[];
  route: { time: string; latitude: number; longitude: number; altitude: { inMeters: number } }[];
}

function createState() {
  return {
    sdkStatus: SdkAvailabilityStatus.SDK_AVAILABLE as number,
    isInitialized: false,
    isServiceDown: false,
    isInBackground: false,
    grantedTypes: [] as string[],
    /** The types that the user leaves switched off in the permission dialog. */
    refusedTypes: [] as string[],
    requestedPermissions: [] as { accessType: string; recordType: string }[],
    hasAllRoutesPermission: true,
    grantsRouteConsent: true,
    routeDialogCount: 0,
    remainingReadCount: Infinity,
    /** Records that start earlier are omitted, as without the history permission. */
    readableSince: -Infinity,
    isChangesTokenExpired: false,
    transferredSessionCount: 0,
    changedIds: [] as string[],
    sessions: [] as StoredSession[],
    heartRates: [] as (StoredRecord & { samples: { time: string; beatsPerMinute: number }[] })[],
    totals: [] as (StoredRecord & { values: Record<string, number | null> })[],
  };
}

export const healthConnect = createState();

export function resetHealthConnect(): void {
  Object.assign(healthConnect, createState());
}

/** Inserts or replaces a session, or deletes it when `session` is null, and logs the change. */
export function writeSession(id: string, session: StoredSession | null): void {
  healthConnect.sessions = healthConnect.sessions.filter(({ metadata }) => metadata.id !== id);
  if (session) healthConnect.sessions.push(session);
  healthConnect.changedIds.push(id);
}

function createError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

function requireClient(): void {
  if (!healthConnect.isInitialized)
    throw createError('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
  if (healthConnect.isServiceDown)
    throw createError('UNDERLYING_ERROR', 'Binding to service failed');
}

function chargeRead(recordType: string): void {
  requireClient();
  if (!healthConnect.grantedTypes.includes(recordType))
    throw createError('PERMISSION_ERROR', `Caller lacks ${recordType}`);
  if (healthConnect.isInBackground)
    throw createError('PERMISSION_ERROR', 'Caller must be in foreground');
  if (healthConnect.remainingReadCount <= 0)
    throw createError('SERVICE_UNAVAILABLE', 'API call quota exceeded');
  healthConnect.remainingReadCount -= 1;
}

/** Android 14 filters interval records by their start, with an exclusive end. */
function filterRecords<Item extends StoredRecord>(
  records: Item[],
  options: HealthConnect.ReadRecordsOptions,
): Item[] {
  const { timeRangeFilter: range, dataOriginFilter = [] } = options;
  const start = Math.max(
    healthConnect.readableSince,
    'startTime' in range ? Date.parse(range.startTime) : -Infinity,
  );
  const end = 'endTime' in range ? Date.parse(range.endTime) : Infinity;
  return records
    .filter(({ startTime }) => Date.parse(startTime) >= start && Date.parse(startTime) < end)
    .filter(
      ({ metadata }) =>
        dataOriginFilter.length === 0 || dataOriginFilter.includes(metadata.dataOrigin),
    );
}

function serializeSession({ route, ...session }: StoredSession) {
  healthConnect.transferredSessionCount += 1;
  const routeType = healthConnect.hasAllRoutesPermission ? 'DATA' : 'CONSENT_REQUIRED';
  const type = route.length === 0 ? 'NO_DATA' : routeType;
  return {
    ...session,
    title: null,
    notes: null,
    laps: [],
    exerciseRoute: { type, route: type === 'DATA' ? route : [] },
  };
}

export const getSdkStatus = async () => healthConnect.sdkStatus;

export const openHealthConnectSettings = jest.fn();

export async function initialize() {
  if (healthConnect.sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE)
    throw createError('SERVICE_UNAVAILABLE', 'Service not available');
  healthConnect.isInitialized = true;
  return true;
}

/** The history permission is never reported. */
export async function getGrantedPermissions() {
  requireClient();
  return healthConnect.grantedTypes
    .filter((recordType) => recordType !== 'ReadHealthDataHistory')
    .map((recordType) => ({ accessType: 'read', recordType }));
}

export async function requestPermission(permissions: { accessType: string; recordType: string }[]) {
  requireClient();
  const recordTypes = permissions.map(({ recordType }) => recordType);
  if (recordTypes.includes('ExerciseRoute')) throw new Error('InvalidRecordType crashes the app');
  healthConnect.requestedPermissions = permissions;
  healthConnect.grantedTypes = recordTypes.filter(
    (type) => !healthConnect.refusedTypes.includes(type),
  );
  return getGrantedPermissions();
}

export async function readRecords(recordType: string, options: HealthConnect.ReadRecordsOptions) {
  chargeRead(recordType);
  const { ascendingOrder = true, pageSize = 1000, pageToken = '0' } = options;
  const stored: StoredRecord[] =
    recordType === 'HeartRate' ? healthConnect.heartRates : healthConnect.sessions;
  const matches = filterRecords(stored, options).sort(
    (a, b) => (ascendingOrder ? 1 : -1) * (Date.parse(a.startTime) - Date.parse(b.startTime)),
  );
  const nextOffset = Number(pageToken) + pageSize;
  const page = matches.slice(Number(pageToken), nextOffset);
  return {
    records: recordType === 'HeartRate' ? page : (page as StoredSession[]).map(serializeSession),
    pageToken: nextOffset < matches.length ? String(nextOffset) : null,
  };
}

/** An aggregate without data is 0. */
export async function aggregateRecord(
  request: HealthConnect.ReadRecordsOptions & { recordType: string },
) {
  chargeRead(request.recordType);
  const sumValues = (name: string) =>
    filterRecords(healthConnect.totals, request).reduce(
      (sum, { values }) => sum + (values[name] ?? 0),
      0,
    );
  return {
    Distance: { DISTANCE: { inMeters: sumValues('distanceM') } },
    ElevationGained: { ELEVATION_GAINED_TOTAL: { inMeters: sumValues('ascentM') } },
    HeartRate: { BPM_AVG: sumValues('avgHrBpm'), BPM_MAX: sumValues('maxHrBpm') },
  }[request.recordType];
}

const CHANGES_PAGE_SIZE = 2;

export async function getChanges({ changesToken }: { changesToken?: string }) {
  chargeRead('ExerciseSession');
  const { changedIds, sessions, isChangesTokenExpired } = healthConnect;
  const offset = Number(changesToken ?? changedIds.length);
  const changesTokenExpired = changesToken !== undefined && isChangesTokenExpired;
  const ids = changesTokenExpired ? [] : changedIds.slice(offset, offset + CHANGES_PAGE_SIZE);
  const upserted = sessions.filter(({ metadata }) => ids.includes(metadata.id));
  return {
    upsertionChanges: upserted.map((session) => ({
      record: { ...serializeSession(session), recordType: 'ExerciseSession' },
    })),
    deletionChanges: ids
      .filter((id) => !upserted.some(({ metadata }) => metadata.id === id))
      .map((recordId) => ({ recordId })),
    nextChangesToken: String(offset + ids.length),
    hasMore: !changesTokenExpired && offset + ids.length < changedIds.length,
    changesTokenExpired,
  };
}

let isRouteDialogOpen = false;

export async function requestExerciseRoute(recordId: string) {
  requireClient();
  if (isRouteDialogOpen) throw new Error('Two route dialogs share one result channel');
  isRouteDialogOpen = true;
  healthConnect.routeDialogCount += 1;
  await new Promise((resolve) => setTimeout(resolve));
  isRouteDialogOpen = false;
  if (!healthConnect.grantsRouteConsent)
    throw createError('UNKNOWN_ERROR', 'Request to access exercise route denied');
  return healthConnect.sessions.find(({ metadata }) => metadata.id === recordId)?.route;
}
