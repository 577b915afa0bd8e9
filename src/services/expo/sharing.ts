import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../types';
import { writeCacheFile } from './cacheFile';

export const sharing: Sharing = {
  shareFile: async (file) => {
    await shareAsync(writeCacheFile(file), { mimeType: file.mimeType });
  },
  shareText: async (text) => {
    await Share.share({ message: text });
  },
};
