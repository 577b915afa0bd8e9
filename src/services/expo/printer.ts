import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '../types';
import { writeCacheFile } from './cacheFile';

/** In points. expo-print defaults to US Letter. */
const A4_PAGE = { width: 595, height: 842 };

/** iOS rejects with this code when the user cancels the dialog; Android resolves. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: Printer = {
  printPdf: async (file) => {
    try {
      await printAsync({ uri: writeCacheFile(file) });
    } catch (error) {
      if (!isCancellation(error)) {
        throw error;
      }
    }
  },
  renderPdf: async (html, name) => {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return { name, mimeType: 'application/pdf', bytes };
  },
};
