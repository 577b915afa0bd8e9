import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { useBazaarEntryQueue } from '../EntryQueueContext';
import { countEntryItems } from '../itemEntry.model';

/** Navigates to batch entry, which lists the items that are still only on this device. */
export function UnsavedItemsBanner(): ReactElement | null {
  const { t } = useTranslation('items');
  const navigation = useNavigation();
  const { entries, retryUpload } = useBazaarEntryQueue();
  const isFocused = useIsFocused();
  const vendorId = entries.at(-1)?.vendorId;

  // Behind batch entry, the banner would be announced for every item while it is being saved.
  if (vendorId === undefined || !isFocused) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('entry.unsaved', { count: countEntryItems(entries) })}
      message={t('entry.openUnsaved')}
      onPress={() => {
        retryUpload();
        navigation.navigate('ItemEntry', { vendorId });
      }}
    />
  );
}
