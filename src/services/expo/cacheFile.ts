import { Directory, File, Paths } from 'expo-file-system';

import type { DeviceFile } from '../types';

/**
 * Writes a file for another app to read, and returns its URI. The previous file is deleted only
 * now, because on Android printing and sharing resolve before the other app has read it.
 */
export function writeCacheFile({ name, bytes }: DeviceFile): string {
  const directory = new Directory(Paths.cache, 'documents');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();

  // The name can contain a bazaar's or a vendor's name.
  const file = new File(directory, name.replace(/[\\/:*?"<>|#%[\]{}^`]/g, '-'));
  file.create();
  file.write(bytes);
  return file.uri;
}
