import type { Sport, TimeRange } from '@core/activity/types';

import type { RouteStatus } from './storedActivity';

const MIN_OVERLAP_RATIO = 0.8;
const ROUTE_RANKS: Record<RouteStatus, number> = {
  loaded: 3,
  consentRequired: 2,
  unread: 1,
  absent: 0,
};

export interface WorkoutSpan extends TimeRange {
  sport: Sport;
}

export interface DuplicateCandidate extends WorkoutSpan {
  id: string;
  routeStatus: RouteStatus;
  recordedDistanceM: number | null;
}

/** The overlap is measured against the longer workout, so a short one never hides a long one. */
export function isSameWorkout(first: WorkoutSpan, second: WorkoutSpan): boolean {
  const overlapMs = Math.min(first.end, second.end) - Math.max(first.start, second.start);
  const longerMs = Math.max(first.end - first.start, second.end - second.start);
  return first.sport === second.sport && overlapMs >= MIN_OVERLAP_RATIO * longerMs;
}

/** Sorts the preferred record first: with a route, then with a distance, then the longer one. */
function comparePreference(first: DuplicateCandidate, second: DuplicateCandidate): number {
  return (
    ROUTE_RANKS[second.routeStatus] - ROUTE_RANKS[first.routeStatus] ||
    Number(second.recordedDistanceM !== null) - Number(first.recordedDistanceM !== null) ||
    second.end - second.start - (first.end - first.start) ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Returns the record of the non-empty `group` that is listed. */
export function selectPreferred(group: readonly DuplicateCandidate[]): DuplicateCandidate {
  return [...group].sort(comparePreference)[0];
}

/** Returns each set of two or more records of one workout. */
export function findDuplicateGroups(
  candidates: readonly DuplicateCandidate[],
): DuplicateCandidate[][] {
  const groups: DuplicateCandidate[][] = [];
  let openGroups: DuplicateCandidate[][] = [];
  for (const candidate of [...candidates].sort((first, second) => first.start - second.start)) {
    openGroups = openGroups.filter(([earliest]) => earliest.end >= candidate.start);
    const group = openGroups.find(([earliest]) => isSameWorkout(earliest, candidate));
    if (group) {
      group.push(candidate);
    } else {
      const newGroup = [candidate];
      groups.push(newGroup);
      openGroups.push(newGroup);
    }
  }
  return groups.filter((group) => group.length > 1);
}
