import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareSheet } from './ShareSheet';

export const systemShareSheet: ShareSheet = {
  /** expo-sharing accepts only files on Android, where `Share` in turn ignores `url`. */
  async shareLink(url) {
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
  shareImage: (fileUri) => shareAsync(fileUri, { mimeType: 'image/png', UTI: 'public.png' }),
};
