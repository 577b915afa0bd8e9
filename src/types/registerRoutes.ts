/** `today` and `allDays` list this register's sales, and `allRegisters` lists the server's. */
export type SalesScope = 'today' | 'allDays' | 'allRegisters';

export interface RegisterTabRoutes {
  Register: undefined;
  /** `registerId` narrows the `allRegisters` scope. */
  Sales: { scope: SalesScope; registerId?: string } | undefined;
  Lookup: undefined;
}

export interface RegisterStackRoutes {
  FindItem: undefined;
  Payment: undefined;
  Receipt: { saleId: string };
  Conflicts: undefined;
  SaleDetail: { saleId: string };
  Registers: undefined;
}
