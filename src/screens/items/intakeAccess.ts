import type { Bazaar, Item } from '../../api/generated';

// The server enforces these rules. The app applies them to hide the actions that it would refuse.

type BazaarAccess = Pick<Bazaar, 'role' | 'status'>;

export type ItemActionName =
  'edit' | 'printLabel' | 'openVendor' | 'withdraw' | 'restore' | 'delete';

export function hasIntakeRole({ role }: BazaarAccess): boolean {
  return role !== 'cashier';
}

export function isIntakeOpen({ status }: Pick<Bazaar, 'status'>): boolean {
  return status === 'setup' || status === 'open';
}

export function canAddVendors(bazaar: BazaarAccess): boolean {
  return hasIntakeRole(bazaar) && bazaar.status !== 'settled';
}

export function canEditItems(bazaar: BazaarAccess): boolean {
  return hasIntakeRole(bazaar) && isIntakeOpen(bazaar);
}

/** In a settled bazaar the link shows the vendor's payout, which only an organizer may see. */
export function canShareVendorLink(bazaar: BazaarAccess): boolean {
  return bazaar.status === 'settled' ? bazaar.role === 'organizer' : hasIntakeRole(bazaar);
}

export function getItemActionNames(
  { status }: Pick<Item, 'status'>,
  bazaar: BazaarAccess & Pick<Bazaar, 'useLabels'>,
): ItemActionName[] {
  if (status === 'sold' || !canEditItems(bazaar)) {
    return ['openVendor'];
  }
  if (status === 'withdrawn') {
    return ['restore', 'edit', 'openVendor', 'delete'];
  }
  return bazaar.useLabels
    ? ['edit', 'printLabel', 'openVendor', 'withdraw', 'delete']
    : ['edit', 'openVendor', 'withdraw', 'delete'];
}
