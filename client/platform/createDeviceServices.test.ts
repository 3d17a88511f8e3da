import { File, Paths, UploadType } from 'expo-file-system';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking, Platform, Share } from 'react-native';

import { healthDirectory } from '@test/native/healthSources';
import {
  healthConnect,
  openHealthConnectSettings,
  resetHealthConnect,
} from '@test/native/mockHealthConnect';

import { createDeviceServices } from './createDeviceServices';

jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual('@test/native/mockHealthKit'),
);
jest.mock('react-native-health-connect', () =>
  jest.requireActual('@test/native/mockHealthConnect'),
);
jest.mock('expo-media-library', () => jest.requireActual('@test/native/mockMediaLibrary'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const isIos = Platform.OS === 'ios';
const services = createDeviceServices('https://share.example.com/');

beforeEach(() => {
  jest.clearAllMocks();
  resetHealthConnect();
});

it('removes a trailing slash from the server’s address', () => {
  expect(services.api.baseUrl).toBe('https://share.example.com');
});

it('uses the platform’s health store', () => {
  expect(services.health.storeName).toBe(isIos ? 'appleHealth' : 'healthConnect');
});

it('opens the health cache in the directory that backups exclude', async () => {
  await services.cacheDatabase.open();

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    expect.any(String),
    {},
    expect.stringContaining(Paths.cache.uri),
  );
});

it('deletes the session index together with the health cache', async () => {
  healthDirectory.create({ idempotent: true });
  const file = new File(healthDirectory, 'sessions.json');
  file.write('{}');

  await services.cacheDatabase.delete();

  expect(file.exists).toBe(false);
});

it('keeps secrets on this device', async () => {
  await services.secrets.setSecret('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

it('passes a link in the field that the platform’s share sheet reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const url = 'https://share.example.com/s/id#k=key';

  await services.shareSheet.shareLink(url);

  expect(share).toHaveBeenCalledWith(isIos ? { url } : { message: url });
});

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('reads the network state %j as online=%s', async (state, expected) => {
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue(state);

  expect(await services.connectivity.isOnline()).toBe(expected);
});

describe('openHealthSettings', () => {
  it('opens Health Connect on Android and the app’s settings on iOS', async () => {
    await services.systemSettings.openHealthSettings();

    expect(isIos ? Linking.openSettings : openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });

  it('does not open a Health Connect that is not installed', async () => {
    healthConnect.sdkStatus = 2;

    await services.systemSettings.openHealthSettings();

    expect(openHealthConnectSettings).not.toHaveBeenCalled();
  });
});

describe('uploadFile', () => {
  const request = {
    url: 'https://share.example.com/shares/id/objects/object',
    fileUri: new File(Paths.cache, 'object').uri,
    headers: { Authorization: 'Bearer secret' },
    onProgress: jest.fn(),
    signal: new AbortController().signal,
  };

  function mockUpload(status: number) {
    return jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
      options?.onProgress?.({ bytesSent: 512, totalBytes: 1024 });
      return { status, body: '', headers: {} };
    });
  }

  it('sends a cancelable multipart PUT in a foreground session', async () => {
    const upload = mockUpload(204);

    await services.uploader.uploadFile(request);

    expect(upload).toHaveBeenCalledWith(
      request.url,
      expect.objectContaining({
        httpMethod: 'PUT',
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        sessionType: 'foreground',
        headers: request.headers,
        signal: request.signal,
      }),
    );
  });

  it('reports progress in bytes', async () => {
    mockUpload(204);

    await services.uploader.uploadFile(request);

    expect(request.onProgress).toHaveBeenCalledWith(512);
  });

  it('resolves with an error status', async () => {
    mockUpload(507);

    expect(await services.uploader.uploadFile(request)).toEqual({ status: 507 });
  });
});
