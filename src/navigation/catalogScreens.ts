import { ImportScreen } from '../screens/import/ImportScreen';
import { ItemEntryScreen } from '../screens/items/ItemEntryScreen';
import { ItemFormScreen } from '../screens/items/ItemFormScreen';
import { ItemsScreen } from '../screens/items/ItemsScreen';
import { LabelItemPickerScreen } from '../screens/labels/LabelItemPickerScreen';
import { LabelPrintScreen, LabelsScreen } from '../screens/labels/LabelsScreen';
import { PickupScreen } from '../screens/pickup/PickupScreen';
import { VendorPickupScreen } from '../screens/pickup/VendorPickupScreen';
import { VendorPortalScreen } from '../screens/portal/VendorPortalScreen';
import { VendorDetailScreen } from '../screens/vendors/VendorDetailScreen';
import { VendorFormScreen } from '../screens/vendors/VendorFormScreen';
import { VendorPickerScreen } from '../screens/vendors/VendorPickerScreen';
import { VendorsScreen } from '../screens/vendors/VendorsScreen';
import type { CatalogStackRoutes, CatalogTabRoutes } from '../types/catalogRoutes';
import { ALL_ROLES } from './screenAccess';
import type { StackScreenTable, TabScreenTable } from './screenTable';

const INTAKE_ROLES = ['organizer', 'helper'] as const;

export const catalogTabScreens: TabScreenTable<CatalogTabRoutes> = {
  Vendors: { component: VendorsScreen, roles: ALL_ROLES },
  Items: { component: ItemsScreen, roles: ALL_ROLES },
  Labels: { component: LabelsScreen, roles: INTAKE_ROLES, module: 'useLabels' },
};

export const catalogStackScreens: StackScreenTable<CatalogStackRoutes> = {
  VendorDetail: { component: VendorDetailScreen, roles: ALL_ROLES },
  VendorForm: { component: VendorFormScreen, roles: INTAKE_ROLES },
  VendorPicker: { component: VendorPickerScreen, roles: ALL_ROLES },
  ItemEntry: { component: ItemEntryScreen, roles: INTAKE_ROLES },
  ItemForm: { component: ItemFormScreen, roles: INTAKE_ROLES },
  Import: { component: ImportScreen, roles: INTAKE_ROLES },
  LabelPrint: { component: LabelPrintScreen, roles: INTAKE_ROLES, module: 'useLabels' },
  LabelItemPicker: { component: LabelItemPickerScreen, roles: INTAKE_ROLES, module: 'useLabels' },
  Pickup: { component: PickupScreen, roles: INTAKE_ROLES },
  VendorPickup: { component: VendorPickupScreen, roles: INTAKE_ROLES },
  VendorPortal: { component: VendorPortalScreen, roles: ['organizer'], module: 'useVendorPortal' },
};
