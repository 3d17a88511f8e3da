import 'tsx/cjs';

import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { colors } from './core/theme/colors';
import { version } from './package.json';
import { withHealthConnectRationale } from './plugins/withHealthConnectRationale';

const APP_ID = 'app.safelight.stories';

const HEALTH_CONNECT_PERMISSIONS = [
  'READ_ACTIVE_CALORIES_BURNED',
  'READ_DISTANCE',
  'READ_ELEVATION_GAINED',
  'READ_EXERCISE',
  'READ_EXERCISE_ROUTES',
  'READ_HEALTH_DATA_HISTORY',
  'READ_HEART_RATE',
].map((name) => `android.permission.health.${name}`);

/** Added by Expo's template or by a library, and not used by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** The required-reason APIs that React Native and the Expo modules call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

/** What the server can read and keeps: the preview card's figures and place name. */
const COLLECTED_DATA_TYPES = [
  'NSPrivacyCollectedDataTypeFitness',
  'NSPrivacyCollectedDataTypeCoarseLocation',
];

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // dev/ is a second project root that uses this file too.
  const getBrandImage = (name: string): string =>
    path.relative(projectRoot, path.join(__dirname, 'assets', 'brand', `${name}.png`));

  return withHealthConnectRationale({
    name: 'Safelight',
    slug: 'safelight',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: colors.background,
    icon: getBrandImage('icon'),
    ios: {
      bundleIdentifier: APP_ID,
      // Shares use AES-GCM from the system's CryptoKit, which is exempt.
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
          NSPrivacyAccessedAPIType: type,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
        NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
          NSPrivacyCollectedDataType: type,
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })),
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getBrandImage('adaptive-icon'),
        monochromeImage: getBrandImage('monochrome-icon'),
        backgroundColor: colors.background,
      },
      permissions: HEALTH_CONNECT_PERMISSIONS,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      ['expo-build-properties', { android: { minSdkVersion: 26 } }],
      [
        'expo-splash-screen',
        {
          image: getBrandImage('splash-icon'),
          imageWidth: 200,
          backgroundColor: colors.background,
        },
      ],
      [
        '@kingstinct/react-native-healthkit',
        {
          background: false,
          NSHealthShareUsageDescription:
            'Safelight reads your workouts, their routes and your heart rate to play them back as stories. They stay on this phone unless you send a story.',
          // App Store validation rejects a HealthKit app without this key, even a read-only one.
          NSHealthUpdateUsageDescription: 'Safelight never writes anything to Health.',
        },
      ],
      [
        'expo-media-library',
        {
          photosPermission:
            'Safelight finds the photos and clips you took during a workout and shows them in its story. It never copies or changes them.',
          savePhotosPermission: false,
          granularPermissions: ['photo', 'video'],
          isAccessMediaLocationEnabled: true,
          preventAutomaticLimitedAccessAlert: true,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
    ],
  });
}
