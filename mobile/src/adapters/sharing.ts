import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './types';

export const sharing: Sharing = {
  // expo-sharing shares files only.
  async shareText(message) {
    await Share.share({ message });
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
