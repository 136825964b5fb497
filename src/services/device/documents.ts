import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DocumentPicker, Sharing } from '../persistence';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({
      // Android reports unreliable MIME types, so the content is validated instead.
      type: '*/*',
      // The picker's own copy blocks Android's main thread.
      copyToCacheDirectory: false,
    });
    const asset = assets?.[0];
    return asset
      ? { uri: asset.uri, byteLength: asset.size ?? 0, isTemporaryCopy: Platform.OS === 'ios' }
      : null;
  },
};

export const deviceSharing: Sharing = {
  shareJsonFile: (uri) => shareAsync(uri, { mimeType: 'application/json', UTI: 'public.json' }),
};
