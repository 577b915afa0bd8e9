import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { Vendor } from '../../api/generated';
import { useCreateVendor, useUpdateVendor } from '../../api/vendors';
import { useAppForm, type AppForm } from '../../components';
import { useToast } from '../../context/ToastContext';
import { useBazaar } from '../../hooks/useBazaar';
import { useFormatter } from '../../hooks/useFormatter';
import { getChangedFields } from '../../utils/changedFields';
import {
  buildVendorFields,
  getVendorFormValues,
  vendorFormSchema,
  type VendorFormValues,
} from './vendorForm.model';

/** Edits `vendor`, or adds a vendor if it is `undefined`. */
export function useVendorForm(
  vendor: Vendor | undefined,
  onSuccess: (savedVendor: Vendor) => void,
): AppForm<VendorFormValues> {
  const { t } = useTranslation('vendors');
  const { showToast } = useToast();
  const { role } = useBazaar();
  const formatter = useFormatter();
  const [id] = useState(() => vendor?.id ?? createUuid());
  const [defaultValues] = useState(() => getVendorFormValues(vendor ?? {}, formatter));
  const createVendor = useCreateVendor();
  const updateVendor = useUpdateVendor(id);

  async function saveVendor(values: VendorFormValues): Promise<Vendor> {
    const fields = buildVendorFields(values, role);
    if (vendor) {
      return updateVendor.mutateAsync(
        getChangedFields(buildVendorFields(defaultValues, role), fields),
      );
    }
    const number = values.number === '' ? undefined : Number(values.number);
    const createdVendor = await createVendor.mutateAsync({ id, number, ...fields });
    if (number !== undefined && number !== createdVendor.number) {
      showToast({
        tone: 'warning',
        message: t('form.numberKept', { number: createdVendor.number }),
      });
    }
    return createdVendor;
  }

  return useAppForm({
    schema: vendorFormSchema,
    defaultValues,
    onSubmit: saveVendor,
    onSuccess,
    errorFields: { vendor_number_duplicate: 'number' },
  });
}
