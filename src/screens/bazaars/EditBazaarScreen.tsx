import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteBazaar, useUpdateBazaar } from '../../api/bazaars';
import { AppButton, Banner, FormScreen } from '../../components';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useToast } from '../../context/ToastContext';
import { useBazaar } from '../../hooks/useBazaar';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenTab } from '../../hooks/useOpenTab';
import { getChangedSettings, getBazaarFormValues } from './bazaar.model';
import { BazaarFields } from './components/BazaarFields';
import { useBazaarForm } from './useBazaarForm';

export function EditBazaarScreen(): ReactElement {
  const { t } = useTranslation(['bazaars', 'common']);
  const { showToast, showError } = useToast();
  const requestConfirmation = useConfirmation();
  const openTab = useOpenTab();
  const bazaar = useBazaar();
  const formatter = useFormatter();
  const update = useUpdateBazaar();
  const deletion = useDeleteBazaar();
  const [defaultValues] = useState(() => getBazaarFormValues(bazaar, formatter));
  const form = useBazaarForm({
    defaultValues,
    onSubmit: (values) => update.mutateAsync(getChangedSettings(defaultValues, values)),
    onSuccess: () => {
      showToast({ tone: 'success', message: t('edit.saved') });
      openTab('Overview');
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', { name: bazaar.name }),
      message: t('delete.message'),
      confirmLabel: t('delete.action'),
      cancelLabel: t('delete.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.mutateAsync();
      showToast({ tone: 'success', message: t('delete.success', { name: bazaar.name }) });
    }
  }

  return (
    <FormScreen title={t('common:destinations.BazaarForm')} subtitle={bazaar.name} form={form}>
      {bazaar.status === 'settled' && <Banner tone="info" title={t('edit.settled')} />}
      <BazaarFields form={form} status={bazaar.status} />
      {bazaar.status === 'setup' && (
        <AppButton
          label={t('delete.action')}
          icon={Trash}
          variant="danger"
          isLoading={deletion.isPending}
          onPress={() => void confirmDeletion().catch(showError)}
        />
      )}
    </FormScreen>
  );
}
