import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { privacy, privacyRow } from '../client/locales/en/settings.json';

const ACTIVITY_NAME = 'PrivacyRationaleActivity';

/** Through Android 13, the Health Connect app sends this action. */
const RATIONALE_ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': `.${ACTIVITY_NAME}`,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** From Android 14, the system opens this alias. */
const RATIONALE_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true' as const,
    'android:targetActivity': `.${ACTIVITY_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

/** Prebuild can run on an existing project, so an earlier copy of `element` is replaced. */
function putElement<Element extends { $?: { 'android:name'?: string } }>(
  elements: Element[] | undefined,
  element: Element,
): Element[] {
  const name = element.$?.['android:name'];
  return [...(elements ?? []).filter(({ $ }) => $?.['android:name'] !== name), element];
}

const withManifestEntries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.activity = putElement(application.activity, RATIONALE_ACTIVITY);
    application['activity-alias'] = putElement(application['activity-alias'], RATIONALE_ALIAS);
    return mod;
  });

const withPrivacyStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const paragraphs = Object.values(privacy.items).map(
      ({ title, message }) => `${title}\n${message}`,
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(
      [
        { $: { name: 'privacy_rationale_title' }, _: privacyRow.title },
        {
          $: { name: 'privacy_rationale_message' },
          _: [privacy.introduction, ...paragraphs].join('\n\n'),
        },
      ],
      mod.modResults,
    );
    return mod;
  });

const withActivitySource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const packageName = mod.android?.package;
      if (!packageName) throw new Error('withHealthConnectRationale requires android.package');
      const sourceRoot = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/java');
      const directory = path.join(sourceRoot, ...packageName.split('.'));
      const template = await readFile(path.join(__dirname, `${ACTIVITY_NAME}.kt`), 'utf8');
      await mkdir(directory, { recursive: true });
      await writeFile(
        path.join(directory, `${ACTIVITY_NAME}.kt`),
        template.replace('APP_PACKAGE', packageName),
      );
      return mod;
    },
  ]);

/**
 * Adds the privacy screen that Health Connect requires. react-native-health-connect's own plugin
 * sends these intents to the single-task main activity, which shows no privacy text and closes the
 * permission dialog above it.
 */
export const withHealthConnectRationale: ConfigPlugin = (config) =>
  withActivitySource(withPrivacyStrings(withManifestEntries(config)));
