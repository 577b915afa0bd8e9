import type { AxiosResponse } from 'axios';

import type { DeviceFile } from '../services/types';
import { getMediaType } from './apiClient';

/** An import file of 5 MiB takes about 80 s at 0.5 Mbit/s. */
const FILE_TIMEOUT_MS = 120_000;

interface DownloadOptions {
  responseType: 'arraybuffer';
  timeout: number;
}

/** `sendRequest` spreads its argument into a generated call that returns a PDF or a CSV file. */
export async function downloadFile(
  name: string,
  sendRequest: (options: DownloadOptions) => Promise<AxiosResponse>,
): Promise<DeviceFile> {
  const response = await sendRequest({ responseType: 'arraybuffer', timeout: FILE_TIMEOUT_MS });
  return {
    name,
    mimeType: getMediaType(response),
    bytes: new Uint8Array(response.data as ArrayBuffer),
  };
}

/** Returns the options of a generated call whose body is `application/octet-stream`. */
export function getUploadOptions(bytes: Uint8Array): { body: Blob; timeout: number } {
  // The generated type is Blob, which React Native cannot build from bytes; axios also sends an
  // ArrayBuffer. The copy has exactly the length of `bytes`, which can be a view of a larger buffer.
  return { body: new Uint8Array(bytes).buffer as unknown as Blob, timeout: FILE_TIMEOUT_MS };
}
