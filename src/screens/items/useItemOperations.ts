import { useTranslation } from 'react-i18next';

import { useItemOperation, type ItemOperation } from '../../api/items';
import type { Action } from '../../components';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useToast } from '../../context/ToastContext';
import type { ItemSummary } from '../../types/catalog';

interface ItemOperations {
  withdrawItem: () => void;
  restoreItem: () => void;
  deleteItem: () => Promise<void>;
}

export function useItemOperations({ id, code, description }: ItemSummary): ItemOperations {
  const { t } = useTranslation(['items', 'common']);
  const { showToast, showError } = useToast();
  const requestConfirmation = useConfirmation();
  // The callbacks of `mutate` would not run, because the sheet closes before the response arrives.
  const { mutateAsync } = useItemOperation();

  function runOperation(operation: ItemOperation, action?: Action): void {
    mutateAsync({ operation, id }).then(() => {
      showToast({ tone: 'success', message: t(`done.${operation}`, { description }), action });
    }, showError);
  }

  function restoreItem(): void {
    runOperation('restore');
  }

  function withdrawItem(): void {
    runOperation('withdraw', { label: t('common:actions.undo'), onPress: restoreItem });
  }

  async function deleteItem(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', { description }),
      message: t('delete.message', { code }),
      confirmLabel: t('common:actions.delete'),
      cancelLabel: t('delete.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      runOperation('delete');
    }
  }

  return { withdrawItem, restoreItem, deleteItem };
}
