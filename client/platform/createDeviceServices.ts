import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { networkConnectivity } from './connectivity/networkConnectivity';
import { createDeviceCacheDatabase } from './database/createDeviceCacheDatabase';
import { systemDocumentPicker } from './documents/systemDocumentPicker';
import { deviceFileStore } from './files/deviceFileStore';
import { createSessionIndexFile } from './health/healthConnect/createSessionIndexFile';
import { HealthConnectSource } from './health/healthConnect/HealthConnectSource';
import { HealthKitSource } from './health/healthKit/HealthKitSource';
import { MediaPhotoLibrary } from './photos/MediaPhotoLibrary';
import { deviceSecretStore } from './secrets/deviceSecretStore';
import type { Services } from './Services';
import { systemShareSheet } from './shareSheet/systemShareSheet';
import { deviceSystemSettings } from './systemSettings/deviceSystemSettings';
import { deviceUploader } from './upload/deviceUploader';

export function createDeviceServices(apiUrl: string): Services {
  // Neither system includes the cache directory in a backup.
  const healthDirectory = new Directory(Paths.cache, 'health');
  return {
    api: { baseUrl: apiUrl.replace(/\/+$/, ''), fetch: (request) => fetch(request) },
    cacheDatabase: createDeviceCacheDatabase(healthDirectory),
    connectivity: networkConnectivity,
    documentPicker: systemDocumentPicker,
    files: deviceFileStore,
    health:
      Platform.OS === 'ios'
        ? new HealthKitSource()
        : new HealthConnectSource(AsyncStorage, createSessionIndexFile(healthDirectory)),
    keyValueStore: AsyncStorage,
    photos: new MediaPhotoLibrary(),
    secrets: deviceSecretStore,
    shareSheet: systemShareSheet,
    systemSettings: deviceSystemSettings,
    uploader: deviceUploader,
  };
}
