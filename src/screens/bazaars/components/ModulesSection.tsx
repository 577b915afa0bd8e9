import Blocks from 'lucide-react-native/icons/blocks';
import Camera from 'lucide-react-native/icons/camera';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSection, SelectField, SwitchField } from '../../../components';
import type { SectionProps } from './sectionProps';

const scanModes = [
  { value: 'camera', icon: Camera },
  { value: 'laser', icon: ScanBarcode },
  { value: 'none', icon: PenLine },
] as const;

const settlementModes = ['manual', 'auto'] as const;

export function ModulesSection({ form: { control } }: SectionProps): ReactElement {
  const { t } = useTranslation('bazaars');
  return (
    <FormSection icon={Blocks} title={t('form.sections.modules')}>
      <SwitchField
        control={control}
        name="useLabels"
        label={t('form.useLabels.label')}
        hint={t('form.useLabels.hint')}
      />
      <SelectField
        control={control}
        name="scanMode"
        label={t('form.scanMode.label')}
        variant="segments"
        options={scanModes.map(({ value, icon }) => ({
          value,
          icon,
          label: t(`form.scanMode.${value}.label`),
          description: t(`form.scanMode.${value}.hint`),
        }))}
      />
      <SelectField
        control={control}
        name="settlementMode"
        label={t('form.settlementMode.label')}
        variant="segments"
        options={settlementModes.map((value) => ({
          value,
          label: t(`form.settlementMode.${value}.label`),
          description: t(`form.settlementMode.${value}.hint`),
        }))}
      />
      <SwitchField
        control={control}
        name="preSorted"
        label={t('form.preSorted.label')}
        hint={t('form.preSorted.hint')}
      />
    </FormSection>
  );
}
