import type { ItemCounts, Vendor } from '../../api/generated';
import { i18n } from '../../i18n';
import { countActiveItems } from '../../utils/itemCounts';
import { joinCaption } from '../../utils/text';

/** A placeholder vendor has an empty `name` until the team enters one. */
export function getVendorName({ name }: Pick<Vendor, 'name'>): string {
  return name === '' ? i18n.t('vendors:unnamed') : name;
}

/** Returns "Vendor 42 · Anna Keller". */
export function formatVendorCaption({ number, name }: Pick<Vendor, 'number' | 'name'>): string {
  return joinCaption(i18n.t('vendors:numbered', { number }), name);
}

export function formatItemCounts(itemCounts: ItemCounts): string {
  const count = countActiveItems(itemCounts);
  if (count === 0) {
    return i18n.t('vendors:noItems');
  }
  return joinCaption(
    i18n.t('counts.items', { count }),
    itemCounts.sold > 0 && i18n.t('vendors:soldCount', { soldCount: itemCounts.sold }),
  );
}

/** Groups an IBAN by four characters, as bank cards print it. */
export function formatIban(iban: string): string {
  return iban.replace(/(.{4})(?=.)/g, '$1 ');
}
