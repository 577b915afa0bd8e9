import type { RegisterStackRoutes, RegisterTabRoutes } from '../types/registerRoutes';
import { ALL_ROLES } from './screenAccess';
import type { StackScreenTable, TabScreenTable } from './screenTable';

export const registerTabScreens: TabScreenTable<RegisterTabRoutes> = {
  Register: { component: () => null, roles: ['organizer', 'cashier'] },
  Sales: { component: () => null, roles: ['organizer', 'cashier'] },
  Lookup: { component: () => null, roles: ALL_ROLES },
};

export const registerStackScreens: StackScreenTable<RegisterStackRoutes> = {
  Conflicts: { component: () => null, roles: ['organizer'] },
  SaleDetail: { component: () => null, roles: ['organizer', 'cashier'] },
  Registers: { component: () => null, roles: ['organizer'] },
};
