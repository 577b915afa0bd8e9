import { AuditLogScreen } from '../screens/audit/AuditLogScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { VendorRankingScreen } from '../screens/reports/VendorRankingScreen';
import { FinalizationScreen } from '../screens/settlement/FinalizationScreen';
import { SettlementDetailScreen } from '../screens/settlement/SettlementDetailScreen';
import { SettlementPaymentScreen } from '../screens/settlement/SettlementPaymentScreen';
import { SettlementScreen } from '../screens/settlement/SettlementScreen';
import { SettlementTotalsScreen } from '../screens/settlement/SettlementTotalsScreen';
import type { SettlementStackRoutes, SettlementTabRoutes } from '../types/settlementRoutes';
import type { StackScreenTable, TabScreenTable } from './screenTable';

export const settlementTabScreens: TabScreenTable<SettlementTabRoutes> = {
  Settlement: { component: SettlementScreen, roles: ['organizer'] },
  Reports: { component: ReportsScreen, roles: ['organizer'] },
};

export const settlementStackScreens: StackScreenTable<SettlementStackRoutes> = {
  SettlementTotals: { component: SettlementTotalsScreen, roles: ['organizer'] },
  SettlementDetail: { component: SettlementDetailScreen, roles: ['organizer'] },
  SettlementPayment: { component: SettlementPaymentScreen, roles: ['organizer'] },
  Finalization: { component: FinalizationScreen, roles: ['organizer'] },
  VendorRanking: { component: VendorRankingScreen, roles: ['organizer'] },
  AuditLog: { component: AuditLogScreen, roles: ['organizer'] },
};
