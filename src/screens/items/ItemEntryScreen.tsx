import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKind } from '../../api/apiError';
import { PendingScreen } from '../../components/layout/PendingScreen';
import { useCatalogVendor } from '../../hooks/useCatalog';
import type { StackScreenProps } from '../../types/navigation';
import { BatchEntry } from './components/BatchEntry';
import { DeletedVendorEntries } from './components/DeletedVendorEntries';
import { useEntryQueue } from './EntryQueueContext';

export function ItemEntryScreen({ route }: StackScreenProps<'ItemEntry'>): ReactElement {
  const { t } = useTranslation('items');
  const { vendorId } = route.params;
  const query = useCatalogVendor(vendorId);
  const entries = useEntryQueue().entries.filter((entry) => entry.vendorId === vendorId);

  if (getErrorKind(query.error) === 'notFound' && entries.length > 0) {
    return <DeletedVendorEntries entries={entries} />;
  }
  if (!query.data) {
    return <PendingScreen title={t('add')} query={query} />;
  }
  return <BatchEntry vendor={query.data} />;
}
