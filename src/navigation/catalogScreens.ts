import type { CatalogStackRoutes, CatalogTabRoutes } from '../types/catalogRoutes';
import { ALL_ROLES } from './screenAccess';
import type { StackScreenTable, TabScreenTable } from './screenTable';

export const catalogTabScreens: TabScreenTable<CatalogTabRoutes> = {
  Vendors: { component: () => null, roles: ALL_ROLES },
  Items: { component: () => null, roles: ALL_ROLES },
  Labels: { component: () => null, roles: ['organizer', 'helper'], module: 'useLabels' },
};

export const catalogStackScreens: StackScreenTable<CatalogStackRoutes> = {
  VendorDetail: { component: () => null, roles: ALL_ROLES },
  VendorForm: { component: () => null, roles: ['organizer', 'helper'] },
  ItemForm: { component: () => null, roles: ['organizer', 'helper'] },
  Pickup: { component: () => null, roles: ['organizer', 'helper'] },
  VendorPortal: { component: () => null, roles: ['organizer'], module: 'useVendorPortal' },
};
