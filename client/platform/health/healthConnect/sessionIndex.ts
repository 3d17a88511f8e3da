import { getChanges } from 'react-native-health-connect';

import type { Timestamp } from '@core/activity/types';

import type { Workout } from '../HealthSource';
import { readPages } from './readPages';
import { toNativeSession, toWorkout, type NativeSession } from './records';

/** A session arrives with its whole route when the user has allowed all routes. */
const PAGE_SIZE = 25;

/**
 * The sessions read so far. Health Connect cannot list sessions without their routes, so each is
 * read once; later refreshes read only the change log.
 */
export interface SessionIndex {
  changesToken: string;
  /** Every readable session that started at or after this instant is in `workouts`. */
  indexedSince: Timestamp | null;
  workouts: Record<string, Workout>;
}

export interface SessionIndexStore {
  /** Null when there is no usable index. */
  load(): Promise<SessionIndex | null>;
  save(index: SessionIndex): Promise<void>;
  clear(): Promise<void>;
}

function putSession(index: SessionIndex, session: NativeSession): void {
  const workout = toWorkout(session);
  if (workout) index.workouts[workout.id] = workout;
  else delete index.workouts[session.metadata.id];
}

async function createIndex(): Promise<SessionIndex> {
  const { nextChangesToken } = await getChanges({ recordTypes: ['ExerciseSession'] });
  return { changesToken: nextChangesToken, indexedSince: null, workouts: {} };
}

/** Returns false when the token has expired, which happens after 30 days without use. */
async function applyChanges(index: SessionIndex): Promise<boolean> {
  for (;;) {
    const changes = await getChanges({ changesToken: index.changesToken });
    if (changes.changesTokenExpired) return false;
    changes.upsertionChanges.forEach(({ record }) => putSession(index, toNativeSession(record)));
    changes.deletionChanges.forEach(({ recordId }) => delete index.workouts[recordId]);
    index.changesToken = changes.nextChangesToken;
    if (!changes.hasMore) return true;
  }
}

/**
 * Reads backward from `indexedSince`. This resumes an interrupted first read, and finds the
 * sessions that a later grant of the history permission reveals.
 */
function readOlderSessions(index: SessionIndex): Promise<void> {
  const timeRangeFilter =
    index.indexedSince === null
      ? { operator: 'after' as const, startTime: new Date(0).toISOString() }
      : // The end is exclusive, and another session may start in the same millisecond.
        { operator: 'before' as const, endTime: new Date(index.indexedSince + 1).toISOString() };
  const options = { timeRangeFilter, ascendingOrder: false, pageSize: PAGE_SIZE };
  return readPages('ExerciseSession', options, (records) => {
    for (const session of records.map(toNativeSession)) {
      putSession(index, session);
      index.indexedSince = Date.parse(session.startTime);
    }
  });
}

/** Brings the stored index up to date. Progress is saved even when a read fails. */
export async function refreshSessionIndex(store: SessionIndexStore): Promise<SessionIndex> {
  let index = await store.load();
  try {
    if (index === null || !(await applyChanges(index))) index = await createIndex();
    await readOlderSessions(index);
    return index;
  } finally {
    if (index !== null) await store.save(index);
  }
}
