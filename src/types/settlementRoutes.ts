export interface SettlementTabRoutes {
  Settlement: undefined;
  Reports: undefined;
}

export interface SettlementStackRoutes {
  AuditLog: undefined;
}
