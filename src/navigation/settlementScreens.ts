import type { SettlementStackRoutes, SettlementTabRoutes } from '../types/settlementRoutes';
import type { StackScreenTable, TabScreenTable } from './screenTable';

export const settlementTabScreens: TabScreenTable<SettlementTabRoutes> = {
  Settlement: { component: () => null, roles: ['organizer'] },
  Reports: { component: () => null, roles: ['organizer'] },
};

export const settlementStackScreens: StackScreenTable<SettlementStackRoutes> = {
  AuditLog: { component: () => null, roles: ['organizer'] },
};
