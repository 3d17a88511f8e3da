import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from './DocumentPicker';

export const systemDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Neither system has a registered type for .pmtiles, so a type filter would hide the file.
    const result = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
      base64: false,
    });
    if (result.canceled) return null;
    const [{ uri, name }] = result.assets;
    return { uri, name };
  },
};
