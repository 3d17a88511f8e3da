import { createLargeLibrary, createYearLibrary } from '../fixtures/library';
import { LATEST_WORKOUT_ID } from '../fixtures/showcase';
import type { DevServices, Scenario } from './Scenario';

const QUOTA_READ_COUNT = 40;
const QUOTA_WINDOW_MS = 20_000;

export const DEFAULT_SCENARIO_NAME = 'default';

function replenishQuota({ health }: DevServices): void {
  setInterval(() => {
    health.remainingReadCount = QUOTA_READ_COUNT;
  }, QUOTA_WINDOW_MS);
}

export const scenarios: Record<string, Scenario> = {
  [DEFAULT_SCENARIO_NAME]: {
    group: 'Library',
    title: 'A year of workouts',
    description: 'All four sports, with photos and clips.',
  },
  'no-workouts': {
    group: 'Library',
    title: 'No workouts',
    description: 'Access is granted and the health store is empty.',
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
  'large-library': {
    group: 'Library',
    title: 'Large library',
    description: '2,000 workouts and 40,000 photos; 300 on the latest hike.',
    createLibrary: createLargeLibrary,
  },
  'health-denied': {
    group: 'Health',
    title: 'Health denied on iOS',
    description: 'HealthKit reports a denial as an empty store.',
    createLibrary: (now) => ({ ...createYearLibrary(now), workouts: [] }),
  },
  'health-connect-denied': {
    group: 'Health',
    title: 'Health denied on Android',
    description: 'The permission dialog is declined.',
    health: { storeName: 'healthConnect', accessAfterRequest: 'denied' },
  },
  'health-connect-missing': {
    group: 'Health',
    title: 'Health Connect not installed',
    description: 'Android 13 or earlier without the Health Connect app.',
    health: { storeName: 'healthConnect', access: 'updateRequired' },
  },
  'health-unsupported': {
    group: 'Health',
    title: 'No health store',
    description: 'The device cannot run one.',
    health: { storeName: 'healthConnect', access: 'unsupported' },
  },
  'route-consent': {
    group: 'Health',
    title: 'Route consent granted',
    description: 'Each route needs consent, which is given when its story opens.',
    health: {
      storeName: 'healthConnect',
      accessAfterRequest: 'granted',
      isRouteConsentRequired: true,
    },
  },
  'route-consent-refused': {
    group: 'Health',
    title: 'Route consent refused',
    description: 'Each route needs consent, and the dialog is declined.',
    health: {
      storeName: 'healthConnect',
      accessAfterRequest: 'granted',
      isRouteConsentRequired: true,
      grantsRouteConsent: false,
    },
  },
  quota: {
    group: 'Health',
    title: 'Read quota',
    description: `Health Connect allows ${QUOTA_READ_COUNT} reads every ${QUOTA_WINDOW_MS / 1000} seconds.`,
    health: {
      storeName: 'healthConnect',
      accessAfterRequest: 'granted',
      remainingReadCount: QUOTA_READ_COUNT,
    },
    prepare: replenishQuota,
  },
  'slow-import': {
    group: 'Health',
    title: 'Slow first import',
    description: 'Every read takes one and a half seconds.',
    health: { storeName: 'healthConnect', accessAfterRequest: 'granted', latencyMs: 1500 },
  },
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
  'icloud-original': {
    group: 'Photos',
    title: 'Originals in iCloud',
    description: 'The photos and the clip of the latest hike are not on the phone.',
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
  offline: {
    group: 'Sharing',
    title: 'Offline',
    description: 'The phone has no connection.',
    network: 'offline',
  },
  'slow-server': {
    group: 'Sharing',
    title: 'Slow server',
    description: 'Every request waits three seconds.',
    network: 'slow',
  },
  'failing-server': {
    group: 'Sharing',
    title: 'Failing server',
    description: 'Uploads and weather lookups answer 503.',
    network: 'failing',
  },
};
