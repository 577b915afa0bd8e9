import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGenerateLabels } from '../../../api/labels';
import { AppButton, AppText } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useBazaar } from '../../../hooks/useBazaar';
import { buildFileName } from '../../../utils/fileName';
import type { LabelJob } from '../useLabelJob';
import { useLabelPreferences } from '../useLabelPreferences';

type Output = 'print' | 'share';

interface LabelOutputButtonsProps {
  job: LabelJob;
  vendorNumber: number | undefined;
}

export function LabelOutputButtons({
  job,
  vendorNumber,
}: LabelOutputButtonsProps): ReactElement | null {
  const { t } = useTranslation(['labels', 'common']);
  const bazaar = useBazaar();
  const { printer, sharing } = useServices();
  const { showError } = useToast();
  const { offsetXMm, offsetYMm, hasCutLines } = useLabelPreferences();
  const generateLabels = useGenerateLabels();
  const [pendingOutput, setPendingOutput] = useState<Output>();
  const { itemIds } = job.preview;
  const isDisabled = job.isPreviewStale || pendingOutput !== undefined;

  async function outputLabels(output: Output): Promise<void> {
    const nameParts = [bazaar.name, t('common:destinations.Labels'), String(vendorNumber ?? '')];
    const sheet = { layoutId: job.layout.id, startIndex: job.startIndex };
    if (job.scope === 'new') {
      job.selectPreviewedItems();
    }
    setPendingOutput(output);
    try {
      const file = await generateLabels.mutateAsync({
        body: { ...sheet, itemIds, offsetXMm, offsetYMm, showCutLines: hasCutLines },
        fileName: buildFileName(nameParts, 'pdf'),
      });
      await (output === 'print' ? printer.printPdf(file) : sharing.shareFile(file));
    } catch (error) {
      showError(error);
    }
    setPendingOutput(undefined);
  }

  if (itemIds.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="caption" color="secondary" align="center">
        {t('printHint')}
      </AppText>
      <AppButton
        label={t('share')}
        icon={Share}
        variant="secondary"
        isLoading={pendingOutput === 'share'}
        isDisabled={isDisabled}
        onPress={() => void outputLabels('share')}
      />
      <AppButton
        label={t('print', { count: itemIds.length })}
        icon={Printer}
        isLoading={pendingOutput === 'print'}
        isDisabled={isDisabled}
        onPress={() => void outputLabels('print')}
      />
    </>
  );
}
