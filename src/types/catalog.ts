import type { Item, Vendor } from '../api/generated';

/** The fields of a vendor that both the server and the device's catalog provide. */
export type VendorSummary = Pick<Vendor, 'id' | 'number' | 'name' | 'itemCounts'>;

/** The other fields are present once the server has sent them. */
export type VendorDetails = VendorSummary & Partial<Vendor>;

/** The fields of an item that both the server and the device's catalog provide. */
export interface ItemSummary extends Pick<
  Item,
  | 'id'
  | 'vendorId'
  | 'vendorNumber'
  | 'vendorName'
  | 'code'
  | 'description'
  | 'priceCents'
  | 'status'
> {
  size?: string | null;
  soldAt?: string | null;
  soldDeviceName?: string | null;
}
