import type { ApiConnection, Services } from '@/platform/Services';

import { FakeCacheDatabase } from '../dev/fakes/FakeCacheDatabase';
import { FakeConnectivity } from '../dev/fakes/FakeConnectivity';
import { FakeDocumentPicker } from '../dev/fakes/FakeDocumentPicker';
import { FakeFileStore } from '../dev/fakes/FakeFileStore';
import { FakeHealthSource, type FakeWorkout } from '../dev/fakes/FakeHealthSource';
import { FakeKeyValueStore } from '../dev/fakes/FakeKeyValueStore';
import { FakePhotoLibrary, type FakeAsset } from '../dev/fakes/FakePhotoLibrary';
import { FakeSecretStore } from '../dev/fakes/FakeSecretStore';
import { FakeShareSheet } from '../dev/fakes/FakeShareSheet';
import { FakeSystemSettings } from '../dev/fakes/FakeSystemSettings';
import { FakeUploader } from '../dev/fakes/FakeUploader';

export interface TestServices extends Services {
  cacheDatabase: FakeCacheDatabase;
  connectivity: FakeConnectivity;
  documentPicker: FakeDocumentPicker;
  files: FakeFileStore;
  health: FakeHealthSource;
  keyValueStore: FakeKeyValueStore;
  photos: FakePhotoLibrary;
  secrets: FakeSecretStore;
  shareSheet: FakeShareSheet;
  systemSettings: FakeSystemSettings;
}

export interface TestServicesOptions extends Partial<TestServices> {
  workouts?: FakeWorkout[];
  assets?: FakeAsset[];
}

const unreachableApi: ApiConnection = {
  baseUrl: 'https://api.safelight.test',
  fetch: () => Promise.reject(new TypeError('Network request failed')),
};

/**
 * Returns in-memory services with every permission granted and an unreachable API.
 * `createTestServices(services)` simulates a relaunch: the same stores, new singletons.
 */
export function createTestServices(options: TestServicesOptions = {}): TestServices {
  const {
    workouts = [],
    assets = [],
    api = unreachableApi,
    files = new FakeFileStore(),
    ...overrides
  } = options;
  return {
    api,
    cacheDatabase: new FakeCacheDatabase(),
    connectivity: new FakeConnectivity(),
    documentPicker: new FakeDocumentPicker(),
    files,
    health: new FakeHealthSource({ workouts }),
    keyValueStore: new FakeKeyValueStore(),
    photos: new FakePhotoLibrary({ assets }),
    secrets: new FakeSecretStore(),
    shareSheet: new FakeShareSheet(),
    systemSettings: new FakeSystemSettings(),
    uploader: new FakeUploader(files, api),
    ...overrides,
  };
}
