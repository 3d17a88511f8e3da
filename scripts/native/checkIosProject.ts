import { readFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';

import { requireEqual, requireSameItems } from './assertions';

const EXPECTED_USAGE_KEYS = [
  'NSHealthShareUsageDescription',
  // Required by App Store validation; the app never requests write access.
  'NSHealthUpdateUsageDescription',
  'NSPhotoLibraryUsageDescription',
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
];

const STRIP_PHASE_NAME = 'Strip Local Network Keys for Release';

export async function checkIosProject(iosDirectory: string): Promise<void> {
  const readText = (filePath: string): Promise<string> =>
    readFile(path.join(iosDirectory, filePath), 'utf8');
  const readPlist = async (fileName: string): Promise<Record<string, unknown>> => ({
    ...plist.parse(await readText(`Safelight/${fileName}`)),
  });

  const info = await readPlist('Info.plist');
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  requireSameItems('Info.plist usage descriptions', usageKeys, EXPECTED_USAGE_KEYS);
  requireEqual('UIBackgroundModes', info.UIBackgroundModes ?? [], []);
  requireEqual('UIUserInterfaceStyle', info.UIUserInterfaceStyle, 'Dark');

  const project = await readText('Safelight.xcodeproj/project.pbxproj');
  requireEqual(
    `The presence of the phase "${STRIP_PHASE_NAME}"`,
    project.includes(STRIP_PHASE_NAME),
    true,
  );

  requireEqual('Safelight.entitlements', await readPlist('Safelight.entitlements'), {
    'com.apple.developer.healthkit': true,
  });

  const privacy = await readPlist('PrivacyInfo.xcprivacy');
  requireEqual('NSPrivacyTracking', privacy.NSPrivacyTracking, false);
  requireEqual('NSPrivacyTrackingDomains', privacy.NSPrivacyTrackingDomains, []);
}
