import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, StackScreen } from '../../../components';
import { useEntryQueue } from '../EntryQueueContext';
import { countEntryItems, type ItemEntry } from '../itemEntry.model';

/** Offers to discard `entries`, which cannot be saved because their vendor was deleted. */
export function DeletedVendorEntries({ entries }: { entries: ItemEntry[] }): ReactElement {
  const { t } = useTranslation('items');
  const navigation = useNavigation();
  const { removeEntry } = useEntryQueue();

  function discardEntries(): void {
    navigation.goBack();
    for (const { id } of entries) {
      removeEntry(id);
    }
  }

  return (
    <StackScreen title={t('add')}>
      <EmptyState
        icon={UserX}
        tone="warning"
        title={t('entry.vendorDeletedTitle')}
        message={t('entry.vendorDeletedMessage')}
        action={{
          label: t('entry.discard', { count: countEntryItems(entries) }),
          onPress: discardEntries,
        }}
      />
    </StackScreen>
  );
}
