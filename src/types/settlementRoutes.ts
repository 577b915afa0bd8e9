export interface SettlementTabRoutes {
  Settlement: undefined;
  Reports: undefined;
}

export interface SettlementStackRoutes {
  SettlementTotals: undefined;
  SettlementDetail: { settlementId: string };
  SettlementPayment: { settlementId: string };
  /** With `settlementIdToPay`, finalizing leads on to the payment of that settlement. */
  Finalization: { settlementIdToPay?: string };
  VendorRanking: { date?: string };
  AuditLog: undefined;
}
