import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CollapsibleSection, SelectField, SwitchField, TextField } from '../../../components';
import { useFormatterFor } from '../../../hooks/useFormatter';
import type { SectionProps } from './sectionProps';

export function RulesSection({ form: { control }, status, region }: SectionProps): ReactElement {
  const { t } = useTranslation('bazaars');
  const { currencySymbol, formatAmount, formatAmountInput } = useFormatterFor(region);
  const { errors } = useFormState({ control });

  return (
    <CollapsibleSection
      icon={SlidersHorizontal}
      title={t('form.sections.rules')}
      summary={t('form.sections.rulesSummary')}
      hasError={Boolean(errors.participationFee ?? errors.priceStep ?? errors.maxItemsPerVendor)}
    >
      <TextField
        control={control}
        name="participationFee"
        label={t('form.participationFee.label')}
        hint={t('form.participationFee.hint')}
        kind="decimal"
        placeholder={formatAmountInput(0)}
        suffix={currencySymbol}
        isDisabled={status === 'settled'}
      />
      <SelectField
        control={control}
        name="payoutRoundingCents"
        label={t('form.payoutRounding.label')}
        hint={t('form.payoutRounding.hint')}
        variant="segments"
        isDisabled={status === 'settled'}
        options={[
          { value: 0, label: t('form.payoutRounding.none') },
          { value: 10, label: formatAmount(10) },
          { value: 50, label: formatAmount(50) },
        ]}
      />
      <TextField
        control={control}
        name="priceStep"
        label={t('form.priceStep.label')}
        hint={t('form.priceStep.hint')}
        kind="decimal"
        suffix={currencySymbol}
      />
      <TextField
        control={control}
        name="maxItemsPerVendor"
        label={t('form.maxItemsPerVendor.label')}
        kind="integer"
        placeholder={t('form.noLimit')}
      />
      <SwitchField
        control={control}
        name="allowPriceOverride"
        label={t('form.allowPriceOverride.label')}
        hint={t('form.allowPriceOverride.hint')}
      />
    </CollapsibleSection>
  );
}
