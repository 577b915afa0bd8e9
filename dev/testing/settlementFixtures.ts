import type { Settlement, SettlementDetail, SettlementList } from '../../src/api/generated';

const AMOUNTS = {
  grossCents: 5000,
  commissionCents: 1000,
  feesCents: 200,
  waivedCents: 0,
  roundingCents: 0,
  payoutCents: 3800,
  paidCents: 0,
  outstandingCents: 3800,
};

/** Vendor 42's draft: 50.00 of gross, 20% commission and 10 items at a fee of 0.20. */
export function createSettlement(overrides: Partial<SettlementDetail> = {}): SettlementDetail {
  return {
    ...AMOUNTS,
    id: 'settlement-42',
    bazaarId: 'bazaar',
    vendorId: 'vendor-42',
    vendorNumber: 42,
    vendorName: 'Anna Keller',
    isPlaceholder: false,
    commissionPct: 20,
    labelFeesCents: 200,
    labelFeeItemCount: 10,
    participationFeeCents: 0,
    participationFeeStatus: 'due',
    status: 'draft',
    generatedAt: '2027-03-13T14:00:00Z',
    soldLines: [],
    unsoldItems: [],
    cashBreakdown: { totalCents: 3800, denominations: [], remainderCents: 0 },
    ...overrides,
  };
}

/** A list of one settlement, whose amounts are also the totals. */
export function createSettlementList(
  settlement: Settlement,
  overrides: Partial<SettlementList> = {},
): SettlementList {
  const isPaid = settlement.outstandingCents <= 0;
  return {
    data: [settlement],
    nextCursor: null,
    totals: {
      ...settlement,
      vendorCount: 1,
      paidCount: isPaid ? 1 : 0,
      unpaidCount: isPaid ? 0 : 1,
      unpaidCents: Math.max(0, settlement.outstandingCents),
      registerRevenueCents: AMOUNTS.grossCents,
    },
    isOutdated: false,
    conflictCount: 0,
    placeholderVendors: [],
    ...overrides,
  };
}
