import type { Settlement, SettlementTotals } from '../../api/generated';

/** Whether a late sale or another paid amount makes the status alone misleading. */
export function hasUnexpectedBalance({
  status,
  outstandingCents,
  payoutCents,
}: Settlement): boolean {
  return status !== 'draft' && outstandingCents !== (status === 'paid' ? 0 : payoutCents);
}

/** The amount that sales counted after finalizing add to the final payout. */
export function getLatePayoutCents(amounts: Settlement | SettlementTotals): number {
  return amounts.outstandingCents + amounts.paidCents - amounts.payoutCents;
}
