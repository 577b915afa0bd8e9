import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareExport } from '../../../api/fileSharing';
import { useOutputSlip } from '../../../api/settlements';
import { ProgressBar, Row, RowGroup, Sheet } from '../../../components';

const SLIP_OUTPUTS = ['print', 'share'] as const;
const EXPORT_NAMES = ['settlements', 'sales'] as const;

interface ExportSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ExportSheet({ isOpen, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation('settlement');
  const outputSlip = useOutputSlip();
  const shareExport = useShareExport();
  const isPending = outputSlip.isPending || shareExport.isPending;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('export.title')}>
      {isPending && <ProgressBar label={t('export.pending')} />}
      <RowGroup>
        {SLIP_OUTPUTS.map((output) => (
          <Row
            key={output}
            icon={output === 'print' ? Printer : Share}
            title={t(`export.${output}.title`)}
            caption={t(`export.${output}.caption`)}
            isDisabled={isPending}
            onPress={() => {
              outputSlip.mutate({ output, fileName: t('files.slips') }, { onSuccess: onClose });
            }}
          />
        ))}
        {EXPORT_NAMES.map((name) => (
          <Row
            key={name}
            icon={FileSpreadsheet}
            tone="success"
            title={t(`export.${name}.title`)}
            caption={t(`export.${name}.caption`)}
            isDisabled={isPending}
            onPress={() => {
              shareExport.mutate({ name, fileName: t(`files.${name}`) }, { onSuccess: onClose });
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
