/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const SPORTS = ['run', 'ride', 'hike', 'snow'] as const;
export type Sport = (typeof SPORTS)[number];

export type MediaType = 'photo' | 'video';

export interface TimeRange {
  start: Timestamp;
  end: Timestamp;
}

export interface RoutePoint {
  t: Timestamp;
  lat: number;
  lon: number;
  altM: number | null;
  speedMps: number | null;
}

export interface HrSample {
  t: Timestamp;
  bpm: number;
}

/** A total is null when it was not recorded and cannot be derived. */
export interface ActivityTotals {
  distanceM: number | null;
  ascentM: number | null;
  avgHrBpm: number | null;
  maxHrBpm: number | null;
}

/** The fields of an activity that a story displays and that a share may contain. */
export interface ActivitySummary extends ActivityTotals, TimeRange {
  sport: Sport;
  /** Offset of the workout's time zone at `start`; positive east of Greenwich. */
  utcOffsetMinutes: number;
  /** Sorted, non-overlapping and inside `start`..`end`. */
  pauses: TimeRange[];
  /** The workout's timer: `end` - `start` - `pauses`. */
  durationS: number;
  placeName: string | null;
}

export const RECORDED_CONDITIONS = [
  'clear',
  'partlyCloudy',
  'cloudy',
  'fog',
  'wind',
  'rain',
  'snow',
  'sleet',
  'storm',
] as const;
export type RecordedCondition = (typeof RECORDED_CONDITIONS)[number];

/** Weather that the recording device stored with the workout. */
export interface RecordedWeather {
  tempC: number | null;
  condition: RecordedCondition | null;
}

export interface Activity extends ActivitySummary {
  /** The health store's identifier. */
  id: string;
  /** Null until the route has been read. */
  hasRoute: boolean | null;
  recordedWeather: RecordedWeather | null;
  sourceName: string;
  importedAt: Timestamp;
}
