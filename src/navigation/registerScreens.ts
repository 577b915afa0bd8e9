import { ConflictsScreen } from '../screens/conflicts/ConflictsScreen';
import { LookupScreen } from '../screens/lookup/LookupScreen';
import { PaymentScreen } from '../screens/payment/PaymentScreen';
import { ReceiptScreen } from '../screens/receipt/ReceiptScreen';
import { FindItemScreen } from '../screens/register/FindItemScreen';
import { RegisterScreen } from '../screens/register/RegisterScreen';
import { RegistersScreen } from '../screens/registers/RegistersScreen';
import { SaleDetailScreen } from '../screens/sales/SaleDetailScreen';
import { SalesScreen } from '../screens/sales/SalesScreen';
import type { RegisterStackRoutes, RegisterTabRoutes } from '../types/registerRoutes';
import { ALL_ROLES } from './screenAccess';
import type { StackScreenTable, TabScreenTable } from './screenTable';

const SELLING_ROLES = ['organizer', 'cashier'] as const;

export const registerTabScreens: TabScreenTable<RegisterTabRoutes> = {
  Register: { component: RegisterScreen, roles: SELLING_ROLES },
  Sales: { component: SalesScreen, roles: SELLING_ROLES },
  Lookup: { component: LookupScreen, roles: ALL_ROLES },
};

export const registerStackScreens: StackScreenTable<RegisterStackRoutes> = {
  FindItem: { component: FindItemScreen, roles: SELLING_ROLES },
  Payment: { component: PaymentScreen, roles: SELLING_ROLES },
  Receipt: { component: ReceiptScreen, roles: SELLING_ROLES, options: { animation: 'fade' } },
  Conflicts: { component: ConflictsScreen, roles: ['organizer'] },
  SaleDetail: { component: SaleDetailScreen, roles: SELLING_ROLES },
  Registers: { component: RegistersScreen, roles: ['organizer'] },
};
