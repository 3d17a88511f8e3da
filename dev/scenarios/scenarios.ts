import { healthScenarios } from './healthScenarios';
import { photoScenarios } from './photoScenarios';
import type { Scenario } from './Scenario';
import { sharingScenarios } from './sharingScenarios';
import { WORKOUT_FILE_SCENARIO_NAME, workoutFileScenario } from './workoutFileScenario';
import { createLargeLibrary, createUnmappedLibrary, createYearLibrary } from '../fixtures/library';

export const DEFAULT_SCENARIO_NAME = 'default';

export const scenarios: Record<string, Scenario> = {
  [DEFAULT_SCENARIO_NAME]: {
    group: 'Library',
    title: 'A year of workouts',
    description: 'All four sports, with photos and clips.',
  },
  'no-workouts': {
    group: 'Library',
    title: 'No workouts',
    description: 'Access is granted and the store is empty.',
    createLibrary: () => ({ workouts: [], assets: [] }),
  },
  'runs-only': {
    group: 'Library',
    title: 'Runs only',
    description: 'The other sport filters are empty.',
    createLibrary(now) {
      const { workouts, assets } = createYearLibrary(now);
      return { workouts: workouts.filter(({ sport }) => sport === 'run'), assets };
    },
  },
  'no-street-map': {
    group: 'Library',
    title: 'No street map',
    description: 'Runs on the world base, with the other routes as streets.',
    createLibrary: createUnmappedLibrary,
  },
  'large-library': {
    group: 'Library',
    title: 'Large library',
    description: '2,000 workouts and 40,000 photos; 300 on the latest hike.',
    createLibrary: createLargeLibrary,
  },
  [WORKOUT_FILE_SCENARIO_NAME]: workoutFileScenario,
  ...healthScenarios,
  ...photoScenarios,
  ...sharingScenarios,
};
