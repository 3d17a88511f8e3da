import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { requireEqual, requireSameItems } from './assertions';
import { PIPED_OUTPUT, runCommand } from '../support/processes';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const EXPECTED_PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'VIBRATE',
  'health.READ_ACTIVE_CALORIES_BURNED',
  'health.READ_DISTANCE',
  'health.READ_ELEVATION_GAINED',
  'health.READ_EXERCISE',
  'health.READ_EXERCISE_ROUTES',
  'health.READ_HEALTH_DATA_HISTORY',
  'health.READ_HEART_RATE',
].map((name) => `android.permission.${name}`);

interface ExpoModules {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

async function runAutolinking<Result>(command: string): Promise<Result> {
  const args = [command, '--platform', 'android', '--json'];
  return JSON.parse(await runCommand('expo-modules-autolinking', args, PIPED_OUTPUT));
}

/** The manifests of Maven dependencies are not included: only Gradle can resolve them. */
async function listLibraryManifestPaths(): Promise<string[]> {
  const { modules } = await runAutolinking<ExpoModules>('resolve');
  const { dependencies } = await runAutolinking<ReactNativeModules>('react-native-config');
  const projects = [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return projects.map(({ sourceDir }) => path.join(sourceDir, MANIFEST_PATH)).filter(existsSync);
}

/** Applies the manifest merger's rule: the union of all permissions, less the removed ones. */
function mergePermissions(manifests: AndroidConfig.Manifest.AndroidManifest[]): string[] {
  const elements = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const permissions = new Set(elements.map(({ $ }) => $['android:name']));
  for (const { $ } of elements) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions];
}

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const appManifest = await readAndroidManifestAsync(
    path.join(androidDirectory, 'app', MANIFEST_PATH),
  );
  const libraryManifests = await Promise.all(
    (await listLibraryManifestPaths()).map(readAndroidManifestAsync),
  );
  requireSameItems(
    'Android permissions',
    mergePermissions([appManifest, ...libraryManifests]),
    EXPECTED_PERMISSIONS,
  );

  const application = getMainApplicationOrThrow(appManifest);
  requireEqual('android:allowBackup', application.$['android:allowBackup'], 'false');
  // A device transfer ignores allowBackup. These rules limit it to shared preferences.
  requireEqual(
    'android:dataExtractionRules',
    application.$['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
  );

  const actions = [...(application.activity ?? []), ...(application['activity-alias'] ?? [])]
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .flatMap(({ action }) => action ?? [])
    .map(({ $ }) => $['android:name']);
  requireSameItems('Android intent actions', actions, [
    'android.intent.action.MAIN',
    'android.intent.action.VIEW',
    'android.intent.action.VIEW_PERMISSION_USAGE',
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  ]);
}
