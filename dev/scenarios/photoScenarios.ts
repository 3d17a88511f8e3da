import { importSummaries } from '@/features/activities/importSummaries';
import { loadStoryMedia } from '@/features/photos/loadStoryMedia';

import type { Scenario } from './Scenario';
import { createYearLibrary } from '../fixtures/library';
import { LATEST_WORKOUT_ID } from '../fixtures/showcase';

export const photoScenarios: Record<string, Scenario> = {
  'photos-limited': {
    group: 'Photos',
    title: 'Limited access',
    description: 'Two photos are selected; the picker adds the rest.',
    photos: { accessAfterRequest: 'limited' },
  },
  'photos-denied': {
    group: 'Photos',
    title: 'Photos denied',
    description: 'Only the system settings can change it.',
    photos: { accessAfterRequest: 'blocked' },
  },
  'deleted-photo': {
    group: 'Photos',
    title: 'Deleted photo',
    description: 'The latest hike’s first photo was deleted after matching.',
    async seed(services) {
      await importSummaries(services);
      await loadStoryMedia(services, LATEST_WORKOUT_ID);
    },
    prepare: ({ photos }) => photos.deleteAsset(`${LATEST_WORKOUT_ID}-ridge`),
  },
  'icloud-original': {
    group: 'Photos',
    title: 'Originals in iCloud',
    description: 'The latest hike’s photos are not on the phone.',
    createLibrary(now) {
      const { workouts, assets } = createYearLibrary(now);
      return {
        workouts,
        assets: assets.map((asset) => ({
          ...asset,
          isInCloud: asset.id.startsWith(LATEST_WORKOUT_ID),
        })),
      };
    },
  },
};
