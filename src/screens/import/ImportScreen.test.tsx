import { fireEvent, screen } from '@testing-library/react-native';

import { renderVendorDetail, seedIntake } from '../../../dev/testing/intake';
import { fillField, pressButton, setUpMemoryServer } from '../../../dev/testing/renderApp';
import { MAX_IMPORT_BYTES } from './import.model';

const getServer = setUpMemoryServer();
const IMPORT_ROUTE = 'POST /bazaars/:bazaarId/items/import';
const PASTED_TEXT = 'Beschreibung\tPreis\nMütze\t4,50';
const validRow = { rowNumber: 2, vendorNumber: 42, description: 'Mütze', priceCents: 450 };
const invalidRow = {
  rowNumber: 3,
  description: 'Schal',
  errorCode: 'price_invalid_step',
  errorValue: '4,55',
};

async function renderImport(resultFields?) {
  const result = {
    rows: [validRow],
    importedCount: 1,
    errorCount: 0,
    duplicateCount: 0,
    ignoredColumns: [],
  };
  getServer().seedResponse(IMPORT_ROUTE, { body: { ...result, ...resultFields } });
  const services = await renderVendorDetail(getServer(), seedIntake(getServer()).bazaar);
  await pressButton('Import');
  return services;
}

async function previewPastedText() {
  await fillField('Pasted rows', PASTED_TEXT);
  await pressButton('Preview pasted rows');
}

describe('Import', () => {
  it('imports the bytes and the importId of the preview', async () => {
    await renderImport();

    await previewPastedText();
    await pressButton('Import 1 item');

    await screen.findByText('1 item imported');
    const [dryRun, actual] = getServer().getRequests(IMPORT_ROUTE);
    expect(actual.query).toEqual({ ...dryRun.query, dryRun: 'false' });
    expect(String(actual.body)).toBe(PASTED_TEXT);
  });

  it('shows the error of an invalid row', async () => {
    await renderImport({ rows: [validRow, invalidRow], errorCount: 1 });

    await previewPastedText();

    expect(await screen.findByText('Row 3 · Schal')).toBeVisible();
    expect(screen.getByText('The price “4,55” is not in steps of €0.10.')).toBeVisible();
  });

  it('hides the import button while errorCount is above 0', async () => {
    await renderImport({ rows: [validRow, invalidRow], errorCount: 1 });

    await previewPastedText();

    await screen.findByText('Row 3 · Schal');
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  });

  it('skips matching rows until the user includes them', async () => {
    await renderImport({
      rows: [validRow, { ...validRow, rowNumber: 3, isDuplicate: true }],
      duplicateCount: 1,
    });
    await previewPastedText();
    await screen.findByRole('button', { name: 'Import 1 item' });

    fireEvent(screen.getByLabelText('Skip what is already there'), 'valueChange', false);

    expect(await screen.findByRole('button', { name: 'Import 2 items' })).toBeVisible();
  });

  it('shows the column of a file_column_missing error', async () => {
    getServer().refuseCalls(IMPORT_ROUTE, 422, 'file_column_missing', {
      errors: [{ field: 'priceCents', code: 'required' }],
    });
    await renderImport();

    await previewPastedText();

    expect(await screen.findByText(/The list has no column “Price”/)).toBeVisible();
  });

  it('returns from the preview to the pasted text', async () => {
    await renderImport();
    await previewPastedText();
    await screen.findByText('Mütze');

    await pressButton('Back');

    expect(await screen.findByLabelText('Pasted rows')).toHaveProp('value', PASTED_TEXT);
  });

  it('refuses a file over the size limit without reading it', async () => {
    const services = await renderImport();
    const readBytes = jest.fn();
    services.filePicker.pickFile.mockResolvedValue({
      name: 'items.csv',
      sizeBytes: MAX_IMPORT_BYTES + 1,
      readBytes,
    });

    await pressButton('Choose a file');

    expect(await screen.findByText(/This file is too large/)).toBeVisible();
    expect(readBytes).not.toHaveBeenCalled();
  });
});
