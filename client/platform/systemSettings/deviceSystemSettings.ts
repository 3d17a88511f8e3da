import { Linking, Platform } from 'react-native';
import {
  getSdkStatus,
  openHealthConnectSettings,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { SystemSettings } from './SystemSettings';

const HEALTH_CONNECT_LISTING_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

export const deviceSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),

  /** iOS has no public link to the health permissions, so the screens give written directions. */
  async openHealthSettings() {
    // `openHealthConnectSettings` crashes the app when no activity handles its intent.
    if (
      Platform.OS === 'android' &&
      (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE
    ) {
      openHealthConnectSettings();
    } else {
      await Linking.openSettings();
    }
  },

  openHealthStoreListing: () => Linking.openURL(HEALTH_CONNECT_LISTING_URL),
};
