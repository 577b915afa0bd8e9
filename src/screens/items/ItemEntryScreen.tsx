import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingScreen } from '../../components/layout/PendingScreen';
import { useCatalogVendor } from '../../hooks/useCatalog';
import type { StackScreenProps } from '../../types/navigation';
import { BatchEntry } from './components/BatchEntry';

export function ItemEntryScreen({ route }: StackScreenProps<'ItemEntry'>): ReactElement {
  const { t } = useTranslation('items');
  const query = useCatalogVendor(route.params.vendorId);

  if (!query.data) {
    return <PendingScreen title={t('add')} query={query} />;
  }
  return <BatchEntry vendor={query.data} />;
}
