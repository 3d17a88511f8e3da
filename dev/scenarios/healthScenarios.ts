import type { DevServices, Scenario } from './Scenario';
import type { FakeHealthOptions } from '../fakes/FakeHealthSource';
import { createYearLibrary } from '../fixtures/library';

const QUOTA_READ_COUNT = 40;
const QUOTA_WINDOW_S = 100;

const HEALTH_CONNECT: FakeHealthOptions = {
  storeName: 'healthConnect',
  accessAfterRequest: 'granted',
};

function replenishQuota({ health }: DevServices): void {
  setInterval(() => {
    health.remainingReadCount = QUOTA_READ_COUNT;
  }, QUOTA_WINDOW_S * 1000);
}

export const healthScenarios: Record<string, Scenario> = {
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
    health: { ...HEALTH_CONNECT, accessAfterRequest: 'denied' },
  },
  'health-connect-missing': {
    group: 'Health',
    title: 'Health Connect not installed',
    description: 'Android 13 or earlier without the app.',
    health: { ...HEALTH_CONNECT, access: 'updateRequired' },
  },
  'health-unsupported': {
    group: 'Health',
    title: 'No health store',
    description: 'The device cannot run one.',
    health: { ...HEALTH_CONNECT, access: 'unsupported' },
  },
  'route-consent': {
    group: 'Health',
    title: 'Route consent granted',
    description: 'Each route is allowed when its story opens.',
    health: { ...HEALTH_CONNECT, isRouteConsentRequired: true },
  },
  'route-consent-refused': {
    group: 'Health',
    title: 'Route consent refused',
    description: 'Each route’s dialog is declined.',
    health: { ...HEALTH_CONNECT, isRouteConsentRequired: true, grantsRouteConsent: false },
  },
  quota: {
    group: 'Health',
    title: 'Read quota',
    description: `Health Connect allows ${QUOTA_READ_COUNT} reads every ${QUOTA_WINDOW_S} seconds.`,
    health: { ...HEALTH_CONNECT, remainingReadCount: QUOTA_READ_COUNT },
    prepare: replenishQuota,
  },
  'slow-import': {
    group: 'Health',
    title: 'Slow first import',
    description: 'Every read takes 1.5 seconds.',
    health: { ...HEALTH_CONNECT, latencyMs: 1500 },
  },
};
