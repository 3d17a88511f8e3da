import { loadActivityDetails } from '@/features/activities/loadActivityDetails';
import { isValidWorkout } from '@/features/activities/storedActivity';
import { buildStory } from '@core/story/buildStory';
import { createTestServices } from '@test/createTestServices';

import { parseWorkoutFile } from '../../dev/workoutFile';

export interface WorkoutReport {
  distanceM: number | null;
  ascentM: number | null;
  durationS: number;
  movingDurationS: number;
  storyDurationS: number;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Imports the JSON `text` of a recording into an in-memory cache and builds its story. */
export async function inspectWorkoutFile(text: string): Promise<WorkoutReport> {
  const workout = parseWorkoutFile(text);
  if (!isValidWorkout(workout)) {
    const [start, end] = [workout.start, workout.end].map((time) => new Date(time).toISOString());
    throw new Error(`Invalid workout file: start=${start} to end=${end} is not a valid time range`);
  }
  const services = createTestServices({ workouts: [workout] });
  const details = await loadActivityDetails(services, workout.id, { requestConsent: false });
  const story = buildStory({ ...details, media: [], map: null }, 'km');
  const { distanceM, ascentM, durationS, movingDurationS } = story.activity;
  return {
    distanceM: distanceM && roundToTenth(distanceM),
    ascentM: ascentM && roundToTenth(ascentM),
    durationS: roundToTenth(durationS),
    movingDurationS: roundToTenth(movingDurationS),
    storyDurationS: story.durationS,
  };
}
