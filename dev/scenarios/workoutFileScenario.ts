import { strFromU8 } from 'fflate';

import type { Services } from '@/platform/Services';

import { readAllBytes } from '../fakes/FakeFileStore';
import type { FakeWorkout } from '../fakes/FakeHealthSource';
import { parseWorkoutFile } from '../workoutFile';
import type { Scenario } from './Scenario';

export const WORKOUT_FILE_SCENARIO_NAME = 'workout-file';

const FILE_NAME = 'workout-file.json';

async function readWorkout({ files }: Services, uri: string): Promise<FakeWorkout> {
  return parseWorkoutFile(strFromU8(await readAllBytes(files, uri)));
}

/** Stores a picked file for the scenario. Returns false on cancel and throws for an invalid file. */
export async function pickWorkoutFile(services: Services): Promise<boolean> {
  const document = await services.documentPicker.pickDocument();
  if (document === null) return false;
  await readWorkout(services, document.uri);
  await services.files.persistFile(document.uri, FILE_NAME);
  return true;
}

export const workoutFileScenario: Scenario = {
  title: 'Load a workout file',
  description: 'A JSON recording becomes the only workout.',
  createLibrary: () => ({ workouts: [], assets: [] }),
  async prepare(services) {
    services.health.workouts = [
      await readWorkout(services, services.files.getPersistentUri(FILE_NAME)),
    ];
  },
};
