import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { MimeType } from './fileSystem';

/** Both methods resolve when the share sheet closes, whether or not the user shared anything. */
export interface Sharing {
  shareFile(uri: string, mimeType: MimeType): Promise<void>;
  shareText(text: string): Promise<void>;
}

export const nativeSharing: Sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
