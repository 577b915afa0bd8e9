import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vendor } from '../../../api/generated';
import { FormScreen, FormSection, TextField } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useVendorForm } from '../useVendorForm';
import { DeleteVendorButton } from './DeleteVendorButton';
import { VendorFeeSection } from './VendorFeeSection';

interface VendorFormProps {
  title: string;
  vendor?: Vendor;
  onSaved: (vendor: Vendor) => void;
}

export function VendorForm({ title, vendor, onSaved }: VendorFormProps): ReactElement {
  const { t } = useTranslation('vendors');
  const bazaar = useBazaar();
  const form = useVendorForm(vendor, onSaved);
  const { control } = form;
  const lastFieldProps = { enterKeyHint: 'done', onSubmitEditing: form.submitForm } as const;

  function focusNumber(): void {
    form.setFocus('number');
  }

  // Autofill stays off: it would offer the user's own details, not the vendor's.
  return (
    <FormScreen
      title={title}
      subtitle={vendor ? t('numbered', { number: vendor.number }) : bazaar.name}
      form={form}
    >
      <FormSection icon={User} title={t('form.section')}>
        <TextField
          control={control}
          name="name"
          label={t('fields.name')}
          kind="name"
          autoFocus={!vendor?.name}
          onNext={() => {
            form.setFocus('phone');
          }}
        />
        <TextField
          control={control}
          name="phone"
          label={t('fields.phone')}
          kind="phone"
          isOptional
          onNext={() => {
            form.setFocus('email');
          }}
        />
        <TextField
          control={control}
          name="email"
          label={t('fields.email')}
          kind="email"
          isOptional
          onNext={() => {
            form.setFocus('payoutNote');
          }}
        />
        <TextField
          control={control}
          name="payoutNote"
          label={t('fields.payoutNote')}
          placeholder={t('form.payoutNotePlaceholder')}
          isOptional
          {...(vendor ? lastFieldProps : { onNext: focusNumber })}
        />
        {!vendor && (
          <TextField
            control={control}
            name="number"
            label={t('fields.number')}
            placeholder={t('form.numberPlaceholder')}
            hint={t('form.numberHint')}
            kind="integer"
            isOptional
            {...lastFieldProps}
          />
        )}
      </FormSection>
      {bazaar.role === 'organizer' && <VendorFeeSection control={control} />}
      {vendor && bazaar.status !== 'settled' && (
        <DeleteVendorButton vendor={vendor} leaveForm={form.leaveForm} />
      )}
    </FormScreen>
  );
}
