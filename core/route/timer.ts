import type { TimeRange, Timestamp } from '@core/activity/types';

export const MS_PER_SECOND = 1000;

/** A workout's wall-clock range with pauses from `normalizePauses`. */
export interface TimedRange extends TimeRange {
  pauses: readonly TimeRange[];
}

/** Clips `pauses` to `range`, sorts them, merges overlapping ones and drops empty ones. */
export function normalizePauses(pauses: readonly TimeRange[], range: TimeRange): TimeRange[] {
  const clippedPauses = pauses
    .map(({ start, end }) => ({
      start: Math.max(start, range.start),
      end: Math.min(end, range.end),
    }))
    .filter(({ start, end }) => end > start)
    .sort((a, b) => a.start - b.start);

  const mergedPauses: TimeRange[] = [];
  for (const pause of clippedPauses) {
    const previous = mergedPauses.at(-1);
    if (previous && pause.start <= previous.end) previous.end = Math.max(previous.end, pause.end);
    else mergedPauses.push(pause);
  }
  return mergedPauses;
}

/** Returns the workout's timer at the end: `end` - `start` - the normalized `pauses`. */
export function computeTimerDurationS(range: TimeRange, pauses: readonly TimeRange[]): number {
  return toTimerS({ start: range.start, end: range.end, pauses }, range.end);
}

/** Returns the timer's value at `timestamp`, which is clamped to the workout. */
export function toTimerS(activity: TimedRange, timestamp: Timestamp): number {
  const clamped = Math.max(activity.start, Math.min(activity.end, timestamp));
  let elapsedMs = clamped - activity.start;
  for (const pause of activity.pauses) {
    if (pause.start >= clamped) break;
    elapsedMs -= Math.min(pause.end, clamped) - pause.start;
  }
  return elapsedMs / MS_PER_SECOND;
}

/** Returns the earliest instant at which the timer reads `timerS`, clamped to the workout. */
export function toTimestamp(activity: TimedRange, timerS: number): Timestamp {
  let timestamp = activity.start + Math.max(0, timerS) * MS_PER_SECOND;
  for (const pause of activity.pauses) {
    if (pause.start >= timestamp) break;
    timestamp += pause.end - pause.start;
  }
  return Math.min(timestamp, activity.end);
}

/** Returns `toTimerS` of every sample in one pass. `samples` are sorted by `t`. */
export function computeTimerValuesS(
  activity: TimedRange,
  samples: readonly { t: Timestamp }[],
): Float64Array {
  const { start, end, pauses } = activity;
  const timerValuesS = new Float64Array(samples.length);
  let pauseIndex = 0;
  let completedPausesMs = 0;
  for (let index = 0; index < samples.length; index++) {
    let t = Math.max(start, Math.min(end, samples[index].t));
    while (pauseIndex < pauses.length && pauses[pauseIndex].end <= t) {
      completedPausesMs += pauses[pauseIndex].end - pauses[pauseIndex].start;
      pauseIndex++;
    }
    if (pauseIndex < pauses.length) t = Math.min(t, pauses[pauseIndex].start);
    timerValuesS[index] = (t - start - completedPausesMs) / MS_PER_SECOND;
  }
  return timerValuesS;
}
