import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vendor } from '../../../api/generated';
import { useDeleteVendor } from '../../../api/vendors';
import { AppButton, AppText } from '../../../components';
import { useConfirmation } from '../../../context/ConfirmationContext';
import { useToast } from '../../../context/ToastContext';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { countAllItems } from '../../../utils/itemCounts';
import { getVendorName } from '../vendor.view';

interface DeleteVendorButtonProps {
  vendor: Vendor;
  leaveForm: (navigate: () => void) => void;
}

export function DeleteVendorButton({ vendor, leaveForm }: DeleteVendorButtonProps): ReactElement {
  const { t } = useTranslation(['vendors', 'common', 'errors']);
  const { showToast, showError } = useToast();
  const requestConfirmation = useConfirmation();
  const openTab = useOpenTab();
  const deleteVendor = useDeleteVendor(vendor.id);
  const name = getVendorName(vendor);
  const count = countAllItems(vendor.itemCounts);

  function showVendorList(): void {
    showToast({ tone: 'success', message: t('delete.done', { name }) });
    leaveForm(() => {
      openTab('Vendors');
    });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', { name }),
      message: count === 0 ? t('delete.message') : t('delete.messageWithItems', { count }),
      confirmLabel: t('common:actions.delete'),
      cancelLabel: t('delete.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteVendor.mutateAsync().then(showVendorList, showError);
    }
  }

  if (vendor.itemCounts.sold > 0) {
    return (
      <AppText variant="caption" color="secondary" align="center">
        {t('errors:codes.vendor_has_sales')}
      </AppText>
    );
  }
  return (
    <AppButton
      label={t('delete.action')}
      icon={Trash}
      variant="danger"
      isLoading={deleteVendor.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
