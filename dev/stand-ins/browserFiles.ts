import type { DeviceFile, PickedFile } from '../../src/services/types';

export function downloadToDisk({ name, mimeType, bytes }: DeviceFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** A page cannot render a PDF by itself, so the document stays HTML. */
export function createHtmlFile(html: string, name: string): Promise<DeviceFile> {
  return Promise.resolve({
    name: name.replace(/(\.pdf)?$/, '.html'),
    mimeType: 'text/html',
    bytes: new TextEncoder().encode(html),
  });
}

export function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    function resolveSelection(): void {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              name: file.name,
              sizeBytes: file.size,
              readBytes: async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer()),
            }
          : null,
      );
    }
    input.type = 'file';
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}
