import { useTranslation } from 'react-i18next';

import type { Bazaar } from '../../api/generated';
import { useToast } from '../../context/ToastContext';
import { useBazaarSelection } from '../../hooks/useBazaarSelection';

export function useSwitchToCopy(): (copy: Bazaar) => void {
  const { t } = useTranslation('bazaars');
  const { showToast } = useToast();
  const { selectBazaar } = useBazaarSelection();
  return (copy) => {
    selectBazaar(copy);
    showToast({ tone: 'success', message: t('copy.success', { name: copy.name }) });
  };
}
