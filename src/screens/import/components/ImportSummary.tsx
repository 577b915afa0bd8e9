import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Card, SwitchRow } from '../../../components';
import type { ImportPreview } from '../useImportPreview';

interface ImportSummaryProps {
  preview: ImportPreview;
  isDisabled: boolean;
  onChangeSkipDuplicates: (skipDuplicates: boolean) => void;
}

export function ImportSummary({
  preview: { result, request },
  isDisabled,
  onChangeSkipDuplicates,
}: ImportSummaryProps): ReactElement {
  const { t } = useTranslation('import');
  const { rows, errorCount, duplicateCount, ignoredColumns } = result;

  return (
    <>
      {errorCount > 0 ? (
        <Banner
          tone="error"
          title={t('preview.errorTitle', { count: errorCount })}
          message={t('preview.errorMessage')}
        />
      ) : (
        <Banner
          tone="success"
          title={t('preview.validTitle', { count: rows.length })}
          message={t('preview.validMessage')}
        />
      )}
      {duplicateCount > 0 && (
        <Card>
          <SwitchRow
            label={t('preview.skipDuplicates')}
            description={t('preview.duplicates', { count: duplicateCount })}
            value={request.skipDuplicates}
            isDisabled={isDisabled}
            onChange={onChangeSkipDuplicates}
          />
        </Card>
      )}
      {ignoredColumns.length > 0 && (
        <AppText variant="caption" color="secondary">
          {t('preview.ignoredColumns', { columns: ignoredColumns.join(', ') })}
        </AppText>
      )}
    </>
  );
}
