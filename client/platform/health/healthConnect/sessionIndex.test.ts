import { File } from 'expo-file-system';

import { DAY_MS, START } from '@test/builders';
import { buildFakeWorkout } from '@test/fakeBuilders';
import { addHealthConnectWorkout } from '@test/native/healthRecords';
import {
  createHealthConnectSource,
  healthDirectory,
  resetHealthConnectDevice,
} from '@test/native/healthSources';
import { healthConnect, writeSession } from '@test/native/mockHealthConnect';

import { HealthQuotaError, type HealthSource, type Workout } from '../HealthSource';

jest.mock('react-native-health-connect', () =>
  jest.requireActual('@test/native/mockHealthConnect'),
);

let source: HealthSource;

beforeEach(() => {
  resetHealthConnectDevice();
  source = createHealthConnectSource();
});

afterEach(() => jest.restoreAllMocks());

async function listWorkouts(): Promise<Workout[]> {
  return (await source.listWorkouts()).workouts;
}

/** Stores one workout a day, going back from `START`, and grants access. */
async function storeHistory(count: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    addHealthConnectWorkout(buildFakeWorkout({ id: `w${index}`, start: START - index * DAY_MS }));
  }
  await source.requestAccess();
}

it('does not transfer the history again after a relaunch', async () => {
  await storeHistory(100);
  await listWorkouts();
  healthConnect.transferredSessionCount = 0;
  source = createHealthConnectSource();

  expect(await listWorkouts()).toHaveLength(100);
  expect(healthConnect.transferredSessionCount).toBe(1);
});

it('applies a change log of several pages', async () => {
  await storeHistory(6);
  await listWorkouts();
  ['w0', 'w1', 'w2', 'w3', 'w4'].forEach((id) => writeSession(id, null));

  expect(await listWorkouts()).toMatchObject([{ id: 'w5' }]);
});

it('reads the history again when the changes token has expired', async () => {
  await storeHistory(2);
  await listWorkouts();
  writeSession('w0', null);
  healthConnect.isChangesTokenExpired = true;

  expect(await listWorkouts()).toMatchObject([{ id: 'w1' }]);
});

it('rebuilds a truncated session index', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await storeHistory(1);
  await listWorkouts();
  new File(healthDirectory.list()[0].uri).write('{"changesToken":');

  expect(await listWorkouts()).toHaveLength(1);
});

it('proves no deletion before the readable window', async () => {
  healthConnect.readableSince = START - 30 * DAY_MS;
  await storeHistory(60);

  expect((await source.listWorkouts()).completeSince).toBe(START - 30 * DAY_MS);
});

it('finds older workouts once the history permission is granted', async () => {
  healthConnect.readableSince = START - 30 * DAY_MS;
  await storeHistory(60);
  await listWorkouts();
  healthConnect.readableSince = -Infinity;

  expect(await listWorkouts()).toHaveLength(60);
});

it('resumes an interrupted listing instead of restarting it', async () => {
  await storeHistory(100);
  healthConnect.remainingReadCount = 3;
  await expect(listWorkouts()).rejects.toThrow(HealthQuotaError);
  healthConnect.remainingReadCount = Infinity;

  expect(await listWorkouts()).toHaveLength(100);
  expect(healthConnect.transferredSessionCount).toBe(101);
});
