import { WorkoutEventType, type WorkoutEventTyped } from '@kingstinct/react-native-healthkit';

import type { TimeRange, Timestamp } from '@core/activity/types';
import { computeTimerDurationS, normalizePauses } from '@core/route/timer';

/** A pause that is never resumed lasts until `workoutEnd`. */
function pairEvents(
  sortedEvents: readonly WorkoutEventTyped[],
  pauseType: WorkoutEventType,
  resumeTypes: readonly WorkoutEventType[],
  workoutEnd: Timestamp,
): TimeRange[] {
  const pauses: TimeRange[] = [];
  let start: Timestamp | null = null;
  for (const { type, startDate } of sortedEvents) {
    if (type === pauseType) {
      start ??= startDate.getTime();
    } else if (start !== null && resumeTypes.includes(type)) {
      pauses.push({ start, end: startDate.getTime() });
      start = null;
    }
  }
  return start === null ? pauses : [...pauses, { start, end: workoutEnd }];
}

/**
 * Returns the intervals in which the workout's timer stood still. Motion events stop the timer only
 * if the recorder auto-pauses, so they count only when that agrees better with `timerDurationS`.
 */
export function extractPauses(
  events: readonly WorkoutEventTyped[],
  range: TimeRange,
  timerDurationS: number,
): TimeRange[] {
  const { pause, resume, motionPaused, motionResumed } = WorkoutEventType;
  const sortedEvents = [...events].sort((a, b) => a.startDate.getTime() - b.startDate.getTime());
  const manualPauses = normalizePauses(pairEvents(sortedEvents, pause, [resume], range.end), range);
  const motionPauses = pairEvents(sortedEvents, motionPaused, [motionResumed, resume], range.end);
  const allPauses = normalizePauses([...manualPauses, ...motionPauses], range);

  const computeErrorS = (pauses: TimeRange[]): number =>
    Math.abs(computeTimerDurationS(range, pauses) - timerDurationS);
  return computeErrorS(allPauses) < computeErrorS(manualPauses) ? allPauses : manualPauses;
}
