import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Row, Separator, Sheet, SwitchRow } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { joinCaption } from '../../../utils/text';
import { formatOffset } from '../label.view';
import { useLabelPreferences } from '../useLabelPreferences';
import { OffsetStepper } from './OffsetStepper';

export function PrinterOptions(): ReactElement {
  const { t } = useTranslation('labels');
  const { isOpen, onOpen, onClose } = useDisclosure();
  const { offsetXMm, offsetYMm, hasCutLines, updatePreferences } = useLabelPreferences();
  const changes = joinCaption(
    offsetXMm !== 0 && formatOffset('offsetXMm', offsetXMm),
    offsetYMm !== 0 && formatOffset('offsetYMm', offsetYMm),
    hasCutLines && t('printer.cutLines'),
  );

  return (
    <>
      <Row
        icon={SlidersHorizontal}
        tone="neutral"
        title={t('printer.title')}
        caption={changes || t('printer.summary')}
        hasChevron
        onPress={onOpen}
      />
      <Sheet isOpen={isOpen} onClose={onClose} title={t('printer.title')}>
        <AppText color="secondary">{t('printer.hint')}</AppText>
        <OffsetStepper axis="offsetXMm" />
        <OffsetStepper axis="offsetYMm" />
        <Separator />
        <SwitchRow
          label={t('printer.cutLines')}
          description={t('printer.cutLinesHint')}
          value={hasCutLines}
          onChange={(value) => {
            updatePreferences({ hasCutLines: value });
          }}
        />
      </Sheet>
    </>
  );
}
