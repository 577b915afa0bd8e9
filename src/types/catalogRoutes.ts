export interface ImportTarget {
  kind: 'vendors' | 'items';
  /** The owner of all imported items. Without it, each row names its vendor. */
  vendorId?: string;
}

/** `itemIds` if present, or else the items of `vendorId`, or else those of all vendors. */
export interface LabelSelection {
  vendorId?: string;
  itemIds?: string[];
}

export type LabelRouteName = 'Labels' | 'LabelPrint';

export interface CatalogTabRoutes {
  Vendors: undefined;
  Items: { vendorId?: string } | undefined;
  Labels: LabelSelection | undefined;
}

export interface CatalogStackRoutes {
  VendorDetail: { vendorId: string };
  VendorForm: { vendorId?: string } | undefined;
  VendorPicker: { destination: 'Items' | 'Labels' | 'ItemEntry' };
  ItemEntry: { vendorId: string };
  ItemForm: { itemId: string };
  Import: ImportTarget;
  LabelPrint: LabelSelection;
  LabelItemPicker: LabelSelection & { destination: LabelRouteName };
  Pickup: undefined;
  VendorPickup: { vendorId: string };
  VendorPortal: undefined;
}
