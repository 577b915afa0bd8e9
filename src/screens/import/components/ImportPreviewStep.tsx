import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton, Banner, FilterChips, ListScreen } from '../../../components';
import type { ImportTarget } from '../../../types/catalogRoutes';
import { countRowsToImport, filterRows, type RowFilter } from '../import.model';
import type { ImportPreview, ImportPreviewControl } from '../useImportPreview';
import { ImportSummary } from './ImportSummary';
import { PreviewRow } from './PreviewRow';

interface ImportPreviewStepProps {
  title: string;
  kind: ImportTarget['kind'];
  preview: ImportPreview;
  previewControl: ImportPreviewControl;
  isImporting: boolean;
  onImport: () => void;
}

export function ImportPreviewStep({
  title,
  kind,
  preview,
  previewControl: { isLoading, errorMessage, reloadPreview, clearPreview },
  isImporting,
  onImport,
}: ImportPreviewStepProps): ReactElement {
  const { t } = useTranslation(['import', 'errors']);
  const { result, request } = preview;
  const [selectedFilter, setSelectedFilter] = useState<RowFilter>('errors');
  const counts = {
    all: result.rows.length,
    errors: result.errorCount,
    duplicates: result.duplicateCount,
  };
  const filters = (['all', 'errors', 'duplicates'] as const).filter((value) => counts[value] > 0);
  const filter = filters.includes(selectedFilter) ? selectedFilter : 'all';
  const count = countRowsToImport(result, request.skipDuplicates);
  const rows = useMemo(
    () => filterRows(result.rows, filter).map((row) => ({ id: String(row.rowNumber), row })),
    [result.rows, filter],
  );

  function refetch(): Promise<void> {
    reloadPreview(preview, request.skipDuplicates);
    return Promise.resolve();
  }

  return (
    <ListScreen
      layout="stack"
      title={title}
      subtitle={preview.sourceName}
      banner={errorMessage !== undefined && <Banner tone="error" title={errorMessage} />}
      header={
        <>
          <ImportSummary
            preview={preview}
            isDisabled={isLoading || isImporting}
            onChangeSkipDuplicates={(skipDuplicates) => {
              reloadPreview(preview, skipDuplicates);
            }}
          />
          {filters.length > 1 && (
            <FilterChips
              label={t('preview.filter')}
              options={filters.map((value) => ({
                value,
                label: t(`preview.filters.${value}`),
                count: counts[value],
              }))}
              value={filter}
              onChange={setSelectedFilter}
            />
          )}
        </>
      }
      items={rows}
      query={{ error: null, refetch }}
      renderItem={({ row }) => <PreviewRow row={row} skipDuplicates={request.skipDuplicates} />}
      emptyState={{ icon: FileSpreadsheet, title, message: t('errors:codes.file_has_no_rows') }}
      footer={
        result.errorCount > 0 || count === 0 ? (
          <AppButton label={t('preview.changeList')} onPress={clearPreview} />
        ) : (
          <AppButton
            label={t(`${kind}.submit`, { count })}
            isLoading={isImporting || isLoading}
            onPress={onImport}
          />
        )
      }
    />
  );
}
