import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Sharing } from './types';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function shareFile(uri: string, mimeType: string): Promise<void> {
  return shareAsync(uri, { mimeType });
}

/** Rejects when no installed app can show `mimeType`. */
async function openAndroidViewer(uri: string, mimeType: string): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const sharing: Sharing = {
  // expo-sharing shares files only.
  async shareText(message) {
    await Share.share({ message });
  },
  shareFile,
  openFile: (uri, mimeType) =>
    Platform.OS === 'android'
      ? openAndroidViewer(uri, mimeType).catch(() => shareFile(uri, mimeType))
      : shareFile(uri, mimeType),
};
