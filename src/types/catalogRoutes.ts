export interface CatalogTabRoutes {
  Vendors: undefined;
  Items: undefined;
  Labels: undefined;
}

export interface CatalogStackRoutes {
  VendorDetail: { vendorId: string };
  VendorForm: { vendorId?: string } | undefined;
  ItemForm: { itemId?: string; vendorId?: string } | undefined;
  Pickup: { vendorId?: string } | undefined;
  VendorPortal: undefined;
}
