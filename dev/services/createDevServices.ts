import AsyncStorage from '@react-native-async-storage/async-storage';

import { networkConnectivity } from '@/platform/connectivity/networkConnectivity';
import { systemDocumentPicker } from '@/platform/documents/systemDocumentPicker';

import { createDevApi } from './createDevApi';
import { devCacheDatabase } from './devDatabase';
import { DevFileStore } from './DevFileStore';
import { readDevState, writeDevState } from './devState';
import { FakeConnectivity } from '../fakes/FakeConnectivity';
import { FakeHealthSource } from '../fakes/FakeHealthSource';
import { FakePhotoLibrary } from '../fakes/FakePhotoLibrary';
import { FakeSecretStore } from '../fakes/FakeSecretStore';
import { FakeShareSheet } from '../fakes/FakeShareSheet';
import { FakeSystemSettings } from '../fakes/FakeSystemSettings';
import { FakeUploader } from '../fakes/FakeUploader';
import { createYearLibrary } from '../fixtures/library';
import type { DevServices, Scenario } from '../scenarios/Scenario';

export async function createDevServices(scenario: Scenario): Promise<DevServices> {
  const { createLibrary = createYearLibrary, network = 'normal' } = scenario;
  const { workouts, assets } = createLibrary(Date.now());
  const api = createDevApi(network);
  const files = new DevFileStore();
  const health = new FakeHealthSource({
    workouts,
    access: (await readDevState('healthAccess')) ?? 'undetermined',
    accessAfterRequest: 'requested',
    onAccessChange: (access) => writeDevState('healthAccess', access),
    ...scenario.health,
  });
  const photos = new FakePhotoLibrary({
    assets,
    access: (await readDevState('photoAccess')) ?? 'undetermined',
    onAccessChange: (access) => writeDevState('photoAccess', access),
    ...scenario.photos,
  });
  return {
    api,
    cacheDatabase: devCacheDatabase,
    connectivity: network === 'offline' ? new FakeConnectivity(false) : networkConnectivity,
    documentPicker: systemDocumentPicker,
    files,
    health,
    keyValueStore: AsyncStorage,
    photos,
    secrets: new FakeSecretStore(AsyncStorage),
    shareSheet: new FakeShareSheet(),
    systemSettings: new FakeSystemSettings(),
    uploader: new FakeUploader(files, api),
  };
}
