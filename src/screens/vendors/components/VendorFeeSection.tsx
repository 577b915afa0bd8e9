import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ParticipationFeeStatus } from '../../../api/generated';
import { CollapsibleSection, SelectField, TextField } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useFormatter } from '../../../hooks/useFormatter';
import type { VendorFormValues } from '../vendorForm.model';

const FEE_STATUSES: ParticipationFeeStatus[] = ['due', 'prepaid', 'waived'];

export function VendorFeeSection({
  control,
}: {
  control: Control<VendorFormValues>;
}): ReactElement {
  const { t } = useTranslation('vendors');
  const bazaar = useBazaar();
  const { formatAmount, formatPercentage } = useFormatter();
  const { errors } = useFormState({ control });
  const isSettled = bazaar.status === 'settled';

  return (
    <CollapsibleSection
      icon={Landmark}
      title={t('form.feeSection')}
      summary={t('form.feeSummary')}
      hasError={Boolean(errors.iban ?? errors.commissionPct)}
    >
      <TextField
        control={control}
        name="iban"
        label={t('fields.iban')}
        hint={t('form.ibanHint')}
        kind="code"
        isOptional
      />
      <TextField
        control={control}
        name="commissionPct"
        label={t('fields.commission')}
        hint={t('form.commissionHint', { commission: formatPercentage(bazaar.commissionPct) })}
        kind="decimal"
        suffix="%"
        isOptional
        isDisabled={isSettled}
      />
      {bazaar.participationFeeCents > 0 && (
        <SelectField
          control={control}
          name="participationFeeStatus"
          label={t('form.participationFee', { fee: formatAmount(bazaar.participationFeeCents) })}
          variant="segments"
          isDisabled={isSettled}
          options={FEE_STATUSES.map((status) => ({
            value: status,
            label: t(`feeStatus.${status}`),
            description: t(`feeStatusHint.${status}`),
          }))}
        />
      )}
    </CollapsibleSection>
  );
}
