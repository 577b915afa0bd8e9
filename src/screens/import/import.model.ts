import type { ImportResult, ImportRow } from '../../api/generated';

/** The server's limit. A larger file is refused before it is read into memory. */
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

export type RowFilter = 'all' | 'errors' | 'duplicates';

export function filterRows(rows: readonly ImportRow[], filter: RowFilter): readonly ImportRow[] {
  switch (filter) {
    case 'all':
      return rows;
    case 'errors':
      return rows.filter(({ errorCode }) => errorCode !== undefined);
    case 'duplicates':
      return rows.filter(({ isDuplicate }) => isDuplicate);
  }
}

export function countRowsToImport(
  { rows, duplicateCount }: Pick<ImportResult, 'rows' | 'duplicateCount'>,
  skipDuplicates: boolean,
): number {
  return rows.length - (skipDuplicates ? duplicateCount : 0);
}
