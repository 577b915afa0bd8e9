import { v4 as createUuid } from 'uuid';
import type { ObjectSchema } from 'yup';

import type { Item, ItemCreate, Vendor } from '../../api/generated';
import { createIntegerSchema } from '../../utils/fieldSchemas';
import { buildItemFields, type ItemFields, type ItemFormValues } from './item.model';

const MAX_BATCH_SIZE = 999;

export interface ItemEntryValues extends ItemFormValues {
  quantity: string;
}

/** One line of input: identical items, whose ids make a repeated upload add nothing. */
export interface ItemEntry extends ItemFields {
  id: string;
  bazaarId: string;
  vendorId: string;
  vendorNumber: number;
  itemIds: string[];
  /** An upload has started, so the server may have the items even without a response. */
  isSent: boolean;
}

export const EMPTY_ENTRY_VALUES: ItemEntryValues = {
  description: '',
  size: '',
  price: '',
  quantity: '1',
};

export function addQuantityField(
  itemSchema: ObjectSchema<ItemFormValues>,
  remainingItemCount: number,
): ObjectSchema<ItemEntryValues> {
  const max = Math.min(remainingItemCount, MAX_BATCH_SIZE);
  return itemSchema.shape({ quantity: createIntegerSchema({ isRequired: true, min: 1, max }) });
}

export function createEntry(
  values: ItemEntryValues,
  vendor: Pick<Vendor, 'id' | 'number'>,
  bazaarId: string,
): ItemEntry {
  return {
    ...buildItemFields(values),
    id: createUuid(),
    bazaarId,
    vendorId: vendor.id,
    vendorNumber: vendor.number,
    itemIds: Array.from({ length: Number(values.quantity) }, () => createUuid()),
    isSent: false,
  };
}

export function buildBatch(entry: ItemEntry): ItemCreate[] {
  const { vendorId, description, size, priceCents } = entry;
  return entry.itemIds.map((id) => ({
    id,
    vendorId,
    description,
    size: size || undefined,
    priceCents,
  }));
}

export function countEntryItems(entries: readonly ItemEntry[]): number {
  return entries.reduce((count, { itemIds }) => count + itemIds.length, 0);
}

/** A refetch can deliver an entry's items before the response to its upload arrives. */
export function omitSavedEntries(
  entries: readonly ItemEntry[],
  items: readonly Pick<Item, 'id'>[],
): ItemEntry[] {
  const savedIds = new Set(items.map(({ id }) => id));
  return entries.filter(({ itemIds }) => !itemIds.some((id) => savedIds.has(id)));
}
