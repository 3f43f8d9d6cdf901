import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../types';

export const documentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    // Android's copy lands outside the directories that Expo Go may read; its content URI is readable.
    const copyToCacheDirectory = Platform.OS === 'ios';
    const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory })).assets?.[0];
    if (!asset) return null;
    // `asset.size` is optional, so the size is read from the file.
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, readBytes: () => file.bytes() };
  },
};
