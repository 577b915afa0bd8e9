import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppButton, Banner, ListScreen, useAppForm, useDiscardPrompt } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useCatalogVendorItems } from '../../../hooks/useCatalog';
import { useFormatter } from '../../../hooks/useFormatter';
import type { VendorSummary } from '../../../types/catalog';
import { countActiveItems } from '../../../utils/itemCounts';
import { formatVendorCaption } from '../../vendors/vendor.view';
import { useBazaarEntryQueue } from '../EntryQueueContext';
import { createItemSchema, getItemFormValues } from '../item.model';
import {
  addQuantityField,
  countEntryItems,
  createEntry,
  EMPTY_ENTRY_VALUES,
  omitSavedEntries,
  type ItemEntry,
} from '../itemEntry.model';
import { useItemSheet } from '../useItemSheet';
import { EntryFields } from './EntryFields';
import { EntryFooter } from './EntryFooter';
import { EntryRow } from './EntryRow';
import { ItemRow } from './ItemRow';

export function BatchEntry({ vendor }: { vendor: VendorSummary }): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const navigation = useNavigation();
  const { id: bazaarId, priceStepCents, maxItemsPerVendor } = useBazaar();
  const formatter = useFormatter();
  const queue = useBazaarEntryQueue();
  const query = useCatalogVendorItems(vendor.id);

  const items = query.data ?? [];
  const entries = omitSavedEntries(queue.entries, items).reverse();
  const hasWaitingEntries = queue.isPaused && entries.length > 0;
  const savedCount =
    query.data && !query.hasNextPage
      ? items.filter(({ status }) => status !== 'withdrawn').length
      : countActiveItems(vendor.itemCounts);
  const itemCount =
    savedCount + countEntryItems(entries.filter(({ vendorId }) => vendorId === vendor.id));
  const remainingCount = (maxItemsPerVendor ?? Infinity) - itemCount;
  const { itemSheet, openItemSheet } = useItemSheet(items);

  const form = useAppForm({
    schema: addQuantityField(createItemSchema(priceStepCents, formatter), remainingCount),
    defaultValues: EMPTY_ENTRY_VALUES,
    onSubmit: (values) => Promise.resolve(createEntry(values, vendor, bazaarId)),
    onSuccess: startNextEntry,
  });
  const { isDirty } = useFormState({ control: form.control });
  useDiscardPrompt(isDirty);

  function startNextEntry(entry: ItemEntry): void {
    queue.addEntry(entry);
    // `reset` drops the input references until the next render, so the focus moves first.
    form.setFocus('description');
    form.reset();
  }

  function canEditEntry({ vendorId, itemIds }: ItemEntry): boolean {
    return !isDirty && vendorId === vendor.id && remainingCount + itemIds.length > 0;
  }

  function editEntry(entry: ItemEntry): void {
    const quantity = String(entry.itemIds.length);
    queue.removeEntry(entry.id);
    form.reset({ ...getItemFormValues(entry, formatter), quantity }, { keepDefaultValues: true });
  }

  return (
    <ListScreen
      layout="stack"
      title={t('add')}
      subtitle={formatVendorCaption(vendor)}
      actions={
        <AppButton
          label={t('common:actions.done')}
          variant="text"
          onPress={() => {
            navigation.goBack();
          }}
        />
      }
      banner={hasWaitingEntries ? null : undefined}
      header={
        <>
          <EntryFields form={form} itemCount={itemCount} />
          {hasWaitingEntries && (
            <Banner
              tone="warning"
              title={t('entry.unsaved', { count: countEntryItems(entries) })}
              message={t('entry.keptOnDevice')}
              actions={[{ label: t('common:actions.retry'), onPress: queue.retryUpload }]}
            />
          )}
        </>
      }
      items={!query.data && entries.length === 0 ? undefined : [...entries, ...items]}
      query={query}
      renderItem={(row) =>
        'itemIds' in row ? (
          <EntryRow
            entry={row}
            queue={queue}
            hasVendorTile={row.vendorId !== vendor.id}
            onEdit={canEditEntry(row) ? editEntry : undefined}
          />
        ) : (
          <ItemRow item={row} onPress={openItemSheet} />
        )
      }
      emptyState={{ icon: Tag, title: t('entry.emptyTitle'), message: t('entry.emptyMessage') }}
      footer={
        remainingCount > 0 && (
          <EntryFooter queue={queue} vendorId={vendor.id} onSubmit={form.submitForm} />
        )
      }
    >
      {itemSheet}
    </ListScreen>
  );
}
