import type { Services } from '@/platform/Services';
import type { Timestamp } from '@core/activity/types';

import type { FakeHealthOptions, FakeHealthSource } from '../fakes/FakeHealthSource';
import type { FakePhotoLibrary, FakePhotoOptions } from '../fakes/FakePhotoLibrary';
import type { FakeShareSheet } from '../fakes/FakeShareSheet';
import type { FakeSystemSettings } from '../fakes/FakeSystemSettings';
import type { Library } from '../fixtures/library';

export interface DevServices extends Services {
  health: FakeHealthSource;
  photos: FakePhotoLibrary;
  shareSheet: FakeShareSheet;
  systemSettings: FakeSystemSettings;
}

export const SCENARIO_GROUPS = ['Library', 'Health', 'Photos', 'Sharing'] as const;

export type NetworkCondition = 'normal' | 'offline' | 'slow' | 'failing';

/** The differences from a phone that grants everything and holds one year of workouts. */
export interface Scenario {
  /** The picker lists only scenarios that have a group. */
  group?: (typeof SCENARIO_GROUPS)[number];
  title: string;
  description: string;
  createLibrary?: (now: Timestamp) => Library;
  health?: FakeHealthOptions;
  photos?: FakePhotoOptions;
  network?: NetworkCondition;
  /** Stores app data on the scenario's first launch, with access already granted. */
  seed?: (services: DevServices) => Promise<void>;
  /** Runs on every launch, after `seed` and before the app renders. */
  prepare?: (services: DevServices) => Promise<void> | void;
}
