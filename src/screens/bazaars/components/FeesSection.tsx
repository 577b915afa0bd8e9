import Percent from 'lucide-react-native/icons/percent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns, FormSection, SelectField, TextField } from '../../../components';
import { useFormatterFor } from '../../../hooks/useFormatter';
import { joinCaption } from '../../../utils/text';
import { CURRENCIES } from '../region.model';
import { useDeviceRegion } from '../useDeviceRegion';
import type { SectionProps } from './sectionProps';

export function FeesSection({ form: { control }, status, region }: SectionProps): ReactElement {
  const { t } = useTranslation('bazaars');
  const { currencySymbol, formatAmountInput } = useFormatterFor(region);
  const currencies = new Set([useDeviceRegion().currency, ...CURRENCIES, region.currency]);
  const currencyNames: Partial<Record<string, string>> = t('currencies', { returnObjects: true });

  return (
    <FormSection icon={Percent} title={t('form.sections.fees')}>
      <SelectField
        control={control}
        name="currency"
        label={t('form.currency.label')}
        hint={status === 'setup' ? undefined : t('form.currency.locked')}
        isDisabled={status !== 'setup'}
        options={Array.from(currencies, (code) => ({
          value: code,
          label: joinCaption(code, currencyNames[code]),
        }))}
      />
      <Columns>
        <TextField
          control={control}
          name="commission"
          label={t('form.commission.label')}
          hint={t('form.commission.hint')}
          kind="decimal"
          suffix="%"
          isDisabled={status === 'settled'}
        />
        <TextField
          control={control}
          name="labelFee"
          label={t('form.labelFee.label')}
          hint={t('form.labelFee.hint')}
          kind="decimal"
          placeholder={formatAmountInput(0)}
          suffix={currencySymbol}
          isDisabled={status === 'settled'}
        />
      </Columns>
    </FormSection>
  );
}
