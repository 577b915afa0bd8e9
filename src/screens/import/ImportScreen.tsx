import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/apiError';
import { useImport } from '../../api/imports';
import { useToast } from '../../context/ToastContext';
import { useBazaar } from '../../hooks/useBazaar';
import { useCatalogVendor } from '../../hooks/useCatalog';
import type { StackScreenProps } from '../../types/navigation';
import { formatVendorCaption } from '../vendors/vendor.view';
import { ImportDoneStep } from './components/ImportDoneStep';
import { ImportPreviewStep } from './components/ImportPreviewStep';
import { ImportSourceStep } from './components/ImportSourceStep';
import { useImportPreview, type ImportPreview } from './useImportPreview';

export function ImportScreen({ route }: StackScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation('import');
  const { showError } = useToast();
  const target = route.params;
  const bazaar = useBazaar();
  const vendor = useCatalogVendor(target.vendorId).data;
  const previewControl = useImportPreview(target);
  const importRows = useImport(target, { dryRun: false });
  const [pastedText, setPastedText] = useState('');
  const { preview } = previewControl;
  const title = t(`${target.kind}.title`);
  const subtitle = vendor ? formatVendorCaption(vendor) : bazaar.name;

  // Going back from the preview returns to the source, with the pasted text intact.
  usePreventRemove(preview !== undefined && !importRows.isSuccess, previewControl.clearPreview);

  function startImport(currentPreview: ImportPreview): void {
    importRows.mutateAsync(currentPreview.request).catch((error: unknown) => {
      showError(error);
      if (getErrorCode(error) === 'import_rows_invalid') {
        previewControl.reloadPreview(currentPreview, currentPreview.request.skipDuplicates);
      }
    });
  }

  if (importRows.isSuccess) {
    const { importedCount } = importRows.data;
    return (
      <ImportDoneStep title={title} subtitle={subtitle} target={target} count={importedCount} />
    );
  }
  if (preview) {
    return (
      <ImportPreviewStep
        title={title}
        kind={target.kind}
        preview={preview}
        previewControl={previewControl}
        isImporting={importRows.isPending}
        onImport={() => {
          startImport(preview);
        }}
      />
    );
  }
  return (
    <ImportSourceStep
      title={title}
      subtitle={subtitle}
      target={target}
      previewControl={previewControl}
      pastedText={pastedText}
      onChangePastedText={setPastedText}
    />
  );
}
