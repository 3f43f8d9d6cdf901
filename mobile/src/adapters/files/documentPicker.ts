import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../types';

export const documentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    if (!asset) return null;
    // `asset.size` is optional, so the size is read from the picker's copy in the cache.
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, readBytes: () => file.bytes() };
  },
};
