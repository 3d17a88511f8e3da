import type { FakeWorkout } from '../dev/fakes/FakeHealthSource';
import type { FakeAsset } from '../dev/fakes/FakePhotoLibrary';

const DEFAULT_START = Date.parse('2025-06-14T10:00:00Z');
const MS_PER_HOUR = 3_600_000;

/** A one-hour 10 km run with no route, from 2025-06-14T10:00Z unless `start` is given. */
export function buildFakeWorkout(overrides: Partial<FakeWorkout> = {}): FakeWorkout {
  const start = overrides.start ?? DEFAULT_START;
  return {
    id: 'workout-1',
    revision: '1',
    sport: 'run',
    start,
    end: start + MS_PER_HOUR,
    utcOffsetMinutes: 0,
    pauses: [],
    totals: { distanceM: 10_000, ascentM: null, avgHrBpm: null, maxHrBpm: null },
    placeName: null,
    recordedWeather: null,
    sourceName: 'Watch',
    route: [],
    heartRate: [],
    ...overrides,
  };
}

/** A photo with no location, taken in the middle of the default workout. */
export function buildFakeAsset(overrides: Partial<FakeAsset> = {}): FakeAsset {
  const id = overrides.id ?? 'asset-1';
  const isClip = overrides.mediaType === 'video';
  return {
    id,
    mediaType: 'photo',
    takenAt: DEFAULT_START + MS_PER_HOUR / 2,
    width: 4032,
    height: 3024,
    durationS: isClip ? 6 : null,
    isFavorite: false,
    location: null,
    isScreenshot: false,
    imageUri: `library://${id}.jpg`,
    clip: isClip ? { uri: `library://${id}.mp4`, sizeBytes: 1_000_000 } : null,
    isInCloud: false,
    isInLimitedSelection: true,
    ...overrides,
  };
}
