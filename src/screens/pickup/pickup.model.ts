import type { Item, PickupEntry } from '../../api/generated';
import { getVendorNumber } from '../../components/scanning/itemCode';
import { isItemForSale } from '../../utils/itemStatus';

export type PickupItem = Pick<
  Item,
  'id' | 'code' | 'description' | 'size' | 'status' | 'pickupStatus'
>;

export type PickupScan =
  | { outcome: 'accepted' | 'sold' | 'withdrawn'; item: PickupItem }
  | { outcome: 'otherVendor'; code: string; vendorNumber: number }
  | { outcome: 'unknownCode'; code: string };

/** Returns the unsold items in code order, as they will be once `pendingEntries` are saved. */
export function getPickupItems(
  vendorItems: readonly PickupItem[],
  pendingEntries: readonly PickupEntry[],
): PickupItem[] {
  const entriesByItemId = new Map(pendingEntries.map((entry) => [entry.itemId, entry]));
  return vendorItems
    .filter(isItemForSale)
    .map((item) => ({ ...item, pickupStatus: (entriesByItemId.get(item.id) ?? item).pickupStatus }))
    .sort((first, second) => Number(first.code) - Number(second.code));
}

export function classifyScan(
  code: string,
  expectedVendorNumber: number,
  vendorItems: readonly PickupItem[],
): PickupScan {
  const vendorNumber = getVendorNumber(code);
  if (vendorNumber !== expectedVendorNumber) {
    return { outcome: 'otherVendor', code, vendorNumber };
  }
  const item = vendorItems.find((candidate) => candidate.code === code);
  if (!item) {
    return { outcome: 'unknownCode', code };
  }
  const { status } = item;
  return { outcome: status === 'sold' || status === 'withdrawn' ? status : 'accepted', item };
}
