export interface RegisterTabRoutes {
  Register: undefined;
  Sales: undefined;
  Lookup: undefined;
}

export interface RegisterStackRoutes {
  Conflicts: undefined;
  SaleDetail: { saleId: string };
  Registers: undefined;
}
