import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../types';

export const filePicker: FilePicker = {
  pickFile: async () => {
    // No type filter: Android's file providers report CSV under many different media types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      // The copy can hold vendors' bank details.
      readBytes: () =>
        file.bytes().finally(() => {
          file.delete();
        }),
    };
  },
};
