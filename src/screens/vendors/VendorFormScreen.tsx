import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vendor } from '../../api/generated';
import { useVendor } from '../../api/vendors';
import { PendingScreen } from '../../components/layout/PendingScreen';
import { useToast } from '../../context/ToastContext';
import type { StackScreenProps } from '../../types/navigation';
import { VendorForm } from './components/VendorForm';

export function VendorFormScreen({
  navigation,
  route,
}: StackScreenProps<'VendorForm'>): ReactElement {
  const { t } = useTranslation('vendors');
  const { showToast } = useToast();
  const vendorId = route.params?.vendorId;
  const query = useVendor(vendorId);

  function openCreatedVendor({ id }: Vendor): void {
    navigation.replace('VendorDetail', { vendorId: id });
  }

  function closeForm(): void {
    showToast({ tone: 'success', message: t('form.updated') });
    navigation.goBack();
  }

  if (vendorId === undefined) {
    return <VendorForm title={t('form.addTitle')} onSaved={openCreatedVendor} />;
  }
  if (!query.data) {
    return <PendingScreen title={t('edit')} query={query} />;
  }
  return <VendorForm title={t('edit')} vendor={query.data} onSaved={closeForm} />;
}
