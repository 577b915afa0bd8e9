import { useTranslation } from 'react-i18next';

import { useChangeBazaarStatus } from '../../api/bazaars';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useToast } from '../../context/ToastContext';
import { useBazaar } from '../../hooks/useBazaar';

interface BazaarStatusAction {
  label: string;
  isLoading: boolean;
  onPress: () => void;
}

/** Returns the props of a button that closes or reopens the sale after a confirmation. */
export function useBazaarStatusAction(transition: 'close' | 'reopen'): BazaarStatusAction {
  const { t } = useTranslation('settlement');
  const { name } = useBazaar();
  const { showError } = useToast();
  const requestConfirmation = useConfirmation();
  const changeStatus = useChangeBazaarStatus();
  const label = t(`${transition}.action`);

  async function confirmChange(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`${transition}.title`, { name }),
      message: t(`${transition}.message`),
      confirmLabel: label,
    });
    if (isConfirmed) {
      await changeStatus.mutateAsync(transition).catch(showError);
    }
  }

  return { label, isLoading: changeStatus.isPending, onPress: () => void confirmChange() };
}
