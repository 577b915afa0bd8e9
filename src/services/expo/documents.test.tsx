import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { writeCacheFile } from './cacheFile';
import { filePicker } from './filePicker';
import { printer } from './printer';
import { sharing } from './sharing';

jest.mock('expo-document-picker');
jest.mock('expo-print');
jest.mock('expo-sharing');

const bytes = Uint8Array.of(37, 80, 68, 70, 255);
const pdfFile = { name: 'Labels.pdf', mimeType: 'application/pdf', bytes };

function writeTestFile(name) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

async function readBytes(uri) {
  return Uint8Array.from(await new File(uri).bytes());
}

describe('sharing', () => {
  it('shares the bytes under the name and media type of the file', async () => {
    await sharing.shareFile(pdfFile);

    const [uri, options] = shareAsync.mock.lastCall;
    expect({ name: new File(uri).name, bytes: await readBytes(uri), ...options }).toEqual(pdfFile);
  });

  it('replaces the characters that a path or a URI reserves', () => {
    const actual = new File(writeCacheFile({ ...pdfFile, name: '../Ski 26/27 #1 50%.csv' })).name;

    expect(actual).toBe('..-Ski 26-27 -1 50-.csv');
  });

  it('deletes the previous document', () => {
    const previousUri = writeCacheFile({ ...pdfFile, name: 'Payouts.csv' });

    writeCacheFile(pdfFile);

    expect(new File(previousUri).exists).toBe(false);
  });
});

describe('printing', () => {
  it('prints from a local file', async () => {
    await printer.printPdf(pdfFile);

    expect(await readBytes(printAsync.mock.lastCall[0].uri)).toEqual(bytes);
  });

  it('takes a cancelled dialog as no error', async () => {
    printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

    await expect(printer.printPdf(pdfFile)).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    const expected = Object.assign(new Error(), { code: 'ERR_PRINTING_JOB_FAILED' });
    printAsync.mockRejectedValueOnce(expected);

    await expect(printer.printPdf(pdfFile)).rejects.toBe(expected);
  });

  it('renders HTML as an A4 document', async () => {
    printToFileAsync.mockResolvedValue({ uri: writeTestFile('rendered.pdf') });

    const actual = await printer.renderPdf('<p>Receipt</p>', 'Receipt.pdf');

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Receipt</p>',
      width: 595,
      height: 842,
    });
    expect(Uint8Array.from(actual.bytes)).toEqual(bytes);
  });
});

describe('picking a file', () => {
  it('returns its name, size and bytes', async () => {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'items.csv', uri: writeTestFile('copy') }],
    });

    const actual = await filePicker.pickFile();

    expect(actual).toMatchObject({ name: 'items.csv', sizeBytes: 5 });
    expect(Uint8Array.from(await actual.readBytes())).toEqual(bytes);
  });

  it('deletes the cached copy after reading it', async () => {
    const uri = writeTestFile('copy');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'vendors.csv', uri }] });

    await (await filePicker.pickFile()).readBytes();

    expect(new File(uri).exists).toBe(false);
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickFile()).toBeNull();
  });
});
